import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import type {
  ExchangeOrder,
  listExchangeOrders,
  listOrderFills,
  OrderFill,
} from '@sycee/domain/api/exchange';
import { requestError } from '@sycee/domain/api/request-errors';
import { calculateAveragePrice, calculateNetTotal } from '@sycee/domain/exchange/pair';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { toPage } from '../db/paging';
import type { Context } from '../runtime/context';
import { requirePair } from './pairs';
import { IS_OPEN, type Order } from './tables';

async function describeOrder(ctx: Context, order: Order): Promise<ExchangeOrder> {
  const pair = await requirePair(ctx, order.pairId);
  const { base, quote } = pair;
  const { id, side, kind, status, cancelReason, filled, filledTotal, fee } = order;
  return {
    id,
    base,
    quote,
    side,
    kind,
    status,
    cancelReason,
    limitPrice: toDecimal(order.limitPrice, RATE_DECIMALS),
    amount: toDecimal(order.amount, base.decimals),
    filled: toDecimal(filled, base.decimals),
    averagePrice:
      filled > 0n
        ? toDecimal(calculateAveragePrice(pair, filled, filledTotal), RATE_DECIMALS)
        : null,
    fee: toDecimal(fee, quote.decimals),
    netTotal: toDecimal(calculateNetTotal(side, filledTotal, fee), quote.decimals),
    createdAt: order.createdAt.toISOString(),
    expiresAt: order.expiresAt.toISOString(),
  };
}

const selectOwnOrders = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('exchangeOrders').selectAll().where('userId', '=', userId);

export const requireOwnOrder = (ctx: Context, userId: string, orderId: string): Promise<Order> =>
  selectOwnOrders(ctx, userId)
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow(() => requestError('not_found'));

export const readOrder = async (ctx: Context, userId: string, orderId: string) =>
  describeOrder(ctx, await requireOwnOrder(ctx, userId, orderId));

export async function listOrders(
  ctx: Context,
  userId: string,
  { pairId, state, cursor, limit }: ParsedInputOf<typeof listExchangeOrders>['query'],
) {
  let query = selectOwnOrders(ctx, userId)
    .orderBy('seq', 'desc')
    .limit(limit + 1);
  if (pairId) query = query.where('pairId', '=', pairId);
  if (state === 'open') query = query.where(IS_OPEN);
  if (cursor) query = query.where('seq', '<', Number(cursor));
  const page = toPage(
    await query.execute(),
    limit,
    ({ seq }) => seq,
    (order) => describeOrder(ctx, order),
  );
  return { items: await Promise.all(page.items), next: page.next };
}

export async function listFills(
  ctx: Context,
  userId: string,
  orderId: string,
  { cursor, limit }: ParsedInputOf<typeof listOrderFills>['query'],
) {
  const order = await requireOwnOrder(ctx, userId, orderId);
  const { base, quote } = await requirePair(ctx, order.pairId);
  let query = ctx.db
    .selectFrom('exchangeTrades')
    .selectAll()
    .where((where) => where.or({ makerOrderId: order.id, takerOrderId: order.id }))
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('id', '<', Number(cursor));
  return toPage(
    await query.execute(),
    limit,
    ({ id }) => id,
    (trade): OrderFill => {
      const isMaker = trade.makerOrderId === order.id;
      return {
        id: trade.id,
        role: isMaker ? 'maker' : 'taker',
        price: toDecimal(trade.price, RATE_DECIMALS),
        amount: toDecimal(trade.amount, base.decimals),
        fee: toDecimal(isMaker ? trade.makerFee : trade.takerFee, quote.decimals),
        createdAt: trade.createdAt.toISOString(),
      };
    },
  );
}
