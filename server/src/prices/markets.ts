import type { ChartPoint, ChartRange, Market, Quote } from '@sycee/domain/api/prices';
import { DAY } from '@sycee/domain/time';
import { listAssets } from '../assets/listed-assets';
import { type Context, fromNow } from '../runtime/context';
import { sharedCache } from '../runtime/shared-cache';
import { type PricePoint, RANGES, readPoints, windowOf } from './history';
import { type MarketCoin, marketCoins } from './market-coins';
import { readQuotes, shownPrices, tidy, toFloat } from './shown-prices';
import { supplyCache } from './supplies';

/** The shipped coins, then whatever else the operator has listed. */
export async function listMarketCoins(ctx: Context): Promise<MarketCoin[]> {
  const listed = (await listAssets(ctx))
    .filter(({ id }) => !marketCoins.some((coin) => coin.id === id))
    .map(({ id, symbol, name }) => ({ id, symbol, name, defi: false }));
  return [...marketCoins, ...listed];
}

const dayByHour = sharedCache('prices.sparklines', async (ctx) => {
  const { latest } = await shownPrices.get(ctx);
  const { stepMinutes } = RANGES['7d'];
  const window = { stepMinutes, from: fromNow(ctx, -DAY), to: ctx.clock.now() };
  return readPoints(ctx, [...latest.keys()], window);
});

/** Each point at the currency's own rate of that time, ending in the current quote. */
function lineOf(points: Map<string, PricePoint[]>, id: string, fiat: string, quote?: Quote) {
  const units = new Map(points.get(fiat)?.map(({ at, usd }) => [at.getTime(), usd]));
  const line = (points.get(id) ?? []).flatMap(({ at, usd }): ChartPoint[] => {
    const unit = fiat === 'USD' ? 1 : units.get(at.getTime());
    return unit ? [{ time: at.getTime(), price: tidy(usd / unit) }] : [];
  });
  if (!quote) return line;
  const time = Date.parse(quote.fetchedAt);
  return [...line.filter((point) => point.time < time), { time, price: quote.price }];
}

const quotesById = async (ctx: Context, fiat: string) =>
  new Map((await readQuotes(ctx, fiat)).map((quote) => [quote.tokenId, quote]));

export async function readChart(ctx: Context, id: string, fiat: string, range: ChartRange) {
  const points = await readPoints(ctx, fiat === 'USD' ? [id] : [id, fiat], windowOf(ctx, range));
  return lineOf(points, id, fiat, (await quotesById(ctx, fiat)).get(id));
}

export async function readMarkets(ctx: Context, fiat: string): Promise<Market[]> {
  const [coins, assets, quotes, points, supplies] = await Promise.all([
    listMarketCoins(ctx),
    listAssets(ctx),
    quotesById(ctx, fiat),
    dayByHour.get(ctx),
    supplyCache.get(ctx),
  ]);
  const { trading } = await shownPrices.get(ctx);

  function volumeOf({ tokenId, price }: Quote): Market['volume'] {
    const asset = assets.find(({ id }) => id === tokenId);
    const venues = trading.filter((traded) => traded.asset === tokenId);
    if (!asset || venues.length === 0) return null;
    const units = venues.reduce((total, { volume }) => total + volume, 0n);
    const covers = [...new Set(venues.map(({ venue }) => venue))];
    return { value: tidy(toFloat(units, asset.decimals) * price), covers };
  }

  return coins.map(({ id, symbol, name, defi }) => {
    const [quote, issued] = [quotes.get(id), supplies.get(id)];
    return {
      tokenId: id,
      symbol,
      name,
      defi,
      quote: quote ?? null,
      sparkline: lineOf(points, id, fiat, quote).map(({ price }) => price),
      marketCap:
        quote && issued
          ? { value: tidy(issued.supply * quote.price), supplyFrom: issued.origin }
          : null,
      volume: quote ? volumeOf(quote) : null,
    };
  });
}
