import type { Conversation } from '@sycee/domain/api/chat';
import { chatError } from '@sycee/domain/api/chat-errors';
import { MAX_UNREAD } from '@sycee/domain/chat/limits';
import { MINUTE } from '@sycee/domain/time';
import { type RawBuilder, sql } from 'kysely';
import { toPage } from '../db/paging';
import { type Context, fromNow } from '../runtime/context';
import { grants } from './keys';
import { messageJson } from './messages';

const RECENT_MS = 10 * MINUTE;

type Row = Omit<Conversation, 'updatedAt'> & { updatedAt: Date };

async function summarise(
  ctx: Context,
  userId: string,
  condition: RawBuilder<unknown>,
  limit: number,
): Promise<Conversation[]> {
  const { rows } = await sql<Row>`
    select own.id, kind, coalesce(own.name, peer.display_name) as name, owner_id, certified,
      own.epoch, needs_key, joined_seq, last_seq, delivered_seq, read_seq, muted, blocking,
      updated_at, others.*, last.*,
      case when peer.id is not null then json_build_object(
        'id', peer.id, 'publicId', peer.public_id, 'displayName', peer.display_name) end as peer,
      (select count(*) from (
        select from messages
        where conversation_id = own.id and seq > own.read_seq
          and sender_id <> own.user_id and type <> 'notice'
        order by seq desc limit ${MAX_UNREAD}) as unread) as unread
    from (
      select * from conversation_members join conversations on id = conversation_id
      where user_id = ${userId} and ${condition}
      order by conversation_id limit ${limit}) as own
    cross join lateral (
      select count(*) + 1 as member_count,
        coalesce(max(delivered_seq) filter (where delivered_seq > joined_seq), 0) as others_delivered_seq,
        coalesce(max(read_seq) filter (where read_seq > joined_seq), 0) as others_read_seq
      from conversation_members where conversation_id = own.id and user_id <> own.user_id) as others
    left join users as peer on peer.id = (
      select user_id from conversation_members
      where own.kind <> 'group' and conversation_id = own.id and user_id <> own.user_id)
    left join lateral (
      select ${messageJson} as last_message, (
        select json from ${grants} as granted
        where conversation_id = own.id and user_id = own.user_id and epoch = message.epoch
      ) as last_grant
      from messages as message
      where conversation_id = own.id and seq = own.last_seq and seq > own.joined_seq
      limit 1) as last on true
    order by own.id`.execute(ctx.db);
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

export async function readConversation(ctx: Context, userId: string, id: string) {
  const [conversation] = await summarise(ctx, userId, sql`id = ${id}`, 1);
  if (!conversation) throw chatError('conversation_unknown');
  return conversation;
}

export async function readConversations(
  ctx: Context,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const listed = sql`kind <> 'order' and (last_seq > 0 or blocking)`;
  const condition = cursor ? sql`${listed} and conversation_id > ${cursor}` : listed;
  return toPage(
    await summarise(ctx, userId, condition, limit + 1),
    limit,
    ({ id }) => id,
    (conversation) => conversation,
  );
}

export const readRecentHeads = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'id', 'conversationId')
    .select(['id', 'lastSeq'])
    .where('userId', '=', userId)
    .where('lastSeq', '>', 0)
    .where('updatedAt', '>', fromNow(ctx, -RECENT_MS))
    .execute();
