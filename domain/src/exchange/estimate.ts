import { least } from '../money/units';
import { acceptsPrice, type OrderKind, type OrderSide } from './order';
import { calculateFee, calculateNetTotal, calculateTotal, type PairRules } from './pair';
import type { ExchangePolicy } from './policy';

export interface PriceLevel {
  price: bigint;
  amount: bigint;
}

export interface EstimateInput {
  pair: PairRules;
  policy: ExchangePolicy;
  side: OrderSide;
  kind: OrderKind;
  /** The guard price for a market order. */
  limitPrice: bigint;
  /** The opposite side of the book, best price first. */
  levels: PriceLevel[];
}

export interface OrderEstimate {
  /** Base units that would fill on arrival. */
  immediateAmount: bigint;
  /** Base units that `total` covers. It leaves out the unfilled part of a market order. */
  pricedAmount: bigint;
  total: bigint;
  fee: bigint;
  netTotal: bigint;
}

/** Prices an order against the visible depth. A limit order's remainder counts at its limit. */
export function estimateOrder(input: EstimateInput, amount: bigint): OrderEstimate {
  const { pair, policy, side, kind, limitPrice, levels } = input;
  let immediateAmount = 0n;
  let takerTotal = 0n;
  for (const level of levels) {
    if (!acceptsPrice(side, limitPrice, level.price)) break;
    const fillAmount = least(level.amount, amount - immediateAmount);
    immediateAmount += fillAmount;
    takerTotal += calculateTotal(pair, fillAmount, level.price);
  }
  const restingAmount = kind === 'limit' ? amount - immediateAmount : 0n;
  const makerTotal = calculateTotal(pair, restingAmount, limitPrice);
  const total = takerTotal + makerTotal;
  const fee =
    calculateFee(takerTotal, policy.takerFeeBps) + calculateFee(makerTotal, policy.makerFeeBps);
  return {
    immediateAmount,
    pricedAmount: immediateAmount + restingAmount,
    total,
    fee,
    netTotal: calculateNetTotal(side, total, fee),
  };
}

/** The largest whole number of lots that `balance`, in the asset paid, covers with fees. */
export function calculateMaxAmount(input: EstimateInput, balance: bigint): bigint {
  const { pair, policy, side, kind, limitPrice, levels } = input;
  if (side === 'sell') return balance - (balance % pair.lotSize);

  const calculateCost = (amount: bigint, price: bigint, feeBps: number) => {
    const total = calculateTotal(pair, amount, price);
    return total + calculateFee(total, feeBps);
  };
  let amount = 0n;
  let remainingBalance = balance;
  const getAffordableAmount = (price: bigint, feeBps: number) =>
    (remainingBalance / calculateCost(pair.lotSize, price, feeBps)) * pair.lotSize;

  for (const level of levels.filter(({ price }) => price <= limitPrice)) {
    const fillAmount = least(level.amount, getAffordableAmount(level.price, policy.takerFeeBps));
    amount += fillAmount;
    remainingBalance -= calculateCost(fillAmount, level.price, policy.takerFeeBps);
    if (fillAmount < level.amount) return amount - (amount % pair.lotSize);
  }
  if (kind === 'limit') amount += getAffordableAmount(limitPrice, policy.makerFeeBps);
  return amount - (amount % pair.lotSize);
}
