import { z } from 'zod';
import { defineErrors } from '../errors';
import { baseUnits, evmFactsSchema } from '../evm/facts';
import { accountKeysSchema } from '../keys/account-keys';
import { decimalText } from '../money/units';
import { tokenSchema } from '../tokens/token';
import { tronFactsSchema } from '../tron/facts';
import { utxoFactsSchema } from '../utxo/facts';
import { chainKey } from './chains';
import { done, endpoint, instant, pageOf, pageQuery } from './endpoint';
import { transactionSchema } from './ledger';
import { socketEvent } from './socket';
import { addressText, tokenIdText } from './tokens';

export const walletError = defineErrors({
  wallet_unknown: {
    status: 404,
    en: 'The server is not watching this account yet.',
    zh: '服务器尚未关注该账户。',
  },
  wallet_keys_differ: {
    status: 409,
    en: 'This account was registered with other keys.',
    zh: '该账户已使用其他密钥注册。',
  },
  too_many_wallets: {
    status: 409,
    en: 'You can have up to {{limit}} accounts. Remove one first.',
    zh: '最多可拥有 {{limit}} 个账户，请先移除一个。',
  },
  send_conflict: {
    status: 409,
    en: 'Another send from this account started meanwhile. Review this one again.',
    zh: '该账户刚发起了另一笔转账，请重新检查本次转账。',
  },
  send_not_pending: {
    status: 409,
    en: 'This transaction is no longer pending, so it cannot be changed.',
    zh: '该交易已不在等待中，无法更改。',
  },
  too_many_pending: {
    status: 409,
    en: 'This account has {{limit}} pending transactions. Wait for them, or speed up the oldest.',
    zh: '该账户已有 {{limit}} 笔待确认交易，请等待确认或加速最早的一笔。',
  },
});

/** The id is made by the device and is unique within its user. */
const account = z.object({ accountId: z.string().regex(/^[\w.:-]{1,80}$/) });

export const registerWallet = endpoint({
  method: 'PUT',
  path: '/wallets/:accountId',
  summary: 'Watch a self-custody account on every chain; safe to repeat',
  access: 'user',
  params: account,
  body: z.object({ keys: accountKeysSchema, imported: z.boolean() }),
  reply: done,
});

export const removeWallet = endpoint({
  method: 'DELETE',
  path: '/wallets/:accountId',
  summary: 'Forget a self-custody account; safe to repeat',
  access: 'user',
  params: account,
  reply: done,
});

const heldSchema = z.object({ token: tokenSchema, amount: decimalText });

export const discoverWallets = endpoint({
  method: 'POST',
  path: '/wallet-discovery',
  summary: 'Which of these accounts have been used, in the order given; nothing is stored',
  access: 'public',
  body: z.object({ accounts: z.array(accountKeysSchema.partial()).min(1).max(20) }),
  reply: z.object({
    accounts: z.array(z.object({ used: z.boolean(), holdings: z.array(heldSchema) })),
    /** Chains that did not answer, so that an account may be used without saying so. */
    unreachable: z.array(z.string()),
  }),
});

export const COIN_SEARCH_ACCOUNT_COUNT = 10;

export const searchCoinAccounts = endpoint({
  method: 'POST',
  path: '/coin-searches',
  summary:
    'Queue a search of these accounts for Bitcoin and Litecoin; repeat the request for its result',
  access: 'user',
  body: z.object({
    accounts: z
      .array(accountKeysSchema.pick({ coins: true }))
      .min(1)
      .max(COIN_SEARCH_ACCOUNT_COUNT),
  }),
  reply: z.object({
    /** A chain's scan has not ended, so `accounts` is incomplete. */
    searching: z.boolean(),
    /** In the order of the request. */
    accounts: z.array(z.object({ holdings: z.array(heldSchema) })),
  }),
});

export const coinSearchUpdated = socketEvent('wallet.search.updated', z.object({}));

const holdingSchema = heldSchema.extend({
  /** On UTXO chains, the part of `amount` that is not yet in a block. */
  pending: decimalText,
  hidden: z.boolean(),
  spam: z.boolean(),
});
export type Holding = z.infer<typeof holdingSchema>;

const chainStateSchema = z.object({
  chain: z.string(),
  /** When the balances were last read. Null means that they are unknown, not zero. */
  updatedAt: instant.nullable(),
  outOfDate: z.boolean(),
  /** Older transactions are not listed. Null for an account that was new when first watched. */
  historyFrom: instant.nullable(),
  /** Still looking for what the account held before it was imported. */
  searching: z.boolean(),
});
export type ChainState = z.infer<typeof chainStateSchema>;

const portfolioSchema = z.object({
  chains: z.array(chainStateSchema),
  /** Whatever has a balance, and tokens that the user added. */
  holdings: z.array(holdingSchema),
});
export type Portfolio = z.infer<typeof portfolioSchema>;

