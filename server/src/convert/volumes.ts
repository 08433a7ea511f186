import { sql } from 'kysely';
import type { Write } from '../db/transact';
import type { Trading } from '../prices/trading';
import type { Context } from '../runtime/context';
import type { DealRecord } from './tables';

/** Summed by the hour, so that Markets never reads a day of conversions. */
export const addVolumes = (deals: DealRecord[], now: Date): Write => sql`
  insert into conversion_volumes as old
  select date_trunc('hour', ${now}::timestamptz, 'UTC'), asset, sum(amount)
  from unnest(
    ${deals.map(({ asset }) => asset)}::text[],
    ${deals.map(({ assetAmount }) => assetAmount)}::numeric[]) as deal (asset, amount)
  group by asset
  on conflict (hour, asset) do update set volume = old.volume + excluded.volume`;

export async function readVolumes(ctx: Context, since: Date): Promise<Trading[]> {
  const rows = await ctx.db
    .selectFrom('conversionVolumes')
    .select(({ fn }) => ['asset', fn.sum<bigint>('volume').as('volume')])
    .where('hour', '>=', since)
    .groupBy('asset')
    .execute();
  return rows.map((row) => ({ ...row, venue: 'convert' }));
}
