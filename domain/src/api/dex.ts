import { z } from 'zod';
import { evmAddress, routeSchema } from '../dex/route';
import { baseUnits, evmFactsSchema } from '../evm/facts';
import { amountText, decimalText } from '../money/units';
import { tokenSchema } from '../tokens/token';
import { endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { socketEvent } from './socket';
import { tokenIdText } from './tokens';

const side = z.enum(['buy', 'sell']);
const accountId = z.string().max(80);
const salt = z.string().regex(/^0x[\da-f]{24}$/);
const signature = z.string().regex(/^0x[\da-f]{130}$/);
/** The order protocol's EIP-712 name and version. */
const signingDomain = z.object({ name: z.string(), version: z.string() });

/** A self-custody account, and the ids of two tokens on one chain. */
const tradeSchema = z.object({ accountId, from: tokenIdText, to: tokenIdText });

const fundsSchema = z.object({
  /** The account's balance of the `from` token. */
  balance: baseUnits,
  /** Null while a pending transaction may change the allowance. */
  allowance: baseUnits.nullable(),
  facts: evmFactsSchema,
});

const dexQuoteSchema = fundsSchema.extend({
  amountIn: baseUnits,
  amountOut: baseUnits,
  route: routeSchema,
  /** The output's shortfall against the spot price, excluding pool fees. */
  priceImpactBps: z.number().int(),
});
export type DexQuote = z.infer<typeof dexQuoteSchema>;

export const quoteDex = endpoint({
  method: 'POST',
  path: '/dex/quote',
  summary: 'The best direct or two-hop route; `amount` is in the token that `fixedSide` names',
  access: 'user',
  body: tradeSchema.extend({
    amount: amountText,
    fixedSide: z.enum(['from', 'to']).default('from'),
  }),
  reply: dexQuoteSchema,
});

/** With an order's terms, these fields let the device recompute its hash and verify its signer. */
const orderSigningSchema = z.object({ domain: signingDomain, filler: evmAddress, salt, signature });
export type OrderSigning = z.infer<typeof orderSigningSchema>;

const dexOrderSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  chain: z.string(),
  kind: z.enum(['market', 'limit']),
  /** Null for a swap, which has no base asset. */
  side: side.nullable(),
  /** A market order is open until it is mined. Only market orders fail. */
  status: z.enum(['open', 'filled', 'cancelled', 'expired', 'failed']),
  /** The keeper no longer fills the order, but no cancel transaction is mined yet. */
  cancelling: z.boolean(),
  /** The maker's balance or allowance is below `pay`. */
  unfunded: z.boolean(),
  from: tokenSchema,
  to: tokenSchema,
  pay: decimalText,
  expected: decimalText,
  minimum: decimalText,
  received: decimalText.nullable(),
  /** Null for a market order. */
  signing: orderSigningSchema.nullable(),
  /** A market order's row in the account's history. */
  transactionId: z.string().nullable(),
  txHash: z.string().nullable(),
  createdAt: instant,
  expiresAt: instant,
  closedAt: instant.nullable(),
});
export type DexOrder = z.infer<typeof dexOrderSchema>;

/** Precedes the order id in the `reference` of a transaction that belongs to a DEX order. */
export const DEX_REFERENCE_PREFIX = 'dex:';

export const registerDexTrade = endpoint({
  method: 'POST',
  path: '/dex/trades',
  summary: 'Track a signed swap that is about to be broadcast; idempotent',
  access: 'user',
  body: tradeSchema.extend({
    side: side.nullable(),
    txHash: z.string().regex(/^0x[\da-f]{64}$/),
    pay: amountText,
    expected: amountText,
    minimum: amountText,
  }),
  reply: dexOrderSchema,
});

/** The terms that the device needs, beside its own, to verify that it signed an order. */
const openOrderSchema = z.object({
  to: tokenSchema,
  pay: baseUnits,
  minimum: baseUnits,
  expiresAt: instant,
  signing: orderSigningSchema,
});

const orderFactsSchema = fundsSchema.extend({
  domain: signingDomain,
  /** The keeper's contract, which is the only sender allowed to fill the order. */
  filler: evmAddress,
  /** The part of `balance` that open orders need. For a native coin, both are of its wrapper. */
  committed: baseUnits,
  /** The orders that make up `committed`. */
  openOrders: z.array(openOrderSchema),
});
export type OrderFacts = z.infer<typeof orderFactsSchema>;

export const getOrderFacts = endpoint({
  method: 'POST',
  path: '/dex/order-facts',
  summary: 'The balance, allowance, fees and signing domain for a limit order',
  access: 'user',
  body: tradeSchema,
  reply: orderFactsSchema,
});

export const placeDexOrder = endpoint({
  method: 'POST',
  path: '/dex/orders',
  summary: 'Submit a signed limit order to the keeper; idempotent',
  access: 'user',
  body: tradeSchema.extend({
    side,
    pay: amountText,
    minimum: amountText,
    expiresAt: instant,
    salt,
    signature,
  }),
  reply: dexOrderSchema,
});

export const requestDexCancel = endpoint({
  method: 'POST',
  path: '/dex/orders/:id/cancel-request',
  summary: 'Stop the keeper filling an order; it is cancelled once the cancel transaction is mined',
  access: 'user',
  params: idParams,
  reply: dexOrderSchema,
});

export const listDexOrders = endpoint({
  method: 'GET',
  path: '/dex/orders',
  summary: 'Your DEX trades, swaps and limit orders, newest first',
  access: 'user',
  query: pageQuery.extend({
    accountId: accountId.optional(),
    state: z.enum(['open', 'closed']).optional(),
    /** Only orders that pay or receive this asset. */
    asset: z
      .string()
      .regex(/^[\w.-]{1,40}$/)
      .optional(),
  }),
  reply: pageOf(dexOrderSchema),
});

export const getDexOrder = endpoint({
  method: 'GET',
  path: '/dex/orders/:id',
  summary: 'One DEX order',
  access: 'user',
  params: idParams,
  reply: dexOrderSchema,
});

export const dexOrderUpdated = socketEvent('dex.order.updated', z.object({ id: z.string() }));
