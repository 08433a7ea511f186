import type { KycStatus } from '@sycee/domain/api/auth';
import { requestError } from '@sycee/domain/api/request-errors';
import { type RawBuilder, sql } from 'kysely';
import { isAny } from '../../db/is-any';
import type { Context, Tx } from '../../runtime/context';
import type { OrderRow } from '../tables';

/** An order with what is needed of its store. */
export interface Order extends OrderRow {
  storeName: string;
  ownerId: string;
  ownerKycStatus: KycStatus;
  isOwnerFrozen: boolean;
  hasWebhook: boolean;
  refundDue: boolean;
}

/** `offset 0` stops the planner from hashing every store's payments to answer for a few orders. */
export const existsPerOrder = (subquery: RawBuilder<unknown>) =>
  sql<boolean>`exists (${subquery} offset 0)`;

const refundsDue = sql`
  select from merchant_payments
  where store_id = orders.store_id and order_id = orders.id and refund_status = 'due'`;

export const hasRefundDue = sql<boolean>`exists (${refundsDue})`;

// Literals, so that the planner can use the partial index on `expires_at`.
export const isOpen = sql<boolean>`orders.status in ('awaiting', 'underpaid')`;

export const selectOrders = ({ db }: Context) =>
  db
    .selectFrom('merchantOrders as orders')
    .innerJoin('merchantStores as store', 'store.id', 'orders.storeId')
    .innerJoin('users as owner', 'owner.id', 'store.ownerId')
    .selectAll('orders')
    .select([
      'store.name as storeName',
      'store.ownerId',
      'owner.kycStatus as ownerKycStatus',
      'owner.frozen as isOwnerFrozen',
      sql<boolean>`store.webhook_url is not null`.as('hasWebhook'),
      existsPerOrder(refundsDue).as('refundDue'),
    ]);

export async function requireOrder(ctx: Context, orderId: string): Promise<Order> {
  const order = await selectOrders(ctx).where('orders.id', '=', orderId).executeTakeFirst();
  if (!order) throw requestError('not_found');
  return order;
}

export type LockedOrders = ReadonlyMap<string, Order>;

/** Every change to an order, or credit of a payment, happens under this row lock. */
export async function lockOrders(tx: Tx, orderIds: string[]): Promise<LockedOrders> {
  const orders = await selectOrders(tx)
    .where(isAny('orders.id', orderIds))
    .orderBy('orders.id')
    .forNoKeyUpdate('orders')
    .execute();
  return new Map(orders.map((order) => [order.id, order]));
}

export function getLockedOrder(orders: LockedOrders, orderId: string): Order {
  const order = orders.get(orderId);
  if (!order) throw requestError('not_found');
  return order;
}
