import type { ChartRange } from '@sycee/domain/api/prices';
import { groupBy } from '@sycee/domain/group-by';
import { DAY, MINUTE } from '@sycee/domain/time';
import { sql } from 'kysely';
import { type Context, fromNow } from '../runtime/context';

export const RANGES = {
  '24h': { spanMs: DAY, stepMinutes: 10 },
  '7d': { spanMs: 7 * DAY, stepMinutes: 60 },
  '30d': { spanMs: 30 * DAY, stepMinutes: 240 },
} satisfies Record<ChartRange, unknown>;

export interface PricePoint {
  id: string;
  at: Date;
  usd: number;
}

/** Each step of each range keeps the first price that falls into it. */
export async function recordPrices(ctx: Context, points: PricePoint[]): Promise<void> {
  const steps = Object.values(RANGES).map(({ stepMinutes }) => stepMinutes);
  await sql`
    insert into price_points
    select step, id, date_bin(make_interval(mins => step), at, 'epoch'), usd
    from json_to_recordset(${JSON.stringify(points)}) as point (id text, at timestamptz, usd float8),
      unnest(${steps}::int[]) as step
    order by step, id, point.at
    on conflict do nothing`.execute(ctx.db);
}

/** By id, oldest first. */
export async function readPoints(
  ctx: Context,
  ids: string[],
  { stepMinutes, from, to }: { stepMinutes: number; from: Date; to: Date },
): Promise<Map<string, PricePoint[]>> {
  return groupBy(
    await ctx.db
      .selectFrom('pricePoints')
      .select(['id', 'at', 'usd'])
      .where('stepMinutes', '=', stepMinutes)
      .where('id', '=', sql<string>`any(${ids})`)
      .where('at', '>=', from)
      .where('at', '<=', to)
      .orderBy('id')
      .orderBy('at')
      .execute(),
    ({ id }) => id,
  );
}

export async function lastRecordedPrice(ctx: Context, id: string): Promise<number | undefined> {
  const point = await ctx.db
    .selectFrom('pricePoints')
    .select('usd')
    .where('stepMinutes', '=', RANGES['30d'].stepMinutes)
    .where('id', '=', id)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return point?.usd;
}

/** The coarsest step is kept for good. */
export async function forgetFinePoints(ctx: Context): Promise<void> {
  for (const { stepMinutes, spanMs } of [RANGES['24h'], RANGES['7d']]) {
    await ctx.db
      .deleteFrom('pricePoints')
      .where('stepMinutes', '=', stepMinutes)
      .where('at', '<', fromNow(ctx, -spanMs - DAY))
      .execute();
  }
}

/** From the step in which the range begins, until now. */
export function windowOf(ctx: Context, range: ChartRange) {
  const { spanMs, stepMinutes } = RANGES[range];
  return { stepMinutes, from: fromNow(ctx, -spanMs - stepMinutes * MINUTE), to: ctx.clock.now() };
}
