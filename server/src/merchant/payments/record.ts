import { allocatePayment } from '@sycee/domain/merchant/order';
import { sql } from 'kysely';
import type { Deposit } from '../../custody/hooks';
import { newId } from '../../db/ids';
import { type Write, writeTogether } from '../../db/transact';
import type { Activity } from '../../ledger/activity';
import type { Tx } from '../../runtime/context';
import { buildBulkInsert } from '../bulk-insert';
import { type OrderEvent, publishOrderEvents } from '../orders/events';
import { getLockedOrder, type LockedOrders, type Order } from '../orders/queries';
import type { PaymentRow } from '../tables';
import { settlePayments } from './settlement';

/** Money for an order, from a chain or from a custodial balance. */
export interface IncomingPayment
  extends Pick<
    Deposit,
    'id' | 'asset' | 'amount' | 'payer' | 'txHash' | 'sender' | 'inputAddresses' | 'seenAt'
  > {
  orderId: string;
  chain: string | null;
}

export const toSeenRow = (order: Order, payment: IncomingPayment): PaymentRow => ({
  id: payment.id,
  orderId: order.id,
  storeId: order.storeId,
  status: 'seen',
  asset: payment.asset.id,
  amount: payment.amount,
  applied: 0n,
  flag: null,
  refundStatus: null,
  refundTransactionId: null,
  payerId: payment.payer?.id ?? null,
  chain: payment.chain,
  txHash: payment.txHash,
  sender: payment.sender,
  inputAddresses: payment.inputAddresses,
  settlementRate: null,
  settlementAmount: null,
  settlementFee: null,
  seenAt: payment.seenAt,
  creditedAt: null,
});

export const buildMerchantActivity = (order: Order, payment: IncomingPayment): Activity => ({
  id: newId(),
  userId: order.ownerId,
  type: 'merchant',
  direction: 'in',
  asset: payment.asset,
  amount: payment.amount,
  toRef: payment.payer?.publicId ?? payment.sender,
  partyName: payment.payer?.displayName,
  chain: payment.chain,
  txHash: payment.txHash,
  reference: order.id,
});

const buildOrderUpdate = (orders: Order[]): Write => sql`
  update merchant_orders as orders
  set status = changed.status, received = changed.received, paid_at = changed.paid_at
  from unnest(
    ${orders.map(({ id }) => id)}::uuid[], ${orders.map(({ status }) => status)}::text[],
    ${orders.map(({ received }) => received)}::numeric[],
    ${orders.map(({ paidAt }) => paidAt)}::timestamptz[]) as changed (id, status, received, paid_at)
  where orders.id = changed.id`;

/** Updates `order` in place, so that the next payment of the batch sees this one. */
function applyPayment(order: Order, payment: IncomingPayment, now: Date) {
  const seen = toSeenRow(order, payment);
  const { applied, flag, status } = allocatePayment(order, seen);
  order.status = status;
  order.received += applied;
  order.refundDue ||= flag !== null;
  if (status === 'paid') order.paidAt ??= now;

  const events: OrderEvent[] = [];
  if (applied > 0n) {
    const type = status === 'paid' ? 'payment.paid' : 'payment.underpaid';
    events.push({ type, order: { ...order } });
  }
  if (flag) events.push({ type: 'payment.flagged', order: { ...order } });
  const row: PaymentRow = {
    ...seen,
    status: 'credited',
    applied,
    flag,
    refundStatus: flag ? 'due' : null,
    creditedAt: now,
  };
  return { row, events };
}

/** Applies, settles and announces payments that this transaction has posted to the merchants. */
export async function recordPayments(tx: Tx, orders: LockedOrders, payments: IncomingPayment[]) {
  if (payments.length === 0) return;
  const now = tx.clock.now();
  const results = payments.map((payment) =>
    applyPayment(getLockedOrder(orders, payment.orderId), payment, now),
  );
  const rows = results.map(({ row }) => row);
  const settlements = await settlePayments(tx, orders, rows);
  const settledRows = rows.map((row) => ({ ...row, ...settlements.get(row.id) }));
  await writeTogether(tx, [
    buildBulkInsert('merchant_payments', settledRows),
    buildOrderUpdate([...orders.values()]),
  ]);
  await publishOrderEvents(
    tx,
    results.flatMap(({ events }) => events),
  );
}
