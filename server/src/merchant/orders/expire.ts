import { CONFIRMATION_TIMEOUT_MS, shouldExpire } from '@sycee/domain/merchant/order';
import { SECOND } from '@sycee/domain/time';
import { sql } from 'kysely';
import { isAny } from '../../db/is-any';
import { transact } from '../../db/transact';
import { wakeLoop } from '../../jobs/loops';
import { type Context, fromNow } from '../../runtime/context';
import type { Loop } from '../../runtime/feature';
import { publishOrderEvents } from './events';
import { isOpen, lockOrders, type Order, requireOrder } from './queries';

const BATCH_SIZE = 1000;

/** Decides again under the row lock, since a payment may have committed in the meantime. */
const expireOrders = (ctx: Context, orderIds: string[]) =>
  transact(ctx, async (tx) => {
    const orders = [...(await lockOrders(tx, orderIds)).values()];
    const expired = orders
      .filter((order) => shouldExpire(order, tx.clock.now()))
      .map((order): Order => ({ ...order, status: 'expired' }));
    const expiredIds = expired.map(({ id }) => id);
    await tx.db
      .updateTable('merchantOrders')
      .set({ status: 'expired' })
      .where(isAny('id', expiredIds))
      .execute();
    await publishOrderEvents(
      tx,
      expired.map((order) => ({ type: 'payment.expired', order })),
    );
  });

/** Commits an overdue expiry before returning, so a status that was reported is never undone. */
export async function readCurrentOrder(ctx: Context, orderId: string): Promise<Order> {
  const order = await requireOrder(ctx, orderId);
  if (!shouldExpire(order, ctx.clock.now())) return order;
  await expireOrders(ctx, [orderId]);
  return requireOrder(ctx, orderId);
}

export const expiryLoop: Loop = {
  name: 'merchant.expire',
  everyMs: 2 * SECOND,
  async run(ctx) {
    const confirmationCutoff = fromNow(ctx, -CONFIRMATION_TIMEOUT_MS);
    const overdue = await ctx.db
      .selectFrom('merchantOrders as orders')
      .select('id')
      .where(isOpen)
      .where('expiresAt', '<=', ctx.clock.now())
      .where(sql<boolean>`(received + pending < amount or expires_at <= ${confirmationCutoff})`)
      .limit(BATCH_SIZE)
      .execute();
    const overdueIds = overdue.map(({ id }) => id);
    if (overdueIds.length > 0) await expireOrders(ctx, overdueIds);
    if (overdueIds.length === BATCH_SIZE) wakeLoop(ctx, expiryLoop.name);
  },
};
