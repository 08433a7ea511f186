import { listDexOrders } from '@sycee/domain/api/dex';
import { List } from '@/components/List';
import type { EmptyStateProps } from '@/components/states';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { usePages } from '@/core/api/hooks';
import { DexOrderCard } from './DexOrderCard';

export function DexOrderHistory({ empty }: { empty: EmptyStateProps }) {
  const accountId = useActiveAccount().id;
  return (
    <List
      from={usePages(listDexOrders, { query: { accountId } })}
      keyOf={({ id }) => id}
      empty={empty}
      row={(order) => <DexOrderCard order={order} />}
    />
  );
}
