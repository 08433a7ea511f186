import type { QuoteRequest } from '@sycee/domain/api/convert';
import { type Leg, legsOf, priceDeal, type Side } from '@sycee/domain/convert/deal';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import type { Asset } from '@sycee/domain/money/asset';
import type { Currency } from '@sycee/domain/money/currency';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS, roundToPlaces, toDecimal } from '@sycee/domain/money/units';

/** Only what the user gave is kept. The other amount is always worked out, so nothing drifts. */
export interface Draft {
  side: Side;
  asset: Asset;
  fiat: Currency;
  amountIn: Leg;
  text: string;
}

export const flipped = (draft: Draft): Draft => ({
  ...draft,
  side: draft.side === 'sell' ? 'buy' : 'sell',
});

/** A share of the balance that pays. All of it is exact, to the last unit. */
export function withShare(draft: Draft, balance: string, percent: number): Draft {
  const { pay } = legsOf(draft.side);
  const { decimals } = draft[pay];
  const places = pay === 'asset' && percent < 100 ? draft.asset.precision : decimals;
  const share = (parseAmount(balance, decimals) * BigInt(percent)) / 100n;
  const text = toDecimal(roundToPlaces(share, decimals, places, 'down'), decimals);
  return { ...draft, amountIn: pay, text };
}

/** Nothing while the amount is empty or still zero, as on the way to `0.05`. */
export function requestOf(draft: Draft): QuoteRequest | SyceeError | undefined {
  const { side, asset, fiat, amountIn, text } = draft;
  if (/^[\s.,。]*$/.test(text)) return undefined;
  const { decimals } = draft[amountIn];
  const units = orRefusal(() => parseAmount(text, decimals));
  if (units instanceof SyceeError) return units;
  const amount = toDecimal(units, decimals);
  return units > 0n ? { side, asset: asset.id, fiat: fiat.id, amountIn, amount } : undefined;
}

/** The other amount at the market's price, to show in the moment before a quote arrives. */
export function estimateOf(draft: Draft, amount: string, price: number, feePercent: string) {
  const { side, asset, fiat, amountIn } = draft;
  const rate = BigInt(Math.round(price * 10 ** RATE_DECIMALS));
  if (rate === 0n) return undefined;
  const terms = { side, asset, currency: fiat, rate, feeBasisPoints: parseAmount(feePercent, 2) };
  const deal = priceDeal(terms, amountIn, parseAmount(amount, draft[amountIn].decimals));
  const other = amountIn === 'asset' ? 'fiat' : 'asset';
  return toDecimal(deal[other], draft[other].decimals);
}
