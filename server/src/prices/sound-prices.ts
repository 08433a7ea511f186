import { priceError } from '@sycee/domain/api/prices';
import { crossRate, RATE_ONE } from '@sycee/domain/convert/rates';
import { groupBy } from '@sycee/domain/group-by';
import type { Denomination } from '@sycee/domain/money/asset';
import { atRate } from '@sycee/domain/money/units';
import type { Money } from '../ledger/activity';
import type { Context } from '../runtime/context';
import { sharedCache } from '../runtime/shared-cache';
import { judge, type SoundPrice } from './judge';
import { WRAPPED } from './market-coins';

export const USD_DECIMALS = 2;
const DOLLAR: SoundPrice = { low: RATE_ONE, mid: RATE_ONE, high: RATE_ONE };

export const observationCache = sharedCache('prices', async ({ db }) =>
  groupBy(await db.selectFrom('priceObservations').selectAll().execute(), ({ id }) => id),
);

/** `id` is an asset's id or a currency's code. */
export async function soundUsdPrice(ctx: Context, id: string): Promise<SoundPrice | undefined> {
  if (id === 'USD') return DOLLAR;
  const sources = (await observationCache.get(ctx)).get(WRAPPED.get(id) ?? id);
  return judge(sources ?? [], ctx.clock.now()).price;
}

export async function requireUsdPrice(ctx: Context, { id, symbol }: Denomination) {
  const price = await soundUsdPrice(ctx, id);
  if (!price) throw priceError('price_unavailable', { symbol });
  return price;
}

/** One whole `base` in `quote`, at `RATE_DECIMALS`. Either may be an asset or a currency. */
export async function soundPrice(ctx: Context, base: string, quote: string) {
  const [baseUsd, quoteUsd] = [await soundUsdPrice(ctx, base), await soundUsdPrice(ctx, quote)];
  return baseUsd && quoteUsd && crossRate(baseUsd.mid, quoteUsd.mid);
}

/** In US cents, rounded up, as limits count it. Undefined without a sound price. */
export async function usdValue(ctx: Context, { asset, amount }: Money) {
  const price = await soundUsdPrice(ctx, asset.id);
  return price && atRate(amount, asset.decimals, price.mid, USD_DECIMALS, 'up');
}
