import { type RawBuilder, sql } from 'kysely';
import type { Context, Tx } from '../runtime/context';
import { sha256 } from '../runtime/secrets';
import { sqlStateOf } from './pool';

export const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 4;

const isTx = (ctx: Context): ctx is Tx => 'inTransaction' in ctx;

/** Joins the open transaction or starts one. A deadlock reruns `work`, so keep I/O out of it. */
export async function transact<Result>(
  ctx: Context,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  if (isTx(ctx)) return work(ctx);
  for (let attempt = 1; ; attempt += 1) {
    const effects: (() => void)[] = [];
    const afterCommit = (effect: () => void) => void effects.push(effect);
    try {
      const result = await ctx.db
        .transaction()
        .execute((db) => work({ ...ctx, db, afterCommit, inTransaction: true }));
      for (const effect of effects) effect();
      return result;
    } catch (error) {
      if (sqlStateOf(error) !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/** An INSERT, UPDATE or DELETE. */
export type Write = RawBuilder<unknown>;
/** A call of an SQL function that writes. */
export interface FunctionCall {
  call: RawBuilder<unknown>;
}
export type Statement = Write | FunctionCall;

// PostgreSQL runs the calls in the main query first, and then the writes, which it does not read.
function combineStatements(statements: Statement[]): RawBuilder<unknown> {
  const calls: RawBuilder<unknown>[] = [];
  const writes: RawBuilder<unknown>[] = [];
  for (const statement of statements) {
    if ('call' in statement) calls.push(statement.call);
    else writes.push(sql`${sql.raw(`write_${writes.length}`)} as (${statement})`);
  }
  const mainQuery = sql`select ${sql.join(calls)}`;
  return writes.length > 0 ? sql`with ${sql.join(writes)} ${mainQuery}` : mainQuery;
}

/** Sends `statements` in one round trip. None of them may depend on what another writes. */
export async function writeTogether(tx: Tx, statements: Statement[]): Promise<void> {
  if (statements.length > 0) await combineStatements(statements).execute(tx.db);
}

/**
 * A whole transaction in one round trip, as a prepared statement, for work that reads nothing.
 * Each distinct SQL text stays prepared, so the text must not vary with the data.
 */
export async function commitStatements<Work extends { statements: Statement[] }>(
  ctx: Context,
  buildWork: (ctx: Context) => Work,
): Promise<Work> {
  const effects: (() => void)[] = [];
  const work = buildWork({ ...ctx, afterCommit: (effect) => effects.push(effect) });
  const { sql: text, parameters } = combineStatements(work.statements).compile(ctx.db);
  // `pool.query` would discard the connection after any error, a constraint violation included.
  const client = await ctx.pool.connect();
  try {
    await client.query({ name: sha256(text).slice(0, 32), text, values: [...parameters] });
  } finally {
    client.release();
  }
  for (const effect of effects) effect();
  return work;
}
