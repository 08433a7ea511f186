import { type OrderBase, orderUpdated, type Role } from '@sycee/domain/api/otc';
import { requestError } from '@sycee/domain/api/request-errors';
import { currencyOf } from '@sycee/domain/money/currency';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { formatFeePercent } from '@sycee/domain/otc/fee-rate';
import { requireAsset } from '../assets/listed-assets';
import { getUser } from '../auth/users';
import { queueMail } from '../mail/queue-mail';
import { push } from '../realtime/push';
import type { Context, Tx } from '../runtime/context';
import { seal, unseal } from '../runtime/secrets';
import { toTradedAsset } from './advert-records';
import { buildOrderEmail } from './emails';
import type { OrderRow } from './tables';

const getSealPurpose = (orderId: string) => `otc-payment-details/1:${orderId}`;

export const sealPaymentDetails = (ctx: Context, orderId: string, details: string) =>
  seal(ctx, getSealPurpose(orderId), details);

export const unsealPaymentDetails = (ctx: Context, order: OrderRow) =>
  unseal(ctx, getSealPurpose(order.id), order.sealedPaymentDetails).toString();

export const selectOrders = (ctx: Context) => ctx.db.selectFrom('otcOrders').selectAll();

export const requireOrder = (ctx: Context, id: string) =>
  selectOrders(ctx)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => requestError('not_found'));

export const lockOrder = (tx: Tx, id: string) =>
  selectOrders(tx)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => requestError('not_found'));

/** Throws `not_found` for a user who is not a party, so an order's existence is not revealed. */
export function requireRole(order: OrderRow, userId: string): Role {
  if (userId === order.buyerId) return 'buyer';
  if (userId === order.sellerId) return 'seller';
  throw requestError('not_found');
}

export async function toOrderBase(ctx: Context, order: OrderRow): Promise<OrderBase> {
  const feeAsset = await requireAsset(ctx, order.feeAsset);
  return {
    id: order.id,
    reference: order.reference,
    status: order.status,
    advertSide: order.advertSide,
    asset: toTradedAsset(order),
    fiat: order.fiat,
    price: toDecimal(order.price, RATE_DECIMALS),
    cryptoAmount: toDecimal(order.cryptoAmount, order.decimals),
    fiatAmount: toDecimal(order.fiatAmount, currencyOf(order.fiat).decimals),
    advertiserFee: toDecimal(order.fee, feeAsset.decimals),
    feeSymbol: feeAsset.symbol,
    feePercent: formatFeePercent(order.feeRate),
    paymentMethod: order.paymentMethod,
    terms: order.terms,
    cancelReason: order.cancelReason,
    ruling: order.ruling,
    rulingNote: order.rulingNote,
    createdAt: order.createdAt.toISOString(),
    deadline: order.deadline.toISOString(),
    paidAt: order.paidAt?.toISOString() ?? null,
    disputedAt: order.disputedAt?.toISOString() ?? null,
    closedAt: order.closedAt?.toISOString() ?? null,
  };
}

/** Pushes the order's status to both parties and emails each party other than `actorId`. */
export async function notifyParties(tx: Tx, order: OrderRow, actorId: string | null) {
  const partyIds = [order.buyerId, order.sellerId];
  push(tx, partyIds, orderUpdated, { id: order.id, status: order.status });
  const orderBase = await toOrderBase(tx, order);
  for (const userId of partyIds.filter((partyId) => partyId !== actorId)) {
    const email = buildOrderEmail(orderBase, requireRole(order, userId));
    await queueMail(tx, await getUser(tx, userId), email);
  }
}

export type StatusChange = Pick<OrderRow, 'status'> &
  Partial<
    Pick<OrderRow, 'cancelReason' | 'ruling' | 'rulingNote' | 'paidAt' | 'disputedAt' | 'closedAt'>
  >;

/** `order` must be locked by `tx`. `actorId` is null for a timeout. */
export async function changeStatus(
  tx: Tx,
  order: OrderRow,
  change: StatusChange,
  actorId: string | null,
): Promise<void> {
  await tx.db.updateTable('otcOrders').set(change).where('id', '=', order.id).execute();
  await notifyParties(tx, { ...order, ...change }, actorId);
}
