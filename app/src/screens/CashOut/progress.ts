import type { CashOut, CashOutStatus } from '@sycee/domain/api/cashout';
import { formatFiat } from '@/core/format/numbers';

const USUAL_PATH: CashOutStatus[] = ['requested', 'approved', 'sent', 'paid'];

export const statusTones = {
  requested: 'warn',
  approved: 'warn',
  sent: 'warn',
  paid: 'up',
  cancelled: 'muted',
  rejected: 'down',
  returned: 'down',
} as const;

export const isRefunded = (status: CashOutStatus) => !USUAL_PATH.includes(status);

/** What reaches the bank; for a refund, all that came back. */
export const headlineAmount = ({ status, amount, payout, currency }: CashOut) =>
  formatFiat(isRefunded(status) ? amount : payout, currency);

export const stepsAhead = ({ status }: CashOut) =>
  isRefunded(status) ? [] : USUAL_PATH.slice(USUAL_PATH.indexOf(status) + 1);
