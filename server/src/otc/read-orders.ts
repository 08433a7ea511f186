import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import type * as api from '@sycee/domain/api/otc';
import { toPage } from '../db/paging';
import type { Context } from '../runtime/context';
import { readAppeals } from './appeals';
import {
  requireOrder,
  requireRole,
  selectOrders,
  toOrderBase,
  unsealPaymentDetails,
} from './order-records';
import type { OrderRow } from './tables';
import { loadTraders } from './traders';
import { expireOrder, isOverdue } from './transitions';

type OrderFilter = ParsedInputOf<typeof api.listOrders>['query'];

async function createSummaryMapper(ctx: Context, userId: string, orders: OrderRow[]) {
  const getCounterpartyId = ({ buyerId, sellerId }: OrderRow) =>
    userId === buyerId ? sellerId : buyerId;
  const getTrader = await loadTraders(ctx, orders.map(getCounterpartyId));
  return async (order: OrderRow): Promise<api.OrderSummary> => ({
    ...(await toOrderBase(ctx, order)),
    role: requireRole(order, userId),
    counterparty: getTrader(getCounterpartyId(order)),
  });
}

export async function listOrders(ctx: Context, userId: string, filter: OrderFilter) {
  const { state, cursor, limit } = filter;
  let query = selectOrders(ctx)
    .where(({ or }) => or({ buyerId: userId, sellerId: userId }))
    .orderBy('seq', 'desc')
    .limit(limit + 1);
  if (state) query = query.where('closedAt', state === 'open' ? 'is' : 'is not', null);
  if (cursor) query = query.where('seq', '<', Number(cursor));
  const rows = await query.execute();
  const toSummary = await createSummaryMapper(ctx, userId, rows);
  const { items, next } = toPage(rows, limit, ({ seq }) => seq, toSummary);
  return { items: await Promise.all(items), next };
}

export async function readOrder(ctx: Context, userId: string, id: string): Promise<api.Order> {
  let order = await requireOrder(ctx, id);
  const isBuyer = requireRole(order, userId) === 'buyer';
  if (isOverdue(ctx, order)) {
    await expireOrder(ctx, id);
    order = await requireOrder(ctx, id);
  }
  const toSummary = await createSummaryMapper(ctx, userId, [order]);
  const summary = await toSummary(order);
  const isAdvertiser = order.advertSide === (isBuyer ? 'buy' : 'sell');
  const legalName = isBuyer ? order.sellerLegalName : order.buyerLegalName;
  const appeals = await readAppeals(ctx, order.id);
  return {
    ...summary,
    conversationId: order.conversationId,
    fee: isAdvertiser ? summary.advertiserFee : '0',
    paymentDetails: order.closedAt ? null : unsealPaymentDetails(ctx, order),
    counterpartyLegalName: order.closedAt ? null : legalName,
    statements: appeals.filter((appeal) => appeal.userId === userId),
  };
}
