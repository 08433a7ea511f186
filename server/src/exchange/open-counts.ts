import { sql } from 'kysely';
import type { Write } from '../db/transact';
import type { Tx } from '../runtime/context';

/** Numbers of open orders in one pair, or changes to them, by user id. A missing key is zero. */
export type OpenCounts = Map<string, number>;

export function addToOpenCount(counts: OpenCounts, userId: string, change: number): void {
  counts.set(userId, (counts.get(userId) ?? 0) + change);
}

/** Reads stored counters, so the cost does not depend on the book's size. Lock the pair first. */
export async function readOpenCounts(
  tx: Tx,
  pairId: string,
  userIds: string[],
): Promise<OpenCounts> {
  const { rows } = await sql<{ userId: string; openCount: number }>`
    select user_id, open_count from exchange_open_counts
    where pair_id = ${pairId} and user_id = any(${userIds})`.execute(tx.db);
  return new Map(rows.map(({ userId, openCount }) => [userId, openCount]));
}

export function buildOpenCountWrite(pairId: string, changes: OpenCounts): Write {
  return sql`
    insert into exchange_open_counts as old (pair_id, user_id, open_count)
    select ${pairId}, * from unnest(${[...changes.keys()]}::uuid[], ${[...changes.values()]}::integer[])
    on conflict (user_id, pair_id) do update set open_count = old.open_count + excluded.open_count`;
}
