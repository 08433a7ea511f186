import { type DexOrder, listDexOrders } from '@sycee/domain/api/dex';
import { useState } from 'react';
import { View } from 'react-native';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { usePages } from '@/core/api/hooks';
import { dexWords } from '@/locales/dex';
import { useWords } from '@/locales/use-words';
import { Button } from '../Button';
import { Loaded } from '../states';
import { Text } from '../Text';
import { CancelOrderSheet } from './CancelOrderSheet';
import { DexOrderRow } from './DexOrderRow';

interface DexOrderListProps {
  state: 'open' | 'closed';
  /** Only orders that pay or receive this asset. */
  asset?: string;
}

/** The active account's orders, for use inside a scroll view. */
export function DexOrderList({ state, asset }: DexOrderListProps) {
  const t = useWords(dexWords);
  const accountId = useActiveAccount().id;
  const pages = usePages(listDexOrders, { query: { accountId, state, asset } });
  const [orderToCancel, setOrderToCancel] = useState<DexOrder>();
  return (
    <View className="gap-2">
      <Loaded from={pages}>
        {(orders) =>
          orders.map((order) => (
            <DexOrderRow key={order.id} order={order} onCancel={() => setOrderToCancel(order)} />
          ))
        }
      </Loaded>
      {pages.data?.length === 0 && (
        <Text size="label" tone="muted" center className="py-4">
          {t(state === 'open' ? 'noOpenOrders' : 'noOrders')}
        </Text>
      )}
      {pages.hasMore && (
        <Button small kind="plain" label={t('showMore')} onPress={pages.loadMore} />
      )}
      {orderToCancel && (
        <CancelOrderSheet order={orderToCancel} onClose={() => setOrderToCancel(undefined)} />
      )}
    </View>
  );
}
