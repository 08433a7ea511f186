import type { PaymentOrder } from '@sycee/domain/api/merchant-orders';
import { getDisplayStatus } from '@sycee/domain/merchant/order';
import { CoinLogo } from '@/components/CoinLogo';
import { ListRow } from '@/components/ListRow';
import { STATUS_STYLES } from '@/components/merchant/OrderStatusBadge';
import { Badge } from '@/components/Notice';
import { formatCoins } from '@/core/merchant/amounts';
import { orderWords } from '@/locales/merchant-orders';
import { useDates, useWords } from '@/locales/use-words';

export function OrderRow({ order, onPress }: { order: PaymentOrder; onPress(): void }) {
  const t = useWords(orderWords);
  const dates = useDates();
  const status = getDisplayStatus(order);
  const label = order.description ?? order.externalId ?? order.reference;
  const badge = order.refundDue ? (
    <Badge label={t('refundDue')} tone="down" />
  ) : (
    <Badge
      label={t(status === 'awaiting' ? 'awaitingShort' : status)}
      tone={STATUS_STYLES[status].tone}
    />
  );
  return (
    <ListRow
      card
      leading={<CoinLogo asset={order.asset} symbol={order.symbol} size={36} />}
      title={formatCoins(order.amount, order.symbol)}
      subtitle={`${dates.brief(order.createdAt)} · ${label}`}
      trailing={badge}
      onPress={onPress}
    />
  );
}
