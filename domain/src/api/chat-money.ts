import { z } from 'zod';
import { assetId } from '../money/asset';
import { amountText, decimalText } from '../money/units';
import {
  chatId,
  envelopeSchema,
  messageSchema,
  packetRecordSchema,
  splitSchema,
} from './chat-messages';
import { endpoint, idParams, instant } from './endpoint';
import { socketEvent } from './socket';

export const sendChatTransfer = endpoint({
  method: 'POST',
  path: '/chat/transfers',
  summary: 'Send money to a member, free, with its message. One message id pays once',
  access: 'trusted',
  body: z.object({
    message: envelopeSchema,
    recipientId: chatId,
    asset: assetId,
    amount: amountText,
  }),
  reply: messageSchema,
});

export const sendPacket = endpoint({
  method: 'POST',
  path: '/chat/packets',
  summary: 'Send a red packet with its message. One message id pays once',
  access: 'trusted',
  body: z.object({
    message: envelopeSchema,
    asset: assetId,
    amount: amountText,
    count: z.number(),
    split: splitSchema,
  }),
  reply: messageSchema,
});

const claimSchema = z.object({
  /** 1 for the first to open it. */
  position: z.number(),
  userId: chatId,
  displayName: z.string(),
  amount: decimalText,
  claimedAt: instant,
});

export const packetSchema = packetRecordSchema.extend({
  /** Also the id of its message. */
  id: chatId,
  senderId: chatId,
  senderName: z.string(),
  status: z.enum(['open', 'empty', 'expired']),
  /** False for the sender of a packet meant for one other person. */
  forViewer: z.boolean(),
  /** What went back to the sender. */
  returned: decimalText,
  claims: z.array(claimSchema),
  /** Named once a random packet with several claims is over. */
  luckiestId: chatId.nullable(),
  expiresAt: instant,
});
export type Packet = z.infer<typeof packetSchema>;

export const getPacket = endpoint({
  method: 'GET',
  path: '/chat/packets/:id',
  summary: 'A red packet and its claims',
  access: 'user',
  params: idParams,
  reply: packetSchema,
});

export const claimPacket = endpoint({
  method: 'POST',
  path: '/chat/packets/:id/claims',
  summary: 'Take one share. A second claim is refused',
  access: 'trusted',
  params: idParams,
  reply: packetSchema,
});

/** `over` is true once the packet is empty or its rest has been returned. */
export const packetUpdated = socketEvent(
  'redpacket.updated',
  z.object({ id: chatId, claim: claimSchema.nullable(), over: z.boolean() }),
);
