import { chatError } from '@sycee/domain/api/chat-errors';
import { type Message, messageArrived, type Notice } from '@sycee/domain/api/chat-messages';
import { SyceeError } from '@sycee/domain/errors';
import { sql } from 'kysely';
import type { Party } from '../auth/parties';
import { batched } from '../db/batcher';
import { newId } from '../db/ids';
import { pushSerialized } from '../realtime/push';
import type { Context, Tx } from '../runtime/context';
import type { AppendAnswer } from './append-function';

const NAMES_IN_NOTICE = 3;

type Unplaced<One> = One extends unknown ? Omit<One, 'seq' | 'createdAt'> : never;
export type Draft = Unplaced<Message>;

export interface Placement {
  seq: number;
  createdAt: string;
  /** False when this message was stored before. */
  isNew: boolean;
}

async function appendAll(ctx: Context, drafts: Draft[]): Promise<(Placement | SyceeError)[]> {
  const ids = new Set<string>();
  const repeatAt = drafts.findIndex(({ id }) => ids.size === ids.add(id).size);
  if (repeatAt >= 0) {
    const earlier = await appendAll(ctx, drafts.slice(0, repeatAt));
    return [...earlier, ...(await appendAll(ctx, drafts.slice(repeatAt)))];
  }

  const createdAt = ctx.clock.now().toISOString();
  const conversationIds = [...new Set(drafts.map(({ conversationId }) => conversationId))];
  const draftJsons = drafts.map((draft) => JSON.stringify(draft));
  const { rows } = await sql<{ answer: AppendAnswer }>`
    select append_messages(${conversationIds}, ${`[${draftJsons.join()}]`}, ${createdAt}) as answer
  `.execute(ctx.db);
  const { outcomes = [], audiences = {} } = rows[0]?.answer ?? {};

  return outcomes.map(([refusal, seq, storedAt], index) => {
    const draft = drafts[index];
    if (refusal || !draft) return chatError(refusal ?? 'conversation_unknown');
    if (storedAt) return { seq, createdAt: new Date(storedAt).toISOString(), isNew: false };
    // Extends the draft's JSON object, so that the ciphertext is serialized once.
    const messageJson = `{"seq":${seq},"createdAt":"${createdAt}",${draftJsons[index]?.slice(1)}`;
    pushSerialized(ctx, audiences[draft.conversationId] ?? [], messageArrived, messageJson);
    return { seq, createdAt, isNew: true };
  });
}

/** Stores a message with group commit, then pushes it to the members. */
export const appendBatched = batched<Draft, Placement>(appendAll);

/** The same for a message that must commit with something else. */
export async function append(tx: Tx, draft: Draft): Promise<Placement> {
  const [outcome] = await appendAll(tx, [draft]);
  if (!outcome || outcome instanceof SyceeError) throw outcome;
  return outcome;
}

export async function appendNotice(
  tx: Tx,
  conversationIds: string[],
  actor: Pick<Party, 'id' | 'displayName'>,
  event: Notice['event'],
  names: string[] = [],
): Promise<void> {
  if (conversationIds.length === 0) return;
  const shown = names.slice(0, NAMES_IN_NOTICE);
  const drafts = conversationIds.map(
    (conversationId): Draft => ({
      id: newId(),
      conversationId,
      senderId: actor.id,
      senderName: actor.displayName,
      type: 'notice',
      record: { event, names: shown, others: names.length - shown.length },
    }),
  );
  await appendAll(tx, drafts);
}
