import { DAY } from '@sycee/domain/time';
import { sql } from 'kysely';
import type { Write } from '../db/transact';
import type { Context, Tx } from '../runtime/context';

/** Today's sums in US cents, by key. A missing key is zero. */
export type Tallies = Map<string, bigint>;

export const turnoverKey = (userId: string) => `user/${userId}`;
export const positionKey = (asset: string) => `house/${asset}`;

export function addToTally(tallies: Tallies, key: string, usdCents: bigint): void {
  tallies.set(key, (tallies.get(key) ?? 0n) + usdCents);
}

const today = ({ clock }: Context) => Math.floor(clock.now().getTime() / DAY);

const toTallies = (rows: { key: string; usdCents: bigint }[]): Tallies =>
  new Map(rows.map(({ key, usdCents }) => [key, usdCents]));

/** Unlocked, so good for showing. */
export const readTallies = async (ctx: Context, keys: string[]) =>
  toTallies(
    await ctx.db
      .selectFrom('conversionTallies')
      .select(['key', 'usdCents'])
      .where('key', '=', sql<string>`any(${keys})`)
      .where('day', '>=', today(ctx))
      .execute(),
  );

/** Locks the rows in key order, making them or starting their new day where needed. */
export async function lockTallies(tx: Tx, keys: string[]): Promise<Tallies> {
  const { rows } = await sql<{ key: string; usdCents: bigint }>`
    insert into conversion_tallies as old
    select key, ${today(tx)}, 0 from unnest(${[...new Set(keys)].sort()}::text[]) as key
    on conflict (key) do update set
      day = greatest(old.day, excluded.day),
      usd_cents = case when old.day < excluded.day then 0 else old.usd_cents end
    returning key, usd_cents`.execute(tx.db);
  return toTallies(rows);
}

export function storeTallies(tallies: Tallies): Write {
  const keys = [...tallies.keys()];
  return sql`
    update conversion_tallies
    set usd_cents = (${[...tallies.values()]}::numeric[])[array_position(${keys}::text[], key)]
    where key = any(${keys})`;
}
