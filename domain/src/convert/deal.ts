import type { Asset, Denomination } from '../money/asset';
import { atRate, divide, pow10, RATE_DECIMALS, type Rounding, roundToPlaces } from '../money/units';
import { BASIS_POINTS } from './rates';

/** `sell` turns an asset into cash, and `buy` cash into an asset. */
export type Side = 'sell' | 'buy';
export type Leg = 'asset' | 'fiat';

export interface DealTerms {
  side: Side;
  asset: Pick<Asset, 'decimals' | 'precision'>;
  currency: Pick<Denomination, 'decimals'>;
  /** Cash for one whole unit of the asset, at `RATE_DECIMALS`. */
  rate: bigint;
  feeBasisPoints: bigint;
}

/** In base units. `asset` and `fiat` are what leaves and enters the user's balances. */
export interface Deal extends Record<Leg, bigint> {
  /** In cash: taken from what a seller gets, and part of what a buyer pays. */
  fee: bigint;
}

export const legsOf = (side: Side): { pay: Leg; receive: Leg } =>
  side === 'sell' ? { pay: 'asset', receive: 'fiat' } : { pay: 'fiat', receive: 'asset' };

/** What the asset is worth at the rate, before the fee. */
export const cashValue = (side: Side, { fiat, fee }: Pick<Deal, 'fiat' | 'fee'>) =>
  side === 'sell' ? fiat + fee : fiat - fee;

function assetWorth(value: bigint, { asset, currency, rate }: DealTerms, rounding: Rounding) {
  const scaled = value * pow10(asset.decimals + RATE_DECIMALS);
  const units = divide(scaled, rate * pow10(currency.decimals), rounding);
  return roundToPlaces(units, asset.decimals, asset.precision, rounding);
}

/**
 * Keeps the given leg exact and works out the rest. Each rounding goes the house's way, by less
 * than one step, so no chain of conversions can gain from it.
 */
export function priceDeal(terms: DealTerms, given: Leg, amount: bigint): Deal {
  const { side, asset, currency, rate, feeBasisPoints } = terms;
  const sells = side === 'sell';
  if (given === 'asset') {
    const value = atRate(amount, asset.decimals, rate, currency.decimals, sells ? 'down' : 'up');
    const fee = divide(value * feeBasisPoints, BASIS_POINTS, 'up');
    return { asset: amount, fiat: sells ? value - fee : value + fee, fee };
  }
  const rounding = sells ? 'up' : 'down';
  const share = sells ? BASIS_POINTS - feeBasisPoints : BASIS_POINTS + feeBasisPoints;
  const value = divide(amount * BASIS_POINTS, share, rounding);
  const fee = sells ? value - amount : amount - value;
  return { asset: assetWorth(value, terms, rounding), fiat: amount, fee };
}
