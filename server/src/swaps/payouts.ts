import { isRefund } from '@sycee/domain/api/swaps';
import { hasCode } from '@sycee/domain/errors';
import type { SwapAmounts } from '@sycee/domain/swaps/price-swap';
import { requireNetwork } from '../assets/networks';
import { getUser } from '../auth/users';
import type { PayoutWatcher } from '../custody/hooks';
import { startPayout } from '../custody/payouts';
import { post } from '../ledger/book';
import type { Tx } from '../runtime/context';
import { buildExecutePosting, buildReleasePosting, creditAccount, getSwapHold } from './postings';
import { lockSwap, SWAP_PURPOSE, updateSwap } from './records';
import type { OnChainSwap } from './tables';

/** What a funded swap sends: the output, or the whole input back at the operator's expense. */
export function describePayout(swap: OnChainSwap) {
  const { route } = swap;
  return isRefund(swap)
    ? {
        asset: swap.fromAsset,
        chain: route.fromChain,
        to: route.refundAddress,
        amount: swap.amountIn,
        fee: 0n,
      }
    : {
        asset: swap.toAsset,
        chain: route.toChain,
        to: route.recipient,
        amount: swap.amountOut,
        fee: swap.networkFee,
        quotedGas: route.quotedGas,
      };
}

/** A payout that can never confirm is credited to the custodial account, with its unspent fee. */
async function creditUndelivered(tx: Tx, swap: OnChainSwap): Promise<void> {
  const { asset, amount, fee } = describePayout(swap);
  await creditAccount(tx, swap, asset, amount + fee);
  const failure = swap.failure ?? 'undeliverable';
  await updateSwap(tx, swap, { status: 'failed', failure, payoutTxHash: null });
}

/** Hands the swap's hold to custody. Returns the payout's id, or undefined if it is undeliverable. */
async function queuePayout(tx: Tx, swapId: string): Promise<string | undefined> {
  const swap = await lockSwap(tx, swapId);
  const { asset, chain, to, amount, fee, quotedGas } = describePayout(swap);
  const network = await requireNetwork(tx, asset, chain);
  try {
    const payout = await startPayout(tx, {
      purpose: SWAP_PURPOSE,
      reference: swap.id,
      user: await getUser(tx, swap.userId),
      from: getSwapHold(swap.id, asset),
      network,
      to,
      amount,
      fee: { asset: network.asset, amount: fee },
      quotedGas,
    });
    await updateSwap(tx, swap, { payoutId: payout.id });
    return payout.id;
  } catch (error) {
    // `startPayout` throws both before it writes anything.
    if (!hasCode(error, 'withdrawal_too_small', 'withdrawal_address_refused')) throw error;
    await creditUndelivered(tx, swap);
    return undefined;
  }
}

export async function payOutput(
  tx: Tx,
  swap: OnChainSwap,
  execution: SwapAmounts & { rate: bigint },
) {
  await post(tx, buildExecutePosting(swap, execution));
  await updateSwap(tx, swap, { status: 'paying_out', ...execution });
  return queuePayout(tx, swap.id);
}

export async function refundSwap(tx: Tx, swap: OnChainSwap, failure: 'slippage' | 'unavailable') {
  await post(tx, buildReleasePosting(swap));
  await updateSwap(tx, swap, { status: 'refunding', failure });
  return queuePayout(tx, swap.id);
}

export const payoutWatcher: PayoutWatcher = {
  purpose: SWAP_PURPOSE,
  async changed(tx, { reference, status, txHash: payoutTxHash }) {
    const swap = await lockSwap(tx, reference);
    if (status === 'refunded') return creditUndelivered(tx, swap);
    if (status === 'sent') return updateSwap(tx, swap, { payoutTxHash });
    return updateSwap(tx, swap, { payoutTxHash, status: isRefund(swap) ? 'failed' : 'completed' });
  },
};
