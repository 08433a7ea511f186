import type { Role } from '@sycee/domain/api/otc';
import { requestError } from '@sycee/domain/api/request-errors';
import type { SyceeError } from '@sycee/domain/errors';
import { itemOf } from '@sycee/domain/money/item-asset';
import { otcError } from '@sycee/domain/otc/errors';
import { hasLatePayment } from '@sycee/domain/otc/late-payment';
import { requireActiveAsset } from '../assets/listed-assets';
import { transact } from '../db/transact';
import type { Context, Tx } from '../runtime/context';
import { refundEscrow, releaseEscrow } from './escrow';
import { changeStatus, lockOrder, requireRole, type StatusChange } from './order-records';
import { deleteItemAdverts } from './own-adverts';
import type { OrderRow } from './tables';
import { recordTraderResults } from './traders';

/** The refusal for an action that the order's current status does not allow. */
export function createStatusError(order: OrderRow): SyceeError {
  if (order.cancelReason === 'timeout') return otcError('otc_order_expired');
  if (order.closedAt) return otcError('otc_order_closed');
  return otcError(order.status === 'escrowed' ? 'otc_order_unpaid' : 'otc_order_paid');
}

export const isOverdue = (ctx: Context, order: OrderRow) =>
  order.status === 'escrowed' && order.deadline <= ctx.clock.now();

/** Pays the buyer. A release by an operator's ruling counts as the seller's failure. */
export async function closeWithRelease(
  tx: Tx,
  order: OrderRow,
  change: StatusChange,
  actorId: string,
): Promise<void> {
  const { buyerId, sellerId, asset } = order;
  if (itemOf(asset)) await deleteItemAdverts(tx, sellerId, asset);
  await recordTraderResults(
    tx,
    change.ruling
      ? { completedIds: [buyerId], failedIds: [sellerId] }
      : { completedIds: [buyerId, sellerId], failedIds: [] },
  );
  await releaseEscrow(tx, order);
  await changeStatus(tx, order, { ...change, closedAt: tx.clock.now() }, actorId);
}

/** Refunds the seller. It counts as the buyer's failure. */
export async function closeWithRefund(
  tx: Tx,
  order: OrderRow,
  change: StatusChange,
  actorId: string | null,
): Promise<void> {
  await recordTraderResults(tx, { completedIds: [], failedIds: [order.buyerId] });
  await refundEscrow(tx, order);
  await changeStatus(tx, order, { ...change, closedAt: tx.clock.now() }, actorId);
}

/** Cancels the order if it is still overdue once its lock is granted. */
export const expireOrder = (ctx: Context, id: string) =>
  transact(ctx, async (tx) => {
    const order = await lockOrder(tx, id);
    if (!isOverdue(tx, order)) return;
    await closeWithRefund(tx, order, { status: 'cancelled', cancelReason: 'timeout' }, null);
  });

export async function expireOverdueOrders(ctx: Context): Promise<void> {
  const overdueOrders = await ctx.db
    .selectFrom('otcOrders')
    .select('id')
    .where('status', '=', 'escrowed')
    .where('deadline', '<=', ctx.clock.now())
    .orderBy('deadline')
    .execute();
  for (const { id } of overdueOrders) await expireOrder(ctx, id);
}

async function lockOrderAs(tx: Tx, role: Role, userId: string, id: string): Promise<OrderRow> {
  const order = await lockOrder(tx, id);
  if (requireRole(order, userId) !== role) throw requestError('forbidden');
  // The deadline applies even if `expireOverdueOrders` has not reached this order yet.
  if (isOverdue(tx, order)) throw otcError('otc_order_expired');
  return order;
}

// Each action below succeeds without effect when repeated, so none needs an idempotency key.

export const markOrderPaid = (ctx: Context, userId: string, id: string) =>
  transact(ctx, async (tx) => {
    const order = await lockOrderAs(tx, 'buyer', userId, id);
    if (order.paidAt) return;
    if (order.status !== 'escrowed') throw createStatusError(order);
    await changeStatus(tx, order, { status: 'paid', paidAt: tx.clock.now() }, userId);
  });

/** Moves no funds: the order stays cancelled unless the seller releases it. */
export async function reportLatePayment(ctx: Context, userId: string, id: string): Promise<void> {
  await expireOrder(ctx, id);
  await transact(ctx, async (tx) => {
    const order = await lockOrderAs(tx, 'buyer', userId, id);
    if (order.paidAt) return;
    if (order.cancelReason !== 'timeout') throw createStatusError(order);
    await changeStatus(tx, order, { status: 'cancelled', paidAt: tx.clock.now() }, userId);
  });
}

export const cancelOrder = (ctx: Context, userId: string, id: string) =>
  transact(ctx, async (tx) => {
    const order = await lockOrderAs(tx, 'buyer', userId, id);
    if (order.status === 'cancelled') return;
    if (order.status !== 'escrowed') throw createStatusError(order);
    await closeWithRefund(tx, order, { status: 'cancelled', cancelReason: 'buyer' }, userId);
  });

export const releaseOrder = (ctx: Context, userId: string, id: string) =>
  transact(ctx, async (tx) => {
    const order = await lockOrderAs(tx, 'seller', userId, id);
    if (order.status === 'released') return;
    if (hasLatePayment(order)) {
      // This debits the seller again. `feeAsset` is the traded asset, except for an NFT.
      await requireActiveAsset(tx, order.feeAsset);
    } else if (order.status !== 'paid' && order.status !== 'disputed') {
      throw createStatusError(order);
    }
    await closeWithRelease(tx, order, { status: 'released', cancelReason: null }, userId);
  });
