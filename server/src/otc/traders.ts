import type { Trader } from '@sycee/domain/api/otc';
import { sql } from 'kysely';
import { isAny } from '../db/is-any';
import type { Context, Tx } from '../runtime/context';

/** Rounded down to one decimal place, so only a trader with no failure shows 100. */
function calculateCompletionRate(completedCount: number, failedCount: number): number | null {
  const totalCount = completedCount + failedCount;
  return totalCount === 0 ? null : Math.floor((completedCount * 1000) / totalCount) / 10;
}

/** Loads the traders in one query and returns a lookup by user id. */
export async function loadTraders(ctx: Context, userIds: string[]) {
  const rows = await ctx.db
    .selectFrom('users')
    .leftJoin('otcTraderStats', 'userId', 'users.id')
    .select(['id', 'publicId', 'displayName', 'completedCount', 'failedCount'])
    .where(isAny('id', userIds))
    .execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return (userId: string): Trader => {
    const row = rowsById.get(userId);
    if (!row) throw new Error(`userId ${userId} was not passed to loadTraders`);
    const completedCount = row.completedCount ?? 0;
    return {
      publicId: row.publicId,
      displayName: row.displayName,
      completedCount,
      completionRate: calculateCompletionRate(completedCount, row.failedCount ?? 0),
    };
  };
}

export async function recordTraderResults(
  tx: Tx,
  { completedIds, failedIds }: { completedIds: string[]; failedIds: string[] },
): Promise<void> {
  const rows = [
    ...completedIds.map((userId) => ({ userId, completedCount: 1, failedCount: 0 })),
    ...failedIds.map((userId) => ({ userId, completedCount: 0, failedCount: 1 })),
  ];
  await tx.db
    .insertInto('otcTraderStats')
    // Sorted, so that concurrent transactions lock these rows in the same order.
    .values(rows.toSorted((a, b) => a.userId.localeCompare(b.userId)))
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({
        completedCount: sql`otc_trader_stats.completed_count + excluded.completed_count`,
        failedCount: sql`otc_trader_stats.failed_count + excluded.failed_count`,
      }),
    )
    .execute();
}

/** Serialises one user's creations until `tx` ends, so concurrent requests cannot exceed a limit. */
export async function lockTrader(tx: Tx, userId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`otc.${userId}`}, 0))`.execute(tx.db);
}
