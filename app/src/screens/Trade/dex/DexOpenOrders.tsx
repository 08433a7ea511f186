import { type DexOrder, listDexOrders } from '@sycee/domain/api/dex';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { CancelOrderSheet } from '@/components/dex/CancelOrderSheet';
import { Text } from '@/components/Text';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { usePages } from '@/core/api/hooks';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import { OPEN_ORDERS_PAGE_SIZE, OpenOrderList } from '../components/OpenOrderList';
import { CancelRow } from '../components/OrderCard';
import { DexOrderCard } from './DexOrderCard';

export const DexOpenOrders = memo(function DexOpenOrders({ assetId }: { assetId: string }) {
  const t = useWords(tradeWords);
  const accountId = useActiveAccount().id;
  const pages = usePages(listDexOrders, {
    query: { accountId, state: 'open', asset: assetId, limit: OPEN_ORDERS_PAGE_SIZE },
  });
  const [orderToCancel, setOrderToCancel] = useState<DexOrder>();
  return (
    <>
      <View className="min-h-11 justify-center border-line border-b">
        <Text role="heading" aria-level={2} size="button">
          {t('openOrders')}
        </Text>
      </View>
      <OpenOrderList
        pages={pages}
        renderOrder={(order) => (
          <DexOrderCard order={order}>
            {order.kind === 'limit' && !order.cancelling && (
              <CancelRow expiresAt={order.expiresAt} onCancel={() => setOrderToCancel(order)} />
            )}
          </DexOrderCard>
        )}
      />
      {orderToCancel && (
        <CancelOrderSheet order={orderToCancel} onClose={() => setOrderToCancel(undefined)} />
      )}
    </>
  );
});
