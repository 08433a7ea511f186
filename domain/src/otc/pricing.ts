import type { Asset } from '../money/asset';
import { currencyOf } from '../money/currency';
import { parsePositiveAmount } from '../money/parse-amount';
import {
  atRate,
  divide,
  pow10,
  RATE_DECIMALS,
  type Rounding,
  roundToPlaces,
  toDecimal,
} from '../money/units';
import { otcError } from './errors';

/** A fee rate is a whole number of millionths: 1000 is 0.1%. */
export const FEE_RATE_DECIMALS = 6;
export const FEE_RATE_ONE = pow10(FEE_RATE_DECIMALS);
/** An NFT is indivisible, so its advertiser pays the fee in this asset. */
export const ITEM_FEE_ASSET = 'usdt';

/** What the advertiser does. */
export type AdvertSide = 'buy' | 'sell';
export type AmountUnit = 'fiat' | 'asset';
export type AssetScale = Pick<Asset, 'decimals' | 'precision'>;

export interface AdvertPricing extends AssetScale {
  side: AdvertSide;
  fiat: string;
  /** Fiat for one whole unit of the asset, at `RATE_DECIMALS`. */
  price: bigint;
}

export interface FiatLimits {
  minFiat: bigint;
  maxFiat: bigint;
}

export interface OrderAmounts {
  cryptoAmount: bigint;
  fiatAmount: bigint;
}

/** Rounds in the advertiser's favour, so no order executes at a worse price than the advert's. */
export function convertFiatToCrypto(pricing: AdvertPricing, fiatAmount: bigint): bigint {
  const { side, fiat, price, decimals, precision } = pricing;
  const rounding: Rounding = side === 'sell' ? 'down' : 'up';
  const units = divide(
    fiatAmount * pow10(decimals + RATE_DECIMALS),
    price * pow10(currencyOf(fiat).decimals),
    rounding,
  );
  return roundToPlaces(units, decimals, precision, rounding);
}

function convertCryptoToFiat(pricing: AdvertPricing, cryptoAmount: bigint, rounding: Rounding) {
  const { decimals, price, fiat } = pricing;
  return atRate(cryptoAmount, decimals, price, currencyOf(fiat).decimals, rounding);
}

function parseOrderAmounts(pricing: AdvertPricing, text: string, unit: AmountUnit): OrderAmounts {
  const { side, fiat, decimals, precision } = pricing;
  if (unit === 'fiat') {
    const fiatAmount = parsePositiveAmount(text, currencyOf(fiat).decimals);
    return { fiatAmount, cryptoAmount: convertFiatToCrypto(pricing, fiatAmount) };
  }
  const cryptoAmount = parsePositiveAmount(text, precision) * pow10(decimals - precision);
  const fiatAmount = convertCryptoToFiat(pricing, cryptoAmount, side === 'sell' ? 'up' : 'down');
  return { cryptoAmount, fiatAmount };
}

/** Both amounts of an order, from the one that the taker typed. Throws outside the limits. */
export function priceOrder(
  advert: AdvertPricing & FiatLimits,
  text: string,
  unit: AmountUnit,
): OrderAmounts {
  const { fiat, minFiat, maxFiat } = advert;
  const amounts = parseOrderAmounts(advert, text, unit);
  if (amounts.fiatAmount < minFiat || amounts.fiatAmount > maxFiat) {
    const { decimals } = currencyOf(fiat);
    const range = { min: toDecimal(minFiat, decimals), max: toDecimal(maxFiat, decimals) };
    throw otcError('otc_amount_out_of_range', { ...range, fiat });
  }
  if (amounts.cryptoAmount === 0n) throw otcError('otc_amount_too_small');
  return amounts;
}

/** Rounds down, so the fee never exceeds `feeRate`. */
export const calculateFee = (scale: AssetScale, amount: bigint, feeRate: bigint): bigint =>
  roundToPlaces((amount * feeRate) / FEE_RATE_ONE, scale.decimals, scale.precision, 'down');

/** The fee on an NFT sale. `feeAsset.price` is the price of `ITEM_FEE_ASSET` in the order's fiat. */
export function calculateItemFee(
  feeAsset: Omit<AdvertPricing, 'side'>,
  fiatAmount: bigint,
  feeRate: bigint,
): bigint {
  const saleValue = convertFiatToCrypto({ ...feeAsset, side: 'sell' }, fiatAmount);
  return calculateFee(feeAsset, saleValue, feeRate);
}

/** The largest order, in fiat, whose amount plus fee a selling advertiser's `balance` covers. */
export function calculateCoveredFiat(pricing: AdvertPricing, balance: bigint, feeRate: bigint) {
  const beforeFee = (balance * FEE_RATE_ONE) / (FEE_RATE_ONE + feeRate);
  const cryptoAmount = roundToPlaces(beforeFee, pricing.decimals, pricing.precision, 'down');
  return convertCryptoToFiat(pricing, cryptoAmount, 'down');
}

/** The advertiser bears the whole fee: a seller escrows it on top, a buyer receives less. */
export const allocateFee = (side: AdvertSide, fee: bigint) =>
  side === 'sell' ? { sellerFee: fee, buyerFee: 0n } : { sellerFee: 0n, buyerFee: fee };
