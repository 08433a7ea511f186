import { getExchangeTerms, getOrderBook, placeExchangeOrder } from '@sycee/domain/api/exchange';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card, Detail } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { Hero } from '@/components/Hero';
import { ErrorNotice, Notice } from '@/components/Notice';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { Sheet } from '@/components/sheet/Sheet';
import { isUnanswered } from '@/core/api/client';
import { refresh } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { useWorth } from '@/core/wallet/use-worth';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { formatExactAmount } from '../amounts';
import { useLifetimeFormat } from '../components/LifetimePicker';
import type { ReviewProps } from '../venue';
import { OrderTotals } from './CexPanel';
import type { PricedOrder } from './evaluate-draft';
import { ORDER_ENDPOINTS } from './use-cancel-order';
import type { CexVenue } from './use-cex-venue';

interface CexReviewProps extends ReviewProps<CexVenue> {
  isFarPriceConfirmed: boolean;
}

function usePlaceOrder({ draft, venue, isFarPriceConfirmed, onPlaced }: CexReviewProps) {
  const { api, queryClient } = useServices();
  const { confirm } = usePinPrompt();
  const { go } = useNavigator();
  return useMutation({
    mutationFn({ order, summary }: { order: PricedOrder; summary: string }) {
      const body = {
        pairId: venue.pairId,
        side: draft.side,
        kind: draft.kind,
        amount: order.amount,
        price: order.limitPrice,
        lifetimeSeconds: draft.lifetimeSeconds,
        farPriceConfirmed: isFarPriceConfirmed,
      };
      return confirm(summary, () =>
        venue.unansweredOrders.trackRequest(draft, order, api.call(placeExchangeOrder, { body })),
      );
    },
    onSuccess(placement) {
      if (!placement) return;
      refresh(queryClient, ORDER_ENDPOINTS);
      onPlaced();
      go('ExchangeOrder', { id: placement.id });
    },
    onError: () => void refresh(queryClient, [getExchangeTerms, getOrderBook]),
  });
}

export function CexReviewSheet(props: CexReviewProps) {
  const { pair, draft, venue, onClose } = props;
  const t = useWords(tradeWords);
  const formatLifetime = useLifetimeFormat();
  const getFiatValue = useWorth();
  const placement = usePlaceOrder(props);
  // A snapshot: a retry must send the same body to reuse its idempotency key.
  const [earlierOrder] = useState(venue.unansweredOrders.findOrder(draft));
  const [order] = useState(earlierOrder ?? venue.order);
  if (!order) return null;

  const isLimit = draft.kind === 'limit';
  const summary = t(`${draft.side}Asset`, { asset: formatExactAmount(order.amount, pair.base) });
  const footer = (
    <>
      {isUnanswered(placement.error) || (earlierOrder && !placement.error) ? (
        <Notice tone="warn">{t('unanswered')}</Notice>
      ) : (
        <ErrorNotice error={placement.error} />
      )}
      <Button
        needsConnection
        label={t('placeOrder')}
        busy={placement.isPending}
        onPress={() => placement.mutate({ order, summary })}
      />
    </>
  );
  return (
    <Sheet title={t('review')} onClose={onClose} footer={footer}>
      <Hero
        picture={<CoinLogo asset={pair.base.id} symbol={pair.base.symbol} size={56} />}
        figure={summary}
        caption={getFiatValue(pair.quote.id, order.netTotal)}
      />
      <Card>
        <Detail label={t('orderType')} value={`${t(draft.kind)} · ${t('cex')}`} />
        <Detail
          label={t(isLimit ? 'limitPrice' : 'worstPrice')}
          value={formatExactAmount(order.limitPrice, pair.quote)}
        />
        {isLimit && (
          <Detail label={t('expiresAfter')} value={formatLifetime(draft.lifetimeSeconds)} />
        )}
      </Card>
      <OrderTotals pair={pair} draft={draft} order={order} />
      <Notice>{t(isLimit ? 'holdNotice' : 'guardNotice')}</Notice>
    </Sheet>
  );
}
