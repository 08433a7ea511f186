import { getGrossOutput } from '@sycee/domain/swaps/price-swap';
import { sql } from 'kysely';
import { custodyChains } from '../assets/settings';
import type { UnknownSpend } from '../custody/hooks';
import { safeToSignSince, startOf } from '../custody/origin';
import { lockUnknownSpend, matchPayout, type PossiblePayment } from '../custody/sends/replayed';
import { openTreasury } from '../custody/treasury';
import type { Context, Tx } from '../runtime/context';
import { payOutput, refundSwap } from './payouts';
import { isOnChain } from './records';
import type { OnChainSwap } from './tables';

// A restored database can hold a swap as `awaiting_payment` although its second leg was sent. The
// scanner reports that leg as an unknown spend, and the swap takes it in place of a new payout.

const describePossibleOutput = (swap: OnChainSwap): PossiblePayment => ({
  chain: swap.route.toChain,
  asset: swap.toAsset,
  to: swap.route.recipient,
  minAmount: swap.minimumOut,
  maxAmount: swap.amountOut,
});

const describePossibleRefund = (swap: OnChainSwap): PossiblePayment => ({
  chain: swap.route.fromChain,
  asset: swap.fromAsset,
  to: swap.route.refundAddress,
  minAmount: swap.amountIn,
  maxAmount: swap.amountIn,
});

/**
 * False until the scanner has read any second leg that was sent before this process started. It
 * queries the nodes, so call it outside a transaction.
 */
export async function isHistoryScanned(ctx: Context, swap: OnChainSwap): Promise<boolean> {
  if (swap.createdAt >= startOf(ctx).at) return true;
  const { fromChain, toChain } = swap.route;
  for (const chain of custodyChains(ctx).filter(({ key }) => [fromChain, toChain].includes(key))) {
    const safeSince = await safeToSignSince(await openTreasury(ctx, chain));
    if (!safeSince || swap.createdAt < safeSince) return false;
  }
  return true;
}

/** The executed rate and fee were lost, so the quoted ones are scaled to `amountOut`. */
function deriveExecution(swap: OnChainSwap, amountOut: bigint) {
  const { networkFee } = swap;
  const fee = (swap.fee * (amountOut + networkFee)) / (swap.amountOut + networkFee);
  const amounts = { amountOut, fee, networkFee };
  return { ...amounts, rate: (swap.rate * getGrossOutput(amounts)) / getGrossOutput(swap) };
}

async function replayPayment(
  tx: Tx,
  payment: PossiblePayment,
  createPayout: (amount: bigint) => Promise<string | undefined>,
): Promise<boolean> {
  const spend = await lockUnknownSpend(tx, payment);
  if (spend?.isFinal) {
    const payoutId = await createPayout(spend.amount);
    if (payoutId) await matchPayout(tx, payment.chain, payoutId, spend.key);
  }
  return spend !== undefined;
}

/** True if the funded swap's second leg is already on chain. Once final, it closes the swap. */
export const replaySecondLeg = async (tx: Tx, swap: OnChainSwap) =>
  (await replayPayment(tx, describePossibleOutput(swap), (amountOut) =>
    payOutput(tx, swap, deriveExecution(swap, amountOut)),
  )) || replayPayment(tx, describePossibleRefund(swap), () => refundSwap(tx, swap, 'unavailable'));

export async function isPossibleSecondLeg({ db }: Context, spend: UnknownSpend): Promise<boolean> {
  const swaps = await db
    .selectFrom('swaps')
    .selectAll()
    .where('status', '=', sql.lit('awaiting_payment'))
    .execute();
  return swaps
    .filter(isOnChain)
    .flatMap((swap) => [describePossibleOutput(swap), describePossibleRefund(swap)])
    .filter(({ chain, asset }) => chain === spend.chain && asset === spend.asset)
    .filter(({ to }) => to === spend.address)
    .some(({ minAmount, maxAmount }) => minAmount <= spend.amount && spend.amount <= maxAmount);
}
