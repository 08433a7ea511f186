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

interface StoredDraft extends Placement {
  draftJson: string;
  memberIds: string[];
}

async function storeDrafts(ctx: Context, drafts: Draft[]): Promise<(StoredDraft | SyceeError)[]> {
  const ids = new Set<string>();
  const repeatAt = drafts.findIndex(({ id }) => ids.size === ids.add(id).size);
  if (repeatAt >= 0) {
    const earlier = await storeDrafts(ctx, drafts.slice(0, repeatAt));
    try {
      return [...earlier, ...(await storeDrafts(ctx, drafts.slice(repeatAt)))];
    } catch (error) {
      // `earlier` has committed, and a retry would not push it because `isNew` is then false.
      for (const outcome of earlier) {
        if (!(outcome instanceof SyceeError)) pushMessage(ctx, outcome);
      }
      throw error;
    }
  }

  const now = ctx.clock.now().toISOString();
  const conversationIds = [...new Set(drafts.map(({ conversationId }) => conversationId))];
  const draftJsons = drafts.map((draft) => JSON.stringify(draft));
  const { rows } = await sql<{ answer: AppendAnswer }>`
    select append_messages(${conversationIds}, ${`[${draftJsons.join()}]`}, ${now}) as answer
  `.execute(ctx.db);
  const { outcomes = [], audiences = {} } = rows[0]?.answer ?? {};

  return outcomes.map(([refusal, seq, storedAt], index) => {
    const [draft, draftJson] = [drafts[index], draftJsons[index]];
    if (refusal || !draft || !draftJson) return chatError(refusal ?? 'conversation_unknown');
    const createdAt = storedAt ? new Date(storedAt).toISOString() : now;
    const memberIds = audiences[draft.conversationId] ?? [];
    return { seq, createdAt, isNew: !storedAt, draftJson, memberIds };
  });
}

function pushMessage(
  ctx: Context,
  { seq, createdAt, isNew, draftJson, memberIds }: StoredDraft,
): void {
  if (!isNew) return;
  // Extends the draft's JSON object, so that the ciphertext is serialized once.
  const messageJson = `{"seq":${seq},"createdAt":"${createdAt}",${draftJson.slice(1)}`;
  pushSerialized(ctx, memberIds, messageArrived, messageJson);
}

const storeBatched = batched<Draft, StoredDraft>(storeDrafts);

/** Stores a message with group commit, then pushes it to the members. */
export async function appendBatched(ctx: Context, draft: Draft): Promise<Placement> {
  const stored = await storeBatched(ctx, draft);
  // Pushed in the same tick as the sender's reply, so that both share one write.
  pushMessage(ctx, stored);
  return stored;
}

/** The same for a message that must commit with something else. */
export async function append(tx: Tx, draft: Draft): Promise<Placement> {
  const [outcome] = await storeDrafts(tx, [draft]);
  if (!outcome || outcome instanceof SyceeError) throw outcome;
  pushMessage(tx, outcome);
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
  for (const outcome of await storeDrafts(tx, drafts)) {
    if (!(outcome instanceof SyceeError)) pushMessage(tx, outcome);
  }
}
