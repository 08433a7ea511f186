import { z } from 'zod';
import { assetId } from '../money/asset';
import { displayNameSchema } from './auth';
import { done, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { socketEvent } from './socket';

export const STORE_CATEGORIES = [
  'food',
  'retail',
  'digital',
  'services',
  'travel',
  'other',
] as const;

export const storeProfileSchema = z.object({
  name: displayNameSchema,
  category: z.enum(STORE_CATEGORIES),
  settlementAsset: assetId,
  /** The settlement asset is always accepted. */
  acceptedAssets: z.array(assetId).max(100),
});
export type StoreProfile = z.infer<typeof storeProfileSchema>;

const storeSchema = z.object({
  ...storeProfileSchema.shape,
  id: z.string(),
  /** What the standing QR code holds. */
  paymentUrl: z.string(),
  apiKeySuffix: z.string(),
  webhookUrl: z.string().nullable(),
});
export type Store = z.infer<typeof storeSchema>;

const apiKeyReply = z.object({ apiKey: z.string() });

export const getStore = endpoint({
  method: 'GET',
  path: '/store',
  summary: 'Your store, or null',
  access: 'user',
  reply: z.object({ store: storeSchema.nullable() }),
});

export const registerStore = endpoint({
  method: 'POST',
  path: '/store',
  summary: 'Register your store; its API key is returned only this once',
  access: 'trusted',
  body: storeProfileSchema,
  reply: apiKeyReply,
});

export const updateStore = endpoint({
  method: 'PUT',
  path: '/store',
  summary: 'Change your store; existing orders keep their settlement asset',
  access: 'trusted',
  body: storeProfileSchema,
  reply: done,
});

export const replaceApiKey = endpoint({
  method: 'POST',
  path: '/store/api-key',
  summary: 'Replace the API key; the old one stops working at once',
  access: 'trusted',
  reply: apiKeyReply,
});

export const webhookSchema = z.object({ url: z.string().trim().min(1).max(500) });

export const setWebhook = endpoint({
  method: 'PUT',
  path: '/store/webhook',
  summary: 'Set the webhook URL; a new signing secret is returned only this once',
  access: 'trusted',
  body: webhookSchema,
  reply: z.object({ secret: z.string() }),
});

export const removeWebhook = endpoint({
  method: 'DELETE',
  path: '/store/webhook',
  summary: 'Stop sending webhooks, including those awaiting a retry',
  access: 'trusted',
  reply: done,
});

const webhookEventType = z.enum([
  'payment.paid',
  'payment.underpaid',
  'payment.expired',
  'payment.flagged',
]);
export type WebhookEventType = z.infer<typeof webhookEventType>;

const webhookAttemptSchema = z.object({
  attemptedAt: instant,
  statusCode: z.number().int().nullable(),
  /** Why there is no `statusCode`. */
  failure: z.enum(['timeout', 'blocked_address', 'connection_failed']).nullable(),
});
export type WebhookAttempt = z.infer<typeof webhookAttemptSchema>;

const webhookEventSchema = z.object({
  /** Sent as `webhook-id` on every attempt. */
  id: z.string(),
  type: webhookEventType,
  orderId: z.string(),
  orderReference: z.string(),
  status: z.enum(['pending', 'delivered', 'failed']),
  /** The latest attempts, newest first. */
  attempts: z.array(webhookAttemptSchema),
  nextAttemptAt: instant.nullable(),
  createdAt: instant,
});
export type WebhookEvent = z.infer<typeof webhookEventSchema>;

export const listWebhookEvents = endpoint({
  method: 'GET',
  path: '/store/webhook/events',
  summary: 'The webhook delivery log, newest first',
  access: 'user',
  query: pageQuery,
  reply: pageOf(webhookEventSchema),
});

export const resendWebhookEvent = endpoint({
  method: 'POST',
  path: '/store/webhook/events/:id/resend',
  summary: 'Send an event again now, under the same id',
  access: 'trusted',
  params: idParams,
  reply: done,
});

export const webhookAttempted = socketEvent('webhook.attempted', z.object({}));
