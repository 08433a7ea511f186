import { chatError } from '@sycee/domain/api/chat-errors';
import { type Message, messageArrived, type Notice } from '@sycee/domain/api/chat-messages';
import { requestError } from '@sycee/domain/api/request-errors';
import { SyceeError } from '@sycee/domain/errors';
import { sql } from 'kysely';
import { batched } from '../db/batcher';
import { newId } from '../db/ids';
import { pushSerialized } from '../realtime/push';
import type { Context, Tx } from '../runtime/context';
import type { AppendOutcome } from './append-function';

const NAMES_IN_NOTICE = 3;

type ServerFields = Pick<Message, 'seq' | 'createdAt' | 'senderName'>;
type WithoutServerFields<One> = One extends unknown ? Omit<One, keyof ServerFields> : never;
export type Draft = WithoutServerFields<Message>;

export interface AppendRequest {
  draft: Draft;
  /** If set, the draft is refused unless this session still exists and has not expired. */
  sessionId?: string;
  /** The session whose sockets are left out of the push. */
  excludedSessionId?: string;
}

export interface AppendResult extends ServerFields {
  /** False when this id was stored before. */
  isNew: boolean;
  /** For a duplicate, the epoch of the stored message, which may differ from the draft's. */
  storedEpoch?: number;
  memberIds: string[];
}

// No field can hold a tab or a newline: each is a UUID, an enum, an integer, base64, hex or JSON.
function formatLine({ draft, sessionId }: AppendRequest): string {
  const sealed = draft.type === 'notice' ? undefined : draft;
  return [
    draft.id,
    draft.conversationId,
    draft.senderId,
    sessionId,
    draft.type,
    sealed?.epoch,
    sealed?.senderKey,
    sealed?.nonce,
    sealed?.ciphertext,
    sealed?.signature,
    'record' in draft ? JSON.stringify(draft.record) : undefined,
  ].join('\t');
}

function parseOutcome(outcome: AppendOutcome, now: string): AppendResult | SyceeError {
  if (outcome[0] === 'refused') {
    return outcome[1] === 'unauthorized' ? requestError(outcome[1]) : chatError(outcome[1]);
  }
  if (outcome[0] === 'inserted') {
    const [, seq, senderName, memberIds] = outcome;
    return { isNew: true, seq, senderName, createdAt: now, memberIds };
  }
  const [, seq, senderName, storedEpoch, storedAt] = outcome;
  const createdAt = new Date(storedAt).toISOString();
  return { isNew: false, seq, senderName, createdAt, memberIds: [], storedEpoch };
}

function pushMessage(ctx: Context, request: AppendRequest, result: AppendResult): void {
  const { seq, createdAt, senderName, memberIds } = result;
  const messageJson = JSON.stringify({ seq, createdAt, senderName, ...request.draft });
  pushSerialized(ctx, memberIds, messageArrived, messageJson, request.excludedSessionId);
}

function pushMessages(ctx: Context, requests: AppendRequest[], results: (AppendResult | Error)[]) {
  results.forEach((result, index) => {
    const request = requests[index];
    if (request && !(result instanceof Error)) pushMessage(ctx, request, result);
  });
}

async function storeDrafts(
  ctx: Context,
  requests: AppendRequest[],
): Promise<(AppendResult | SyceeError)[]> {
  const ids = new Set<string>();
  const repeatAt = requests.findIndex(({ draft }) => ids.size === ids.add(draft.id).size);
  if (repeatAt >= 0) {
    const earlier = await storeDrafts(ctx, requests.slice(0, repeatAt));
    try {
      return [...earlier, ...(await storeDrafts(ctx, requests.slice(repeatAt)))];
    } catch (error) {
      // `earlier` has committed, and a retry would not push it because it is then a duplicate.
      pushMessages(ctx, requests, earlier);
      throw error;
    }
  }

  const now = ctx.clock.now().toISOString();
  const conversationIds = requests.map(({ draft }) => draft.conversationId).join();
  const batch = requests.map(formatLine).join('\n');
  const { rows } = await sql<{ outcomes: AppendOutcome[] }>`
    select append_message_batch(string_to_array(${conversationIds}, ',')::uuid[], ${batch}, ${now})
      as outcomes`.execute(ctx.db);
  return rows[0]?.outcomes.map((outcome) => parseOutcome(outcome, now)) ?? [];
}

const storeBatched = batched<AppendRequest, AppendResult>(storeDrafts);

/** Stores a message with group commit, then pushes it to the members. */
export async function appendBatched(ctx: Context, request: AppendRequest): Promise<AppendResult> {
  const result = await storeBatched(ctx, request);
  // Pushed in the same tick as the sender's reply, so that both share one write.
  pushMessage(ctx, request, result);
  return result;
}

/** The same for a message that must commit with something else. */
export async function append(tx: Tx, draft: Draft): Promise<AppendResult> {
  const [result] = await storeDrafts(tx, [{ draft }]);
  if (!result || result instanceof SyceeError) throw result;
  pushMessage(tx, { draft }, result);
  return result;
}

export async function appendNotice(
  tx: Tx,
  conversationIds: string[],
  actorId: string,
  event: Notice['event'],
  names: string[] = [],
): Promise<void> {
  if (conversationIds.length === 0) return;
  const shown = names.slice(0, NAMES_IN_NOTICE);
  const record = { event, names: shown, others: names.length - shown.length };
  const requests = conversationIds.map(
    (conversationId): AppendRequest => ({
      draft: { id: newId(), conversationId, senderId: actorId, type: 'notice', record },
    }),
  );
  pushMessages(tx, requests, await storeDrafts(tx, requests));
}
