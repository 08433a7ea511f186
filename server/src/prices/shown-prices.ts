import { type Quote, STALE_AFTER_MS } from '@sycee/domain/api/prices';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { DAY, HOUR } from '@sycee/domain/time';
import { min } from 'date-fns/min';
import { sql } from 'kysely';
import { type Context, fromNow } from '../runtime/context';
import { sharedCache } from '../runtime/shared-cache';
import { type PricePoint, RANGES } from './history';
import { judge } from './judge';
import { SHOWN_AS } from './market-coins';
import { observationCache } from './sound-prices';
import { readDayOfTrading, type Trading } from './trading';

export const toFloat = (units: bigint, decimals = RATE_DECIMALS) =>
  Number(toDecimal(units, decimals));

/** Drops the noise that dividing floats leaves. */
export const tidy = (price: number) => Number(price.toPrecision(10));

/** Sound prices, and the last trade of an asset that has none. */
async function currentPrices(ctx: Context, trading: Trading[]): Promise<Map<string, PricePoint>> {
  const now = ctx.clock.now();
  const sound = new Map([['USD', { id: 'USD', usd: 1, at: now }]]);
  for (const [id, sources] of await observationCache.get(ctx)) {
    const { price } = judge(sources, now);
    if (price) sound.set(id, { id, usd: toFloat(price.mid), at: now });
  }
  const traded = trading
    .flatMap(({ asset: id, lastTrade }) => {
      const quote = lastTrade && sound.get(lastTrade.quote);
      return quote ? [{ id, usd: toFloat(lastTrade.price) * quote.usd, at: lastTrade.at }] : [];
    })
    .sort((a, b) => a.at.getTime() - b.at.getTime());
  return new Map([...traded.map((point) => [point.id, point] as const), ...sound]);
}

async function lastPoints(ctx: Context, ids: string[], from: Date, to: Date) {
  const { rows } = await sql<PricePoint>`
    select point.* from unnest(${ids}::text[]) as wanted (id), lateral (
      select id, at, usd from price_points
      where step_minutes = ${RANGES['24h'].stepMinutes} and id = wanted.id
        and at between ${from} and ${to}
      order by at desc limit 1) as point`.execute(ctx.db);
  return new Map(rows.map((point) => [point.id, point]));
}

/** What users are shown. When its sources fail, a price stays for a day under its own old time. */
export const shownPrices = sharedCache('prices.shown', async (ctx) => {
  const trading = await readDayOfTrading(ctx);
  const current = await currentPrices(ctx, trading);
  const ids = [...new Set([...(await observationCache.get(ctx)).keys(), ...current.keys()])];
  const yesterday = fromNow(ctx, -DAY);
  const latest = await lastPoints(ctx, ids, yesterday, ctx.clock.now());
  for (const [id, point] of current) {
    if (point.at >= (latest.get(id)?.at ?? yesterday)) latest.set(id, point);
  }
  const dayAgo = await lastPoints(ctx, ids, fromNow(ctx, -DAY - HOUR), yesterday);
  dayAgo.set('USD', { id: 'USD', usd: 1, at: yesterday });
  return { latest, dayAgo, trading, staleBefore: fromNow(ctx, -STALE_AFTER_MS) };
});

export async function readQuotes(ctx: Context, fiat: string): Promise<Quote[]> {
  const { latest, dayAgo, staleBefore } = await shownPrices.get(ctx);
  const [unit, unitBefore] = [latest.get(fiat), dayAgo.get(fiat)];
  if (!unit) return [];
  const copies = [...SHOWN_AS].flatMap(([copy, original]) => {
    const point = latest.get(original);
    return point && !latest.has(copy) ? [[copy, point] as const] : [];
  });
  return [...latest, ...copies].map(([tokenId, { id, usd, at }]) => {
    const price = usd / unit.usd;
    const before = dayAgo.get(id);
    const growth = before && unitBefore && price / (before.usd / unitBefore.usd);
    const fetchedAt = min([at, unit.at]);
    return {
      tokenId,
      fiat,
      price: tidy(price),
      change24h: growth ? Number(((growth - 1) * 100).toFixed(4)) : null,
      fetchedAt: fetchedAt.toISOString(),
      stale: fetchedAt < staleBefore,
    };
  });
}
