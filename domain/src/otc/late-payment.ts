import type { OrderBase } from '../api/otc';

/** Whether the buyer of a timed-out order has reported a payment that the seller can still honour. */
export const hasLatePayment = (
  order: Pick<OrderBase, 'cancelReason'> & { paidAt: Date | string | null },
) => order.cancelReason === 'timeout' && order.paidAt !== null;
