import { chatError } from '@sycee/domain/api/chat-errors';
import { DAY } from '@sycee/domain/time';
import { sql } from 'kysely';
import { type Context, fromNow } from '../runtime/context';
import { requireMembership } from './members';
import { chatSettings } from './settings';

interface Upload {
  messageId: string;
  epoch: number;
  senderId: string;
  sealed: Uint8Array;
}

async function checkQuota(ctx: Context, { senderId, sealed }: Upload): Promise<void> {
  const megabytes = chatSettings(ctx.env).CHAT_ATTACHMENT_MB_PER_DAY;
  const { used } = await ctx.db
    .selectFrom('attachments')
    .select(sql<number>`coalesce(sum(octet_length(sealed)), 0)`.as('used'))
    .where('senderId', '=', senderId)
    .where(sql<boolean>`not kept`)
    .where('createdAt', '>', fromNow(ctx, -DAY))
    .executeTakeFirstOrThrow();
  if (used + sealed.length > megabytes * 1024 * 1024) {
    throw chatError('attachment_quota', { megabytes });
  }
}

/** A repeat keeps the first copy, which its message may already point to. */
export async function storeAttachment(ctx: Context, conversationId: string, upload: Upload) {
  const { epoch, needsKey } = await requireMembership(ctx, conversationId, upload.senderId);
  if (needsKey || epoch !== upload.epoch) throw chatError('chat_key_outdated');
  await checkQuota(ctx, upload);
  const createdAt = ctx.clock.now();
  await ctx.db
    .insertInto('attachments')
    .values({ ...upload, createdAt })
    .onConflict((conflict) => conflict.constraint('attachments_pkey').doUpdateSet({ createdAt }))
    .execute();
}

export async function readAttachment(
  ctx: Context,
  conversationId: string,
  readerId: string,
  messageId: string,
): Promise<Uint8Array> {
  const { joinedSeq } = await requireMembership(ctx, conversationId, readerId);
  const { sealed } = await ctx.db
    .selectFrom('messages')
    .innerJoin('attachments', (join) =>
      join
        .onRef('messageId', '=', 'id')
        .onRef('attachments.epoch', '=', 'messages.epoch')
        .onRef('attachments.senderId', '=', 'messages.senderId'),
    )
    .select('sealed')
    .where('id', '=', messageId)
    .where('conversationId', '=', conversationId)
    .where('seq', '>', joinedSeq)
    .executeTakeFirstOrThrow(() => chatError('attachment_missing'));
  return sealed;
}

/** Drops day-old uploads whose message never came, or came under a later key. */
export async function sweepAttachments(ctx: Context): Promise<void> {
  const due = sql`not kept and file.created_at < ${fromNow(ctx, -DAY)}`;
  const used = sql`exists (
    select from messages
    where (id, epoch, sender_id) = (file.message_id, file.epoch, file.sender_id))`;
  await sql`delete from attachments as file where ${due} and not ${used}`.execute(ctx.db);
  await sql`update attachments as file set kept = true where ${due} and ${used}`.execute(ctx.db);
}
