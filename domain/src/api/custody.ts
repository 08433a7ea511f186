import { z } from 'zod';
import { defineErrors } from '../errors';
import { assetOrItemId } from '../money/asset';
import { amountText, decimalText } from '../money/units';
import { done, endpoint, idParams, instant } from './endpoint';

export const custodyError = defineErrors({
  custody_off: {
    status: 409,
    en: 'Custodial accounts are not offered on {{chain}}.',
    zh: '托管账户暂不支持 {{chain}}。',
  },
  network_unknown: {
    en: '{{symbol}} cannot be deposited or withdrawn on {{chain}}.',
    zh: '{{symbol}} 不支持通过 {{chain}} 充值或提币。',
  },
  withdrawals_paused: {
    status: 409,
    en: '{{symbol}} withdrawals are paused for now. Your balance is unchanged.',
    zh: '{{symbol}} 提币已暂停，你的余额不受影响。',
  },
  withdrawal_too_small: {
    en: 'The network carries no less than {{min}} {{symbol}} to this address.',
    zh: '向该地址转账至少需要 {{min}} {{symbol}}。',
  },
  withdrawal_fee_changed: {
    status: 409,
    en: 'The network fee rose to {{fee}} {{symbol}}. Nothing was sent; review it again.',
    zh: '网络费已涨至 {{fee}} {{symbol}}，尚未转出，请重新确认。',
  },
  withdrawal_fee_short: {
    status: 409,
    en: 'The network fee of {{fee}} {{symbol}} is more than your custodial account has.',
    zh: '托管账户余额不足以支付 {{fee}} {{symbol}} 的网络费。',
  },
  withdrawal_to_self: {
    en: 'This is your own deposit address, so nothing would move.',
    zh: '这是你自己的充值地址，无需转账。',
  },
  withdrawal_address_refused: {
    en: 'This address belongs to a token or to Sycee itself. Money sent there would be lost.',
    zh: '该地址属于代币合约或元宝平台，转入的资金将无法找回。',
  },
  withdrawal_limit: {
    status: 409,
    en: 'This is above your limit of {{limit}} USD in 24 hours. {{left}} USD of it is left.',
    zh: '超出 24 小时内 {{limit}} USD 的提币限额，当前剩余 {{left}} USD。',
  },
  withdrawal_under_way: {
    status: 409,
    en: 'This withdrawal can no longer be cancelled.',
    zh: '该笔提币已无法取消。',
  },
});

const chainKey = z.string().max(40);

export const networkSchema = z.object({
  asset: z.string(),
  chain: z.string(),
  /** Null for the chain's own coin. */
  contract: z.string().nullable(),
  /** On this chain. A withdrawal has no more places than these. */
  decimals: z.number().int(),
  /** Smaller deposits wait until together they reach it. */
  minDeposit: decimalText,
  confirmations: z.number().int(),
  /** Withdrawals are refused. Deposits are still credited. */
  paused: z.boolean(),
});
export type AssetNetwork = z.infer<typeof networkSchema>;

export const listNetworks = endpoint({
  method: 'GET',
  path: '/custody/networks',
  summary: 'The chains on which each listed asset is deposited and withdrawn',
  access: 'public',
  reply: z.array(networkSchema),
});

export const getDepositAddress = endpoint({
  method: 'GET',
  path: '/custody/addresses/:chain',
  summary: 'Your deposit address on a chain, which never changes',
  access: 'user',
  params: z.object({ chain: chainKey }),
  reply: z.object({ address: z.string() }),
});

export const pendingDepositSchema = z.object({
  /** Also the id of its Activity row, which one below the minimum does not have yet. */
  id: z.string(),
  asset: z.string(),
  symbol: z.string(),
  chain: z.string(),
  amount: decimalText,
  txHash: z.string(),
  waitsFor: z.enum(['confirmations', 'minimum', 'review']),
  confirmations: z.object({ seen: z.number(), needed: z.number() }),
  createdAt: instant,
});
export type PendingDeposit = z.infer<typeof pendingDepositSchema>;

export const listPendingDeposits = endpoint({
  method: 'GET',
  path: '/custody/deposits',
  summary: 'Your newest deposits that are not credited yet',
  access: 'user',
  reply: z.array(pendingDepositSchema),
});

export const listHeldItems = endpoint({
  method: 'GET',
  path: '/custody/items',
  summary: 'The ERC-721 items in your custodial account',
  access: 'user',
  reply: z.array(
    z.object({ asset: z.string(), chain: z.string(), contract: z.string(), itemId: z.string() }),
  ),
});

const destination = z.object({
  asset: assetOrItemId,
  chain: chainKey,
  to: z.string().max(200),
});

export const withdrawalQuoteSchema = z.object({
  /** `inside` is another Sycee account's address: free and at once. `own` cannot be sent to. */
  route: z.enum(['chain', 'inside', 'own']),
  /** Who is paid, on the `inside` route. */
  partyName: z.string().nullable(),
  /** Charged on top of the amount: in the asset itself, or for an item in the chain's coin. */
  fee: decimalText,
  feeAsset: z.string(),
  feeSymbol: z.string(),
  min: decimalText,
  /** The balance less the fee, in whole units of the chain. */
  max: decimalText,
});
export type WithdrawalQuote = z.infer<typeof withdrawalQuoteSchema>;

export const quoteWithdrawal = endpoint({
  method: 'POST',
  path: '/withdrawals/quote',
  summary: 'The fee and the limits of a withdrawal to an address',
  access: 'user',
  body: destination,
  reply: withdrawalQuoteSchema,
});

export const withdraw = endpoint({
  method: 'POST',
  path: '/withdrawals',
  summary: 'Send from the custodial account to an address, for no more than the quoted fee',
  access: 'trusted',
  idempotent: true,
  body: destination.extend({ amount: amountText, maxFee: amountText }),
  reply: z.object({ transactionId: z.string() }),
});

export const payoutStatusSchema = z.enum(['review', 'queued', 'sent', 'paid', 'refunded']);
export type PayoutStatus = z.infer<typeof payoutStatusSchema>;

export const refundReasonSchema = z.enum([
  'cancelled',
  'rejected',
  'reverted',
  'displaced',
  'expired',
]);
export type RefundReason = z.infer<typeof refundReasonSchema>;

export const getWithdrawal = endpoint({
  method: 'GET',
  path: '/withdrawals/:id',
  summary: 'Where a withdrawal stands, by the id of its transaction',
  access: 'user',
  params: idParams,
  reply: z.object({
    status: payoutStatusSchema,
    refundReason: refundReasonSchema.nullable(),
    /** The operator's reason for a rejection. */
    note: z.string().nullable(),
  }),
});

export const cancelWithdrawal = endpoint({
  method: 'POST',
  path: '/withdrawals/:id/cancel',
  summary: 'Take back a withdrawal that is in review or queued',
  access: 'trusted',
  params: idParams,
  reply: done,
});
