import { getStoreTotals, listOrders } from '@sycee/domain/api/merchant-orders';
import { MINUTE } from '@sycee/domain/time';
import { keepPreviousData } from '@tanstack/react-query';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useApi, usePages, useServerNow } from '@/core/api/hooks';

export const ORDER_FILTERS = ['all', 'open', 'paid', 'refundDue'] as const;

export function useDashboard() {
  const [periodDays, setPeriodDays] = useState(1);
  const [filter, setFilter] = useState<(typeof ORDER_FILTERS)[number]>('all');
  const since = startOfDay(subDays(useServerNow(MINUTE), periodDays - 1)).toISOString();
  const totals = useApi(
    getStoreTotals,
    { query: { since } },
    { placeholderData: keepPreviousData },
  );
  const orders = usePages(listOrders, { query: filter === 'all' ? {} : { filter } });
  return {
    periodDays,
    setPeriodDays,
    filter,
    setFilter,
    totals: totals.isPlaceholderData ? undefined : totals.data,
    refundDueCount: totals.data?.refundDueCount ?? 0,
    orders: { ...orders, refetch: () => Promise.all([orders.refetch(), totals.refetch()]) },
  };
}
