import type { Order } from '@sycee/domain/api/otc';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import { hasLatePayment } from '@sycee/domain/otc/late-payment';
import { Detail } from '@/components/Card';
import { formatExact } from '@/core/format/numbers';
import { otcWords } from '@/locales/otc';
import { otcOrderWords } from '@/locales/otc-order';
import { useWords } from '@/locales/use-words';

function formatNetAmount({ cryptoAmount, fee, asset: { decimals, symbol } }: Order): string {
  const netAmount = parseAmount(cryptoAmount, decimals) - parseAmount(fee, decimals);
  return `${formatExact(toDecimal(netAmount, decimals))} ${symbol}`;
}

export function FeeDetails({ order }: { order: Order }) {
  const t = useWords(otcOrderWords);
  const tOtc = useWords(otcWords);
  const { fee, feeSymbol, feePercent } = order;
  if (fee === '0') return <Detail label={t('yourFee')} value={t('free')} tone="up" />;
  // Releasing a late payment charges the fee.
  const isCancelled = order.status === 'cancelled' && !hasLatePayment(order);
  if (isCancelled || order.ruling === 'refund') {
    return <Detail label={t('yourFee')} value={t('feeWaived')} />;
  }
  return (
    <>
      <Detail label={t('yourFee')} value={`${formatExact(fee)} ${feeSymbol} (${feePercent}%)`} />
      {order.role === 'buyer' && (
        <Detail label={tOtc('youReceive')} value={formatNetAmount(order)} />
      )}
    </>
  );
}