export const getPortfolio = endpoint({
  method: 'GET',
  path: '/wallets/:accountId/portfolio',
  summary: 'Balances on every offered chain; `refresh` reads them all from the nodes again',
  access: 'user',
  params: account,
  query: z.object({ refresh: z.union([z.boolean(), z.stringbool()]).default(false) }),
  reply: portfolioSchema,
});

export const walletTransactionSchema = transactionSchema.extend({
  chain: z.string(),
  txHash: z.string(),
  token: tokenSchema,
  /** A `call` moved nothing out, as with an approval. For an `item`, `token` is the collection. */
  kind: z.enum(['transfer', 'call', 'item']),
  itemId: z.string().nullable(),
  spam: z.boolean(),
  failure: z.enum(['reverted', 'cancelled', 'replaced', 'dropped']).nullable(),
  /** Set while a send made through Sycee waits for a block. */
  pending: z
    .object({
      /** The newest version, from which a speed-up or a cancel is planned. */
      signed: z.string(),
      replaceable: z.boolean(),
      cancelling: z.boolean(),
      /** An earlier nonce that nobody is sending. An `emptyCall` takes it and frees this send. */
      missingNonce: z.number().nullable(),
    })
    .nullable(),
});
export type WalletTransaction = z.infer<typeof walletTransactionSchema>;

export const listWalletTransactions = endpoint({
  method: 'GET',
  path: '/wallets/:accountId/transactions',
  summary: 'A self-custody account’s history, newest first',
  access: 'user',
  params: account,
  query: pageQuery.extend({
    chain: chainKey.optional(),
    tokenId: tokenIdText.optional(),
    spam: z.enum(['hide', 'show']).default('hide'),
  }),
  reply: pageOf(walletTransactionSchema),
});

export const getWalletTransaction = endpoint({
  method: 'GET',
  path: '/wallets/:accountId/transactions/:id',
  summary: 'One self-custody transaction',
  access: 'user',
  params: account.extend({ id: z.uuid() }),
  reply: walletTransactionSchema,
});

export const listRecipients = endpoint({
  method: 'GET',
  path: '/wallets/:accountId/recipients',
  summary: 'Addresses that this account itself paid, newest first; EVM chains share one list',
  access: 'user',
  params: account,
  query: z.object({ chain: chainKey }),
  reply: z.array(z.object({ address: z.string(), lastPaidAt: instant })),
});

export const getReceiveAddress = endpoint({
  method: 'GET',
  path: '/wallets/:accountId/receive-address',
  summary: 'Where to be paid; on UTXO chains the first unused index',
  access: 'user',
  params: account,
  query: z.object({ chain: chainKey }),
  reply: z.object({ address: z.string(), index: z.number().int().min(0) }),
});

const sendFactsSchema = z.discriminatedUnion('family', [
  evmFactsSchema,
  utxoFactsSchema,
  tronFactsSchema,
]);
export type SendFacts = z.infer<typeof sendFactsSchema>;

export const getSendFacts = endpoint({
  method: 'POST',
  path: '/wallets/:accountId/send-facts',
  summary: 'What signing a send needs, after a dry run; `amount` is in base units',
  access: 'user',
  params: account,
  body: z.object({
    chain: chainKey,
    contract: addressText.nullable(),
    to: addressText,
    amount: z.union([baseUnits, z.literal('max')]),
  }),
  reply: sendFactsSchema,
});

export const getCallFacts = endpoint({
  method: 'POST',
  path: '/wallets/:accountId/call-facts',
  summary: 'The same for any EVM call; `gas` skips the dry run of one that depends on another',
  access: 'user',
  params: account,
  body: z.object({
    chain: chainKey,
    to: addressText,
    value: baseUnits,
    data: z
      .string()
      .max(20_000)
      .regex(/^0x([\da-f]{2})*$/i),
    gas: baseUnits.optional(),
  }),
  reply: evmFactsSchema,
});

export const getReplacementFacts = endpoint({
  method: 'GET',
  path: '/wallets/:accountId/transactions/:id/replacement-facts',
  summary: 'What signing a speed-up or a cancel needs',
  access: 'user',
  params: account.extend({ id: z.uuid() }),
  reply: sendFactsSchema,
});

export const broadcastSend = endpoint({
  method: 'POST',
  path: '/wallets/:accountId/transactions',
  summary: 'Store a signed transaction and send it until it is mined; safe to repeat',
  access: 'user',
  params: account,
  bodyLimit: 512 * 1024,
  body: z.object({
    chain: chainKey,
    signed: z
      .string()
      .max(500_000)
      .regex(/^(0x)?[\da-f]+$/i),
    replaces: z.object({ id: z.uuid(), action: z.enum(['speedUp', 'cancel']) }).optional(),
  }),
  reply: walletTransactionSchema,
});

/** An account's balances or history changed on this chain. */
export const walletUpdated = socketEvent(
  'wallet.updated',
  z.object({ accountId: z.string(), chain: z.string() }),
);
