import { hasCode } from '@sycee/domain/errors';
import { least } from '@sycee/domain/money/units';
import { MINUTE } from '@sycee/domain/time';
import { sql } from 'kysely';
import { convertPolicy } from '../convert/policy';
import { lockTallies, storeTallies } from '../convert/tallies';
import { eachInTurn } from '../custody/each-in-turn';
import { isRestoreOpen } from '../custody/incidents';
import { transact, writeTogether } from '../db/transact';
import { type Context, fromNow, type Tx } from '../runtime/context';
import { addPositions, findCappedAsset, listTallyKeys } from './admission';
import { computeAmounts, requireOpenPair, requireRate } from './pair';
import { expireSwap } from './payments';
import { payOutput, refundSwap } from './payouts';
import { isOnChain, lockSwap } from './records';
import { isHistoryScanned, replaySecondLeg } from './replay';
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

async function executeSwap(tx: Tx, swap: OnChainSwap, fundedAt: Date) {
  if ((await replaySecondLeg(tx, swap)) || (await isRestoreOpen(tx))) return;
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
  return payOutput(tx, swap, { rate, ...amounts });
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
    .selectAll()
    .where('status', '=', sql.lit('awaiting_payment'))
    .where((where) => where('fundedAt', 'is not', null).or('payBy', '<=', ctx.clock.now()))
    .orderBy('id')
    .execute();
  await eachInTurn(dueSwaps.filter(isOnChain), async (swap) => {
    if (await isHistoryScanned(ctx, swap)) await transact(ctx, (tx) => settleSwap(tx, swap.id));
  });
}
