import { rateError } from '@sycee/domain/api/rates';
import { currencies } from '@sycee/domain/money/currency';
import { toHalfWidth } from '@sycee/domain/text';
import { verifiedAssets } from '@sycee/domain/tokens/verified-assets';
import type { Context } from '../runtime/context';
import { WRAPPED } from './market-coins';
import { listMarketCoins } from './markets';

export interface Priceable {
  id: string;
  symbol: string;
  name: string;
}

/** Everything that the operator can give a rate for, by id. */
export async function priceablesOf(ctx: Context): Promise<Map<string, Priceable>> {
  const tokens = [...ctx.chains.known.map(({ coin }) => coin), ...verifiedAssets];
  const all = [
    ...(await listMarketCoins(ctx)),
    ...tokens.map((token) => ({ ...token, id: token.asset })),
    ...currencies,
  ];
  const priceables = new Map<string, Priceable>();
  for (const { id, symbol, name } of all) {
    if (id === 'USD' || WRAPPED.has(id) || priceables.has(id)) continue;
    priceables.set(id, { id, symbol, name });
  }
  return priceables;
}

/** Takes an id or a currency's code, in any case. */
export function findPriceable(priceables: Map<string, Priceable>, text: string): Priceable {
  const name = toHalfWidth(text);
  const found =
    priceables.get(name) ??
    priceables.get(name.toLowerCase()) ??
    priceables.get(name.toUpperCase());
  if (!found) throw rateError('rate_subject_unknown');
  return found;
}
