import { z } from 'zod';
import {
  cancelReasonSchema,
  MAX_LIFETIME_SECONDS,
  MIN_LIFETIME_SECONDS,
  orderKindSchema,
  orderSideSchema,
  orderStatusSchema,
} from '../exchange/order';
import { exchangePolicySchema } from '../exchange/policy';
import { assetId, assetSchema } from '../money/asset';
import { amountText, decimalText } from '../money/units';
import { done, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { socketCommand, socketEvent } from './socket';

/** `eth-usdt` */
const pairId = z.string().regex(/^[a-z0-9-]{3,81}$/);
const denomination = assetSchema.pick({ id: true, symbol: true, decimals: true });

const pairSchema = z.object({
  id: z.string(),
  base: denomination,
  quote: denomination,
  tickSize: decimalText,
  lotSize: decimalText,
  minTotal: decimalText,
  /** Set by the operator for this pair alone. */
  paused: z.boolean(),
});
export type ExchangePair = z.infer<typeof pairSchema>;

export const getExchangeTerms = endpoint({
  method: 'GET',
  path: '/exchange',
  summary: 'The pairs of the exchange, with tick and lot sizes, fees and the price guard',
  access: 'public',
  reply: z.object({ pairs: z.array(pairSchema), policy: exchangePolicySchema }),
});

const levels = z.array(z.object({ price: decimalText, amount: decimalText }));
const tradeSchema = z.object({
  id: z.number(),
  price: decimalText,
  amount: decimalText,
  createdAt: instant,
});

const orderBookSchema = z.object({
  pairId: z.string(),
  /** Increases with every change. Discard a snapshot with a lower version than the current one. */
  version: z.number(),
  /** Best price first. */
  bids: levels,
  asks: levels,
  /** Newest first. */
  trades: z.array(tradeSchema.extend({ takerSide: orderSideSchema })),
  /** The reference of the price guard and of the 50% check. */
  marketPrice: decimalText.nullable(),
});
export type OrderBook = z.infer<typeof orderBookSchema>;

export const getOrderBook = endpoint({
  method: 'GET',
  path: '/exchange/books/:pairId',
  summary: 'The depth and recent trades of a pair',
  access: 'user',
  params: z.object({ pairId }),
  reply: orderBookSchema,
});

/** Subscribes the socket to one pair's `orderBookUpdated`; `null` unsubscribes it. */
export const watchOrderBook = socketCommand({
  type: 'book.watch',
  access: 'user',
  data: z.object({ pairId: pairId.nullable() }),
  reply: done,
});

export const orderBookUpdated = socketEvent('book.updated', orderBookSchema);

const orderRequestSchema = z.object({
  pairId,
  side: orderSideSchema,
  kind: orderKindSchema,
  /** In the base asset. */
  amount: amountText,
  /** Required for a limit order. For a market order it can only tighten the price guard. */
  price: amountText.optional(),
  lifetimeSeconds: z
    .number()
    .int()
    .min(MIN_LIFETIME_SECONDS)
    .max(MAX_LIFETIME_SECONDS)
    .default(MAX_LIFETIME_SECONDS),
  /** Required for a limit price more than 50% from the market price. */
  farPriceConfirmed: z.boolean().default(false),
});
export type OrderRequest = z.output<typeof orderRequestSchema>;

const orderSchema = z.object({
  id: z.string(),
  base: denomination,
  quote: denomination,
  side: orderSideSchema,
  kind: orderKindSchema,
  status: orderStatusSchema,
  cancelReason: cancelReasonSchema.nullable(),
  /** The guard price for a market order. */
  limitPrice: decimalText,
  amount: decimalText,
  filled: decimalText,
  averagePrice: decimalText.nullable(),
  /** In the quote asset, for the fills so far. */
  fee: decimalText,
  /** Quote asset paid (buy) or received (sell) so far, after `fee`. */
  netTotal: decimalText,
  createdAt: instant,
  expiresAt: instant,
});
export type ExchangeOrder = z.infer<typeof orderSchema>;

export const placeExchangeOrder = endpoint({
  method: 'POST',
  path: '/exchange/orders',
  summary: 'Place a market or limit order on custodial balances',
  access: 'trusted',
  idempotent: true,
  body: orderRequestSchema,
  reply: orderSchema.pick({ id: true, status: true, filled: true }),
});

export const cancelExchangeOrder = endpoint({
  method: 'POST',
  path: '/exchange/orders/:id/cancel',
  summary: 'Cancel the unfilled part of an order and release its hold; safe to repeat',
  access: 'trusted',
  params: idParams,
  reply: orderSchema,
});

export const listExchangeOrders = endpoint({
  method: 'GET',
  path: '/exchange/orders',
  summary: 'Your exchange orders, newest first',
  access: 'user',
  query: pageQuery.extend({
    cursor: z
      .string()
      .regex(/^\d{1,15}$/)
      .optional(),
    pairId: pairId.optional(),
    state: z.enum(['open', 'all']).default('all'),
  }),
  reply: pageOf(orderSchema),
});

export const getExchangeOrder = endpoint({
  method: 'GET',
  path: '/exchange/orders/:id',
  summary: 'One of your exchange orders',
  access: 'user',
  params: idParams,
  reply: orderSchema,
});

const fillSchema = tradeSchema.extend({ fee: decimalText, role: z.enum(['maker', 'taker']) });
export type OrderFill = z.infer<typeof fillSchema>;

export const listOrderFills = endpoint({
  method: 'GET',
  path: '/exchange/orders/:id/fills',
  summary: 'The fills of one of your orders, newest first',
  access: 'user',
  params: idParams,
  query: listExchangeOrders.query.pick({ cursor: true, limit: true }),
  reply: pageOf(fillSchema),
});

export const setExchangePolicy = endpoint({
  method: 'PUT',
  path: '/operator/exchange/policy',
  summary: 'Set the exchange’s fees and price guard',
  access: 'operator',
  body: exchangePolicySchema,
  reply: done,
});

export const saveExchangePair = endpoint({
  method: 'PUT',
  path: '/operator/exchange/pairs/:baseId',
  summary: 'List an asset against USDT, change its sizes, or pause its trading',
  access: 'operator',
  params: z.object({ baseId: assetId }),
  body: z.object({
    tickSize: amountText,
    lotSize: amountText,
    minTotal: amountText,
    paused: z.boolean(),
  }),
  reply: done,
});
