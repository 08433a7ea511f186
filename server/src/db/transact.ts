import { type RawBuilder, sql } from 'kysely';
import type { Context, Tx } from '../runtime/context';
import { sqlStateOf } from './pool';

const DEADLOCK = '40P01';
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

export type Write = RawBuilder<unknown>;

/** Sends inserts and updates in one round trip. None of them sees what the others wrote. */
export async function writeTogether(tx: Tx, writes: Write[]): Promise<void> {
  if (writes.length === 0) return;
  const steps = writes.map((write, index) => sql`${sql.raw(`write_${index}`)} as (${write})`);
  await sql`with ${sql.join(steps)} select`.execute(tx.db);
}
