import type { Swap, SwapDetail } from '@sycee/domain/api/swaps';

export const isPending = ({ status }: Swap) => status !== 'completed' && status !== 'failed';

/** True when the app was closed, or the broadcast failed, after the quote was accepted. */
export const needsPayment = ({ status, payment }: SwapDetail) =>
  status === 'awaiting_payment' && payment?.status === 'unsent';
