import { z } from 'zod';
import { ORDER_STATUSES, PAYMENT_FLAGS } from '../merchant/order';
import { assetId } from '../money/asset';
import { currencyCode } from '../money/currency';
import { amountText, decimalText } from '../money/units';
import { done, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { socketEvent } from './socket';

export const MAX_DESCRIPTION_LENGTH = 120;
const externalId = z.string().min(1).max(100);

const orderRequestSchema = z
  .object({
    /** Defaults to the store's settlement asset. */
    asset: assetId.optional(),
    /** Omit it to have the order priced from `fiatAmount`. */
    amount: amountText.optional(),
    fiat: currencyCode.optional(),
    fiatAmount: amountText.optional(),
    /** The chain that the checkout page offers first. */
    chain: z.string().max(40).optional(),
    /** The shop's own order number. The payer does not see it. */
    externalId: externalId.optional(),
    description: z.string().trim().max(MAX_DESCRIPTION_LENGTH).optional(),
  })
  .refine(
    ({ amount, fiat, fiatAmount }) => (fiatAmount === undefined ? amount : fiat) !== undefined,
    'expected amount, or fiatAmount with fiat',
  );
export type OrderRequest = z.infer<typeof orderRequestSchema>;

/** What anyone with the payment link may see. */
export const publicOrderSchema = z.object({
  id: z.string(),
  reference: z.string(),
  storeName: z.string(),
  description: z.string().nullable(),
  status: z.enum(ORDER_STATUSES),
  asset: z.string(),
  symbol: z.string(),
  amount: decimalText,
  /** Credited towards the order. Flagged amounts are not included. */
  received: decimalText,
  /** Seen on chain in time, and not final yet. */
  pending: decimalText,
  due: decimalText,
  fiat: z.string().nullable(),
  fiatAmount: decimalText.nullable(),
  chain: z.string().nullable(),
  depositAddress: z.string().nullable(),
  paymentUrl: z.string(),
  expiresAt: instant,
  paidAt: instant.nullable(),
  createdAt: instant,
});
export type PublicOrder = z.infer<typeof publicOrderSchema>;

const orderSchema = publicOrderSchema.extend({
  externalId: z.string().nullable(),
  settlementAsset: z.string(),
  settlementSymbol: z.string(),
  /** A flagged payment awaits the merchant's decision. */
  refundDue: z.boolean(),
});
export type PaymentOrder = z.infer<typeof orderSchema>;

const paymentSchema = z.object({
  id: z.string(),
  /** `dropped` was replaced, reorganised away or rejected in review, and is never credited. */
  status: z.enum(['seen', 'dropped', 'credited']),
  asset: z.string(),
  symbol: z.string(),
  amount: decimalText,
  /** Set for a payment from a Sycee account, which has no `chain` or `txHash`. */
  payerName: z.string().nullable(),
  chain: z.string().nullable(),
  txHash: z.string().nullable(),
  /** The paying address, where the chain names one. */
  sender: z.string().nullable(),
  /** Null if the store kept the coin. `amount` is net of `fee`; both are in the settlement asset. */
  settlement: z.object({ rate: decimalText, amount: decimalText, fee: decimalText }).nullable(),
  refund: z
    .object({
      reason: z.enum(PAYMENT_FLAGS),
      amount: decimalText,
      status: z.enum(['due', 'sending', 'refunded', 'kept']),
      /** The merchant's Activity row for the latest refund attempt. */
      transactionId: z.string().nullable(),
    })
    .nullable(),
  seenAt: instant,
});
export type OrderPayment = z.infer<typeof paymentSchema>;
export type RefundStatus = NonNullable<OrderPayment['refund']>['status'];

const orderDetailSchema = orderSchema.extend({
  /** The terms on which a payment would settle now. Null if closed, unpriced or not converted. */
  settlementQuote: z.object({ rate: decimalText, feePercent: decimalText }).nullable(),
  payments: z.array(paymentSchema),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;

const orderQuerySchema = pageQuery.extend({
  filter: z.enum(['open', 'paid', 'expired', 'refundDue']).optional(),
  externalId: externalId.optional(),
});
export type OrderQuery = z.infer<typeof orderQuerySchema>;

export const createOrder = endpoint({
  method: 'POST',
  path: '/store/orders',
  summary: 'Create a payment order, in a coin or priced from a fiat amount',
  access: 'trusted',
  idempotent: true,
  body: orderRequestSchema,
  reply: orderSchema,
});

export const listOrders = endpoint({
  method: 'GET',
  path: '/store/orders',
  summary: 'The store’s payment orders, newest first',
  access: 'user',
  query: orderQuerySchema,
  reply: pageOf(orderSchema),
});

export const getOrder = endpoint({
  method: 'GET',
  path: '/store/orders/:id',
  summary: 'One of the store’s orders, with its payments',
  access: 'user',
  params: idParams,
  reply: orderDetailSchema,
});

export const createOrderWithKey = endpoint({
  ...createOrder,
  path: '/merchant/orders',
  access: 'apiKey',
});

export const listOrdersWithKey = endpoint({
  ...listOrders,
  path: '/merchant/orders',
  access: 'apiKey',
});

export const getOrderWithKey = endpoint({
  ...getOrder,
  path: '/merchant/orders/:id',
  access: 'apiKey',
});

export const getStoreTotals = endpoint({
  method: 'GET',
  path: '/store/totals',
  summary: 'Revenue after settlement since an instant, without flagged amounts',
  access: 'user',
  query: z.object({ since: instant }),
  reply: z.object({
    paidOrderCount: z.number().int(),
    /** Over all time. */
    refundDueCount: z.number().int(),
    revenue: z.array(z.object({ asset: z.string(), symbol: z.string(), amount: decimalText })),
  }),
});

const refundDestinationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('payer') }),
  z.object({ kind: z.literal('account'), publicId: z.string().max(40) }),
  /** On the payment's chain. `maxFee` comes from `POST /withdrawals/quote`. */
  z.object({ kind: z.literal('address'), address: z.string().max(200), maxFee: amountText }),
]);
export type RefundDestination = z.infer<typeof refundDestinationSchema>;

export const refundPayment = endpoint({
  method: 'POST',
  path: '/store/payments/:id/refund',
  summary: 'Refund the flagged part of a payment',
  access: 'trusted',
  idempotent: true,
  params: idParams,
  body: z.object({ destination: refundDestinationSchema }),
  reply: z.object({ transactionId: z.string() }),
});

export const keepPayment = endpoint({
  method: 'POST',
  path: '/store/payments/:id/keep',
  summary: 'Clear a payment’s flag without a refund; it can still be refunded later',
  access: 'trusted',
  params: idParams,
  reply: done,
});

/** Sent to the store's owner once for each order. */
export const paymentPaid = socketEvent(
  'payment.paid',
  z.object({ orderId: z.string(), asset: z.string(), amount: decimalText }),
);

/** Sent to the store's owner when any of its orders or payments changed. */
export const paymentUpdated = socketEvent('payment.updated', z.object({}));
