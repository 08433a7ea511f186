import type { ReplyOf } from '@sycee/domain/api/endpoint';
import type { placeExchangeOrder } from '@sycee/domain/api/exchange';
import { orRefusal } from '@sycee/domain/errors';
import { getOppositeSide, orderSideSchema } from '@sycee/domain/exchange/order';
import { groupBy } from '@sycee/domain/group-by';
import { toDecimal } from '@sycee/domain/money/units';
import type { Decisions } from '../http/once-batched';
import { openBook } from '../ledger/book';
import type { Tx } from '../runtime/context';
import { createMatcher, type Matcher } from './matcher';
import { type OpenCounts, readOpenCounts } from './open-counts';
import { lockPairs, type Pair } from './pairs';
import { listOrderAccounts } from './postings';
import { getForcedClosure, loadReachableOrders, type RestingOrder } from './resting-orders';
import { exchangeSettings } from './settings';
import type { Order } from './tables';
import { buildPairWrites } from './writes';

export interface Submission {
  pair: Pair;
  order: Order;
  takerFeeBps: number;
}

export type Placement = ReplyOf<typeof placeExchangeOrder>;

async function loadMakers(tx: Tx, pairs: Pair[], takers: Order[], now: Date) {
  const makers: { pair: Pair; order: RestingOrder }[] = [];
  for (const pair of pairs) {
    for (const side of orderSideSchema.options) {
      const opposing = takers.filter(
        (taker) => taker.pairId === pair.id && taker.side === getOppositeSide(side),
      );
      for (const order of await loadReachableOrders(tx, pair.id, side, opposing, now)) {
        makers.push({ pair, order });
      }
    }
  }
  return makers;
}

/** The takers' numbers of open orders, by pair id. */
async function loadOpenCounts(tx: Tx, takers: Order[]) {
  const countsByPair = new Map<string, OpenCounts>();
  for (const [pairId, pairTakers] of groupBy(takers, (taker) => taker.pairId)) {
    const userIds = pairTakers.map(({ userId }) => userId);
    countsByPair.set(pairId, await readOpenCounts(tx, pairId, userIds));
  }
  return countsByPair;
}

/** Matches a batch in order of arrival. Each submission is accepted or refused on its own. */
export async function executeOrders(
  tx: Tx,
  submissions: Submission[],
): Promise<Decisions<Placement>> {
  const pairs = new Map(submissions.map(({ pair }) => [pair.id, pair]));
  await lockPairs(tx, [...pairs.keys()]);
  const now = tx.clock.now();
  const takers = submissions.map(({ order }) => order);
  const makers = await loadMakers(tx, [...pairs.values()], takers, now);
  const openCounts = await loadOpenCounts(tx, takers);
  const ledger = await openBook(
    tx,
    [...submissions, ...makers].flatMap(({ pair, order }) => listOrderAccounts(pair, order)),
  );

  const matchers = new Map<string, Matcher>();
  function getMatcher(pair: Pair): Matcher {
    const matcher =
      matchers.get(pair.id) ??
      createMatcher(pair, ledger, {
        storedCounts: openCounts.get(pair.id) ?? new Map(),
        max: exchangeSettings(tx.env).EXCHANGE_OPEN_ORDERS_PER_PAIR,
      });
    matchers.set(pair.id, matcher);
    return matcher;
  }

  for (const { pair, order } of makers) {
    const closure = getForcedClosure(order, now);
    if (closure) getMatcher(pair).closeOrder(order, closure);
    else getMatcher(pair).enqueueOrder(order);
  }
  const outcomes = submissions.map(({ pair, order, takerFeeBps }) =>
    orRefusal(() => {
      const { id, status, filled } = getMatcher(pair).submitOrder(order, takerFeeBps);
      return { id, status, filled: toDecimal(filled, pair.base.decimals) };
    }),
  );
  const pairWrites = [...matchers.values()].flatMap((matcher) =>
    buildPairWrites(tx, matcher.getChanges()),
  );
  return { outcomes, writes: [...ledger.writes(), ...pairWrites] };
}
