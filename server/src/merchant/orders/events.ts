import { paymentPaid, paymentUpdated } from '@sycee/domain/api/merchant-orders';
import type { WebhookEventType } from '@sycee/domain/api/merchant-store';
import { newId } from '../../db/ids';
import { wakeLoop } from '../../jobs/loops';
import { push } from '../../realtime/push';
import type { Tx } from '../../runtime/context';
import { loadAssetLookup } from '../asset-lookup';
import { buildBulkInsert } from '../bulk-insert';
import type { WebhookEventRow } from '../tables';
import { deliveryLoop } from '../webhooks/deliver';
import type { Order } from './queries';
import { toOrderView } from './views';

export interface OrderEvent {
  type: WebhookEventType;
  /** A snapshot from just after the event. */
  order: Order;
}

export function notifyOwners(tx: Tx, orders: Iterable<Order>): void {
  const ownerIds = Array.from(orders, ({ ownerId }) => ownerId);
  push(tx, ownerIds, paymentUpdated, {});
}

/** Stores the webhooks in the transaction of the change, and pushes socket events after it. */
export async function publishOrderEvents(tx: Tx, events: OrderEvent[]): Promise<void> {
  const getAsset = await loadAssetLookup(tx);
  const now = tx.clock.now();
  const webhooks: WebhookEventRow[] = [];
  for (const { type, order } of events) {
    const data = toOrderView(tx, getAsset, order);
    if (type === 'payment.paid') {
      const { asset, amount } = data;
      push(tx, [order.ownerId], paymentPaid, { orderId: order.id, asset, amount });
    }
    if (!order.hasWebhook) continue;
    const id = newId();
    webhooks.push({
      id,
      storeId: order.storeId,
      orderId: order.id,
      type,
      payload: JSON.stringify({ id, type, timestamp: now, data }),
      status: 'pending',
      attemptCount: 0,
      attempts: [],
      nextAttemptAt: now,
      createdAt: now,
    });
  }
  notifyOwners(
    tx,
    events.map(({ order }) => order),
  );
  if (webhooks.length === 0) return;
  await buildBulkInsert('merchant_webhook_events', webhooks).execute(tx.db);
  wakeLoop(tx, deliveryLoop.name);
}
