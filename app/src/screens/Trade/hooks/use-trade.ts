import { useIsFocused } from '@react-navigation/native';
import { isFarFromMarket, MAX_LIFETIME_SECONDS } from '@sycee/domain/exchange/order';
import { useState } from 'react';
import { parseCommonUnits } from '../amounts';
import { useCexVenue } from '../cex/use-cex-venue';
import { useDexVenue } from '../dex/use-dex-venue';
import { usePendingRoute } from '../route/use-pending-route';
import { useRouteOffer } from '../route/use-route-offer';
import type { OrderDraft, TradePair, Venue, VenueName } from '../venue';

/** `resuming` waits until a resumed draft is priced and funded, then starts its review. */
type Step = 'editing' | 'resuming' | 'confirmingPrice' | 'reviewing';

export interface TradeOptions {
  pair: TradePair;
  initialVenue?: VenueName;
  resumedDraft?: OrderDraft;
  onPlaced?(): void;
}

const createDraft = (venue: VenueName): OrderDraft => ({
  venue,
  side: 'buy',
  kind: 'market',
  amount: '',
  price: '',
  lifetimeSeconds: MAX_LIFETIME_SECONDS,
});

function needsPriceConfirmation(draft: OrderDraft, venue: Venue): boolean {
  const price = parseCommonUnits(draft.price);
  const marketPrice = parseCommonUnits(venue.marketPrice);
  if (draft.kind !== 'limit' || !price || !marketPrice) return false;
  return isFarFromMarket(price, marketPrice);
}

export function useTrade({ pair, initialVenue = 'cex', resumedDraft, onPlaced }: TradeOptions) {
  const [draft, setDraft] = useState(resumedDraft ?? createDraft(initialVenue));
  const [step, setStep] = useState<Step>(resumedDraft ? 'resuming' : 'editing');
  const [confirmedPrice, setConfirmedPrice] = useState<string>();
  const venues = { cex: useCexVenue(pair, draft), dex: useDexVenue(pair, draft) };
  const venue: Venue = venues[draft.venue];
  const routeOffer = useRouteOffer(pair, draft, venues);
  // One route at a time: a second one would replace the first one's saved order.
  const hasOtherRoute = Boolean(usePendingRoute().route) && !resumedDraft;
  const isFocused = useIsFocused();

  const startReview = () =>
    setStep(needsPriceConfirmation(draft, venue) ? 'confirmingPrice' : 'reviewing');
  if (step === 'resuming' && venue.canReview && isFocused) startReview();

  function changeDraft(changes: Partial<OrderDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
    setStep('editing');
  }

  return {
    draft,
    step,
    venue,
    venues,
    routeOffer: hasOtherRoute ? undefined : routeOffer,
    isFarPriceConfirmed: confirmedPrice === draft.price,
    changeDraft,
    startReview,
    confirmPrice() {
      setConfirmedPrice(draft.price);
      setStep('reviewing');
    },
    /** Does nothing if the flow has already left `closingStep`. */
    closeStep: (closingStep: Step) =>
      setStep((current) => (current === closingStep ? 'editing' : current)),
    finishOrder() {
      changeDraft({ amount: '' });
      onPlaced?.();
    },
  };
}
