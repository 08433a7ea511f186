import { listExchangeOrders } from '@sycee/domain/api/exchange';
import { List } from '@/components/List';
import type { EmptyStateProps } from '@/components/states';
import { usePages } from '@/core/api/hooks';
import { CexOrderCard } from './CexOrderCard';

export function CexOrderHistory({ empty }: { empty: EmptyStateProps }) {
  return (
    <List
      from={usePages(listExchangeOrders, { query: {} })}
      keyOf={({ id }) => id}
      empty={empty}
      row={(order) => <CexOrderCard order={order} />}
    />
  );
}
