import type { SwapTermsView } from '@sycee/domain/api/swaps';
import { invertRate, RATE_ONE } from '@sycee/domain/convert/rates';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { formatAmount } from '@/core/format/numbers';
import type { PlannedPayment } from '@/core/swaps/use-payment-plan';
import { useChainName } from '@/core/wallet/use-chains';
import { useWorth } from '@/core/wallet/use-worth';
import { swapWords } from '@/locales/swap';
import { useDates, useWords } from '@/locales/use-words';
import { Detail } from '../Card';
import { CaptionedValue } from '../dex/CaptionedValue';
import { formatTokenAmount } from './use-swap-text';

/** Prices the more valuable token, so that the rate has no run of leading zeros. */
function formatRate({ from, to, rate }: SwapTermsView): string {
  const units = parseAmount(rate, RATE_DECIMALS);
  if (units >= RATE_ONE) return `1 ${from.symbol} = ${formatTokenAmount(rate, to)}`;
  const inverse = toDecimal(invertRate(units), RATE_DECIMALS);
  return `1 ${to.symbol} ≈ ${formatTokenAmount(inverse, from, formatAmount)}`;
}

interface TermsDetailsProps {
  terms: SwapTermsView & { estimatedSeconds?: number };
  payment?: PlannedPayment;
}

/** The lines that a quote, its review and its receipt share. Goes inside a `Card`. */
export function TermsDetails({ terms, payment }: TermsDetailsProps) {
  const t = useWords(swapWords);
  const dates = useDates();
  const getChainName = useChainName();
  const getWorth = useWorth();
  const { to, estimatedSeconds } = terms;
  const formatDeduction = (amount: string) =>
    amount === '0' ? t('free') : formatTokenAmount(`-${amount}`, to);
  return (
    <>
      <Detail label={t('rate')} value={formatRate(terms)} />
      <Detail
        label={t('feeAt', { percent: terms.feePercent })}
        value={formatDeduction(terms.fee)}
      />
      {to.chain ? (
        <>
          <Detail label={t('payoutFee')} value={formatDeduction(terms.networkFee)} />
          <Detail label={t('minimumOutput')} value={formatTokenAmount(terms.minimumOut, to)} />
        </>
      ) : null}
      {payment && (
        <Detail
          label={t('networkFeeOn', { chain: getChainName(payment.chain) })}
          value={
            <CaptionedValue
              value={formatTokenAmount(payment.fee.amount, payment.fee, formatAmount)}
              caption={getWorth(payment.fee.asset, payment.fee.amount)}
            />
          }
        />
      )}
      {estimatedSeconds !== undefined && (
        <Detail
          label={t('estimatedTime')}
          value={
            estimatedSeconds > 0
              ? t('about', { time: dates.duration(estimatedSeconds) })
              : t('instant')
          }
        />
      )}
    </>
  );
}
