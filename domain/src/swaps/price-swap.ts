import { priceDeal } from '../convert/deal';
import type { Asset } from '../money/asset';
import { rescale, roundToPlaces } from '../money/units';

type Scale = Pick<Asset, 'decimals' | 'precision'>;

export interface SwapPricing {
  from: Scale;
  /** `precision` is the number of decimal places that the output may have. */
  to: Scale;
  /** Output for one whole unit of input, at `RATE_DECIMALS`. */
  rate: bigint;
  feeBasisPoints: number;
  /** The cost of the payout transaction, in base units of the output asset. */
  networkFee: bigint;
}

/** In base units of the output asset. `amountOut` is not positive when the fees exceed the value. */
export interface SwapAmounts {
  amountOut: bigint;
  fee: bigint;
  networkFee: bigint;
}

/** Prices a swap as a conversion's sale, with the output asset in place of the currency. */
export function priceSwap(pricing: SwapPricing, amountIn: bigint): SwapAmounts {
  const { from, to, rate } = pricing;
  const sale = priceDeal(
    {
      side: 'sell',
      asset: from,
      currency: { decimals: to.precision },
      rate,
      feeBasisPoints: BigInt(pricing.feeBasisPoints),
    },
    'asset',
    amountIn,
  );
  const toBaseUnits = (amount: bigint) => rescale(amount, to.precision, to.decimals, 'down');
  const networkFee = roundToPlaces(pricing.networkFee, to.decimals, to.precision, 'up');
  return { amountOut: toBaseUnits(sale.fiat) - networkFee, fee: toBaseUnits(sale.fee), networkFee };
}

/** The output before both fees, which is what the reserve must cover. */
export const getGrossOutput = ({ amountOut, fee, networkFee }: SwapAmounts) =>
  amountOut + fee + networkFee;
