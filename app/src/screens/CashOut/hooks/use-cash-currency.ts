import { getBalances } from '@sycee/domain/api/ledger';
import { getCurrencies } from '@sycee/domain/api/prices';
import { isCurrency } from '@sycee/domain/money/currency';
import { useState } from 'react';
import { useApi } from '@/core/api/hooks';
import { useSettings } from '@/core/services-context';

export type CashCurrency = ReturnType<typeof useCashCurrency>;

/** The choice among the currencies that are turned on or still held. It starts at one with cash. */
export function useCashCurrency(wanted?: string) {
  const preferred = useSettings(({ fiat }) => fiat);
  const balances = useApi(getBalances, undefined, { keep: true });
  const currencies = useApi(getCurrencies, undefined, { keep: true });
  const [picked, pick] = useState(wanted);

  const held = balances.data?.map(({ tokenId }) => tokenId).filter(isCurrency) ?? [];
  const enabled = currencies.data?.filter((each) => each.enabled).map(({ code }) => code) ?? [];
  const likely = held.length > 0 ? held : enabled;
  const code = picked ?? (likely.includes(preferred) ? preferred : (likely[0] ?? preferred));
  const loaded = balances.data && currencies.data;
  // Once shown, the currency must not change under a typed amount when other cash arrives.
  if (loaded && !picked) pick(code);

  return {
    code,
    pick,
    codes: [...new Set([...held, ...enabled])],
    balanceOf: (currency: string) =>
      balances.data?.find(({ tokenId }) => tokenId === currency)?.amount ?? '0',
    loading: {
      data: loaded,
      error: balances.error ?? currencies.error,
      refetch: () => Promise.all([balances.refetch(), currencies.refetch()]),
    },
  };
}
