import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { RateLock } from '@/components/RateLock';
import { Sheet } from '@/components/sheet/Sheet';
import { Skeleton } from '@/components/states';
import { SwapReview } from '@/components/swap/SwapReview';
import { formatTokenAmount } from '@/components/swap/use-swap-text';
import { swapWords } from '@/locales/swap';
import { useWords } from '@/locales/use-words';
import type { ReserveSwap } from '../hooks/use-reserve-swap';

export function AcceptanceNotice({ swap: { acceptance } }: { swap: ReserveSwap }) {
  const t = useWords(swapWords);
  if (acceptance.unsettled) return <Notice tone="warn">{t('replyPending')}</Notice>;
  return <ErrorNotice error={acceptance.refusal} />;
}

export function ReserveReviewSheet({ swap, onClose }: { swap: ReserveSwap; onClose(): void }) {
  const t = useWords(swapWords);
  const { quote, replaced } = swap.lock;
  // Whatever changes the meaning of the button stays beside it, where it cannot be scrolled away.
  const footer = (
    <>
      {swap.error ? <ErrorNotice error={swap.error} /> : <AcceptanceNotice swap={swap} />}
      {quote && replaced && (
        <View aria-live="polite">
          <Notice tone="warn" icon={RefreshCw}>
            {t('quoteChanged', {
              before: formatTokenAmount(replaced.amountOut, quote.to),
              after: formatTokenAmount(quote.amountOut, quote.to),
            })}
          </Notice>
        </View>
      )}
      <Button
        needsConnection
        label={t('confirmSwap')}
        disabled={!swap.canConfirm}
        onPress={swap.confirmSwap}
      />
    </>
  );
  return (
    <Sheet title={t('review')} onClose={onClose} footer={footer}>
      {quote ? <SwapReview terms={quote} payment={swap.payment} /> : <Skeleton />}
      {quote?.addresses === null && <RateLock {...swap.lock} />}
    </Sheet>
  );
}
