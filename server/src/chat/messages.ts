import type { listMessages, Message } from '@sycee/domain/api/chat-messages';
import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../runtime/context';
import { requireMembership } from './members';

/** The row `message` as the API has it. */
export const messageJson = sql<Message>`json_strip_nulls(json_build_object(
  'id', message.id, 'conversationId', message.conversation_id, 'seq', message.seq,
  'senderId', message.sender_id, 'type', message.type, 'epoch', message.epoch,
  'senderName', (select display_name from users where id = message.sender_id),
  'senderKey', message.sender_key, 'nonce', message.nonce, 'ciphertext', message.ciphertext,
  'signature', message.signature, 'record', message.record,
  'createdAt', to_char(message.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')))`;

/** The newest that match, oldest first, out of those sent since the reader joined. */
async function readVisible(
  ctx: Context,
  conversationId: string,
  readerId: string,
  condition: RawBuilder<unknown>,
  limit: number,
): Promise<Message[]> {
  const { joinedSeq } = await requireMembership(ctx, conversationId, readerId);
  const { rows } = await sql<{ json: Message }>`
    select ${messageJson} as json from (
      select * from messages
      where conversation_id = ${conversationId} and seq > ${joinedSeq} and ${condition}
      order by seq desc limit ${limit}) as message
    order by seq`.execute(ctx.db);
  return rows.map(({ json }) => json);
}

export function readPage(
  ctx: Context,
  conversationId: string,
  readerId: string,
  { after, before, limit }: ParsedInputOf<typeof listMessages>['query'],
): Promise<Message[]> {
  const range =
    before === undefined ? sql`seq > ${after}` : sql`seq > ${after} and seq < ${before}`;
  return readVisible(ctx, conversationId, readerId, range, limit);
}

export const readByIds = (ctx: Context, conversationId: string, readerId: string, ids: string[]) =>
  readVisible(ctx, conversationId, readerId, sql`id = any(${ids})`, ids.length);
