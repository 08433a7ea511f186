import { greatest, least } from '../money/units';
import { HOUR, MINUTE } from '../time';

export const ORDER_LIFETIME_MS = 15 * MINUTE;
/** How long after `expiresAt` a payment that was seen in time may take to become final. */
export const CONFIRMATION_TIMEOUT_MS = 6 * HOUR;

export const ORDER_STATUSES = ['awaiting', 'paid', 'underpaid', 'expired'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const PAYMENT_FLAGS = ['late', 'excess', 'wrong_asset'] as const;
export type PaymentFlag = (typeof PAYMENT_FLAGS)[number];

/** Amounts are base units of `asset`. */
export interface OrderState {
  status: OrderStatus;
  asset: string;
  amount: bigint;
  /** Credited and applied to the order. Never above `amount`. */
  received: bigint;
  /** Seen on chain before `expiresAt` and not final yet. */
  pending: bigint;
  expiresAt: Date;
}

export const isOrderOpen = ({ status }: Pick<OrderState, 'status'>) =>
  status === 'awaiting' || status === 'underpaid';

/** What a payer has yet to send. Pending payments count, so that nobody is asked to pay twice. */
export const getAmountDue = (order: OrderState): bigint =>
  isOrderOpen(order) ? greatest(0n, order.amount - order.received - order.pending) : 0n;

/** An order that pending payments cover stays open for `CONFIRMATION_TIMEOUT_MS` longer. */
export function shouldExpire(order: OrderState, now: Date): boolean {
  const overdueMs = now.getTime() - order.expiresAt.getTime();
  const allowedMs = getAmountDue(order) === 0n ? CONFIRMATION_TIMEOUT_MS : 0;
  return isOrderOpen(order) && overdueMs >= allowedMs;
}

interface FinalPayment {
  asset: string;
  amount: bigint;
  seenAt: Date;
}

export interface Allocation {
  /** The part that counts towards the order. */
  applied: bigint;
  /** Why the remainder is flagged for a refund; null if there is no remainder. */
  flag: PaymentFlag | null;
  /** The order's status after the payment. */
  status: OrderStatus;
}

export function allocatePayment(order: OrderState, payment: FinalPayment): Allocation {
  const { status } = order;
  if (payment.asset !== order.asset) return { applied: 0n, flag: 'wrong_asset', status };
  if (status === 'expired' || payment.seenAt >= order.expiresAt) {
    return { applied: 0n, flag: 'late', status };
  }
  const outstanding = order.amount - order.received;
  return {
    applied: least(payment.amount, outstanding),
    flag: payment.amount > outstanding ? 'excess' : null,
    status: payment.amount >= outstanding ? 'paid' : 'underpaid',
  };
}

export type DisplayStatus = OrderStatus | 'confirming';

/** For screens. `confirming` is an open order that its pending payments cover. */
export const getDisplayStatus = (order: { status: OrderStatus; due: string }): DisplayStatus =>
  isOrderOpen(order) && order.due === '0' ? 'confirming' : order.status;

export const isPayable = (status: DisplayStatus): status is 'awaiting' | 'underpaid' =>
  status === 'awaiting' || status === 'underpaid';
