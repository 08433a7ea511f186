import { conversationUpdated, type Member } from '@sycee/domain/api/chat';
import { chatError } from '@sycee/domain/api/chat-errors';
import { requireKeys } from '@sycee/domain/chat/epoch-key';
import { MAX_GROUP_SIZE } from '@sycee/domain/chat/limits';
import { parsePublicId, publicIdError } from '@sycee/domain/public-id';
import { sql } from 'kysely';
import type { Party } from '../auth/parties';
import { findUsers } from '../auth/users';
import { transact } from '../db/transact';
import { push } from '../realtime/push';
import type { Context, Tx } from '../runtime/context';
import { appendNotice } from './append';
import { changeConversation, insertMembers, lockAsMember } from './members';
import { directReference } from './pairs';

async function lockGroup(tx: Tx, id: string, userId: string) {
  const locked = await lockAsMember(tx, id, userId);
  if (locked.conversation.kind !== 'group') throw chatError('group_only');
  return locked;
}

export async function lockOwnGroup(tx: Tx, id: string, userId: string) {
  const { conversation } = await lockGroup(tx, id, userId);
  if (conversation.ownerId !== userId) throw chatError('group_owner_only');
  return conversation;
}

async function findNewcomers(tx: Tx, actor: Party, typed: string[], presentIds: string[]) {
  const publicIds = [...new Set(typed.map(parsePublicId))];
  const users = await findUsers(tx, 'publicId', publicIds);
  if (users.length < publicIds.length) throw publicIdError('user_unknown');
  const present = new Set(presentIds);
  const newcomers: Member[] = users.filter(({ id }) => !present.has(id)).map(requireKeys);
  if (present.size + newcomers.length > MAX_GROUP_SIZE) {
    throw chatError('group_full', { max: MAX_GROUP_SIZE });
  }

  const references = newcomers.map(({ id }) => directReference([actor.id, id]));
  const blocker = await tx.db
    .selectFrom('conversations')
    .innerJoin('conversationMembers', 'conversationId', 'conversations.id')
    .innerJoin('users', 'users.id', 'userId')
    .select('displayName as name')
    .where('reference', '=', sql<string>`any(${references})`)
    .where('userId', '<>', actor.id)
    .where('blocking', '=', true)
    .executeTakeFirst();
  if (blocker) throw chatError('group_member_refuses', blocker);
  return newcomers;
}

const idsOf = (people: { id: string }[]) => people.map(({ id }) => id);

/** An operator vouched for one name, and for a group that someone runs. */
const withdrawCertification = (tx: Tx, conversationId: string) =>
  tx.db
    .updateTable('certificationRequests')
    .set({ status: 'withdrawn', note: null })
    .where('conversationId', '=', conversationId)
    .where('status', 'in', ['pending', 'approved'])
    .execute();

export const startGroup = (
  ctx: Context,
  owner: Party,
  { id, name, publicIds }: { id: string; name: string; publicIds: string[] },
) =>
  transact(ctx, async (tx) => {
    const created = await tx.db
      .insertInto('conversations')
      .values({ id, kind: 'group', name, ownerId: owner.id, updatedAt: tx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'lastSeq'])
      .executeTakeFirst();
    if (!created) return void (await lockOwnGroup(tx, id, owner.id));
    const newcomers = await findNewcomers(tx, owner, publicIds, [owner.id]);
    if (newcomers.length === 0) throw chatError('chat_with_self');
    await insertMembers(tx, created, idsOf([owner, ...newcomers]));
    await appendNotice(tx, [id], owner.id, 'created', [name]);
  });

export const addToGroup = (ctx: Context, groupId: string, actor: Party, publicIds: string[]) =>
  transact(ctx, async (tx) => {
    const { conversation, members } = await lockGroup(tx, groupId, actor.id);
    const newcomers = await findNewcomers(tx, actor, publicIds, idsOf(members));
    if (newcomers.length === 0) return;
    await insertMembers(tx, conversation, idsOf(newcomers));
    await changeConversation(tx, conversation.id, { needsKey: true });
    const names = newcomers.map(({ displayName }) => displayName);
    await appendNotice(tx, [conversation.id], actor.id, 'added', names);
  });

export const removeFromGroup = (ctx: Context, id: string, actor: Party, userId: string) =>
  transact(ctx, async (tx) => {
    const { conversation, members } = await lockGroup(tx, id, actor.id);
    const leaving = userId === actor.id;
    if (!leaving && conversation.ownerId !== actor.id) throw chatError('group_owner_only');
    const removed = members.find((member) => member.id === userId);
    if (!removed) return;

    await tx.db
      .deleteFrom('conversationMembers')
      .where('conversationId', '=', id)
      .where('userId', '=', userId)
      .execute();
    const heirId = members.find((member) => member !== removed)?.id ?? null;
    const ownerId = conversation.ownerId === userId ? heirId : conversation.ownerId;
    if (!ownerId) await withdrawCertification(tx, id);
    await changeConversation(tx, id, { needsKey: true, ownerId });
    push(tx, [userId], conversationUpdated, { id });
    await appendNotice(tx, [id], actor.id, leaving ? 'left' : 'removed', [removed.displayName]);
  });

export const rename = (ctx: Context, groupId: string, owner: Party, name: string) =>
  transact(ctx, async (tx) => {
    const { id, certified, name: before } = await lockOwnGroup(tx, groupId, owner.id);
    if (name === before) return;
    await withdrawCertification(tx, id);
    await changeConversation(tx, id, { name, certified: false });
    await appendNotice(tx, [id], owner.id, 'renamed', [name]);
    if (certified) await appendNotice(tx, [id], owner.id, 'decertified');
  });
