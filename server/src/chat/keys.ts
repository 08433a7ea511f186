import { type KeyGrant, type Rekey, rekeyed } from '@sycee/domain/api/chat';
import { chatError } from '@sycee/domain/api/chat-errors';
import { requestError } from '@sycee/domain/api/request-errors';
import {
  isSignedByAuthor,
  type KeyedMember,
  requireKeys,
  rosterOf,
} from '@sycee/domain/chat/epoch-key';
import { sql } from 'kysely';
import { transact } from '../db/transact';
import { push } from '../realtime/push';
import type { Context } from '../runtime/context';
import { lockAsMember } from './members';
import { readingCrypto } from './reading-crypto';

const MAX_GRANTS = 200;

/** Rows of `conversation_id`, `user_id`, `epoch` and the grant as `json`. */
export const grants = sql`(
  select conversation_id, user_id, epoch, json_build_object(
    'conversationId', conversation_id, 'epoch', epoch, 'roster', roster, 'keyCheck', key_check,
    'signature', signature, 'authorId', author_id, 'authorKey', author_key,
    'exchangeKey', exchange_key, 'wrapped', wrapped) as json
  from conversation_keys join conversation_epochs using (conversation_id, epoch))`;

export async function readGrants(
  ctx: Context,
  conversationId: string,
  userId: string,
  { from, to }: { from: number; to: number },
): Promise<KeyGrant[]> {
  const { rows } = await sql<{ json: KeyGrant }>`
    select json from ${grants} as granted
    where conversation_id = ${conversationId} and user_id = ${userId}
      and epoch between ${from} and ${to}
    order by epoch desc limit ${MAX_GRANTS}`.execute(ctx.db);
  return rows.map(({ json }) => json);
}

function groupShares(author: KeyedMember, members: KeyedMember[], wraps: Rekey['wraps']) {
  const byMember = new Map(wraps.map(({ userId, wrapped }) => [userId, wrapped]));
  return members.map(({ id }) => {
    const wrapped = byMember.get(id);
    if (!wrapped) throw requestError('invalid_request', { reason: 'a member was given no key' });
    return { userId: id, exchangeKey: author.chatPublicKey, wrapped };
  });
}

const pairShares = (members: KeyedMember[]) =>
  members.flatMap((own) =>
    members
      .filter((other) => other !== own)
      .map((other) => ({ userId: own.id, exchangeKey: other.chatPublicKey, wrapped: null })),
  );

/** Takes the next epoch's key if it was made for exactly the present members and their keys. */
export const acceptRekey = (ctx: Context, authorId: string, { wraps, ...terms }: Rekey) =>
  transact(ctx, async (tx) => {
    const { conversationId, epoch } = terms;
    const { conversation, members, self } = await lockAsMember(tx, conversationId, authorId);
    if (epoch !== conversation.epoch + 1 || terms.roster !== rosterOf(members)) {
      throw chatError('chat_key_outdated');
    }
    const author = requireKeys(self);
    const signed = { ...terms, authorId, authorKey: author.signingPublicKey };
    if (!isSignedByAuthor(readingCrypto, signed)) throw chatError('chat_key_foreign');

    const keyed = members.map(requireKeys);
    const shares =
      conversation.kind === 'group' ? groupShares(author, keyed, wraps) : pairShares(keyed);
    await tx.db.insertInto('conversationEpochs').values(signed).execute();
    await tx.db
      .insertInto('conversationKeys')
      .values(shares.map((share) => ({ ...share, conversationId, epoch })))
      .execute();
    await tx.db
      .updateTable('conversations')
      .set({ epoch, needsKey: false })
      .where('id', '=', conversationId)
      .execute();
    const memberIds = members.map(({ id }) => id);
    push(tx, memberIds, rekeyed, { conversationId, epoch });
  });
