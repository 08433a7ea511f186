import { merchantError } from '@sycee/domain/api/merchant-errors';
import type { WebhookEvent } from '@sycee/domain/api/merchant-store';
import { requestError } from '@sycee/domain/api/request-errors';
import { DAY, HOUR, MINUTE } from '@sycee/domain/time';
import { toPage } from '../../db/paging';
import { limitRate } from '../../http/rate-limit';
import { wakeLoop } from '../../jobs/loops';
import { type Context, fromNow } from '../../runtime/context';
import type { Loop } from '../../runtime/feature';
import type { StoreRow } from '../tables';
import { deliveryLoop } from './deliver';

const RETENTION_MS = 30 * DAY;
const RESENDS_PER_MINUTE = 30;

export async function listEvents(
  { db }: Context,
  storeId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  let query = db
    .selectFrom('merchantWebhookEvents as event')
    .innerJoin('merchantOrders as orders', 'orders.id', 'event.orderId')
    .selectAll('event')
    .select('orders.reference as orderReference')
    .where('event.storeId', '=', storeId)
    .orderBy('event.id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('event.id', '<', cursor);
  return toPage(
    await query.execute(),
    limit,
    ({ id }) => id,
    (event): WebhookEvent => ({
      ...event,
      nextAttemptAt: event.nextAttemptAt?.toISOString() ?? null,
      createdAt: event.createdAt.toISOString(),
    }),
  );
}

export async function resendEvent(ctx: Context, store: StoreRow, eventId: string): Promise<void> {
  if (!store.webhookUrl) throw merchantError('webhook_missing');
  await limitRate(ctx, {
    key: `webhook-resend:${store.id}`,
    max: RESENDS_PER_MINUTE,
    perMs: MINUTE,
  });
  await ctx.db
    .updateTable('merchantWebhookEvents')
    .set({ status: 'pending', nextAttemptAt: ctx.clock.now() })
    .where((where) => where.and({ id: eventId, storeId: store.id }))
    .returning('id')
    .executeTakeFirstOrThrow(() => requestError('not_found'));
  wakeLoop(ctx, deliveryLoop.name);
}

export const logPruningLoop: Loop = {
  name: 'merchant.prune-webhooks',
  everyMs: HOUR,
  run: (ctx) =>
    ctx.db
      .deleteFrom('merchantWebhookEvents')
      .where('createdAt', '<', fromNow(ctx, -RETENTION_MS))
      .execute(),
};
