import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Loaded, Skeleton, type Source } from '@/components/states';
import { Text } from '@/components/Text';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';

export const OPEN_ORDERS_PAGE_SIZE = 10;

export const EmptyLine = ({ text }: { text: string }) => (
  <Text size="label" tone="muted" center className="py-5">
    {text}
  </Text>
);

interface OpenOrderListProps<Order> {
  pages: Source<Order[]> & { hasMore: boolean; loadMore(): unknown };
  renderOrder(order: Order): ReactNode;
}

/** A paged list under the order form, inside the screen's own scroll view. */
export function OpenOrderList<Order extends { id: string }>({
  pages,
  renderOrder,
}: OpenOrderListProps<Order>) {
  const t = useWords(tradeWords);
  if (pages.data?.length === 0) return <EmptyLine text={t('noOpenOrders')} />;
  return (
    <Loaded from={pages} skeleton={<Skeleton rows={1} />}>
      {(orders) => (
        <>
          <View role="list" aria-label={t('openOrders')} className="gap-2">
            {orders.map((order) => (
              <View key={order.id} role="listitem">
                {renderOrder(order)}
              </View>
            ))}
          </View>
          {pages.hasMore && (
            <Button small kind="plain" label={t('showMore')} onPress={pages.loadMore} />
          )}
        </>
      )}
    </Loaded>
  );
}
