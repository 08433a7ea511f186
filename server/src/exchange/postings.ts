import { calculateFee, calculateNetTotal, calculateTotal } from '@sycee/domain/exchange/pair';
import { sum } from '@sycee/domain/money/units';
import { newId } from '../db/ids';
import { type Account, feeAccount, holdAccount, userAccount } from '../ledger/accounts';
import type { Activity } from '../ledger/activity';
import type { Move, Posting } from '../ledger/book';
import type { Pair } from './pairs';
import type { Order, Trade } from './tables';

/** One hold account per user and asset backs all of that user's open orders. */
export const HOLD_PURPOSE = 'exchange';

export interface Fill {
  maker: Order;
  trade: Trade;
}

const getPaidAssetId = (pair: Pair, { side }: Order) =>
  (side === 'buy' ? pair.quote : pair.base).id;

const getSpendableAccount = (pair: Pair, order: Order) =>
  userAccount(order.userId, getPaidAssetId(pair, order));

const getHoldAccount = (pair: Pair, order: Order) =>
  holdAccount(HOLD_PURPOSE, order.userId, getPaidAssetId(pair, order));

/** Every ledger account that placing, filling or closing `order` can change. */
export const listOrderAccounts = (pair: Pair, order: Order): Account[] => [
  userAccount(order.userId, pair.base.id),
  userAccount(order.userId, pair.quote.id),
  getHoldAccount(pair, order),
  feeAccount(pair.quote.id),
];

/** A sell holds the base asset. A buy holds its total at the limit price plus the maker fee. */
function calculateHold(pair: Pair, order: Order, restingAmount: bigint): bigint {
  if (order.side === 'sell') return restingAmount;
  const total = calculateTotal(pair, restingAmount, order.limitPrice);
  return total + calculateFee(total, order.makerFeeBps);
}

/** The maker pays from its hold, the taker from its spendable balance. */
function buildFillMoves(pair: Pair, taker: Order, { maker, trade }: Fill): Move[] {
  const takerLeg = { order: taker, source: getSpendableAccount(pair, taker), fee: trade.takerFee };
  const makerLeg = { order: maker, source: getHoldAccount(pair, maker), fee: trade.makerFee };
  const [buyer, seller] = taker.side === 'buy' ? [takerLeg, makerLeg] : [makerLeg, takerLeg];
  return [
    {
      from: seller.source,
      to: userAccount(buyer.order.userId, pair.base.id),
      amount: trade.amount,
    },
    {
      from: buyer.source,
      to: userAccount(seller.order.userId, pair.quote.id),
      amount: trade.total - seller.fee,
    },
    { from: buyer.source, to: feeAccount(pair.quote.id), amount: buyer.fee + seller.fee },
  ];
}

function buildActivity(pair: Pair, order: Order, trades: Trade[], fee: bigint): Activity {
  const total = sum(trades.map((trade) => trade.total));
  const base = { asset: pair.base, amount: sum(trades.map((trade) => trade.amount)) };
  const quote = { asset: pair.quote, amount: calculateNetTotal(order.side, total, fee) };
  const [paid, received] = order.side === 'buy' ? [quote, base] : [base, quote];
  return {
    id: newId(),
    userId: order.userId,
    type: 'trade',
    direction: 'out',
    ...paid,
    counter: received,
    fee: { asset: pair.quote, amount: fee },
    reference: order.id,
  };
}

/** Settles the fills of an incoming order and holds funds for `restingAmount`, atomically. */
export function buildOrderPosting(
  pair: Pair,
  taker: Order,
  fills: Fill[],
  restingAmount: bigint,
): Posting {
  const hold = {
    from: getSpendableAccount(pair, taker),
    to: getHoldAccount(pair, taker),
    amount: calculateHold(pair, taker, restingAmount),
  };
  const trades = fills.map(({ trade }) => trade);
  const activity = fills.map(({ maker, trade }) =>
    buildActivity(pair, maker, [trade], trade.makerFee),
  );
  if (trades.length > 0) {
    activity.push(buildActivity(pair, taker, trades, sum(trades.map((trade) => trade.takerFee))));
  }
  return {
    kind: 'exchange.order',
    reference: taker.id,
    moves: [...fills.flatMap((fill) => buildFillMoves(pair, taker, fill)), hold],
    activity,
  };
}

export const buildReleasePosting = (pair: Pair, order: Order): Posting => ({
  kind: 'exchange.release',
  reference: order.id,
  moves: [
    {
      from: getHoldAccount(pair, order),
      to: getSpendableAccount(pair, order),
      amount: calculateHold(pair, order, order.amount - order.filled),
    },
  ],
});
