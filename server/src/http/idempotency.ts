import { requestError } from '@sycee/domain/api/request-errors';
import { type Refusal, SyceeError } from '@sycee/domain/errors';
import { sql } from 'kysely';
import { transact, type Write } from '../db/transact';
import type { Context, Tx } from '../runtime/context';
import { sha256 } from '../runtime/secrets';

export const idempotencyMigration = `
  create table idempotency_keys (
    key text collate "C" primary key,
    fingerprint text not null,
    status smallint not null,
    body json not null,
    created_at timestamptz not null default now()
  )`;

/** A user's idempotency key, and a digest of the request that it was sent with. */
export interface Claim {
  key: string;
  fingerprint: string;
  /** Set once the answer turns out to be an earlier request's. */
  replayed?: boolean;
}

export interface Answer extends Claim {
  status: number;
  body: unknown;
}

export const claimOf = (ownerId: string, key: string, request: unknown): Claim => ({
  key: `${ownerId}:${key}`,
  fingerprint: sha256(JSON.stringify(request)).slice(0, 32),
});

export const createAnswer = ({ key, fingerprint }: Claim, outcome: unknown): Answer =>
  outcome instanceof SyceeError
    ? { key, fingerprint, status: outcome.status, body: outcome.refusal }
    : { key, fingerprint, status: 200, body: outcome };

export function replay<Reply>(claim: Claim, answer: Answer | undefined): Reply | SyceeError {
  if (answer?.fingerprint !== claim.fingerprint) return requestError('idempotency_key_reused');
  claim.replayed = answer.replayed;
  return answer.status === 200
    ? (answer.body as Reply)
    : new SyceeError(answer.body as Refusal, answer.status);
}

export async function readAnswers(ctx: Context, claims: Claim[]): Promise<Map<string, Answer>> {
  const { rows } = await sql<Answer>`
    select key, fingerprint, status, body, true as replayed from idempotency_keys
    where key = any(${claims.map(({ key }) => key)})`.execute(ctx.db);
  return new Map(rows.map((row) => [row.key, row]));
}

export const insertAnswers = (answers: Answer[]): Write => sql`
  insert into idempotency_keys (key, fingerprint, status, body)
  select * from json_to_recordset(${JSON.stringify(answers)})
    as answer (key text, fingerprint text, status smallint, body json)
  order by key`;

const isFinalRefusal = (outcome: unknown) =>
  outcome instanceof SyceeError && outcome.status < 500 && outcome.status !== 429;

const storedAnswer = async (ctx: Context, claim: Claim) =>
  (await readAnswers(ctx, [claim])).get(claim.key);

function replyFrom<Reply>(claim: Claim, answer: Answer): Reply {
  const outcome = replay<Reply>(claim, answer);
  if (outcome instanceof SyceeError) throw outcome;
  return outcome;
}

/** An earlier copy of the request may have succeeded, and be the very cause of this error. */
export async function firstAnswerAfter<Reply>(
  ctx: Context,
  claim: Claim,
  error: unknown,
): Promise<Reply> {
  if (isFinalRefusal(error)) {
    await sql`${insertAnswers([createAnswer(claim, error)])} on conflict do nothing`.execute(
      ctx.db,
    );
  }
  const answer = await storedAnswer(ctx, claim);
  if (!answer) throw error;
  return replyFrom(claim, answer);
}

/**
 * Runs `work` in a transaction at most once per claim; a repeat gets the first answer. Put every
 * check that can refuse inside `work`, or a repeat of a success could be refused.
 */
export async function once<Reply extends object>(
  ctx: Context,
  claim: Claim,
  work: (tx: Tx) => Promise<Reply>,
): Promise<Reply> {
  const answer = await storedAnswer(ctx, claim);
  if (answer) return replyFrom(claim, answer);
  return transact(ctx, async (tx) => {
    const reply = await work(tx);
    await insertAnswers([createAnswer(claim, reply)]).execute(tx.db);
    return reply;
  }).catch((error) => firstAnswerAfter<Reply>(ctx, claim, error));
}
