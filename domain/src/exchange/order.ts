import { z } from 'zod';
import { DAY, MINUTE, SECOND } from '../time';

export const orderSideSchema = z.enum(['buy', 'sell']);
export type OrderSide = z.infer<typeof orderSideSchema>;

export const orderKindSchema = z.enum(['market', 'limit']);
export type OrderKind = z.infer<typeof orderKindSchema>;

export const orderStatusSchema = z.enum(['open', 'partial', 'filled', 'cancelled', 'expired']);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const cancelReasonSchema = z.enum(['user', 'price_guard', 'self_trade', 'account_frozen']);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

export const MIN_LIFETIME_SECONDS = MINUTE / SECOND;
export const MAX_LIFETIME_SECONDS = (30 * DAY) / SECOND;

export const isOpenStatus = (status: OrderStatus) => status === 'open' || status === 'partial';

export const getOppositeSide = (side: OrderSide): OrderSide => (side === 'buy' ? 'sell' : 'buy');

/** Whether an order on `side` with `limitPrice` accepts a fill at `price`. */
export const acceptsPrice = (side: OrderSide, limitPrice: bigint, price: bigint) =>
  side === 'buy' ? price <= limitPrice : price >= limitPrice;

/** Whether `price` differs from `marketPrice` by more than 50%. Both have the same scale. */
export const isFarFromMarket = (price: bigint, marketPrice: bigint) =>
  price * 2n > marketPrice * 3n || price * 2n < marketPrice;
