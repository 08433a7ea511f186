import { setTimeout as sleep } from 'node:timers/promises';
import { type OrderBook, orderBookUpdated } from '@sycee/domain/api/exchange';
import type { OrderSide } from '@sycee/domain/exchange/order';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { SECOND } from '@sycee/domain/time';
import { sql } from 'kysely';
import type { Trading } from '../prices/trading';
import { push } from '../realtime/push';
import { type Context, perServer } from '../runtime/context';
import type { Loop } from '../runtime/feature';
import { getMarketPrice, requirePair } from './pairs';
import { IS_OPEN } from './tables';

export const PUBLISH_LOOP = 'exchange.publish';
const MIN_PUBLISH_INTERVAL_MS = 250;
const LEVEL_COUNT = 40;
const TRADE_COUNT = 20;

export const getBookRoom = (pairId: string) => `book:${pairId}`;

const selectLevels = (pairId: string, side: OrderSide, now: Date) => sql`
  select ${sql.lit(side)} as side, limit_price as price, sum(amount - filled) as amount
  from exchange_orders
  where pair_id = ${pairId} and side = ${sql.lit(side)} and ${IS_OPEN} and expires_at > ${now}
  group by limit_price
  order by limit_price ${sql.raw(side === 'buy' ? 'desc' : 'asc')}
  limit ${LEVEL_COUNT}`;

export async function readOrderBook(ctx: Context, pairId: string): Promise<OrderBook> {
  const pair = await requirePair(ctx, pairId);
  const now = ctx.clock.now();
  // Read first, so that the snapshot is at least as new as its version.
  const { version } = await ctx.db
    .selectFrom('exchangePairs')
    .select('version')
    .where('id', '=', pairId)
    .executeTakeFirstOrThrow();
  // One statement, so that both sides come from the same snapshot and never appear crossed.
  const { rows: levels } = await sql<{ side: OrderSide; price: bigint; amount: bigint }>`
    (${selectLevels(pairId, 'buy', now)}) union all (${selectLevels(pairId, 'sell', now)})
    order by price`.execute(ctx.db);
  const trades = await ctx.db
    .selectFrom('exchangeTrades')
    .select(['id', 'takerSide', 'price', 'amount', 'createdAt'])
    .where('pairId', '=', pairId)
    .orderBy('id', 'desc')
    .limit(TRADE_COUNT)
    .execute();
  const marketPrice = await getMarketPrice(ctx, pair);

  const describeLevel = ({ price, amount }: { price: bigint; amount: bigint }) => ({
    price: toDecimal(price, RATE_DECIMALS),
    amount: toDecimal(amount, pair.base.decimals),
  });
  return {
    pairId,
    version,
    bids: levels
      .filter(({ side }) => side === 'buy')
      .map(describeLevel)
      .reverse(),
    asks: levels.filter(({ side }) => side === 'sell').map(describeLevel),
    trades: trades.map((trade) => ({
      ...trade,
      ...describeLevel(trade),
      createdAt: trade.createdAt.toISOString(),
    })),
    marketPrice: marketPrice ? toDecimal(marketPrice, RATE_DECIMALS) : null,
  };
}

const getPublishedVersions = perServer(() => new Map<string, number>());

async function publishChangedBooks(ctx: Context): Promise<void> {
  const publishedVersions = getPublishedVersions(ctx);
  const pairs = await ctx.db.selectFrom('exchangePairs').select(['id', 'version']).execute();
  const changedPairs = pairs.filter(
    ({ id, version }) => version > (publishedVersions.get(id) ?? 0),
  );
  for (const { id } of changedPairs) {
    const book = await readOrderBook(ctx, id);
    push(ctx, [getBookRoom(id)], orderBookUpdated, book);
    publishedVersions.set(id, book.version);
  }
  // Every commit wakes this loop; the delay merges a busy pair's changes into one snapshot.
  if (changedPairs.length > 0) await sleep(MIN_PUBLISH_INTERVAL_MS);
}

export const publishLoop: Loop = {
  name: PUBLISH_LOOP,
  everyMs: 10 * SECOND,
  run: publishChangedBooks,
};

export async function readTrading(ctx: Context, since: Date): Promise<Trading[]> {
  const rows = await ctx.db
    .selectFrom('exchangeVolumes')
    .innerJoin('exchangePairs', 'id', 'pairId')
    .select(['baseId', 'quoteId', 'lastPrice', 'lastTradeAt'])
    .select(({ fn }) => fn.sum<bigint>('volume').as('volume'))
    .where('hour', '>=', since)
    .groupBy('id')
    .execute();
  return rows.map(({ baseId, quoteId, lastPrice, lastTradeAt, volume }) => ({
    venue: 'exchange',
    asset: baseId,
    volume,
    lastTrade:
      lastPrice && lastTradeAt ? { price: lastPrice, quote: quoteId, at: lastTradeAt } : undefined,
  }));
}
