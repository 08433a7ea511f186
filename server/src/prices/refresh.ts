import { sql } from 'kysely';
import { transact } from '../db/transact';
import type { Context, Tx } from '../runtime/context';
import { recordPrices } from './history';
import { shownPrices } from './shown-prices';
import { observationCache } from './sound-prices';

export function announcePrices(ctx: Context): void {
  observationCache.invalidate(ctx);
  shownPrices.invalidate(ctx);
}

export const lockObservations = (tx: Tx) =>
  sql`select pg_advisory_xact_lock(hashtextextended('prices.store', 0))`.execute(tx.db);

export async function lastReadAt(ctx: Context): Promise<Date | undefined> {
  const row = await ctx.db
    .selectFrom('priceObservations')
    .select('readAt')
    .where('kind', '<>', 'operator')
    .limit(1)
    .executeTakeFirst();
  return row?.readAt;
}

/** One worker reads the rate source; every process prices from what it stored. */
export async function refreshPrices(ctx: Context): Promise<void> {
  const readAt = ctx.clock.now();
  const observations = await ctx.rates.read(ctx);
  await transact(ctx, async (tx) => {
    await lockObservations(tx);
    // A slow run must not replace what a later one has stored.
    if (((await lastReadAt(tx)) ?? readAt) > readAt) return;
    await tx.db.deleteFrom('priceObservations').where('kind', '<>', 'operator').execute();
    if (observations.length > 0) {
      await tx.db
        .insertInto('priceObservations')
        .values(observations.map((seen) => ({ ...seen, thin: seen.thin ?? false, readAt })))
        .execute();
    }
    announcePrices(tx);
  });
  await recordPrices(ctx, [...(await shownPrices.get(ctx)).latest.values()]);
}
