import { z } from 'zod';
import { languageSchema } from '../errors';
import { assetId, assetSchema } from '../money/asset';
import { amountText } from '../money/units';
import { bytes, endpoint, idParams } from './endpoint';
import { publicOrderSchema } from './merchant-orders';

const storefrontSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The settlement asset comes first. */
  assets: z.array(assetSchema),
});
export type Storefront = z.infer<typeof storefrontSchema>;

const storefrontPaymentSchema = z.object({ asset: assetId, amount: amountText });
export type StorefrontPayment = z.infer<typeof storefrontPaymentSchema>;

const paymentReply = z.object({ transactionId: z.string(), orderId: z.string() });

export const getCheckout = endpoint({
  method: 'GET',
  path: '/checkouts/:id',
  summary: 'A payment order as its payer sees it',
  access: 'public',
  params: idParams,
  reply: publicOrderSchema,
});

export const payOrder = endpoint({
  method: 'POST',
  path: '/checkouts/:id/payments',
  summary: 'Pay an order from the custodial balance, free',
  access: 'trusted',
  idempotent: true,
  params: idParams,
  body: z.object({ amount: amountText }),
  reply: paymentReply,
});

export const getStorefront = endpoint({
  method: 'GET',
  path: '/storefronts/:id',
  summary: 'The store behind a standing QR code',
  access: 'public',
  params: idParams,
  reply: storefrontSchema,
});

export const createStorefrontOrder = endpoint({
  method: 'POST',
  path: '/storefronts/:id/orders',
  summary: 'Create an order for the amount that a payer typed',
  access: 'public',
  params: idParams,
  body: storefrontPaymentSchema,
  reply: publicOrderSchema,
});

export const payStorefront = endpoint({
  method: 'POST',
  path: '/storefronts/:id/payments',
  summary: 'Create an order and pay it from the custodial balance in one step',
  access: 'trusted',
  idempotent: true,
  params: idParams,
  body: storefrontPaymentSchema,
  reply: paymentReply,
});

// A mistyped link must get a page, not a JSON refusal, so these accept any value.
const pageParams = z.object({ id: z.string() });
const pageLanguage = languageSchema.optional().catch(undefined);

export const getCheckoutPage = endpoint({
  method: 'GET',
  path: '/pay/:id',
  summary: 'The checkout page of an order, as HTML',
  access: 'public',
  params: pageParams,
  query: z.object({ lang: pageLanguage, chain: z.string().optional().catch(undefined) }),
  reply: bytes,
});

export const getStorefrontPage = endpoint({
  method: 'GET',
  path: '/shop/:id',
  summary: 'The page behind a standing QR code, as HTML',
  access: 'public',
  params: pageParams,
  query: z.object({ lang: pageLanguage }),
  reply: bytes,
});

export const getCheckoutAsset = endpoint({
  method: 'GET',
  path: '/checkout-assets/:name',
  summary: 'A style sheet, script, font or image of the checkout pages',
  access: 'public',
  params: z.object({ name: z.string().max(60) }),
  reply: bytes,
});
