import type { OrderDetail, OrderQuery } from '@sycee/domain/api/merchant-orders';
import { requestError } from '@sycee/domain/api/request-errors';
import { isOrderOpen } from '@sycee/domain/merchant/order';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { toPage } from '../../db/paging';
import type { Context } from '../../runtime/context';
import { loadAssetLookup } from '../asset-lookup';
import { findSettlementTerms } from '../payments/settlement';
import { readCurrentOrder } from './expire';
import { existsPerOrder, hasRefundDue, isOpen, selectOrders } from './queries';
import { toOrderView, toPaymentView } from './views';

/** Anyone can send dust to an order's address, so only the largest payments are listed. */
const MAX_LISTED_PAYMENTS = 100;

const FILTERS = {
  open: isOpen,
  paid: sql<boolean>`orders.status = 'paid'`,
  expired: sql<boolean>`orders.status = 'expired'`,
  refundDue: hasRefundDue,
};

// Anyone can create orders from the standing QR code, so they are listed only once money was sent.
const isListed = sql<boolean>`(not orders.from_storefront
  or ${existsPerOrder(sql`select from merchant_payments where order_id = orders.id`)})`;

export async function listOrders(ctx: Context, storeId: string, request: OrderQuery) {
  const { cursor, limit, filter, externalId } = request;
  let query = selectOrders(ctx).where('orders.storeId', '=', storeId).where(isListed);
  if (cursor) query = query.where('orders.id', '<', cursor);
  if (filter) query = query.where(FILTERS[filter]);
  if (externalId) query = query.where('orders.externalId', '=', externalId);
  const orders = await query
    .orderBy('orders.id', 'desc')
    .limit(limit + 1)
    .execute();
  const getAsset = await loadAssetLookup(ctx);
  return toPage(
    orders,
    limit,
    ({ id }) => id,
    (order) => toOrderView(ctx, getAsset, order),
  );
}

export async function readOrderDetail(
  ctx: Context,
  storeId: string,
  orderId: string,
): Promise<OrderDetail> {
  const order = await readCurrentOrder(ctx, orderId);
  if (order.storeId !== storeId) throw requestError('not_found');
  const payments = await ctx.db
    .selectFrom('merchantPayments as payment')
    .leftJoin('users', 'users.id', 'payment.payerId')
    .selectAll('payment')
    .select('users.displayName as payerName')
    .where('orderId', '=', orderId)
    .orderBy('applied', 'desc')
    .orderBy('amount', 'desc')
    .limit(MAX_LISTED_PAYMENTS)
    .execute();
  const getAsset = await loadAssetLookup(ctx);
  const terms = isOrderOpen(order) ? await findSettlementTerms(ctx, getAsset, order) : undefined;
  return {
    ...toOrderView(ctx, getAsset, order),
    settlementQuote: terms
      ? {
          rate: toDecimal(terms.rate, RATE_DECIMALS),
          feePercent: toDecimal(terms.feeBasisPoints, 2),
        }
      : null,
    payments: payments
      .toSorted((a, b) => a.seenAt.getTime() - b.seenAt.getTime())
      .map((payment) => toPaymentView(getAsset, order, payment)),
  };
}

export async function readTotals(ctx: Context, storeId: string, since: Date) {
  const counts = await ctx.db
    .selectNoFrom([
      sql<number>`(select count(*) from merchant_orders
        where store_id = ${storeId} and paid_at >= ${since})`.as('paidOrderCount'),
      sql<number>`(select count(distinct order_id) from merchant_payments
        where store_id = ${storeId} and refund_status = 'due')`.as('refundDueCount'),
    ])
    .executeTakeFirstOrThrow();
  const { rows } = await sql<{ asset: string; amount: bigint }>`
    select case when settlement_amount is null then asset
        else (select settlement_asset from merchant_orders where id = order_id) end as asset,
      sum(coalesce(settlement_amount, applied)) as amount
    from merchant_payments
    where store_id = ${storeId} and credited_at >= ${since} and applied > 0
    group by 1 order by 1`.execute(ctx.db);
  const getAsset = await loadAssetLookup(ctx);
  const revenue = rows.map(({ asset, amount }) => {
    const { symbol, decimals } = getAsset(asset);
    return { asset, symbol, amount: toDecimal(amount, decimals) };
  });
  return { ...counts, revenue };
}
