import { Card, Detail } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { tradeWords } from '@/locales/trade';
import { useErrorText, useWords } from '@/locales/use-words';
import { formatAssetAmount, formatExactAmount } from '../amounts';
import type { OrderDraft, TradePair, VenueProps } from '../venue';
import type { PricedOrder } from './evaluate-draft';
import type { CexVenue } from './use-cex-venue';

interface OrderTotalsProps {
  pair: TradePair;
  draft: OrderDraft;
  order: PricedOrder;
}

export function OrderTotals({ pair: { base, quote }, draft, order }: OrderTotalsProps) {
  const t = useWords(tradeWords);
  const isMarket = draft.kind === 'market';
  const fillsOnArrival = order.immediateAmount !== '0';
  const prefix = fillsOnArrival ? '≈ ' : '';
  const immediateAmount = formatExactAmount(order.immediateAmount, base);
  return (
    <>
      <Card>
        {isMarket && (
          <Detail
            label={t('averagePrice')}
            value={prefix + formatExactAmount(order.averagePrice, quote)}
          />
        )}
        {!isMarket && fillsOnArrival && (
          <Detail label={t('fillsNow')} value={prefix + immediateAmount} />
        )}
        <Detail label={t('fee')} value={prefix + formatAssetAmount(order.fee, quote)} />
        <Detail
          label={t(`${draft.side}Total`)}
          value={prefix + formatAssetAmount(order.netTotal, quote)}
        />
      </Card>
      {!order.isFullyPriced && (
        <Notice tone="warn">{t('thinBook', { amount: immediateAmount })}</Notice>
      )}
    </>
  );
}

export function CexPanel({ pair, draft, venue }: VenueProps<CexVenue>) {
  const t = useWords();
  const getErrorText = useErrorText();
  const { book, order, pausedError } = venue;
  if (pausedError) return <Notice tone="warn">{getErrorText(pausedError)}</Notice>;
  if (book.error && !book.data) {
    return (
      <Notice tone="warn" action={{ label: t('retry'), onPress: book.refetch }}>
        {getErrorText(book.error)}
      </Notice>
    );
  }
  return order ? <OrderTotals pair={pair} draft={draft} order={order} /> : null;
}
