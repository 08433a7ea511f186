import type { PayoutStatus } from '@sycee/domain/api/custody';
import type { SwapLeg } from '@sycee/domain/api/swaps';
import { chainByKey } from '@sycee/domain/chains/chains';
import { confirmationsOf, scanStateOf } from '../chains/scan-state';
import { listUncreditedDeposits, readPayoutProgress } from '../custody/progress';
import type { Context } from '../runtime/context';
import { findSendTo } from '../wallets/history';
import { describePayout } from './payouts';
import { toAddressOwner } from './records';
import type { OnChainSwap } from './tables';

const PAYOUT_LEG_STATUS: Record<PayoutStatus, SwapLeg['status']> = {
  review: 'review',
  queued: 'unsent',
  sent: 'confirming',
  paid: 'confirmed',
  refunded: 'failed',
};

interface LegState extends Pick<SwapLeg, 'status' | 'txHash'> {
  height?: number | null;
}

async function toLeg(ctx: Context, chainKey: string, state: LegState): Promise<SwapLeg> {
  const { status, txHash, height } = state;
  const chain = chainByKey(chainKey, ctx.chains.known);
  const scan = status === 'confirming' ? await scanStateOf(ctx, chainKey) : undefined;
  return {
    status,
    txHash,
    explorerUrl: txHash && chain.explorer.transaction + txHash,
    confirmations: scan ? confirmationsOf(chain, scan, height ?? scan.height + 1) : null,
  };
}

/** Payments of the expected asset and chain that are not credited yet. */
export const listPendingPayments = (ctx: Context, { id, route, fromAsset }: OnChainSwap) =>
  listUncreditedDeposits(ctx, toAddressOwner(id), { chain: route.fromChain, asset: fromAsset });

export const findWalletPayment = (ctx: Context, { userId, route }: OnChainSwap) =>
  findSendTo(ctx, userId, route.fromChain, route.depositAddress);

async function readPaymentState(ctx: Context, swap: OnChainSwap): Promise<LegState> {
  if (swap.fundedAt) return { status: 'confirmed', txHash: swap.paymentTxHash };
  if (swap.status === 'failed') return { status: 'failed', txHash: swap.paymentTxHash };
  const deposit = (await listPendingPayments(ctx, swap)).at(-1);
  if (deposit) return { ...deposit, status: deposit.status === 'review' ? 'review' : 'confirming' };
  // A send that the scanner has not read yet counts, so that the app does not pay again.
  const send = await findWalletPayment(ctx, swap);
  const txHash = send?.hash ?? swap.paymentTxHash;
  return { status: txHash ? 'confirming' : 'unsent', txHash, height: send?.height };
}

export const readPaymentLeg = async (ctx: Context, swap: OnChainSwap) =>
  toLeg(ctx, swap.route.fromChain, await readPaymentState(ctx, swap));

export async function readPayoutLeg(ctx: Context, swap: OnChainSwap): Promise<SwapLeg | null> {
  const payout = swap.payoutId && (await readPayoutProgress(ctx, swap.payoutId));
  if (!payout) return null;
  return toLeg(ctx, describePayout(swap).chain, {
    status: PAYOUT_LEG_STATUS[payout.status],
    txHash: swap.payoutTxHash,
    height: payout.height,
  });
}
