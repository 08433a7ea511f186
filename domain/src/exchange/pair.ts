import { BASIS_POINTS } from '../convert/rates';
import type { Denomination } from '../money/asset';
import { parseAmount, parsePositiveAmount } from '../money/parse-amount';
import { atRate, divide, pow10, RATE_DECIMALS, rescale, toDecimal } from '../money/units';
import { exchangeError } from './errors';
import type { OrderSide } from './order';

export const QUOTE_ASSET = { id: 'usdt', symbol: 'USDT' };

// With the 4 places of a fee rate these add up to the quote asset's 18 ledger decimals,
// so no total, fee or hold is ever rounded.
const MAX_TICK_DECIMALS = 8;
const MAX_LOT_DECIMALS = 6;
const MAX_PRICE = pow10(9 + RATE_DECIMALS);

export interface PairRules {
  base: Denomination;
  quote: Denomination;
  /** Price increment, at `RATE_DECIMALS`. */
  tickSize: bigint;
  /** Amount increment, in base units of `base`. */
  lotSize: bigint;
  /** Smallest order, in base units of `quote`. */
  minTotal: bigint;
}
type PairAssets = Pick<PairRules, 'base' | 'quote'>;
export type PairSizesText = Record<'tickSize' | 'lotSize' | 'minTotal', string>;

export const getPairId = (baseId: string, quoteId: string) => `${baseId}-${quoteId}`;

const parseIncrement = (text: string, maxDecimals: number, decimals: number) =>
  rescale(parsePositiveAmount(text, maxDecimals), maxDecimals, decimals, 'down');

export const parseTickSize = (text: string) =>
  parseIncrement(text, MAX_TICK_DECIMALS, RATE_DECIMALS);

export const parseLotSize = (text: string, { decimals }: Denomination) =>
  parseIncrement(text, Math.min(MAX_LOT_DECIMALS, decimals), decimals);

export const parsePairRules = (pair: PairAssets & PairSizesText): PairRules => ({
  base: pair.base,
  quote: pair.quote,
  tickSize: parseTickSize(pair.tickSize),
  lotSize: parseLotSize(pair.lotSize, pair.base),
  minTotal: parsePositiveAmount(pair.minTotal, pair.quote.decimals),
});

export function parseOrderAmount({ base, lotSize }: PairRules, text: string): bigint {
  const amount = parsePositiveAmount(text, base.decimals);
  if (amount % lotSize === 0n) return amount;
  throw exchangeError('amount_off_lot', { step: toDecimal(lotSize, base.decimals) });
}

export function parseOrderPrice({ tickSize }: PairRules, text = ''): bigint {
  const price = text.trim() === '' ? 0n : parseAmount(text, RATE_DECIMALS);
  if (price === 0n) throw exchangeError('price_empty');
  if (price > MAX_PRICE) throw exchangeError('price_too_large');
  if (price % tickSize === 0n) return price;
  throw exchangeError('price_off_tick', { step: toDecimal(tickSize, RATE_DECIMALS) });
}

/** The value of `amount` at `price`, in base units of the quote asset. */
export const calculateTotal = ({ base, quote }: PairAssets, amount: bigint, price: bigint) =>
  atRate(amount, base.decimals, price, quote.decimals, 'down');

/** Both sides pay their fee in the quote asset. */
export const calculateFee = (total: bigint, feeBps: number) =>
  (total * BigInt(feeBps)) / BASIS_POINTS;

export const calculateNetTotal = (side: OrderSide, total: bigint, fee: bigint) =>
  side === 'buy' ? total + fee : total - fee;

/** For display: rounded to the nearest tick. `amount` must be positive. */
export function calculateAveragePrice(pair: PairRules, amount: bigint, total: bigint): bigint {
  const scaledTotal = rescale(
    total,
    pair.quote.decimals,
    pair.base.decimals + RATE_DECIMALS,
    'down',
  );
  return ((scaledTotal / amount + pair.tickSize / 2n) / pair.tickSize) * pair.tickSize;
}

export function requireMinTotal(pair: PairRules, amount: bigint, price: bigint): void {
  if (calculateTotal(pair, amount, price) >= pair.minTotal) return;
  const { symbol, decimals } = pair.quote;
  throw exchangeError('order_too_small', { minimum: toDecimal(pair.minTotal, decimals), symbol });
}

/** The worst price of a market order, rounded to a tick towards `marketPrice`. */
export function calculateGuardPrice(
  { tickSize }: PairRules,
  side: OrderSide,
  marketPrice: bigint,
  guardBps: number,
): bigint {
  const factor = BASIS_POINTS + BigInt(side === 'buy' ? guardBps : -guardBps);
  const rounding = side === 'buy' ? 'down' : 'up';
  return divide(marketPrice * factor, BASIS_POINTS * tickSize, rounding) * tickSize;
}
