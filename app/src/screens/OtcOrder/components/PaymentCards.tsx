import type { Order } from '@sycee/domain/api/otc';
import { withMinorUnits } from '@sycee/domain/money/minor-units';
import { Card, Detail } from '@/components/Card';
import { CopyCard } from '@/components/CopyCard';
import { formatFiat } from '@/core/format/numbers';
import { otcOrderWords } from '@/locales/otc-order';
import { useWords } from '@/locales/use-words';

/** Copyable while the buyer still has to pay, read-only otherwise, and absent after the end. */
export function PaymentCards({ order }: { order: Order }) {
  const t = useWords(otcOrderWords);
  const { role, status, paymentDetails, counterpartyLegalName, fiatAmount, fiat } = order;
  if (!paymentDetails || !counterpartyLegalName) return null;
  const nameLabel = t(role === 'buyer' ? 'sellerName' : 'buyerName');
  if (role === 'seller' || status !== 'escrowed') {
    return (
      <Card>
        <Detail label={nameLabel} value={counterpartyLegalName} />
        <Detail label={t('paymentDetails')} value={paymentDetails} />
      </Card>
    );
  }
  return (
    <>
      <CopyCard label={t('payTo')} value={paymentDetails} />
      <CopyCard label={nameLabel} value={counterpartyLegalName} />
      <CopyCard
        label={t('amountToPay')}
        value={withMinorUnits(fiatAmount, fiat)}
        shown={formatFiat(fiatAmount, fiat)}
      />
      <CopyCard label={t('paymentReference')} value={order.reference} />
    </>
  );
}
