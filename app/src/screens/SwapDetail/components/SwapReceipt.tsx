import type { SwapDetail } from '@sycee/domain/api/swaps';
import { Card, Detail } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { Badge, Notice } from '@/components/Notice';
import { PairLogos } from '@/components/swap/PairLogos';
import { TermsDetails } from '@/components/swap/TermsDetails';
import {
  formatTokenAmount,
  getStatusKey,
  STATUS_TONES,
  useSwapText,
} from '@/components/swap/use-swap-text';
import { useMe, useServerNow } from '@/core/api/hooks';
import { formatCountdown } from '@/core/format/dates';
import { isPending, needsPayment } from '@/core/swaps/status';
import { swapWords } from '@/locales/swap';
import { useDates, useWords } from '@/locales/use-words';
import { LegLinks, LegTimeline } from './legs';

function PaymentCountdown({ payBy }: Pick<SwapDetail, 'payBy'>) {
  const t = useWords(swapWords);
  const time = formatCountdown(Date.parse(payBy) - useServerNow());
  return <Notice tone="warn">{t('paymentDue', { time })}</Notice>;
}

function StatusNotice({ swap }: { swap: SwapDetail }) {
  const t = useWords(swapWords);
  const isFrozen = useMe()?.frozen;
  const { failure, payment, payout } = swap;
  if (isFrozen && payout?.status === 'unsent')
    return <Notice tone="warn">{t('payoutFrozen')}</Notice>;
  if (failure) return <Notice tone="warn">{t(`${failure}Failure`)}</Notice>;
  if (needsPayment(swap)) return <PaymentCountdown payBy={swap.payBy} />;
  if (!isPending(swap)) return null;
  const isInReview = payment?.status === 'review' || payout?.status === 'review';
  return <Notice>{t(isInReview ? 'inReview' : 'keepsRunning')}</Notice>;
}

export function SwapReceipt({ swap }: { swap: SwapDetail }) {
  const t = useWords(swapWords);
  const dates = useDates();
  const { describeAmount } = useSwapText();
  const { from, to, amountIn, amountOut, failure, credits } = swap;
  const statusKey = getStatusKey(swap);
  const isPaid = swap.payment === null || swap.payment.status === 'confirmed';
  const hasOutput = failure === null || failure === 'undeliverable';
  const creditedAmounts = credits.map((credit) => formatTokenAmount(credit.amount, credit));
  return (
    <>
      <Hero
        picture={<PairLogos terms={swap} />}
        figure={hasOutput ? formatTokenAmount(amountOut, to) : formatTokenAmount(amountIn, from)}
      >
        <Badge label={t(statusKey)} tone={STATUS_TONES[statusKey]} />
      </Hero>
      <StatusNotice swap={swap} />
      {credits.length > 0 && (
        <Notice>{t('credited', { amounts: creditedAmounts.join(', ') })}</Notice>
      )}
      <LegTimeline swap={swap} />
      <Card>
        <Detail label={t(isPaid ? 'youPaid' : 'youPay')} value={describeAmount(amountIn, from)} />
        {hasOutput ? (
          <>
            <Detail
              label={t(isPending(swap) ? 'youGet' : 'youGot')}
              value={describeAmount(amountOut, to)}
            />
            <TermsDetails terms={swap} />
          </>
        ) : (
          <Detail label={t('minimumOutput')} value={describeAmount(swap.minimumOut, to)} />
        )}
        <Detail label={t('reference')} value={swap.reference} />
        <Detail label={t('date')} value={dates.dateTime(swap.createdAt)} />
      </Card>
      <LegLinks swap={swap} />
    </>
  );
}
