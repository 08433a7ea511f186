import { z } from 'zod';
import { MAX_GROUP_SIZE } from '../chat/limits';
import { displayNameSchema, publicKeySchema } from './auth';
import { base64Text, chatId, counter, messageSchema } from './chat-messages';
import { done, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { socketCommand, socketEvent } from './socket';

const partySchema = z.object({ id: chatId, publicId: z.string(), displayName: z.string() });
const groupNameSchema = displayNameSchema;

export const memberSchema = partySchema.extend({
  signingPublicKey: publicKeySchema.nullable(),
  chatPublicKey: publicKeySchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

/** What the member who makes a key signs. */
const epochTermsSchema = z.object({
  conversationId: chatId,
  epoch: counter,
  /** A digest of who was given the key, under which identity keys. */
  roster: base64Text(44),
  /** Shows every member that they hold the same key. */
  keyCheck: base64Text(44),
});
export type EpochTerms = z.infer<typeof epochTermsSchema>;

/** All that one member needs to work out the key of one epoch. */
export const keyGrantSchema = epochTermsSchema.extend({
  signature: base64Text(88),
  authorId: chatId,
  authorKey: publicKeySchema,
  /** The X25519 key to exchange with. */
  exchangeKey: publicKeySchema,
  /** Null between two people, whose key is the exchange itself. */
  wrapped: base64Text(80).nullable(),
});
export type KeyGrant = z.infer<typeof keyGrantSchema>;

export const conversationSchema = z.object({
  id: chatId,
  kind: z.enum(['direct', 'group', 'order']),
  /** The group's name, or the other person's. */
  name: z.string(),
  peer: partySchema.nullable(),
  ownerId: chatId.nullable(),
  certified: z.boolean(),
  memberCount: z.number(),
  epoch: counter,
  /** The members or their keys changed, and nothing can be sent until one of them makes a key. */
  needsKey: z.boolean(),
  /** This member sees only later messages. */
  joinedSeq: counter,
  lastSeq: counter,
  lastMessage: messageSchema.nullable(),
  /** Opens `lastMessage`. */
  lastGrant: keyGrantSchema.nullable(),
  unread: z.number(),
  deliveredSeq: counter,
  readSeq: counter,
  /** How far the furthest other member has got. */
  othersDeliveredSeq: counter,
  othersReadSeq: counter,
  muted: z.boolean(),
  blocking: z.boolean(),
  updatedAt: instant,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const listConversations = endpoint({
  method: 'GET',
  path: '/chat/conversations',
  summary: 'One-to-one and group conversations',
  access: 'user',
  query: pageQuery,
  reply: pageOf(conversationSchema),
});

export const getConversation = endpoint({
  method: 'GET',
  path: '/chat/conversations/:id',
  summary: 'One conversation',
  access: 'user',
  params: idParams,
  reply: conversationSchema,
});

export const listRecentHeads = endpoint({
  method: 'GET',
  path: '/chat/heads',
  summary: 'The last place in each recently active conversation, which reveals a lost event',
  access: 'user',
  reply: z.array(z.object({ id: chatId, lastSeq: counter })),
});

export const openDirectChat = endpoint({
  method: 'POST',
  path: '/chat/direct',
  summary: 'The one conversation with a Sycee ID, opened if it is new',
  access: 'user',
  body: z.object({ publicId: z.string().max(40) }),
  reply: idParams,
});

export const setChatPreferences = endpoint({
  method: 'PATCH',
  path: '/chat/conversations/:id/preferences',
  summary: 'Mute a conversation, or block the other person',
  access: 'user',
  params: idParams,
  body: z.object({ muted: z.boolean(), blocking: z.boolean() }).partial(),
  reply: done,
});

export const listMembers = endpoint({
  method: 'GET',
  path: '/chat/conversations/:id/members',
  summary: 'The members and their identity keys',
  access: 'user',
  params: idParams,
  reply: z.array(memberSchema),
});

const publicIds = z.array(z.string().max(40)).min(1).max(MAX_GROUP_SIZE);

export const createGroup = endpoint({
  method: 'POST',
  path: '/chat/groups',
  summary: 'Start a group. The same id again changes nothing',
  access: 'user',
  body: z.object({ id: z.uuid().toLowerCase(), name: groupNameSchema, publicIds }),
  reply: done,
});

export const renameGroup = endpoint({
  method: 'PUT',
  path: '/chat/groups/:id/name',
  summary: 'Rename a group, which ends its certification',
  access: 'user',
  params: idParams,
  body: z.object({ name: groupNameSchema }),
  reply: done,
});

export const addMembers = endpoint({
  method: 'POST',
  path: '/chat/groups/:id/members',
  summary: 'Add people to a group',
  access: 'user',
  params: idParams,
  body: z.object({ publicIds }),
  reply: done,
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/chat/groups/:id/members/:userId',
  summary: 'Leave a group or, as its owner, remove a member',
  access: 'user',
  params: z.object({ id: chatId, userId: chatId }),
  reply: done,
});

export const listKeyGrants = endpoint({
  method: 'GET',
  path: '/chat/conversations/:id/keys',
  summary: 'This member’s keys for a range of epochs, at most the newest 200',
  access: 'user',
  params: idParams,
  query: z.object({
    from: z.coerce.number<number>().pipe(counter),
    to: z.coerce.number<number>().pipe(counter),
  }),
  reply: z.array(keyGrantSchema),
});

const rekeySchema = epochTermsSchema.extend({
  signature: base64Text(88),
  /** One for each member of a group. */
  wraps: z.array(z.object({ userId: chatId, wrapped: base64Text(80) })).max(MAX_GROUP_SIZE),
});
export type Rekey = z.infer<typeof rekeySchema>;

/** Any member may make the next epoch's key. The first one stored wins. */
export const rekey = socketCommand({
  type: 'group.rekey',
  access: 'user',
  data: rekeySchema,
  reply: done,
});
export const rekeyed = socketEvent(
  'group.rekey',
  z.object({ conversationId: chatId, epoch: counter }),
);

/** The members, name, badge or this member's preferences changed. */
export const conversationUpdated = socketEvent('conversation.updated', idParams);
