import { z } from 'zod';
import { evmAddress, routeSchema } from '../dex/route';
import { baseUnits, evmFactsSchema } from '../evm/facts';
import { amountText, decimalText } from '../money/units';
import { tokenSchema } from '../tokens/token';
import { endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { socketEvent } from './socket';
import { tokenIdText } from './tokens';

const side = z.enum(['buy', 'sell']);
const word = z.string().regex(/^0x[\da-f]{64}$/);
const accountId = z.string().max(80);
/** A self-custody account, and the ids of two tokens on one chain. */
const trade = z.object({ accountId, from: tokenIdText, to: tokenIdText });

const dexQuoteSchema = z.object({
  amountIn: baseUnits,
  amountOut: baseUnits,
  route: routeSchema,
  /** How far the trade moves the price, the pools' fees aside. */
  priceImpactBps: z.number().int(),
  /** Of the token paid: what the account holds, and what the router may take. */
  balance: baseUnits,
  allowance: baseUnits,
  facts: evmFactsSchema,
});
export type DexQuote = z.infer<typeof dexQuoteSchema>;

export const quoteDex = endpoint({
  method: 'POST',
  path: '/dex/quote',
  summary: 'The best direct or two-hop route; `amount` is paid or, with `of: "to"`, received',
  access: 'user',
  body: trade.extend({ amount: amountText, of: z.enum(['from', 'to']).default('from') }),
  reply: dexQuoteSchema,
});

const dexOrderSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  chain: z.string(),
  kind: z.enum(['market', 'limit']),
  /** Null for a swap, which has no base. */
  side: side.nullable(),
  /** A market order is open until it is mined. Only market orders fail. */
  status: z.enum(['open', 'filled', 'cancelled', 'expired', 'failed']),
  /** The keeper has let go of it, and the chain has yet to record that. */
  cancelling: z.boolean(),
  /** The account no longer holds or allows what the order would pay. */
  unfunded: z.boolean(),
  from: tokenSchema,
  to: tokenSchema,
  pay: decimalText,
  expected: decimalText,
  minimum: decimalText,
  received: decimalText.nullable(),
  /** A limit order's identity in the protocol, from which a cancel is built. */
  signedAs: z.object({ hash: word, traits: baseUnits }).nullable(),
  /** A market order's row in the account's history. */
  transactionId: z.string().nullable(),
  txHash: z.string().nullable(),
  createdAt: instant,
  expiresAt: instant,
  closedAt: instant.nullable(),
});
export type DexOrder = z.infer<typeof dexOrderSchema>;

export const announceDexTrade = endpoint({
  method: 'POST',
  path: '/dex/trades',
  summary: 'Follow a signed swap that is about to be broadcast; safe to repeat',
  access: 'user',
  body: trade.extend({
    side: side.nullable(),
    txHash: word,
    pay: amountText,
    expected: amountText,
    minimum: amountText,
  }),
  reply: dexOrderSchema,
});

const orderFactsSchema = z.object({
  /** The protocol's EIP-712 name and version. */
  domain: z.object({ name: z.string(), version: z.string() }),
  /** The keeper's contract, which alone may fill the order. */
  filler: evmAddress,
  /** Of the token paid, or the wrapped coin: held, allowed, and needed by open orders. */
  balance: baseUnits,
  allowance: baseUnits,
  committed: baseUnits,
  facts: evmFactsSchema,
});
export type OrderFacts = z.infer<typeof orderFactsSchema>;

export const getOrderFacts = endpoint({
  method: 'POST',
  path: '/dex/order-facts',
  summary: 'What signing a limit order needs',
  access: 'user',
  body: trade,
  reply: orderFactsSchema,
});

export const placeDexOrder = endpoint({
  method: 'POST',
  path: '/dex/orders',
  summary: 'Hand a signed limit order to the keeper; safe to repeat',
  access: 'user',
  body: trade.extend({
    side,
    pay: amountText,
    minimum: amountText,
    expiresAt: instant,
    salt: z.string().regex(/^0x[\da-f]{24}$/),
    signature: z.string().regex(/^0x[\da-f]{130}$/),
  }),
  reply: dexOrderSchema,
});

export const withdrawDexOrder = endpoint({
  method: 'POST',
  path: '/dex/orders/:id/withdraw',
  summary: 'Stop the keeper filling an order; it is cancelled once its maker’s cancel is mined',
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
    kind: z.enum(['market', 'limit']).optional(),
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
