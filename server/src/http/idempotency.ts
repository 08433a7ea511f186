import { requestError } from '@sycee/domain/api/request-errors';
import { type Refusal, SyceeError } from '@sycee/domain/errors';
import { sql } from 'kysely';
import { batched } from '../db/batcher';
import { sqlStateOf } from '../db/pool';
import { transact, type Write, writeTogether } from '../db/transact';
import type { Context, Tx } from '../runtime/context';
import { sha256 } from '../runtime/secrets';

const UNIQUE_VIOLATION = '23505';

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

interface Answer extends Claim {
  status: number;
  body: unknown;
}

export const claimOf = (ownerId: string, key: string, request: unknown): Claim => ({
  key: `${ownerId}:${key}`,
  fingerprint: sha256(JSON.stringify(request)).slice(0, 32),
});

const createAnswer = ({ key, fingerprint }: Claim, outcome: unknown): Answer =>
  outcome instanceof SyceeError
    ? { key, fingerprint, status: outcome.status, body: outcome.refusal }
    : { key, fingerprint, status: 200, body: outcome };

function replay<Reply>(claim: Claim, answer: Answer | undefined): Reply | SyceeError {
  if (answer?.fingerprint !== claim.fingerprint) return requestError('idempotency_key_reused');
  claim.replayed = answer.replayed;
  return answer.status === 200
    ? (answer.body as Reply)
    : new SyceeError(answer.body as Refusal, answer.status);
}

async function readAnswers(ctx: Context, claims: Claim[]): Promise<Map<string, Answer>> {
  const { rows } = await sql<Answer>`
    select key, fingerprint, status, body, true as replayed from idempotency_keys
    where key = any(${claims.map(({ key }) => key)})`.execute(ctx.db);
  return new Map(rows.map((row) => [row.key, row]));
}

const insertAnswers = (answers: Answer[]): Write => sql`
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
async function firstAnswerAfter<Reply>(ctx: Context, claim: Claim, error: unknown): Promise<Reply> {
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

export interface Decisions<Reply> {
  /** One for each request, in order. */
  outcomes: (Reply | SyceeError)[];
  writes: Write[];
}

/**
 * `once` with group commit. `prepare` checks and builds one request outside the transaction;
 * `decide` sees the new requests of a batch, and its writes commit with their keys.
 */
export function onceBatched<Request, Reply extends object>(
  decide: (tx: Tx, requests: Request[]) => Promise<Decisions<Reply>>,
) {
  type Claimed = { claim: Claim; request: Request };

  async function answerNew(tx: Tx, batch: Claimed[], known: Map<string, Answer>) {
    const seen = new Set(known.keys());
    const fresh = batch.filter(({ claim }) => !seen.has(claim.key) && seen.add(claim.key));
    if (fresh.length === 0) return [];
    const { outcomes, writes } = await decide(
      tx,
      fresh.map(({ request }) => request),
    );
    const answers = fresh.map(({ claim }, index) => createAnswer(claim, outcomes[index]));
    await writeTogether(tx, [...writes, insertAnswers(answers)]);
    return answers;
  }

  const commit = batched<Claimed, Reply>(async (ctx, batch) => {
    const claims = batch.map(({ claim }) => claim);
    // Repeats are rare, so keys are looked up only after an insert has met one.
    let known = new Map<string, Answer>();
    for (;;) {
      try {
        const answers = await transact(ctx, (tx) => answerNew(tx, batch, known));
        for (const answer of answers) known.set(answer.key, answer);
        return claims.map((claim) => replay<Reply>(claim, known.get(claim.key)));
      } catch (error) {
        if (sqlStateOf(error) !== UNIQUE_VIOLATION) throw error;
        const stored = await readAnswers(ctx, claims);
        if (stored.size === known.size) throw error;
        known = stored;
      }
    }
  });

  return (ctx: Context, claim: Claim, prepare: () => Promise<Request>): Promise<Reply> =>
    prepare().then(
      (request) => commit(ctx, { claim, request }),
      (error) => firstAnswerAfter<Reply>(ctx, claim, error),
    );
}
