import { z } from 'zod';
import { DEFAULT_SLIPPAGE_BPS, slippageSchema } from '../dex/slippage';
import { defineErrors, refusalSchema } from '../errors';
import { assetId } from '../money/asset';
import { amountText, decimalText } from '../money/units';
import { chainKey } from './chains';
import { done, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { socketEvent } from './socket';
import { addressText } from './tokens';

export const swapError = defineErrors({
  swap_same_token: { en: 'Pick two different tokens.', zh: '请选择两种不同的代币。' },
  swap_below_minimum: {
    en: 'Swap at least {{minimum}} {{symbol}}.',
    zh: '最低闪兑金额为 {{minimum}} {{symbol}}。',
  },
  swap_too_small: {
    en: 'This amount is too small to cover the fees.',
    zh: '金额太小，不足以支付费用。',
  },
  swap_quote_expired: {
    status: 409,
    en: 'The quote ran out, so nothing was swapped. Check the new one.',
    zh: '报价已过期，未进行闪兑，请查看新的报价。',
  },
  swap_limit_reached: {
    status: 409,
    en: 'This is over your daily limit. You can swap or convert {{left}} USD more today.',
    zh: '已超出每日限额，今日还可闪兑或兑换 {{left}} USD。',
  },
  swap_too_many_unpaid: {
    status: 409,
    en: '{{limit}} of your swaps are still waiting for their payment. Let one confirm, or cancel it.',
    zh: '你有 {{limit}} 笔闪兑仍在等待付款，请等待确认或先取消一笔。',
  },
  swap_too_many_refunds: {
    status: 409,
    en: 'Too many of your swaps were refunded in the last 24 hours. Try again tomorrow.',
    zh: '你在 24 小时内被退款的闪兑过多，请明天再试。',
  },
  swap_quote_mismatch: {
    en: 'The quote does not match what you entered, so it was discarded.',
    zh: '报价与你输入的内容不符，已被丢弃。',
  },
  swap_not_cancellable: {
    status: 409,
    en: 'This swap can no longer be cancelled.',
    zh: '该笔闪兑已无法取消。',
  },
  swap_not_payable: {
    status: 409,
    en: 'This swap is not waiting for a payment, so nothing was sent.',
    zh: '该笔闪兑无需付款，未发送任何资金。',
  },
});

const swapTokenSchema = z.object({
  asset: z.string(),
  symbol: z.string(),
  chain: z.string().nullable().describe('Null for a custodial balance'),
});
export type SwapToken = z.infer<typeof swapTokenSchema>;

const termsSchema = z.object({
  from: swapTokenSchema,
  to: swapTokenSchema,
  amountIn: decimalText,
  amountOut: decimalText.describe('After both fees: as quoted, then as executed'),
  minimumOut: decimalText,
  rate: decimalText.describe('Output for one unit of input, before fees'),
  fee: decimalText.describe('In the output asset'),
  feePercent: decimalText,
  networkFee: decimalText.describe('Of the payout, in the output asset'),
  addresses: z
    .object({
      deposit: z.string().describe('Watched only once the quote is accepted. Never pay it before.'),
      recipient: z.string(),
      refund: z.string(),
    })
    .nullable(),
});
export type SwapTermsView = z.infer<typeof termsSchema>;

const swapQuoteSchema = termsSchema.extend({
  quoteId: z.string(),
  expiresAt: instant,
  validForMs: z.number(),
  estimatedSeconds: z.number().describe('Until both legs are final; 0 for a custodial swap'),
  obstacle: refusalSchema.nullable().describe('Why accepting would be refused as things stand'),
});
export type SwapQuote = z.infer<typeof swapQuoteSchema>;

export const quoteSwap = endpoint({
  method: 'POST',
  path: '/swaps/quote',
  summary: 'Price a swap against the reserves: of custodial balances, or `onChain`',
  access: 'user',
  body: z.object({
    from: assetId,
    to: assetId,
    amount: amountText,
    onChain: z
      .object({
        fromChain: chainKey,
        toChain: chainKey,
        recipient: addressText,
        refundAddress: addressText,
        slippageBps: slippageSchema.default(DEFAULT_SLIPPAGE_BPS),
      })
      .optional(),
  }),
  reply: swapQuoteSchema,
});
export type SwapRequest = z.output<typeof quoteSwap.body>;

export const acceptSwap = endpoint({
  method: 'POST',
  path: '/swaps',
  summary: 'Execute a custodial quote, or reserve the output of an on-chain one; safe to repeat',
  access: 'trusted',
  body: z.object({ quoteId: z.string().max(2000) }),
  reply: z.object({ id: z.string() }),
});

export const PENDING_SWAP_STATUSES = ['awaiting_payment', 'paying_out', 'refunding'] as const;

const swapSchema = termsSchema.extend({
  id: z.string(),
  reference: z.string(),
  status: z.enum([...PENDING_SWAP_STATUSES, 'completed', 'failed']),
  failure: z
    .enum([
      'slippage',
      'unavailable',
      'expired',
      'underpaid',
      'cancelled',
      'rejected',
      'undeliverable',
    ])
    .nullable(),
  createdAt: instant,
});
export type Swap = z.infer<typeof swapSchema>;
export type SwapFailure = NonNullable<Swap['failure']>;

/** Whether the second leg returns the input in place of paying the output. */
export const isRefund = ({ failure }: Pick<Swap, 'failure'>) =>
  failure === 'slippage' || failure === 'unavailable';

const legSchema = z.object({
  status: z.enum(['unsent', 'review', 'confirming', 'confirmed', 'failed']),
  txHash: z.string().nullable(),
  explorerUrl: z.string().nullable(),
  confirmations: z.object({ seen: z.number(), needed: z.number() }).nullable(),
});
export type SwapLeg = z.infer<typeof legSchema>;

const swapDetailSchema = swapSchema.extend({
  payBy: instant,
  payment: legSchema.nullable().describe('Null for a custodial swap'),
  payout: legSchema.nullable().describe('The output or the refund, once it is owed'),
  walletTransaction: z
    .object({ accountId: z.string(), id: z.string() })
    .nullable()
    .describe('The payment, if one of the caller’s self-custody accounts sent it'),
  credits: z
    .array(z.object({ asset: z.string(), symbol: z.string(), amount: decimalText }))
    .describe('Credited to the custodial account: unusable payments and undeliverable payouts'),
});
export type SwapDetail = z.infer<typeof swapDetailSchema>;

export const listSwaps = endpoint({
  method: 'GET',
  path: '/swaps',
  summary: 'Your swaps against the reserves, newest first',
  access: 'user',
  query: pageQuery.extend({
    cursor: z.uuid().optional(),
    state: z.enum(['all', 'pending']).default('all'),
  }),
  reply: pageOf(swapSchema),
});

export const getSwap = endpoint({
  method: 'GET',
  path: '/swaps/:id',
  summary: 'One swap, with the progress of both legs',
  access: 'user',
  params: idParams,
  reply: swapDetailSchema,
});

export const cancelSwap = endpoint({
  method: 'POST',
  path: '/swaps/:id/cancel',
  summary: 'Cancel a swap that has no payment; safe to repeat',
  access: 'trusted',
  params: idParams,
  reply: done,
});

export const swapUpdated = socketEvent('swap.updated', z.object({ id: z.string() }));
