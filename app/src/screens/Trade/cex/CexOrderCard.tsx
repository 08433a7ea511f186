import type { ExchangeOrder } from '@sycee/domain/api/exchange';
import type { OrderStatus } from '@sycee/domain/exchange/order';
import type { ReactNode } from 'react';
import { formatExact } from '@/core/format/numbers';
import { formatUnitPrice } from '@/core/prices/format-unit-price';
import { tradeWords } from '@/locales/trade';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import type { Tone } from '@/theme/palette';
import { formatExactAmount } from '../amounts';
import { OrderCard } from '../components/OrderCard';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  open: 'accent',
  partial: 'accent',
  filled: 'up',
  cancelled: 'muted',
  expired: 'muted',
};

export function CexOrderCard({ order, children }: { order: ExchangeOrder; children?: ReactNode }) {
  const t = useWords(tradeWords);
  const dates = useDates();
  const { go } = useNavigator();
  const { id, base, quote, status, filled } = order;
  const isPartlyFilled = filled !== '0' && status !== 'filled';
  const hasUnfilledLimit = order.kind === 'limit' && status !== 'filled';
  const price = hasUnfilledLimit ? order.limitPrice : (order.averagePrice ?? order.limitPrice);
  const captionParts = [
    t(order.kind),
    isPartlyFilled && t('filledPart', { filled: formatExact(filled) }),
    dates.brief(order.createdAt),
  ];
  return (
    <OrderCard
      logo={{ asset: base.id, symbol: base.symbol }}
      title={t(`${order.side}Asset`, { asset: base.symbol })}
      badge={{ label: t(status), tone: STATUS_TONES[status] }}
      terms={t('amountAtPrice', {
        amount: formatExactAmount(order.amount, base),
        price: `${formatUnitPrice(price)} ${quote.symbol}`,
      })}
      caption={captionParts.filter(Boolean).join(' · ')}
      onPress={() => go('ExchangeOrder', { id })}
    >
      {children}
    </OrderCard>
  );
}
