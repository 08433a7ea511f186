import { type SwapFailure, swapError } from '@sycee/domain/api/swaps';
import { least, sum } from '@sycee/domain/money/units';
import { HOUR } from '@sycee/domain/time';
import { scanStateOf } from '../chains/scan-state';
import type { Deposit, DepositReceiver } from '../custody/hooks';
import { refuseRefundAfterRestore } from '../custody/withdrawals';
import { isAny } from '../db/is-any';
import { transact } from '../db/transact';
import { wakeLoop } from '../jobs/loops';
import { post } from '../ledger/book';
import { type Context, fromNow, type Tx } from '../runtime/context';
import { listPendingPayments, readPaymentLeg } from './legs';
import { buildReleasePosting, creditAccount, getSwapHold } from './postings';
import {
  isOnChain,
  lockSwap,
  notifyOwner,
  requireOwnSwap,
  SETTLE_LOOP,
  SWAP_PURPOSE,
  updateSwap,
} from './records';
import { readSwapSettings } from './settings';
import type { OnChainSwap } from './tables';

const isUnfunded = (swap: OnChainSwap) =>
  swap.status === 'awaiting_payment' && swap.fundedAt === null;

/** Releases the reservation and credits any partial payment to the custodial account. */
async function failUnfunded(tx: Tx, swap: OnChainSwap, failure: SwapFailure): Promise<void> {
  await post(tx, buildReleasePosting(swap));
  await creditAccount(tx, swap, swap.fromAsset, swap.amountReceived);
  await updateSwap(tx, swap, { status: 'failed', failure });
}

/** Fails a swap that is past `payBy`, unless pending payments can still complete it. */
export async function expireSwap(tx: Tx, swap: OnChainSwap): Promise<void> {
  // A scanner that is behind may not have read a payment that was mined in time.
  const scan = await scanStateOf(tx, swap.route.fromChain);
  if (!scan || scan.caughtUpAt < swap.payBy) return;
  const pendingPayments = await listPendingPayments(tx, swap);
  const isAwaitingCredit = pendingPayments.some(
    ({ status, height }) => status === 'seen' && height !== null && height <= scan.finalHeight,
  );
  if (isAwaitingCredit) return;
  const amountSeen = swap.amountReceived + sum(pendingPayments.map(({ amount }) => amount));
  const isShort = amountSeen < swap.amountIn;
  const timeoutMs = readSwapSettings(tx.env).SWAP_CONFIRMATION_HOURS * HOUR;
  const hasTimedOut = swap.payBy <= fromNow(tx, -timeoutMs);
  if (isShort || hasTimedOut) {
    await failUnfunded(tx, swap, isShort && amountSeen > 0n ? 'underpaid' : 'expired');
  }
}

export const cancelUnpaidSwap = (ctx: Context, userId: string, id: string) =>
  transact(ctx, async (tx) => {
    if (!isOnChain(await requireOwnSwap(tx, userId, id))) throw swapError('swap_not_cancellable');
    const swap = await lockSwap(tx, id);
    if (swap.failure === 'cancelled') return;
    if (!isUnfunded(swap) || (await readPaymentLeg(tx, swap)).status !== 'unsent') {
      throw swapError('swap_not_cancellable');
    }
    await refuseRefundAfterRestore(tx, swap.fromAsset);
    await failUnfunded(tx, swap, 'cancelled');
  });

/** Applies what is still due. The rest (excess, late, wrong asset or chain) goes to the account. */
async function applyDeposit(tx: Tx, deposit: Deposit): Promise<void> {
  const swap = await lockSwap(tx, deposit.ownerId);
  const isExpected =
    isUnfunded(swap) &&
    deposit.chain === swap.route.fromChain &&
    deposit.asset.id === swap.fromAsset;
  const applied = isExpected ? least(deposit.amount, swap.amountIn - swap.amountReceived) : 0n;
  await creditAccount(tx, swap, deposit.asset.id, deposit.amount - applied);
  if (applied === 0n) return;

  const amountReceived = swap.amountReceived + applied;
  const fundedAt = amountReceived === swap.amountIn ? tx.clock.now() : null;
  await updateSwap(tx, swap, { amountReceived, fundedAt, paymentTxHash: deposit.txHash });
  if (fundedAt) wakeLoop(tx, SETTLE_LOOP);
}

const selectOwners = ({ db }: Context, swapIds: string[]) =>
  db.selectFrom('swaps').select(['id', 'userId']).where(isAny('id', swapIds));

async function notifyOwners(tx: Tx, deposits: Deposit[]): Promise<void> {
  const swapIds = deposits.map(({ ownerId }) => ownerId);
  for (const swap of await selectOwners(tx, swapIds).execute()) notifyOwner(tx, swap);
}

export const paymentReceiver: DepositReceiver = {
  purpose: SWAP_PURPOSE,
  seen: notifyOwners,
  dropped: notifyOwners,
  getBeneficiaryId: async (ctx, swapId) =>
    (await selectOwners(ctx, [swapId]).executeTakeFirstOrThrow()).userId,

  async rejected(tx, { ownerId }) {
    const swap = await lockSwap(tx, ownerId);
    if (isUnfunded(swap)) await failUnfunded(tx, swap, 'rejected');
  },

  async final(tx, deposits) {
    // Swap rows are locked before custody's posting locks the accounts.
    for (const { ownerId } of deposits) await lockSwap(tx, ownerId);
    return deposits.map(({ ownerId, asset }) => ({ to: getSwapHold(ownerId, asset.id) }));
  },

  async posted(tx, deposits) {
    for (const deposit of deposits) await applyDeposit(tx, deposit);
  },
};
