import { z } from 'zod';
import { defineErrors } from '../errors';
import { assetId, assetSchema } from '../money/asset';
import { amountText, decimalText } from '../money/units';
import { screeningHitSchema } from './aml';
import { done, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { accountSummarySchema, decisionSchema, noteSchema } from './operator';

export const custodyConsoleError = defineErrors({
  incident_changed: {
    status: 409,
    en: 'The amount has changed. Open the incident again to see it.',
    zh: '金额已发生变化，请重新打开该事件查看。',
  },
  incident_claimed: {
    status: 409,
    en: 'This payment may belong to a swap that is still open. Try again once the swap has closed.',
    zh: '这笔付款可能属于一笔尚未结束的闪兑，请在闪兑结束后再试。',
  },
  loss_uncovered: {
    status: 409,
    en: 'The reserve is {{short}} {{symbol}} short of covering this. Deposit to it first.',
    zh: '储备金还差 {{short}} {{symbol}} 才能覆盖这笔损失，请先充值。',
  },
  restore_unchecked: {
    status: 409,
    en: '{{chain}} may still show payments made before the restore. Try again in a few minutes.',
    zh: '{{chain}} 上可能还有恢复数据库之前发出的付款，请几分钟后再试。',
  },
});

const idPageQuery = pageQuery.extend({ cursor: z.uuid().optional() });
const assetParams = z.object({ id: assetId });

export const reviewReasonSchema = z.enum(['screening', 'large', 'unpriced', 'failing', 'repeat']);
export type ReviewReason = z.infer<typeof reviewReasonSchema>;

export const reviewSchema = z.object({
  id: z.string(),
  kind: z.enum(['withdrawal', 'deposit']),
  account: accountSummarySchema,
  asset: z.string(),
  symbol: z.string(),
  chain: z.string(),
  amount: decimalText,
  usdValue: decimalText.nullable(),
  /** Where it goes, or where it came from. */
  address: z.string(),
  reason: reviewReasonSchema,
  hits: z.array(screeningHitSchema),
  createdAt: instant,
});
export type Review = z.infer<typeof reviewSchema>;

export const listReviews = endpoint({
  method: 'GET',
  path: '/operator/reviews',
  summary: 'Withdrawals and deposits that wait for an operator, oldest first',
  access: 'operator',
  query: idPageQuery,
  reply: pageOf(reviewSchema),
});

export const decideReview = endpoint({
  method: 'POST',
  path: '/operator/reviews/:id',
  summary: 'A rejected withdrawal is refunded; a rejected deposit stays where it is, uncredited',
  access: 'operator',
  params: idParams,
  body: decisionSchema,
  reply: done,
});

/** In US dollars, over all that one user sends out in 24 hours. */
export const withdrawalLimitsSchema = z.object({
  reviewAbove: amountText,
  unverifiedLimit: amountText,
  verifiedLimit: amountText,
});
export type WithdrawalLimits = z.infer<typeof withdrawalLimitsSchema>;

export const getWithdrawalLimits = endpoint({
  method: 'GET',
  path: '/operator/withdrawal-limits',
  summary: 'The daily withdrawal limits and the threshold for review',
  access: 'operator',
  reply: withdrawalLimitsSchema,
});

export const setWithdrawalLimits = endpoint({
  method: 'PUT',
  path: '/operator/withdrawal-limits',
  summary: 'Change the daily withdrawal limits and the threshold for review',
  access: 'operator',
  body: withdrawalLimitsSchema,
  reply: done,
});

export const assetBooksSchema = assetSchema.extend({
  /** Users' balances and holds. */
  owed: decimalText,
  reserve: decimalText,
  fees: decimalText,
  /** An open incident stops its withdrawals. */
  halted: z.boolean(),
  /** The count of withdrawals that have a `stallSchema` cause. */
  stalled: z.number(),
});
export type AssetBooks = z.infer<typeof assetBooksSchema>;

export const listAssetBooks = endpoint({
  method: 'GET',
  path: '/operator/assets',
  summary: 'Listed assets with what is owed, and the verified tokens that could be listed',
  access: 'operator',
  reply: z.object({
    listed: z.array(assetBooksSchema),
    listable: z.array(assetSchema.pick({ id: true, symbol: true, name: true })),
  }),
});

export const stallSchema = z.enum(['funds', 'gas', 'fee', 'unmined']);
export type Stall = z.infer<typeof stallSchema>;

export const chainHoldingsSchema = z.object({
  chain: z.string(),
  /** Whatever is sent here from outside is credited to the reserve. */
  hotAddress: z.string(),
  coldAddress: z.string().nullable(),
  /** What the ledger says is on this chain. */
  booked: decimalText,
  /** What the node says; null while it does not answer. */
  held: z.object({ hot: decimalText, cold: decimalText, unswept: decimalText }).nullable(),
  missing: decimalText,
  stalled: z.array(z.object({ cause: stallSchema, count: z.number(), amount: decimalText })),
});
export type ChainHoldings = z.infer<typeof chainHoldingsSchema>;

const assetLimitsSchema = z.object({
  minDeposit: amountText,
  /** Null for no cap. */
  hotCap: amountText.nullable(),
  flatFee: amountText,
});

export const getAssetHoldings = endpoint({
  method: 'GET',
  path: '/operator/assets/:id',
  summary: 'One asset: its books, its limits and what each chain holds now',
  access: 'operator',
  params: assetParams,
  reply: assetBooksSchema.extend({
    limits: assetLimitsSchema,
    chains: z.array(chainHoldingsSchema),
  }),
});

export const listVerifiedAsset = endpoint({
  method: 'PUT',
  path: '/operator/assets/:id',
  summary: 'List a verified token. Any other contract is listed in the settings',
  access: 'operator',
  params: assetParams,
  reply: done,
});

export const setAssetPaused = endpoint({
  method: 'PUT',
  path: '/operator/assets/:id/paused',
  summary: 'Stop or resume every new movement of an asset',
  access: 'operator',
  params: assetParams,
  body: z.object({ paused: z.boolean(), note: noteSchema }),
  reply: done,
});

export const setAssetLimits = endpoint({
  method: 'PUT',
  path: '/operator/assets/:id/limits',
  summary: 'Change the minimum deposit, the hot wallet cap and the fee used without a price',
  access: 'operator',
  params: assetParams,
  body: assetLimitsSchema,
  reply: done,
});

export const incidentKindSchema = z.enum([
  'restored',
  'unknown_spend',
  'reorganised',
  'shortfall',
  'unpaid_cost',
]);
export type IncidentKind = z.infer<typeof incidentKindSchema>;

export const incidentSchema = z.object({
  id: z.string(),
  kind: incidentKindSchema,
  /** Null when every asset is stopped. */
  asset: z.string().nullable(),
  symbol: z.string().nullable(),
  chain: z.string().nullable(),
  /** What left the chain and is still in the ledger. */
  amount: decimalText,
  txHash: z.string().nullable(),
  address: z.string().nullable(),
  /** Whose deposit it was. */
  account: accountSummarySchema.nullable(),
  createdAt: instant,
});
export type Incident = z.infer<typeof incidentSchema>;

export const listIncidents = endpoint({
  method: 'GET',
  path: '/operator/incidents',
  summary: 'What has stopped withdrawals, oldest first',
  access: 'operator',
  query: idPageQuery,
  reply: pageOf(incidentSchema),
});

export const closeIncident = endpoint({
  method: 'POST',
  path: '/operator/incidents/:id/close',
  summary: 'Book what is missing and close it. Withdrawals resume once an asset has none open',
  access: 'operator',
  params: idParams,
  body: z.object({
    /** As it was listed. Nothing is booked if it has changed since. */
    amount: amountText,
    /** The Sycee ID that bears it, as far as its balance goes. The operator's funds bear the rest. */
    chargeTo: z.string().max(40).optional(),
    note: noteSchema,
  }),
  reply: done,
});
