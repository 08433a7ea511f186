import type { OrderDetail } from '@sycee/domain/api/merchant-orders';
import { isOrderOpen } from '@sycee/domain/merchant/order';
import { Card, Detail } from '@/components/Card';
import { formatExact } from '@/core/format/numbers';
import { formatCoins, formatSettlementRate } from '@/core/merchant/amounts';
import { orderWords } from '@/locales/merchant-orders';
import { useDates, useWords } from '@/locales/use-words';

export function OrderDetails({ order }: { order: OrderDetail }) {
  const t = useWords(orderWords);
  const dates = useDates();
  const { amount, due, symbol, description, externalId, settlementQuote } = order;
  const progress = { received: formatExact(order.received), total: formatCoins(amount, symbol) };
  return (
    <Card>
      <Detail label={t('received')} value={t('receivedOf', progress)} />
      {due !== '0' && due !== amount && (
        <Detail label={t('stillDue')} value={formatCoins(due, symbol)} tone="warn" />
      )}
      <Detail label={t('order')} value={order.reference} />
      {externalId ? <Detail label={t('externalId')} value={externalId} /> : null}
      {description ? <Detail label={t('note')} value={description} /> : null}
      <Detail label={t('settlesIn')} value={order.settlementSymbol} />
      {settlementQuote && (
        <>
          <Detail
            label={t('currentRate')}
            value={formatSettlementRate(order, settlementQuote.rate)}
          />
          <Detail label={t('conversionFee')} value={`${settlementQuote.feePercent}%`} />
        </>
      )}
      {!isOrderOpen(order) && (
        <Detail label={t('created')} value={dates.dateTime(order.createdAt)} />
      )}
    </Card>
  );
}
