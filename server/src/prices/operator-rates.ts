import {
  MAX_RATE_HOURS,
  type RateEntry,
  type RateStatus,
  rateError,
} from '@sycee/domain/api/rates';
import { invertRate, isWithin, RATE_ONE } from '@sycee/domain/convert/rates';
import { amountError, parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { HOUR } from '@sycee/domain/time';
import { listAssets } from '../assets/listed-assets';
import { transact } from '../db/transact';
import { audit } from '../operator/audit';
import { type Context, fromNow } from '../runtime/context';
import { currencyPolicy } from './currencies';
import { lastRecordedPrice } from './history';
import { judge } from './judge';
import { findPriceable, type Priceable, priceablesOf } from './priceables';
import { announcePrices, lockObservations } from './refresh';
import { toFloat } from './shown-prices';
import { observationCache, soundUsdPrice } from './sound-prices';
import { supplyCache } from './supplies';

/** As far as two sources may be apart, so a rate that would stop conversions is asked about. */
const FAR_BASIS_POINTS = 190n;

/** What conversions need comes first, and within that what has no price. */
export async function readRateStatuses(ctx: Context): Promise<RateStatus[]> {
  const [observations, supplies] = [await observationCache.get(ctx), await supplyCache.get(ctx)];
  const { enabled } = await currencyPolicy.read(ctx);
  const needed = new Set([...(await listAssets(ctx)).map(({ id }) => id), ...enabled]);
  const statuses = [...(await priceablesOf(ctx)).values()].map((priceable) => {
    const sources = observations.get(priceable.id) ?? [];
    const { price, verdictOf } = judge(sources, ctx.clock.now());
    const issued = supplies.get(priceable.id);
    return {
      ...priceable,
      needed: needed.has(priceable.id),
      usd: price ? toFloat(price.mid) : null,
      supply: issued ? { value: issued.supply, from: issued.origin } : null,
      sources: sources.map((source) => ({
        kind: source.kind,
        place: source.place,
        usd: source.usd === null ? null : toFloat(source.usd),
        verdict: verdictOf(source),
        observedAt: source.observedAt.toISOString(),
        expiresAt: source.expiresAt.toISOString(),
      })),
    };
  });
  const urgency = ({ needed, usd, sources }: RateStatus) =>
    needed ? 2 + Number(usd === null) : Number(sources.length > 0);
  return statuses.sort((a, b) => urgency(b) - urgency(a));
}

async function lastPriceOf(ctx: Context, id: string): Promise<bigint | undefined> {
  const sound = await soundUsdPrice(ctx, id);
  if (sound) return sound.mid;
  const [newest] = ((await observationCache.get(ctx)).get(id) ?? [])
    .filter(({ usd, thin }) => usd && !thin)
    .sort((a, b) => b.observedAt.getTime() - a.observedAt.getTime());
  if (newest?.usd) return newest.usd;
  const recorded = await lastRecordedPrice(ctx, id);
  return recorded ? BigInt(Math.round(recorded * Number(RATE_ONE))) : undefined;
}

async function refuseFarRates(ctx: Context, rates: (Priceable & { usd: bigint })[]) {
  const moves: string[] = [];
  for (const { id, symbol, usd } of rates) {
    const last = await lastPriceOf(ctx, id);
    if (!last || isWithin(usd, last, FAR_BASIS_POINTS)) continue;
    const percent = ((toFloat(usd) / toFloat(last) - 1) * 100).toFixed(1);
    moves.push(`${symbol} ${usd > last ? '+' : ''}${percent}%`);
  }
  if (moves.length > 0) throw rateError('rate_needs_confirming', { moves: moves.join(', ') });
}

function usdOf({ rate, unit }: RateEntry): bigint {
  const given = parsePositiveAmount(rate, RATE_DECIMALS);
  const inverse = invertRate(given);
  if (inverse === 0n) throw amountError('amount_too_large');
  return unit === 'usd' ? given : inverse;
}

const ownRates = ({ db }: Context, ids: string[]) =>
  db.deleteFrom('priceObservations').where('kind', '=', 'operator').where('id', 'in', ids);

/** All of the rates are taken, or none. */
export async function setRates(
  ctx: Context,
  operatorId: string,
  request: { rates: RateEntry[]; hours: number; confirmed: boolean },
): Promise<void> {
  const now = ctx.clock.now();
  const priceables = await priceablesOf(ctx);
  const seen = new Set<string>();
  const rates = request.rates.map((entry) => {
    const priceable = findPriceable(priceables, entry.id);
    const { id, symbol } = priceable;
    if (seen.has(id)) throw rateError('rate_repeated', { symbol });
    seen.add(id);
    const expiresAt = new Date(entry.expiresAt ?? fromNow(ctx, request.hours * HOUR));
    if (expiresAt <= now || expiresAt > fromNow(ctx, MAX_RATE_HOURS * HOUR)) {
      throw rateError('rate_expiry_out_of_range', { symbol });
    }
    return { ...priceable, usd: usdOf(entry), expiresAt };
  });
  if (!request.confirmed) await refuseFarRates(ctx, rates);

  await transact(ctx, async (tx) => {
    await lockObservations(tx);
    await ownRates(tx, [...seen]).execute();
    const own = { kind: 'operator', place: '', thin: false, observedAt: now, readAt: now } as const;
    await tx.db
      .insertInto('priceObservations')
      .values(rates.map(({ id, usd, expiresAt }) => ({ ...own, id, usd, expiresAt })))
      .execute();
    for (const { symbol, usd, expiresAt } of rates) {
      const details = { usd: toDecimal(usd, RATE_DECIMALS), expiresAt };
      await audit(tx, { operatorId, action: 'rate.set', subject: symbol, details });
    }
    announcePrices(tx);
  });
}

export const removeRate = (ctx: Context, operatorId: string, { id, symbol }: Priceable) =>
  transact(ctx, async (tx) => {
    const { numDeletedRows } = await ownRates(tx, [id]).executeTakeFirst();
    if (numDeletedRows === 0n) return;
    await audit(tx, { operatorId, action: 'rate.remove', subject: symbol });
    announcePrices(tx);
  });
