import { hasCode } from '@sycee/domain/errors';
import { least } from '@sycee/domain/money/units';
import { MINUTE } from '@sycee/domain/time';
import { sql } from 'kysely';
import { convertPolicy } from '../convert/policy';
import { lockTallies, storeTallies } from '../convert/tallies';
import { eachInTurn } from '../custody/each-in-turn';
import { transact, writeTogether } from '../db/transact';
import { post } from '../ledger/book';
import { type Context, fromNow, type Tx } from '../runtime/context';
import { addPositions, findCappedAsset, listTallyKeys } from './admission';
import { computeAmounts, requireOpenPair, requireRate } from './pair';
import { expireSwap } from './payments';
import { queuePayout } from './payouts';
import { buildExecutePosting, buildReleasePosting } from './postings';
import { lockSwap, updateSwap } from './records';
import type { OnChainSwap } from './tables';

/** How long a funded swap waits for a sound price or a paused asset before it is refunded. */
export const MARKET_TIMEOUT_MS = 10 * MINUTE;

const MARKET_CLOSED_CODES = [
  'price_unavailable',
  'asset_paused',
  'withdrawals_paused',
  'custody_off',
  'network_unknown',
];

/** Undefined while the pair cannot be traded. */
async function readMarket(tx: Tx, swap: OnChainSwap) {
  try {
    const pair = await requireOpenPair(tx, swap);
    return { pair, rate: await requireRate(tx, pair) };
  } catch (error) {
    if (hasCode(error, ...MARKET_CLOSED_CODES)) return undefined;
    throw error;
  }
}

async function refundSwap(tx: Tx, swap: OnChainSwap, failure: 'slippage' | 'unavailable') {
  await post(tx, buildReleasePosting(swap));
  await updateSwap(tx, swap, { status: 'refunding', failure });
  await queuePayout(tx, swap.id);
}

async function executeSwap(tx: Tx, swap: OnChainSwap, fundedAt: Date): Promise<void> {
  const market = await readMarket(tx, swap);
  if (!market) {
    if (fundedAt <= fromNow(tx, -MARKET_TIMEOUT_MS)) await refundSwap(tx, swap, 'unavailable');
    return;
  }
  const { pair } = market;
  // Pricing at finality means that delaying the payment gains nothing. The quoted rate is the
  // ceiling, because only the quoted output is reserved.
  const rate = least(market.rate, swap.rate);
  const amounts = computeAmounts(pair, { ...swap, rate });
  if (amounts.amountOut < swap.minimumOut) return refundSwap(tx, swap, 'slippage');

  const policy = await convertPolicy.read(tx);
  const tallies = await lockTallies(tx, listTallyKeys(swap.userId, swap));
  if (findCappedAsset({ pair, terms: swap, policy, tallies })) {
    return refundSwap(tx, swap, 'unavailable');
  }
  addPositions(tallies, swap);
  await writeTogether(tx, [storeTallies(tallies)]);
  await post(tx, buildExecutePosting(swap, amounts));
  await updateSwap(tx, swap, { status: 'paying_out', rate, ...amounts });
  await queuePayout(tx, swap.id);
}

async function settleSwap(tx: Tx, id: string): Promise<void> {
  const swap = await lockSwap(tx, id);
  if (swap.status !== 'awaiting_payment') return;
  await (swap.fundedAt ? executeSwap(tx, swap, swap.fundedAt) : expireSwap(tx, swap));
}

/** Executes or refunds the funded swaps and expires the overdue ones, each in one transaction. */
export async function settleDueSwaps(ctx: Context): Promise<void> {
  const dueSwaps = await ctx.db
    .selectFrom('swaps')
    .select('id')
    .where('status', '=', sql.lit('awaiting_payment'))
    .where((where) => where('fundedAt', 'is not', null).or('payBy', '<=', ctx.clock.now()))
    .orderBy('id')
    .execute();
  await eachInTurn(dueSwaps, ({ id }) => transact(ctx, (tx) => settleSwap(tx, id)));
}
