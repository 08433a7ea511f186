import type { PreparedLimitOrder } from '@sycee/domain/dex/limit-order';
import type { MarketTrade } from '@sycee/domain/dex/market-trade';
import { type DexPair, getTradeTokens, type TradeSide } from '@sycee/domain/dex/pairs';
import { priceSteps } from '@sycee/domain/dex/steps';
import { greatest, toDecimal } from '@sycee/domain/money/units';
import type { DexVenue } from '../venue';

type OrderTotals = Pick<DexVenue, 'requiredAmount' | 'netTotal' | 'networkFeeError'>;

function getAmounts(priced: MarketTrade | PreparedLimitOrder) {
  if (!('order' in priced)) return { ...priced, totalFee: priced.fee };
  const { order, fee, fillFee } = priced;
  return { amountIn: order.pay, amountOut: order.minimum, totalFee: fee + fillFee };
}

/**
 * `coinPrice` is the native coin's price in the quote asset. It is a float, so it affects only
 * `netTotal`, which is displayed and never signed.
 */
export function computeOrderTotals(
  pair: DexPair,
  side: TradeSide,
  order: MarketTrade | PreparedLimitOrder,
  coinPrice: number | undefined,
): OrderTotals {
  const { from } = getTradeTokens(pair, side);
  const { amountIn, amountOut, totalFee } = getAmounts(order);
  const totals = from.contract
    ? {
        requiredAmount: toDecimal(amountIn, from.decimals),
        networkFeeError: priceSteps(order.sender, order.steps).fundsError,
      }
    : { requiredAmount: toDecimal(amountIn + order.maxFee, from.decimals) };
  if (coinPrice === undefined) return totals;

  const feeInCoins = Number(toDecimal(totalFee, pair.chain.coin.decimals));
  const fee = BigInt(Math.ceil(feeInCoins * coinPrice * 10 ** pair.quote.decimals));
  const netTotal = side === 'buy' ? amountIn + fee : greatest(0n, amountOut - fee);
  return { ...totals, netTotal: toDecimal(netTotal, pair.quote.decimals) };
}
