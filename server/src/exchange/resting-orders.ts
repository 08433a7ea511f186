import type { OrderSide } from '@sycee/domain/exchange/order';
import { greatest, least, sum } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import type { Context, Tx } from '../runtime/context';
import { IS_OPEN, type Order } from './tables';

const MIN_ROW_LIMIT = 16;
const ROW_LIMIT_GROWTH = 8;

export interface RestingOrder extends Order {
  isOwnerFrozen: boolean;
}

export type Closure = Pick<Order, 'status' | 'cancelReason'>;

/** How an order that may no longer trade is closed. Undefined while it may trade. */
export function getForcedClosure(order: RestingOrder, now: Date): Closure | undefined {
  if (order.expiresAt <= now) return { status: 'expired', cancelReason: null };
  if (order.isOwnerFrozen) return { status: 'cancelled', cancelReason: 'account_frozen' };
  return undefined;
}

export const selectRestingOrders = (ctx: Context, pairId: string) =>
  ctx.db
    .selectFrom('exchangeOrders')
    .selectAll()
    .select(sql<boolean>`(select frozen from users where users.id = user_id)`.as('isOwnerFrozen'))
    .where('pairId', '=', pairId)
    .where(IS_OPEN);

/**
 * Loads, in priority order, the orders on `side` that `takers` can reach: all orders within their
 * worst limit price, or the shortest prefix of those whose tradable amount covers every taker.
 * Orders beyond that cannot match in this batch, so the cost does not depend on the book's size.
 */
export async function loadReachableOrders(
  tx: Tx,
  pairId: string,
  side: OrderSide,
  takers: Order[],
  now: Date,
): Promise<RestingOrder[]> {
  if (takers.length === 0) return [];
  const isAsk = side === 'sell';
  const worstPrice = takers.map((taker) => taker.limitPrice).reduce(isAsk ? greatest : least);
  const demand = sum(takers.map((taker) => taker.amount));
  const query = selectRestingOrders(tx, pairId)
    .where('side', '=', sql.lit(side))
    .where('limitPrice', isAsk ? '<=' : '>=', worstPrice)
    .orderBy('limitPrice', isAsk ? 'asc' : 'desc')
    .orderBy('seq');

  for (let rowLimit = Math.max(MIN_ROW_LIMIT, takers.length); ; rowLimit *= ROW_LIMIT_GROWTH) {
    const orders = await query.limit(rowLimit).execute();
    let supply = 0n;
    for (const [index, order] of orders.entries()) {
      if (!getForcedClosure(order, now)) supply += order.amount - order.filled;
      if (supply >= demand) return orders.slice(0, index + 1);
    }
    if (orders.length < rowLimit) return orders;
  }
}
