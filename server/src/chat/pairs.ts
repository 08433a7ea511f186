import { conversationUpdated } from '@sycee/domain/api/chat';
import { chatError } from '@sycee/domain/api/chat-errors';
import { requireKeys } from '@sycee/domain/chat/epoch-key';
import { getUserByPublicId } from '../auth/users';
import { newId } from '../db/ids';
import { transact } from '../db/transact';
import { push } from '../realtime/push';
import type { Context, Tx } from '../runtime/context';
import { insertMembers, requireMembership } from './members';

type Pair = [string, string];

export const directReference = (userIds: Pair) => `direct:${userIds.toSorted().join(':')}`;

async function openPair(tx: Tx, kind: 'direct' | 'order', reference: string, userIds: Pair) {
  const created = await tx.db
    .insertInto('conversations')
    .values({ id: newId(), kind, reference, updatedAt: tx.clock.now() })
    .onConflict((conflict) => conflict.column('reference').doNothing())
    .returning(['id', 'lastSeq'])
    .executeTakeFirst();
  if (created) {
    await insertMembers(tx, created, userIds);
    return created.id;
  }
  const existing = await tx.db
    .selectFrom('conversations')
    .select('id')
    .where('reference', '=', reference)
    .executeTakeFirstOrThrow();
  return existing.id;
}

/**
 * The id of the conversation between an order's two parties. It stays out of their Chats, ignores
 * blocks and carries no money.
 */
export const openOrderChat = (tx: Tx, orderId: string, userIds: Pair): Promise<string> =>
  openPair(tx, 'order', `order:${orderId}`, userIds);

export async function openDirect(ctx: Context, userId: string, publicId: string): Promise<string> {
  const other = await getUserByPublicId(ctx, publicId);
  if (other.id === userId) throw chatError('chat_with_self');
  const pair: Pair = [userId, requireKeys(other).id];
  return transact(ctx, (tx) => openPair(tx, 'direct', directReference(pair), pair));
}

export async function setPreferences(
  ctx: Context,
  conversationId: string,
  userId: string,
  preferences: { muted?: boolean; blocking?: boolean },
): Promise<void> {
  const { id, kind } = await requireMembership(ctx, conversationId, userId);
  if (preferences.blocking !== undefined && kind !== 'direct') throw chatError('direct_only');
  if (Object.keys(preferences).length === 0) return;
  await ctx.db
    .updateTable('conversationMembers')
    .set(preferences)
    .where('conversationId', '=', id)
    .where('userId', '=', userId)
    .execute();
  push(ctx, [userId], conversationUpdated, { id });
}
