import { getGrossOutput, type SwapAmounts } from '@sycee/domain/swaps/price-swap';
import { requireAsset } from '../assets/listed-assets';
import { newId } from '../db/ids';
import { feeAccount, holdAccount, reserveAccount, userAccount } from '../ledger/accounts';
import { type Posting, post } from '../ledger/book';
import type { Tx } from '../runtime/context';
import type { SwapPair } from './pair';
import { notifyOwner, SWAP_PURPOSE } from './records';
import type { SwapRow } from './tables';
import type { SwapTerms } from './terms';

export const getSwapHold = (swapId: string, asset: string) =>
  holdAccount(SWAP_PURPOSE, swapId, asset);

export function buildCustodialPosting(userId: string, pair: SwapPair, terms: SwapTerms): Posting {
  const { id, fromAsset, toAsset, amountIn, amountOut, fee } = terms;
  return {
    kind: 'swap.execute',
    reference: id,
    moves: [
      { from: userAccount(userId, fromAsset), to: reserveAccount(fromAsset), amount: amountIn },
      { from: reserveAccount(toAsset), to: userAccount(userId, toAsset), amount: amountOut },
      { from: reserveAccount(toAsset), to: feeAccount(toAsset), amount: fee },
    ],
    activity: [
      {
        id,
        userId,
        type: 'swap',
        direction: 'out',
        asset: pair.from,
        amount: amountIn,
        counter: { asset: pair.to, amount: amountOut },
        fee: { asset: pair.to, amount: fee },
        reference: id,
      },
    ],
  };
}

export function buildReservePosting(terms: SwapTerms): Posting {
  const { id, toAsset } = terms;
  const amount = getGrossOutput(terms);
  const moves = [{ from: reserveAccount(toAsset), to: getSwapHold(id, toAsset), amount }];
  return { kind: 'swap.reserve', reference: id, moves };
}

export function buildReleasePosting(terms: SwapTerms): Posting {
  const { id, toAsset } = terms;
  const amount = getGrossOutput(terms);
  const moves = [{ from: getSwapHold(id, toAsset), to: reserveAccount(toAsset), amount }];
  return { kind: 'swap.release', reference: id, moves };
}

/** Leaves `executed.amountOut` and the network fee in the hold, for the payout to take. */
export function buildExecutePosting(quoted: SwapTerms, executed: SwapAmounts): Posting {
  const { id, fromAsset, toAsset, amountIn } = quoted;
  const outputHold = getSwapHold(id, toAsset);
  const unusedReservation = getGrossOutput(quoted) - getGrossOutput(executed);
  return {
    kind: 'swap.execute',
    reference: id,
    moves: [
      { from: getSwapHold(id, fromAsset), to: reserveAccount(fromAsset), amount: amountIn },
      { from: outputHold, to: feeAccount(toAsset), amount: executed.fee },
      { from: outputHold, to: reserveAccount(toAsset), amount: unusedReservation },
    ],
  };
}

/** Moves `amount` from the swap's hold to its user's custodial account. Zero is a no-op. */
export async function creditAccount(tx: Tx, swap: SwapRow, assetId: string, amount: bigint) {
  if (amount === 0n) return;
  const { id, userId } = swap;
  const asset = await requireAsset(tx, assetId);
  await post(tx, {
    kind: 'swap.credit',
    reference: id,
    moves: [{ from: getSwapHold(id, assetId), to: userAccount(userId, assetId), amount }],
    activity: [
      { id: newId(), userId, type: 'swap', direction: 'in', asset, amount, reference: id },
    ],
  });
  await tx.db.insertInto('swapCredits').values({ swapId: id, asset: assetId, amount }).execute();
  notifyOwner(tx, swap);
}
