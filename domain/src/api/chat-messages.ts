import { z } from 'zod';
import { MAX_ATTACHMENT_BYTES } from '../chat/limits';
import { decimalText } from '../money/units';
import { publicKeySchema } from './auth';
import { bytes, done, endpoint, idParams, instant } from './endpoint';
import { socketCommand, socketEvent } from './socket';

// The longest text, in a script of three bytes a character or escaped, or a photo's preview.
const MAX_CIPHERTEXT_LENGTH = 36_000;
const SEAL_OVERHEAD_BYTES = 128;

/** Ids are signed as text, so they have one spelling. */
export const chatId = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const counter = z.int32().min(0);
export const base64Text = (max: number) =>
  z
    .string()
    .max(max)
    .regex(/^[A-Za-z0-9+/]+={0,2}$/);

const plainTypeSchema = z.enum(['text', 'image', 'voice', 'video', 'location']);
export const sealedTypeSchema = z.enum([...plainTypeSchema.options, 'transfer', 'redpacket']);
export type SealedType = z.infer<typeof sealedTypeSchema>;

/** A message as its sender's device sealed it. */
export const envelopeSchema = z.object({
  id: chatId,
  conversationId: chatId,
  epoch: counter,
  /** The Ed25519 key that signed it. */
  senderKey: publicKeySchema,
  nonce: base64Text(16),
  ciphertext: base64Text(MAX_CIPHERTEXT_LENGTH),
  signature: base64Text(88),
});
export type Envelope = z.infer<typeof envelopeSchema>;

const moneySchema = z.object({ asset: z.string(), symbol: z.string(), amount: decimalText });
export const splitSchema = z.enum(['equal', 'random']);
export type Split = z.infer<typeof splitSchema>;

const transferRecordSchema = moneySchema.extend({
  recipientId: chatId,
  recipientName: z.string(),
  /** Each party's row of Activity, by user id. */
  transactionIds: z.record(z.string(), z.string()),
});

export const packetRecordSchema = moneySchema.extend({ count: z.number(), split: splitSchema });

const noticeSchema = z.object({
  event: z.enum([
    'created',
    'added',
    'removed',
    'left',
    'renamed',
    'certified',
    'decertified',
    'keyChanged',
  ]),
  /** The first few members concerned, or the group's new name. */
  names: z.array(z.string()),
  others: z.number(),
});
export type Notice = z.infer<typeof noticeSchema>;

const placed = z.object({
  id: chatId,
  conversationId: chatId,
  /** Its place in the conversation: 1, 2, 3 and so on, with no gaps. */
  seq: counter,
  senderId: chatId,
  senderName: z.string(),
  createdAt: instant,
});
const sealed = envelopeSchema.extend(placed.shape);

/** Only the server writes `record`, so no sender can make up a payment or a notice. */
export const messageSchema = z.discriminatedUnion('type', [
  sealed.extend({ type: plainTypeSchema }),
  sealed.extend({ type: z.literal('transfer'), record: transferRecordSchema }),
  sealed.extend({ type: z.literal('redpacket'), record: packetRecordSchema }),
  placed.extend({ type: z.literal('notice'), record: noticeSchema }),
]);
export type Message = z.infer<typeof messageSchema>;

const receiptSchema = z.object({
  conversationId: chatId,
  seq: counter,
  state: z.enum(['delivered', 'read']),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Answered once the message is stored. The same id again gets the same answer. */
export const sendMessage = socketCommand({
  type: 'message.send',
  access: 'user',
  data: envelopeSchema.extend({
    type: plainTypeSchema,
    /** If false, the sending session gets only the reply, and not the message as an event. */
    echo: z.boolean().default(true),
  }),
  reply: placed.pick({ seq: true, createdAt: true, senderName: true }).extend({
    state: z.literal('sent'),
    /** Of the stored message. It differs from the request's if a resend was sealed again. */
    epoch: counter,
  }),
});
export const messageArrived = socketEvent('message.send', messageSchema);

/** Covers every message up to `seq`. */
export const acknowledge = socketCommand({
  type: 'message.ack',
  access: 'user',
  data: receiptSchema,
  reply: done,
});
export const messageAcknowledged = socketEvent(
  'message.ack',
  /** `own` is the user's own reading, on another of their devices. */
  receiptSchema.extend({ own: z.boolean() }),
);

const position = z.coerce.number<number>().pipe(counter);

export const listMessages = endpoint({
  method: 'GET',
  path: '/chat/conversations/:id/messages',
  summary: 'The newest messages between two places, oldest first',
  access: 'user',
  params: idParams,
  query: z.object({
    after: position.default(0),
    before: position.optional(),
    limit: z.coerce.number<number>().int().min(1).max(200).default(50),
  }),
  reply: z.array(messageSchema),
});

const attachmentParams = z.object({ id: chatId, messageId: chatId });

export const uploadAttachment = endpoint({
  method: 'PUT',
  path: '/chat/conversations/:id/attachments/:messageId',
  summary: 'Store a sealed attachment, ahead of its message',
  access: 'user',
  params: attachmentParams,
  query: z.object({ epoch: position }),
  body: bytes,
  bodyLimit: MAX_ATTACHMENT_BYTES + SEAL_OVERHEAD_BYTES,
  reply: done,
});

export const getAttachment = endpoint({
  method: 'GET',
  path: '/chat/conversations/:id/attachments/:messageId',
  summary: 'The sealed attachment of a message',
  access: 'user',
  params: attachmentParams,
  reply: bytes,
});
