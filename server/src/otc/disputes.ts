import { operatorError } from '@sycee/domain/api/operator';
import type { Ruling } from '@sycee/domain/api/otc';
import type { Dispute, DisputeSummary } from '@sycee/domain/api/otc-console';
import { requestError } from '@sycee/domain/api/request-errors';
import { toDecimal } from '@sycee/domain/money/units';
import { readEvidenceFile } from '../chat/evidence';
import { toPage } from '../db/paging';
import { transact } from '../db/transact';
import { summariesOf } from '../operator/accounts';
import { audit, auditViewing } from '../operator/audit';
import { refuseOwnCase } from '../operator/cases';
import type { Context } from '../runtime/context';
import { readAppealImage, readAppeals } from './appeals';
import {
  lockOrder,
  requireOrder,
  requireRole,
  toOrderBase,
  unsealPaymentDetails,
} from './order-records';
import type { OrderRow } from './tables';
import { closeWithRefund, closeWithRelease } from './transitions';

// The `closedAt` condition selects the partial index of open orders.
const selectOpenDisputes = (ctx: Context) =>
  ctx.db.selectFrom('otcOrders').where('closedAt', 'is', null).where('status', '=', 'disputed');

async function createSummaryMapper(ctx: Context, orders: OrderRow[]) {
  const partyIds = orders.flatMap(({ buyerId, sellerId }) => [buyerId, sellerId]);
  const getAccount = await summariesOf(ctx, partyIds);
  return async (order: OrderRow): Promise<DisputeSummary> => ({
    ...(await toOrderBase(ctx, order)),
    buyer: { account: getAccount(order.buyerId), legalName: order.buyerLegalName },
    seller: { account: getAccount(order.sellerId), legalName: order.sellerLegalName },
  });
}

export const countOpenDisputes = (ctx: Context) =>
  selectOpenDisputes(ctx)
    .select(({ fn }) => fn.countAll<number>().as('otcDisputes'))
    .executeTakeFirstOrThrow();

export async function listDisputes(ctx: Context, page: { cursor?: string; limit: number }) {
  const rows = await selectOpenDisputes(ctx)
    .selectAll()
    .where('seq', '>', Number(page.cursor ?? 0))
    .orderBy('seq')
    .limit(page.limit + 1)
    .execute();
  const toSummary = await createSummaryMapper(ctx, rows);
  const { items, next } = toPage(rows, page.limit, ({ seq }) => seq, toSummary);
  return { items: await Promise.all(items), next };
}

/** An operator may read only appealed orders of other users, and the access is audited. */
async function authorizeViewing(ctx: Context, operatorId: string, id: string): Promise<OrderRow> {
  const order = await requireOrder(ctx, id);
  if (!order.disputedAt) throw requestError('not_found');
  refuseOwnCase({ id: operatorId }, order.buyerId, order.sellerId);
  await auditViewing(ctx, { operatorId, action: 'dispute.view', subject: order.reference });
  return order;
}

export async function readDispute(ctx: Context, operatorId: string, id: string): Promise<Dispute> {
  const order = await authorizeViewing(ctx, operatorId, id);
  const toSummary = await createSummaryMapper(ctx, [order]);
  const appeals = await readAppeals(ctx, id);
  return {
    ...(await toSummary(order)),
    paymentDetails: unsealPaymentDetails(ctx, order),
    appeals: appeals.map((appeal) => ({ ...appeal, role: requireRole(order, appeal.userId) })),
  };
}

export async function readDisputeImage(
  ctx: Context,
  operatorId: string,
  { id, imageId }: { id: string; imageId: string },
) {
  await authorizeViewing(ctx, operatorId, id);
  return readAppealImage(ctx, id, imageId);
}

export async function readDisputeAttachment(
  ctx: Context,
  operatorId: string,
  { id, appealId, messageId }: { id: string; appealId: string; messageId: string },
) {
  const { conversationId } = await authorizeViewing(ctx, operatorId, id);
  const appeal = (await readAppeals(ctx, id)).find((filed) => filed.id === appealId);
  if (!appeal) throw requestError('not_found');
  const { userId, disclosure } = appeal;
  return readEvidenceFile(ctx, { conversationId, userId, disclosure }, messageId);
}

export const resolveDispute = (
  ctx: Context,
  operatorId: string,
  id: string,
  { ruling, note }: { ruling: Ruling; note: string },
) =>
  transact(ctx, async (tx) => {
    const order = await lockOrder(tx, id);
    refuseOwnCase({ id: operatorId }, order.buyerId, order.sellerId);
    if (!note) throw operatorError('note_required');
    if (order.status !== 'disputed') throw operatorError('already_decided');
    const closeOrder = ruling === 'release' ? closeWithRelease : closeWithRefund;
    await closeOrder(tx, order, { status: 'resolved', ruling, rulingNote: note }, operatorId);
    await audit(tx, {
      operatorId,
      action: `dispute.${ruling}`,
      subject: order.reference,
      note,
      details: { amount: `${toDecimal(order.cryptoAmount, order.decimals)} ${order.symbol}` },
    });
  });
