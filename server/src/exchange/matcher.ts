import { exchangeError } from '@sycee/domain/exchange/errors';
import {
  acceptsPrice,
  type CancelReason,
  getOppositeSide,
  type OrderSide,
} from '@sycee/domain/exchange/order';
import { calculateFee, calculateTotal } from '@sycee/domain/exchange/pair';
import { least } from '@sycee/domain/money/units';
import type { Book } from '../ledger/book';
import { addToOpenCount, type OpenCounts } from './open-counts';
import type { Pair } from './pairs';
import { buildOrderPosting, buildReleasePosting, type Fill } from './postings';
import type { Closure } from './resting-orders';
import type { Order, Trade } from './tables';

/** What one transaction changed in one pair. New orders are in order of arrival. */
export interface PairChanges {
  pairId: string;
  orders: Order[];
  trades: Trade[];
  openCountChanges: OpenCounts;
}

interface OpenOrderLimit {
  /** Each taker's open orders in the pair before this transaction. */
  storedCounts: OpenCounts;
  max: number;
}

interface MatchPlan {
  fills: Fill[];
  unfilledAmount: bigint;
  /** Set when the unfilled amount is cancelled instead of resting. */
  cancelReason?: CancelReason;
}

function applyTrade(order: Order, { amount, total }: Trade, fee: bigint): void {
  order.filled += amount;
  order.filledTotal += total;
  order.fee += fee;
  order.status = order.filled === order.amount ? 'filled' : 'partial';
}

/** Matches `taker` against `makers`, each at the maker's price. It changes nothing. */
function planMatch(pair: Pair, taker: Order, makers: Order[], takerFeeBps: number): MatchPlan {
  const fills: Fill[] = [];
  let unfilledAmount = taker.amount;
  for (const maker of makers) {
    if (unfilledAmount === 0n || !acceptsPrice(taker.side, taker.limitPrice, maker.limitPrice))
      break;
    if (maker.userId === taker.userId) return { fills, unfilledAmount, cancelReason: 'self_trade' };
    const amount = least(unfilledAmount, maker.amount - maker.filled);
    const total = calculateTotal(pair, amount, maker.limitPrice);
    const trade = {
      pairId: pair.id,
      makerOrderId: maker.id,
      takerOrderId: taker.id,
      takerSide: taker.side,
      price: maker.limitPrice,
      amount,
      total,
      makerFee: calculateFee(total, maker.makerFeeBps),
      takerFee: calculateFee(total, takerFeeBps),
    };
    fills.push({ maker, trade });
    unfilledAmount -= amount;
  }
  const isStoppedByGuard = taker.kind === 'market' && unfilledAmount > 0n;
  return { fills, unfilledAmount, cancelReason: isStoppedByGuard ? 'price_guard' : undefined };
}

export type Matcher = ReturnType<typeof createMatcher>;

/** The top of one pair's book, in memory for the duration of one transaction. */
export function createMatcher(pair: Pair, ledger: Book, openOrderLimit: OpenOrderLimit) {
  const queues: Record<OrderSide, Order[]> = { buy: [], sell: [] };
  const changedOrders = new Set<Order>();
  const trades: Trade[] = [];
  const openCountChanges: OpenCounts = new Map();

  function requireBelowOpenOrderLimit(userId: string): void {
    const { storedCounts, max } = openOrderLimit;
    const openCount = (storedCounts.get(userId) ?? 0) + (openCountChanges.get(userId) ?? 0);
    if (openCount >= max) throw exchangeError('open_order_limit', { max });
  }

  /** Inserts `order` behind every order with the same or a better price. */
  function enqueueOrder(order: Order): void {
    const queue = queues[order.side];
    const previousIndex = queue.findLastIndex((other) =>
      acceptsPrice(order.side, other.limitPrice, order.limitPrice),
    );
    queue.splice(previousIndex + 1, 0, order);
  }

  function closeOrder(order: Order, closure: Closure): void {
    ledger.post(buildReleasePosting(pair, order));
    changedOrders.add({ ...order, ...closure });
    addToOpenCount(openCountChanges, order.userId, -1);
  }

  /** Returns the order after matching. On a refusal it throws and changes nothing. */
  function submitOrder(incoming: Order, takerFeeBps: number): Order {
    // A copy, because a retried transaction submits the same `incoming` again.
    const taker = { ...incoming };
    const makers = queues[getOppositeSide(taker.side)];
    const { fills, unfilledAmount, cancelReason } = planMatch(pair, taker, makers, takerFeeBps);
    if (cancelReason && fills.length === 0) {
      throw exchangeError(cancelReason === 'self_trade' ? 'self_trade' : 'no_liquidity');
    }
    const restingAmount = cancelReason ? 0n : unfilledAmount;
    if (restingAmount > 0n) requireBelowOpenOrderLimit(taker.userId);
    ledger.post(buildOrderPosting(pair, taker, fills, restingAmount));

    for (const { maker, trade } of fills) {
      applyTrade(maker, trade, trade.makerFee);
      applyTrade(taker, trade, trade.takerFee);
      changedOrders.add(maker);
      trades.push(trade);
      if (maker.status === 'filled') addToOpenCount(openCountChanges, maker.userId, -1);
    }
    makers.splice(0, fills.filter(({ maker }) => maker.status === 'filled').length);
    if (cancelReason) {
      taker.status = 'cancelled';
      taker.cancelReason = cancelReason;
    }
    if (restingAmount > 0n) {
      enqueueOrder(taker);
      addToOpenCount(openCountChanges, taker.userId, 1);
    }
    changedOrders.add(taker);
    return taker;
  }

  const getChanges = (): PairChanges => ({
    pairId: pair.id,
    orders: [...changedOrders],
    trades,
    openCountChanges,
  });

  return { enqueueOrder, closeOrder, submitOrder, getChanges };
}
