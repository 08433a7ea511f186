import type { Order } from '@sycee/domain/api/otc';
import { hasLatePayment } from '@sycee/domain/otc/late-payment';
import { Notice } from '@/components/Notice';
import { otcWords } from '@/locales/otc';
import { otcOrderWords } from '@/locales/otc-order';
import { useWords } from '@/locales/use-words';

/** Explains the order's status to this party, with their next step. */
export function StatusNotice({ order }: { order: Order }) {
  const t = useWords(otcOrderWords);
  const method = useWords(otcWords)(order.paymentMethod);
  const { status, role, cancelReason, ruling, rulingNote } = order;
  if (hasLatePayment(order)) return <Notice tone="warn">{t(`${role}.paidLate`)}</Notice>;
  switch (status) {
    case 'cancelled':
      return cancelReason && <Notice>{t(`cancelled.${cancelReason}`)}</Notice>;
    case 'resolved':
      return ruling && <Notice>{t(`resolved.${ruling}`, { note: rulingNote ?? '' })}</Notice>;
    case 'released':
      return <Notice tone="up">{t(`${role}.released`)}</Notice>;
    case 'paid':
      return <Notice tone={role === 'seller' ? 'warn' : 'accent'}>{t(`${role}.paid`)}</Notice>;
    default:
      return <Notice>{t(`${role}.${status}`, { method })}</Notice>;
  }
}
