import { messageAcknowledged, type Receipt } from '@sycee/domain/api/chat-messages';
import { sql } from 'kysely';
import { batched } from '../db/batcher';
import { push } from '../realtime/push';
import type { Context } from '../runtime/context';

type Mark = Pick<Receipt, 'conversationId' | 'seq'> & { userId: string };

// Senders further back than this learn of a receipt when they next load the conversation.
const MAX_LOOK_BACK = 500;

/**
 * Moves members' marks forward. A sender hears only of the first other member to get that far, so
 * one message to a large group does not come back as hundreds of receipts.
 */
const advance = (state: Receipt['state']) =>
  batched<Mark, undefined>(async (ctx, marks) => {
    const column = sql.raw(`${state}_seq`);
    // Arrays, because the planner assumes 100 rows in a JSON value and then scans every member.
    const { rows } = await sql<Mark & { own: boolean }>`
      with wanted as (
        select conversation_id, user_id, least(max(seq),
          (select last_seq from conversations where id = conversation_id)) as seq
        from unnest(
          ${marks.map(({ conversationId }) => conversationId)}::uuid[],
          ${marks.map(({ userId }) => userId)}::uuid[],
          ${marks.map(({ seq }) => seq)}::integer[]) as mark (conversation_id, user_id, seq)
        group by 1, 2
      ), behind as (
        select conversation_id, user_id, seq, ${column} as before
        from wanted join conversation_members as member using (conversation_id, user_id)
        where ${column} < seq
        order by 1, 2 for no key update of member
      ), moved as (
        update conversation_members as member
        set delivered_seq = greatest(delivered_seq, seq),
          read_seq = case when ${state === 'read'} then seq else read_seq end
        from behind
        where (member.conversation_id, member.user_id) = (behind.conversation_id, behind.user_id)
      )
      select conversation_id, sender_id as user_id, max(sent.seq) as seq, false as own
      from behind cross join lateral (
        select sender_id, max(seq) as seq from messages
        where conversation_id = behind.conversation_id and sender_id <> behind.user_id
          and seq > greatest(before, behind.seq - ${MAX_LOOK_BACK}) and seq <= behind.seq
          and type <> 'notice'
        group by 1) as sent
      group by 1, 2
      having not exists (
        select from conversation_members as other
        where other.conversation_id = behind.conversation_id and other.user_id <> sender_id
          and ${column} >= max(sent.seq) and joined_seq < max(sent.seq))
      union all
      select conversation_id, user_id, seq, true from behind where ${state === 'read'}
    `.execute(ctx.db);
    for (const { userId, ...mark } of rows) {
      push(ctx, [userId], messageAcknowledged, { ...mark, state });
    }
    return marks.map(() => undefined);
  });

const marks = { delivered: advance('delivered'), read: advance('read') };

export const recordReceipt = (ctx: Context, userId: string, { state, ...place }: Receipt) =>
  marks[state](ctx, { ...place, userId });
