import { exchangeError } from '@sycee/domain/exchange/errors';
import { isOpenStatus } from '@sycee/domain/exchange/order';
import { groupBy } from '@sycee/domain/group-by';
import { SECOND } from '@sycee/domain/time';
import { batched } from '../db/batcher';
import { isAny } from '../db/is-any';
import { transact, writeTogether } from '../db/transact';
import { post } from '../ledger/book';
import type { Context } from '../runtime/context';
import type { Loop } from '../runtime/feature';
import { readOrder, requireOwnOrder } from './history';
import { addToOpenCount, type OpenCounts } from './open-counts';
import { lockPairs, requirePair } from './pairs';
import { buildReleasePosting } from './postings';
import { type Closure, getForcedClosure, selectRestingOrders } from './resting-orders';
import { IS_OPEN, type Order } from './tables';
import { buildPairWrites } from './writes';

const SWEEP_BATCH_SIZE = 500;

type OrderKey = Pick<Order, 'id' | 'pairId'>;

/**
 * Closes those of `keys` that are still open under the pair's lock, and releases their holds.
 * Without `requestedClosure`, only orders that have a forced closure are closed.
 */
async function closeOrders(ctx: Context, keys: OrderKey[], requestedClosure?: Closure) {
  for (const [pairId, pairKeys] of groupBy(keys, (key) => key.pairId)) {
    const pair = await requirePair(ctx, pairId);
    const ids = pairKeys.map(({ id }) => id);
    await transact(ctx, async (tx) => {
      await lockPairs(tx, [pairId]);
      const resting = await selectRestingOrders(tx, pairId).where(isAny('id', ids)).execute();
      const orders = resting.flatMap((order) => {
        const closure = getForcedClosure(order, tx.clock.now()) ?? requestedClosure;
        return closure ? { ...order, ...closure } : [];
      });
      await post(tx, ...orders.map((order) => buildReleasePosting(pair, order)));
      const openCountChanges: OpenCounts = new Map();
      for (const { userId } of orders) addToOpenCount(openCountChanges, userId, -1);
      await writeTogether(
        tx,
        buildPairWrites(tx, { pairId, orders, trades: [], openCountChanges }),
      );
    });
  }
}

const commitCancellation = batched<OrderKey, undefined>(async (ctx, keys) => {
  await closeOrders(ctx, keys, { status: 'cancelled', cancelReason: 'user' });
  return keys.map(() => undefined);
});

export async function cancelOrder(ctx: Context, userId: string, orderId: string) {
  const order = await requireOwnOrder(ctx, userId, orderId);
  if (isOpenStatus(order.status)) await commitCancellation(ctx, order);
  const closedOrder = await readOrder(ctx, userId, orderId);
  if (closedOrder.status === 'filled') throw exchangeError('order_already_filled');
  return closedOrder;
}

/** Closes expired orders and orders of frozen accounts. Matching never fills either kind. */
async function sweepOrders(ctx: Context): Promise<void> {
  const openOrders = ctx.db.selectFrom('exchangeOrders').select(['id', 'pairId']).where(IS_OPEN);
  const frozenUserIds = ctx.db.selectFrom('users').select('id').where('frozen', '=', true);
  const query = openOrders
    .where('expiresAt', '<=', ctx.clock.now())
    .unionAll(openOrders.where('userId', 'in', frozenUserIds))
    .limit(SWEEP_BATCH_SIZE);
  let keys: OrderKey[];
  do {
    keys = await query.execute();
    await closeOrders(ctx, keys);
  } while (keys.length === SWEEP_BATCH_SIZE);
}

export const sweepLoop: Loop = { name: 'exchange.sweep', everyMs: 10 * SECOND, run: sweepOrders };
