import type { DexOrder } from '@sycee/domain/api/dex';
import { getDisplayStatus, getOrderLegs } from '@/core/dex/format';
import { formatAmount } from '@/core/format/numbers';
import { formatUnitPrice } from '@/core/prices/format-unit-price';
import { dexWords } from '@/locales/dex';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';

const STATUS_TONES = {
  pending: 'warn',
  open: 'accent',
  cancelling: 'warn',
  unfunded: 'warn',
  filled: 'up',
  cancelled: 'muted',
  expired: 'muted',
  failed: 'down',
} as const;

/** The localised strings that an order's row, receipt and cancel sheet share. */
export function useOrderText(order: DexOrder) {
  const t = useWords(dexWords);
  const tTrade = useWords(tradeWords);
  const legs = getOrderLegs(order);
  const { asset, symbol, chain } = legs.base.token;
  const status = getDisplayStatus(order);
  const amount = `${formatAmount(legs.base.amount)} ${symbol}`;
  const total = `${formatAmount(legs.quote.amount)} ${legs.quote.token.symbol}`;
  const price = `${formatUnitPrice(legs.price)} ${legs.quote.token.symbol}`;
  const swapFigure = order.status === 'open' || order.status === 'filled' ? total : amount;
  return {
    title: t(`title_${order.side ?? 'swap'}`, { from: order.from.symbol, to: order.to.symbol }),
    terms: order.side ? tTrade('amountAtPrice', { amount, price }) : `${amount} › ${total}`,
    headline: order.side ? t(`headline_${order.side}`, { amount }) : swapFigure,
    price,
    badge: {
      label: t(status === 'filled' && !order.side ? 'status_completed' : `status_${status}`),
      tone: STATUS_TONES[status],
    },
    logo: { asset, symbol, chain },
  };
}
