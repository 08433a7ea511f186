import type { MarketTrade } from '@sycee/domain/dex/market-trade';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { MarketReviewSheet } from '@/components/dex/MarketReviewSheet';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import type { SwapModel } from '../hooks/use-swap';
import { AcceptanceNotice, ReserveReviewSheet } from './ReserveReviewSheet';

/** The main button, and the review that it opens for the selected route. */
export function SwapFooter({ swap }: { swap: SwapModel }) {
  const t = useWords(swapWords);
  const { replace } = useNavigator();
  const [reviewedTrade, setReviewedTrade] = useState<MarketTrade>();
  const [isReviewingQuote, setReviewingQuote] = useState(false);
  const { amount, dex, reserves } = swap;
  const hasQuote = dex.trade !== undefined || reserves.canConfirm;

  function closeQuoteReview(): void {
    reserves.acceptance.dismiss();
    setReviewingQuote(false);
  }

  return (
    <>
      {!isReviewingQuote && <AcceptanceNotice swap={reserves} />}
      <Button
        needsConnection
        label={t(amount.units || amount.error ? 'reviewSwap' : 'enterAmount')}
        disabled={!hasQuote || Boolean(swap.error)}
        onPress={() => (dex.trade ? setReviewedTrade(dex.trade) : setReviewingQuote(true))}
      />
      {isReviewingQuote && <ReserveReviewSheet swap={reserves} onClose={closeQuoteReview} />}
      {reviewedTrade && (
        <MarketReviewSheet
          trade={reviewedTrade}
          side={null}
          onSent={({ id }) => replace('DexOrder', { id })}
          onClose={() => setReviewedTrade(undefined)}
        />
      )}
    </>
  );
}
