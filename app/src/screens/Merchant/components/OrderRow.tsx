import type { PaymentOrder } from '@sycee/domain/api/merchant-orders';
import { getDisplayStatus } from '@sycee/domain/merchant/order';
import { CoinLogo } from '@/components/CoinLogo';
import { ListRow } from '@/components/ListRow';
import { STATUS_STYLES } from '@/components/merchant/OrderStatusBadge';
import { formatCoins } from '@/core/merchant/amounts';
import { orderWords } from '@/locales/merchant-orders';
import { useDates, useWords } from '@/locales/use-words';

export function OrderRow({ order, onPress }: { order: PaymentOrder; onPress(): void }) {
  const t = useWords(orderWords);
  const dates = useDates();
  const status = getDisplayStatus(order);
  const statusKey = status === 'awaiting' ? 'awaitingShort' : status;
  return (
    <ListRow
      card
      leading={<CoinLogo asset={order.asset} symbol={order.symbol} size={36} />}
      title={order.description ?? order.externalId ?? order.reference}
      subtitle={dates.brief(order.createdAt)}
      value={formatCoins(order.amount, order.symbol)}
      note={t(order.refundDue ? 'refundDue' : statusKey)}
      noteTone={order.refundDue ? 'down' : STATUS_STYLES[status].tone}
      onPress={onPress}
    />
  );
}
