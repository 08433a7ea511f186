import { requestError } from '@sycee/domain/api/request-errors';
import { sql } from 'kysely';
import { batched } from '../db/batcher';
import { type Context, fromNow } from '../runtime/context';

export const rateLimitMigration = `
  create unlogged table rate_limits (
    key text collate "C" primary key,
    used integer not null,
    ends_at timestamptz not null
  )`;

interface RateLimit {
  key: string;
  max: number;
  perMs: number;
}

/** Counts one use, across all processes, and refuses past the limit. Call it before `transact`. */
export const limitRate = batched<RateLimit, undefined>(async (ctx, uses) => {
  const now = ctx.clock.now();
  const keys = uses.map(({ key }) => key);
  const ends = uses.map(({ perMs }) => fromNow(ctx, perMs));
  const { rows } = await sql<{ key: string; used: number; endsAt: Date }>`
    insert into rate_limits as old
    select key, count(*), max(ends_at)
    from unnest(${keys}::text[], ${ends}::timestamptz[]) as uses (key, ends_at)
    group by key order by key
    on conflict (key) do update set
      used = excluded.used + case when old.ends_at > ${now} then old.used else 0 end,
      ends_at = case when old.ends_at > ${now} then old.ends_at else excluded.ends_at end
    returning *`.execute(ctx.db);
  const windows = new Map(rows.map((row) => [row.key, row]));
  // From the last use back, since each row holds its count after the whole batch.
  return uses
    .toReversed()
    .map(({ key, max }) => {
      const window = windows.get(key);
      if (window && window.used-- <= max) return undefined;
      const waitMs = (window?.endsAt.getTime() ?? 0) - now.getTime();
      return requestError('rate_limited', { seconds: Math.max(1, Math.ceil(waitMs / 1000)) });
    })
    .reverse();
});

export const forgetEndedWindows = (ctx: Context) =>
  sql`delete from rate_limits where ends_at < ${ctx.clock.now()}`.execute(ctx.db);
