import { type WebhookAttempt, webhookAttempted } from '@sycee/domain/api/merchant-store';
import { HOUR, MINUTE, SECOND } from '@sycee/domain/time';
import { sql } from 'kysely';
import { Webhook } from 'standardwebhooks';
import { OutboundError, postOutbound } from '../../http/outbound';
import { wakeLoop } from '../../jobs/loops';
import { push } from '../../realtime/push';
import { type Context, fromNow, perServer } from '../../runtime/context';
import type { Loop } from '../../runtime/feature';
import type { WebhookEventRow } from '../tables';
import { unsealWebhookSecret } from './endpoint';

const REQUEST_TIMEOUT_MS = 10 * SECOND;
/** An event whose sender crashed is claimed again after this long. */
const LEASE_MS = 30 * SECOND;
const MAX_RESPONSE_BYTES = 1024;
const MAX_IN_FLIGHT = 512;
const MAX_IN_FLIGHT_PER_STORE = 16;
/** Paces a backlog, which would otherwise flood the shop and saturate this process's event loop. */
const SLOT_COOLDOWN_MS = 250;
const MAX_LOGGED_ATTEMPTS = 20;
/** Indexed by the number of failed attempts, less one. */
const RETRY_DELAYS_MS = [
  10 * SECOND,
  MINUTE,
  5 * MINUTE,
  30 * MINUTE,
  2 * HOUR,
  6 * HOUR,
  12 * HOUR,
  24 * HOUR,
  24 * HOUR,
];

interface Delivery extends WebhookEventRow {
  ownerId: string;
  webhookUrl: string;
  webhookSecret: Uint8Array;
}

const getInFlightDeliveries = perServer(() => new Set<Delivery>());

/** Leases due events. Stores take turns, and within a store first attempts precede retries. */
async function claimDueEvents(ctx: Context, inFlight: Set<Delivery>): Promise<Delivery[]> {
  const now = ctx.clock.now();
  const busyStoreIds = Array.from(inFlight, ({ storeId }) => storeId);
  const { rows } = await sql<Delivery>`
    with due as (
      select id, cardinality(array_positions(${busyStoreIds}::uuid[], store_id))
        + row_number() over (partition by store_id order by attempt_count, id) as slot
      from merchant_webhook_events where next_attempt_at <= ${now}),
    claimed as (
      select id from due where slot <= ${MAX_IN_FLIGHT_PER_STORE}
      order by slot limit ${Math.max(0, MAX_IN_FLIGHT - inFlight.size)})
    update merchant_webhook_events as event
    set attempt_count = attempt_count + 1, next_attempt_at = ${fromNow(ctx, LEASE_MS)}
    from claimed, merchant_stores as store
    where event.id = claimed.id and next_attempt_at <= ${now}
      and store.id = store_id and webhook_url is not null
    returning event.*, owner_id, webhook_url, webhook_secret`.execute(ctx.db);
  return rows;
}

/** Signs as the Standard Webhooks specification describes. */
async function sendRequest(ctx: Context, delivery: Delivery): Promise<WebhookAttempt> {
  const { id, payload } = delivery;
  const now = ctx.clock.now();
  const attemptedAt = now.toISOString();
  const signer = new Webhook(unsealWebhookSecret(ctx, delivery.storeId, delivery.webhookSecret));
  try {
    const { status } = await postOutbound(ctx.env, delivery.webhookUrl, {
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(now.getTime() / SECOND)),
        'webhook-signature': signer.sign(id, now, payload),
      },
      body: payload,
      timeoutMs: REQUEST_TIMEOUT_MS,
      maxBytes: MAX_RESPONSE_BYTES,
    });
    return { attemptedAt, statusCode: status, failure: null };
  } catch (error) {
    if (!(error instanceof OutboundError)) throw error;
    const { code } = error;
    const failure = code === 'timeout' || code === 'blocked_address' ? code : 'connection_failed';
    return { attemptedAt, statusCode: null, failure };
  }
}

function getNextState(
  ctx: Context,
  attemptCount: number,
  { statusCode }: WebhookAttempt,
): Pick<WebhookEventRow, 'status' | 'nextAttemptAt'> {
  if (statusCode !== null && statusCode >= 200 && statusCode < 300) {
    return { status: 'delivered', nextAttemptAt: null };
  }
  const delayMs = RETRY_DELAYS_MS[attemptCount - 1];
  if (delayMs === undefined) return { status: 'failed', nextAttemptAt: null };
  return { status: 'pending', nextAttemptAt: fromNow(ctx, delayMs) };
}

async function deliverEvent(ctx: Context, delivery: Delivery): Promise<void> {
  const { id, attemptCount } = delivery;
  const attempt = await sendRequest(ctx, delivery);
  const attempts = [attempt, ...delivery.attempts].slice(0, MAX_LOGGED_ATTEMPTS);
  await ctx.db
    .updateTable('merchantWebhookEvents')
    .set({ ...getNextState(ctx, attemptCount, attempt), attempts: JSON.stringify(attempts) })
    // Matches no row if the event was claimed again, or cancelled, during the request.
    .where((where) => where.and({ id, attemptCount, status: 'pending' }))
    .execute();
  push(ctx, [delivery.ownerId], webhookAttempted, {});
}

/** Claims again once half or all of the store's slots are free, so a backlog drains in batches. */
function releaseSlot(ctx: Context, delivery: Delivery): void {
  const inFlight = getInFlightDeliveries(ctx);
  inFlight.delete(delivery);
  const busyCount = [...inFlight].filter(({ storeId }) => storeId === delivery.storeId).length;
  if (busyCount === 0 || busyCount === MAX_IN_FLIGHT_PER_STORE / 2)
    wakeLoop(ctx, deliveryLoop.name);
}

/** Does not await its requests, so that one slow endpoint delays no other event. */
export const deliveryLoop: Loop = {
  name: 'merchant.webhooks',
  everyMs: 2 * SECOND,
  async run(ctx) {
    const inFlight = getInFlightDeliveries(ctx);
    for (const delivery of await claimDueEvents(ctx, inFlight)) {
      inFlight.add(delivery);
      deliverEvent(ctx, delivery)
        .catch((error) => ctx.log.warn({ err: error, eventId: delivery.id }, 'webhook not logged'))
        .finally(() => setTimeout(() => releaseSlot(ctx, delivery), SLOT_COOLDOWN_MS).unref());
    }
  },
};
