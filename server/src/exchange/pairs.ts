import type { ExchangePair } from '@sycee/domain/api/exchange';
import { exchangeError } from '@sycee/domain/exchange/errors';
import {
  getPairId,
  type PairRules,
  type PairSizesText,
  parsePairRules,
  QUOTE_ASSET,
} from '@sycee/domain/exchange/pair';
import { exchangePolicySchema } from '@sycee/domain/exchange/policy';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { DAY } from '@sycee/domain/time';
import { listAssets, requireAsset } from '../assets/listed-assets';
import { isAny } from '../db/is-any';
import { transact } from '../db/transact';
import { audit } from '../operator/audit';
import { definePolicy } from '../operator/policy';
import { soundPrice } from '../prices/sound-prices';
import { type Context, fromNow, type Tx } from '../runtime/context';
import { sharedCache } from '../runtime/shared-cache';

export interface Pair extends PairRules {
  id: string;
  paused: boolean;
  lastPrice: bigint | null;
  lastTradeAt: Date | null;
}

const DEFAULT_MIN_TOTAL = '1';
const DEFAULT_SIZES: Record<string, Omit<PairSizesText, 'minTotal'>> = {
  btc: { tickSize: '0.1', lotSize: '0.00001' },
  eth: { tickSize: '0.01', lotSize: '0.0001' },
  bnb: { tickSize: '0.01', lotSize: '0.001' },
  ltc: { tickSize: '0.01', lotSize: '0.001' },
  trx: { tickSize: '0.00001', lotSize: '0.1' },
  usdc: { tickSize: '0.0001', lotSize: '0.01' },
  dai: { tickSize: '0.0001', lotSize: '0.01' },
};

export const exchangePolicy = definePolicy('exchange', exchangePolicySchema);

async function getDenomination(ctx: Context, assetId: string) {
  const { id, symbol, decimals } = await requireAsset(ctx, assetId);
  return { id, symbol, decimals };
}

const pairCache = sharedCache('exchange.pairs', async (ctx) => {
  const rows = await ctx.db.selectFrom('exchangePairs').selectAll().orderBy('id').execute();
  const pairs = new Map<string, Pair>();
  for (const row of rows) {
    const base = await getDenomination(ctx, row.baseId);
    const quote = await getDenomination(ctx, row.quoteId);
    pairs.set(row.id, { ...row, base, quote });
  }
  return pairs;
});

export async function requirePair(ctx: Context, pairId: string): Promise<Pair> {
  const pair = (await pairCache.get(ctx)).get(pairId);
  if (!pair) throw exchangeError('pair_unknown');
  return pair;
}

export async function listPairs(ctx: Context): Promise<ExchangePair[]> {
  return [...(await pairCache.get(ctx)).values()].map(({ id, base, quote, paused, ...sizes }) => ({
    id,
    base,
    quote,
    paused,
    tickSize: toDecimal(sizes.tickSize, RATE_DECIMALS),
    lotSize: toDecimal(sizes.lotSize, base.decimals),
    minTotal: toDecimal(sizes.minTotal, quote.decimals),
  }));
}

/** The price from outside sources, or else the pair's last trade of the past day. */
export async function getMarketPrice(ctx: Context, pair: Pair): Promise<bigint | undefined> {
  const externalPrice = await soundPrice(ctx, pair.base.id, pair.quote.id);
  if (externalPrice) return externalPrice;
  const { lastPrice, lastTradeAt } = pair;
  return lastPrice && lastTradeAt && lastTradeAt > fromNow(ctx, -DAY) ? lastPrice : undefined;
}

/** Serialises all changes to these pairs' orders, across processes, until `tx` ends. */
export async function lockPairs(tx: Tx, pairIds: string[]): Promise<void> {
  await tx.db
    .selectFrom('exchangePairs')
    .select('id')
    .where(isAny('id', pairIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

const toPairRow = ({ base, quote, ...sizes }: PairRules, paused: boolean) => ({
  id: getPairId(base.id, quote.id),
  baseId: base.id,
  quoteId: quote.id,
  paused,
  ...sizes,
});

/** Adds a pair for each listed asset in `DEFAULT_SIZES`. Existing pairs are not changed. */
export async function createDefaultPairs(ctx: Context): Promise<void> {
  const assets = await listAssets(ctx);
  const quote = assets.find(({ id }) => id === QUOTE_ASSET.id);
  const rows = assets.flatMap((base) => {
    const sizes = DEFAULT_SIZES[base.id];
    if (!quote || !sizes) return [];
    return toPairRow(parsePairRules({ base, quote, minTotal: DEFAULT_MIN_TOTAL, ...sizes }), false);
  });
  if (rows.length === 0) return;
  await ctx.db
    .insertInto('exchangePairs')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  pairCache.invalidate(ctx);
}

export async function savePair(
  ctx: Context,
  operatorId: string,
  baseId: string,
  terms: PairSizesText & { paused: boolean },
): Promise<void> {
  if (baseId === QUOTE_ASSET.id) throw exchangeError('pair_unknown');
  const base = await requireAsset(ctx, baseId);
  const quote = await requireAsset(ctx, QUOTE_ASSET.id);
  const row = toPairRow(parsePairRules({ base, quote, ...terms }), terms.paused);
  const { tickSize, lotSize, minTotal, paused } = row;
  await transact(ctx, async (tx) => {
    await tx.db
      .insertInto('exchangePairs')
      .values(row)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet({ tickSize, lotSize, minTotal, paused }),
      )
      .execute();
    const subject = `${base.symbol}/${quote.symbol}`;
    await audit(tx, { operatorId, action: 'exchange.pair', subject, details: terms });
    pairCache.invalidate(tx);
  });
}
