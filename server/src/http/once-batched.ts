import type { SyceeError } from '@sycee/domain/errors';
import { batched } from '../db/batcher';
import { sqlStateOf } from '../db/pool';
import {
  commitStatements,
  DEADLOCK,
  type Statement,
  transact,
  writeTogether,
} from '../db/transact';
import type { Context, Tx } from '../runtime/context';
import {
  type Answer,
  type Claim,
  createAnswer,
  firstAnswerAfter,
  insertAnswers,
  readAnswers,
  replay,
} from './idempotency';

const UNIQUE_VIOLATION = '23505';
const CHECK_VIOLATION = '23514';

export interface Decisions<Reply> {
  /** One for each request, in order. */
  outcomes: (Reply | SyceeError)[];
  writes: Statement[];
}

/**
 * `once` with group commit. `prepare` checks and builds one request outside the transaction;
 * `decide` sees the new requests of a batch, and its writes commit with their keys.
 *
 * `acceptAll` is an optimistic first attempt, in one round trip. Its writes must fail with
 * `check_violation` whenever `decide` would refuse a request; the batch then goes to `decide`.
 */
export function onceBatched<Request, Reply extends object>(
  decide: (tx: Tx, requests: Request[]) => Promise<Decisions<Reply>>,
  acceptAll?: (ctx: Context, requests: Request[]) => Decisions<Reply>,
) {
  type Claimed = { claim: Claim; request: Request };
  const getRequests = (batch: Claimed[]) => batch.map(({ request }) => request);
  const createAnswers = (batch: Claimed[], outcomes: unknown[]) =>
    batch.map(({ claim }, index) => createAnswer(claim, outcomes[index]));

  /** Returns undefined if nothing was committed. */
  async function commitOptimistically(ctx: Context, batch: Claimed[]) {
    if (!acceptAll) return undefined;
    try {
      const { outcomes } = await commitStatements(ctx, (scope) => {
        const { outcomes, writes } = acceptAll(scope, getRequests(batch));
        return { outcomes, statements: [...writes, insertAnswers(createAnswers(batch, outcomes))] };
      });
      return outcomes;
    } catch (error) {
      if ([CHECK_VIOLATION, UNIQUE_VIOLATION, DEADLOCK].includes(sqlStateOf(error)))
        return undefined;
      throw error;
    }
  }

  async function answerNew(tx: Tx, batch: Claimed[], known: Map<string, Answer>) {
    const seen = new Set(known.keys());
    const fresh = batch.filter(({ claim }) => !seen.has(claim.key) && seen.add(claim.key));
    if (fresh.length === 0) return [];
    const { outcomes, writes } = await decide(tx, getRequests(fresh));
    const answers = createAnswers(fresh, outcomes);
    await writeTogether(tx, [...writes, insertAnswers(answers)]);
    return answers;
  }

  async function commitDecisions(ctx: Context, batch: Claimed[]) {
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
  }

  const commit = batched<Claimed, Reply>(
    async (ctx, batch) => (await commitOptimistically(ctx, batch)) ?? commitDecisions(ctx, batch),
  );

  return (ctx: Context, claim: Claim, prepare: () => Promise<Request>): Promise<Reply> =>
    prepare().then(
      (request) => commit(ctx, { claim, request }),
      (error) => firstAnswerAfter<Reply>(ctx, claim, error),
    );
}
