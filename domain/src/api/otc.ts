import { z } from 'zod';
import { assetId, assetOrItemId } from '../money/asset';
import { currencyCode } from '../money/currency';
import { amountText, decimalText } from '../money/units';
import { MINUTE } from '../time';
import { done, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { socketEvent } from './socket';

export const PAYMENT_TIMEOUT_MS = 15 * MINUTE;
/** The value of the advert list's `asset` filter that selects every NFT. */
export const NFT_MARKET = 'nft';
export const MAX_TERMS_LENGTH = 500;
export const MAX_PAYMENT_DETAILS_LENGTH = 300;
const ADVERT_PAGE_SIZE = 20;

export const paymentMethodSchema = z.enum([
  'bank_transfer',
  'sepa_instant',
  'faster_payments',
  'zelle',
  'alipay',
  'wechat_pay',
  'wise',
  'revolut',
  'paypal',
  'pix',
  'upi',
  'mobile_money',
  'cash',
  'other',
]);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** What the advertiser does. */
const sideSchema = z.enum(['sell', 'buy']);
const paymentDetailsText = z.string().trim().max(MAX_PAYMENT_DETAILS_LENGTH).default('');
export const idReply = z.object({ id: z.uuid() });

const advertFieldsSchema = z.object({
  side: sideSchema,
  asset: assetOrItemId,
  fiat: currencyCode,
  price: amountText,
  /** Both limits are ignored for an NFT. */
  minFiat: amountText.default(''),
  maxFiat: amountText.default(''),
  /** `details` is required on a sell advert and ignored on a buy advert. */
  payments: z
    .array(z.object({ method: paymentMethodSchema, details: paymentDetailsText }))
    .min(1)
    .refine(
      (payments) => new Set(payments.map(({ method }) => method)).size === payments.length,
      'Expected each payment method at most once',
    ),
  terms: z.string().trim().max(MAX_TERMS_LENGTH).default(''),
});

export const advertDraftSchema = advertFieldsSchema.superRefine(({ side, payments }, context) => {
  for (const [index, { details }] of payments.entries()) {
    if (side === 'sell' && !details) {
      const path = ['payments', index, 'details'];
      context.addIssue({ code: 'custom', path, message: 'Required when side is "sell"' });
    }
  }
});
export type AdvertDraft = z.infer<typeof advertDraftSchema>;

export const traderSchema = z.object({
  publicId: z.string(),
  displayName: z.string(),
  completedCount: z.number(),
  /** Completed orders as a percentage of those completed or failed by this trader. */
  completionRate: z.number().nullable(),
});
export type Trader = z.infer<typeof traderSchema>;

export const tradedAssetSchema = z.object({
  id: z.string(),
  symbol: z.string(),
  decimals: z.number(),
  precision: z.number(),
});
export type TradedAsset = z.infer<typeof tradedAssetSchema>;

const advertBaseSchema = z.object({
  id: z.uuid(),
  /** Incremented by each edit. */
  version: z.number(),
  side: sideSchema,
  asset: tradedAssetSchema,
  fiat: z.string(),
  price: decimalText,
  minFiat: decimalText,
  maxFiat: decimalText,
  paymentMethods: z.array(paymentMethodSchema),
  terms: z.string(),
});
export type AdvertBase = z.infer<typeof advertBaseSchema>;

/** An advert as a taker sees it: `maxFiat` is capped at what the seller's balance covers. */
export const advertSchema = advertBaseSchema.extend({ advertiser: traderSchema });
export type Advert = z.infer<typeof advertSchema>;

const advertStatusSchema = z.enum(['active', 'paused']);

export const ownAdvertSchema = advertBaseSchema.extend({
  status: advertStatusSchema,
  /** False while the owner's balance is below the smallest order plus its fee. */
  covered: z.boolean(),
});
export type OwnAdvert = z.infer<typeof ownAdvertSchema>;

export const orderStatusSchema = z.enum([
  'escrowed',
  'paid',
  'released',
  'cancelled',
  'disputed',
  'resolved',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const roleSchema = z.enum(['buyer', 'seller']);
export type Role = z.infer<typeof roleSchema>;
export const rulingSchema = z.enum(['release', 'refund']);
export type Ruling = z.infer<typeof rulingSchema>;

export const orderBaseSchema = z.object({
  id: z.uuid(),
  reference: z.string(),
  status: orderStatusSchema,
  advertSide: sideSchema,
  asset: tradedAssetSchema,
  fiat: z.string(),
  price: decimalText,
  cryptoAmount: decimalText,
  fiatAmount: decimalText,
  advertiserFee: decimalText,
  feeSymbol: z.string(),
  feePercent: decimalText,
  paymentMethod: paymentMethodSchema,
  terms: z.string(),
  cancelReason: z.enum(['buyer', 'timeout']).nullable(),
  ruling: rulingSchema.nullable(),
  rulingNote: z.string().nullable(),
  createdAt: instant,
  deadline: instant,
  paidAt: instant.nullable(),
  disputedAt: instant.nullable(),
  closedAt: instant.nullable(),
});
export type OrderBase = z.infer<typeof orderBaseSchema>;

export const orderSummarySchema = orderBaseSchema.extend({
  role: roleSchema,
  counterparty: traderSchema,
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const orderSchema = orderSummarySchema.extend({
  conversationId: z.string(),
  /** What the caller pays, in `feeSymbol`: zero for the taker. */
  fee: decimalText,
  /** Both are null unless the caller can still act on the order. */
  paymentDetails: z.string().nullable(),
  counterpartyLegalName: z.string().nullable(),
  /** The caller's own appeal statements. */
  statements: z.array(z.object({ id: z.uuid(), statement: z.string(), createdAt: instant })),
});
export type Order = z.infer<typeof orderSchema>;

export const otcFeeSchema = z.object({ feePercent: decimalText });

export const getOtcFee = endpoint({
  method: 'GET',
  path: '/otc/fee',
  summary: 'The percentage that advertisers pay on new OTC orders',
  access: 'public',
  reply: otcFeeSchema,
});

export const listAdverts = endpoint({
  method: 'GET',
  path: '/otc/adverts',
  summary: 'Adverts on offer, best price first. `side` is the advertiser’s; `asset=nft` lists NFTs',
  access: 'user',
  query: pageQuery.extend({
    side: sideSchema,
    asset: assetId,
    fiat: currencyCode,
    paymentMethod: paymentMethodSchema.optional(),
    limit: pageQuery.shape.limit.unwrap().default(ADVERT_PAGE_SIZE),
  }),
  reply: pageOf(advertSchema),
});

export const getAdvert = endpoint({
  method: 'GET',
  path: '/otc/adverts/:id',
  summary: 'One advert that is on offer',
  access: 'user',
  params: idParams,
  reply: advertSchema,
});

export const listOwnAdverts = endpoint({
  method: 'GET',
  path: '/otc/my-adverts',
  summary: 'Your active and paused adverts, newest first',
  access: 'user',
  reply: z.array(ownAdvertSchema),
});

export const getAdvertDraft = endpoint({
  method: 'GET',
  path: '/otc/my-adverts/:id',
  summary: 'One of your adverts with its payment details, in the form that an edit takes',
  access: 'trusted',
  params: idParams,
  reply: advertDraftSchema,
});

export const createAdvert = endpoint({
  method: 'POST',
  path: '/otc/my-adverts',
  summary: 'Post an advert',
  access: 'trusted',
  idempotent: true,
  body: advertDraftSchema,
  reply: idReply.extend({ version: z.number() }),
});

export const updateAdvert = endpoint({
  method: 'PUT',
  path: '/otc/my-adverts/:id',
  summary: 'Edit an advert. Existing orders keep their price and terms',
  access: 'trusted',
  params: idParams,
  body: advertDraftSchema,
  reply: idReply.extend({ version: z.number() }),
});

export const setAdvertStatus = endpoint({
  method: 'PUT',
  path: '/otc/my-adverts/:id/status',
  summary: 'Pause or resume an advert',
  access: 'trusted',
  params: idParams,
  body: z.object({ status: advertStatusSchema }),
  reply: done,
});

export const deleteAdvert = endpoint({
  method: 'DELETE',
  path: '/otc/my-adverts/:id',
  summary: 'Delete an advert. Its open orders continue',
  access: 'trusted',
  params: idParams,
  reply: done,
});

export const createOrder = endpoint({
  method: 'POST',
  path: '/otc/orders',
  summary: 'Take an advert: locks its price, terms and fee, and escrows the seller’s crypto',
  access: 'trusted',
  idempotent: true,
  body: z.object({
    advertId: z.uuid(),
    /** The `version` that the taker was shown. */
    advertVersion: z.number().int(),
    amount: amountText,
    unit: z.enum(['fiat', 'asset']),
    paymentMethod: paymentMethodSchema,
    /** Required when the taker is the seller. */
    paymentDetails: paymentDetailsText,
  }),
  reply: idReply,
});

export const listOrders = endpoint({
  method: 'GET',
  path: '/otc/orders',
  summary: 'Your OTC orders, newest first',
  access: 'user',
  query: pageQuery.extend({ state: z.enum(['open', 'closed']).optional() }),
  reply: pageOf(orderSummarySchema),
});

export const getOrder = endpoint({
  method: 'GET',
  path: '/otc/orders/:id',
  summary: 'One of your OTC orders',
  access: 'user',
  params: idParams,
  reply: orderSchema,
});

export const orderAction = {
  method: 'POST',
  access: 'trusted',
  params: idParams,
  reply: done,
} as const;

export const markOrderPaid = endpoint({
  ...orderAction,
  path: '/otc/orders/:id/paid',
  summary: 'As the buyer, mark the fiat as sent before the deadline',
});

export const reportLatePayment = endpoint({
  ...orderAction,
  path: '/otc/orders/:id/late-payment',
  summary: 'As the buyer of a timed-out order, tell the seller that the fiat was sent',
});

export const cancelOrder = endpoint({
  ...orderAction,
  path: '/otc/orders/:id/cancel',
  summary: 'As the buyer, cancel an unpaid order',
});

export const releaseOrder = endpoint({
  ...orderAction,
  path: '/otc/orders/:id/release',
  summary: 'As the seller, release a paid or disputed order, or one with a late payment',
});

export const orderUpdated = socketEvent(
  'order.updated',
  z.object({ id: z.uuid(), status: orderStatusSchema }),
);
