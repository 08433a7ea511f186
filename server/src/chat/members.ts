import { conversationUpdated, type Member } from '@sycee/domain/api/chat';
import { chatError } from '@sycee/domain/api/chat-errors';
import { push } from '../realtime/push';
import type { Context, Tx } from '../runtime/context';
import type { ConversationRow } from './tables';

/** A stranger is told nothing, not even that the conversation exists. */
export const requireMembership = (ctx: Context, conversationId: string, userId: string) =>
  ctx.db
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'id', 'conversationId')
    .selectAll('conversations')
    .select('joinedSeq')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => chatError('conversation_unknown'));

/** Longest-standing first. */
export const membersOf = (ctx: Context, conversationId: string): Promise<Member[]> =>
  ctx.db
    .selectFrom('conversationMembers')
    .innerJoin('users', 'id', 'userId')
    .select(['id', 'publicId', 'displayName', 'signingPublicKey', 'chatPublicKey'])
    .where('conversationId', '=', conversationId)
    .orderBy('joinedSeq')
    .orderBy('displayName')
    .orderBy('id')
    .execute();

export async function memberIdsOf(ctx: Context, conversationId: string): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .execute();
  return rows.map(({ userId }) => userId);
}

/** Messages take the same lock, so each falls wholly before or after a change. */
export const lockConversation = (tx: Tx, id: string) =>
  tx.db
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => chatError('conversation_unknown'));

export async function lockAsMember(tx: Tx, conversationId: string, userId: string) {
  const conversation = await lockConversation(tx, conversationId);
  const members = await membersOf(tx, conversationId);
  const self = members.find(({ id }) => id === userId);
  if (!self) throw chatError('conversation_unknown');
  return { conversation, members, self };
}

export async function insertMembers(
  tx: Tx,
  { id, lastSeq }: Pick<ConversationRow, 'id' | 'lastSeq'>,
  userIds: string[],
): Promise<void> {
  const from = { joinedSeq: lastSeq, deliveredSeq: lastSeq, readSeq: lastSeq };
  await tx.db
    .insertInto('conversationMembers')
    .values(userIds.map((userId) => ({ conversationId: id, userId, ...from })))
    .execute();
}

export async function changeConversation(
  tx: Tx,
  id: string,
  changes: Partial<Pick<ConversationRow, 'name' | 'ownerId' | 'certified' | 'needsKey'>>,
): Promise<void> {
  await tx.db.updateTable('conversations').set(changes).where('id', '=', id).execute();
  push(tx, await memberIdsOf(tx, id), conversationUpdated, { id });
}
