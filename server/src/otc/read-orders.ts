import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import type * as api from '@sycee/domain/api/otc';
import { hasLatePayment } from '@sycee/domain/otc/late-payment';
import type { Caller } from '../auth/caller';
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

/** One index scan per role, each stopping at `limit + 1` rows. An `or` would sort all of a user's orders. */
export async function listOrders(ctx: Context, userId: string, filter: OrderFilter) {
  const { state, cursor, limit } = filter;
  let query = selectOrders(ctx)
    .orderBy('seq', 'desc')
    .limit(limit + 1);
  if (state) query = query.where('closedAt', state === 'open' ? 'is' : 'is not', null);
  if (cursor) query = query.where('seq', '<', Number(cursor));
  const purchases = await query.where('buyerId', '=', userId).execute();
  const sales = await query.where('sellerId', '=', userId).execute();
  const rows = [...purchases, ...sales].sort((a, b) => b.seq - a.seq).slice(0, limit + 1);
  const toSummary = await createSummaryMapper(ctx, userId, rows);
  const { items, next } = toPage(rows, limit, ({ seq }) => seq, toSummary);
  return { items: await Promise.all(items), next };
}

/** Only a caller who can still act on the order sees its payment details and the legal name. */
function canViewPersonalData(order: OrderRow, { user, session }: Caller): boolean {
  if (session.waitsUntil || user.frozen) return false;
  return !order.closedAt || (hasLatePayment(order) && user.id === order.sellerId);
}

export async function readOrder(ctx: Context, caller: Caller, id: string): Promise<api.Order> {
  const userId = caller.user.id;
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
  const showsPersonalData = canViewPersonalData(order, caller);
  const appeals = await readAppeals(ctx, order.id);
  return {
    ...summary,
    conversationId: order.conversationId,
    fee: isAdvertiser ? summary.advertiserFee : '0',
    paymentDetails: showsPersonalData ? unsealPaymentDetails(ctx, order) : null,
    counterpartyLegalName: showsPersonalData ? legalName : null,
    statements: appeals.filter((appeal) => appeal.userId === userId),
  };
}
