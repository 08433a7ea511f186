import { z } from 'zod';
import { defineErrors } from '../errors';
import { assetOrItemId, assetSchema } from '../money/asset';
import { amountText, decimalText } from '../money/units';
import { endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { socketEvent } from './socket';

export const ledgerError = defineErrors({
  insufficient_funds: { status: 409, en: 'The balance is not enough.', zh: '余额不足。' },
  asset_unknown: { en: 'This asset is not offered.', zh: '暂不支持该资产。' },
  asset_paused: {
    status: 409,
    en: '{{symbol}} is paused for now. Your balance is unchanged.',
    zh: '{{symbol}} 已暂停，你的余额不受影响。',
  },
  cash_not_transferable: {
    en: 'Cash cannot be sent to other users. Convert it or cash it out.',
    zh: '现金不能转给其他用户，请兑换或提现。',
  },
  transfer_to_self: { en: 'This is your own Sycee ID.', zh: '这是你自己的元宝 ID。' },
});

const transactionTypeSchema = z.enum([
  'send',
  'receive',
  'internal',
  'swap',
  'trade',
  'otc',
  'merchant',
  'redpacket',
  'convert',
  'cashout',
]);

/** A row of Activity, on either side of the wallet. */
export const transactionSchema = z.object({
  id: z.string(),
  type: transactionTypeSchema,
  direction: z.enum(['in', 'out']),
  status: z.enum(['pending', 'confirmed', 'failed']),
  tokenId: z.string(),
  symbol: z.string(),
  amount: decimalText,
  fee: decimalText,
  feeTokenId: z.string(),
  feeSymbol: z.string(),
  /** What came back, where one asset was exchanged for another. */
  counter: z.object({ tokenId: z.string(), symbol: z.string(), amount: decimalText }).nullable(),
  /** The other party: an address or a Sycee ID. */
  toRef: z.string().nullable(),
  partyName: z.string().nullable(),
  chain: z.string().nullable(),
  txHash: z.string().nullable(),
  explorerUrl: z.string().nullable(),
  confirmations: z.object({ seen: z.number(), needed: z.number() }).nullable(),
  /** The id of the order, quote or withdrawal behind it. */
  reference: z.string().nullable(),
  createdAt: instant,
});
export type Transaction = z.infer<typeof transactionSchema>;

export const getAssets = endpoint({
  method: 'GET',
  path: '/assets',
  summary: 'The assets that custodial accounts can hold',
  access: 'public',
  reply: z.array(assetSchema),
});

export const getBalances = endpoint({
  method: 'GET',
  path: '/balances',
  summary: 'Custodial balances that can be spent; cash is under its currency code',
  access: 'user',
  reply: z.array(z.object({ tokenId: z.string(), amount: decimalText })),
});

export const sendTransfer = endpoint({
  method: 'POST',
  path: '/transfers',
  summary: 'Send to another Sycee ID, free',
  access: 'trusted',
  idempotent: true,
  body: z.object({ to: z.string().max(40), asset: assetOrItemId, amount: amountText }),
  reply: z.object({ transactionId: z.string() }),
});

export const listTransactions = endpoint({
  method: 'GET',
  path: '/transactions',
  summary: 'Custodial activity, newest first',
  access: 'user',
  query: pageQuery.extend({
    tokenId: z.string().max(200).optional(),
    chain: z.string().max(40).optional(),
  }),
  reply: pageOf(transactionSchema),
});

export const getTransaction = endpoint({
  method: 'GET',
  path: '/transactions/:id',
  summary: 'One custodial transaction',
  access: 'user',
  params: idParams,
  reply: transactionSchema,
});

export const listPaidRecipients = endpoint({
  method: 'GET',
  path: '/recipients',
  summary: 'The Sycee IDs and addresses of your latest custodial sends, newest first',
  access: 'user',
  reply: z.array(z.object({ recipient: z.string(), name: z.string().nullable() })),
});

/** Custodial balances or activity changed. */
export const ledgerUpdated = socketEvent('ledger.updated', z.object({}));
