import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import {
  type listSwaps,
  PENDING_SWAP_STATUSES,
  type Swap,
  type SwapDetail,
  type SwapTermsView,
} from '@sycee/domain/api/swaps';
import type { WalletTransaction } from '@sycee/domain/api/wallets';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { requireAsset } from '../assets/listed-assets';
import { toPage } from '../db/paging';
import type { Context } from '../runtime/context';
import type { TransactionLabel } from '../wallets/labels';
import { findWalletPayment, readPaymentLeg, readPayoutLeg } from './legs';
import { isOnChain, requireOwnSwap, selectUserSwaps } from './records';
import type { SwapRow } from './tables';
import type { SwapTerms } from './terms';

export async function toTermsView(ctx: Context, terms: SwapTerms): Promise<SwapTermsView> {
  const { route } = terms;
  const from = await requireAsset(ctx, terms.fromAsset);
  const to = await requireAsset(ctx, terms.toAsset);
  return {
    from: { asset: from.id, symbol: from.symbol, chain: route?.fromChain ?? null },
    to: { asset: to.id, symbol: to.symbol, chain: route?.toChain ?? null },
    amountIn: toDecimal(terms.amountIn, from.decimals),
    amountOut: toDecimal(terms.amountOut, to.decimals),
    minimumOut: toDecimal(terms.minimumOut, to.decimals),
    rate: toDecimal(terms.rate, RATE_DECIMALS),
    fee: toDecimal(terms.fee, to.decimals),
    feePercent: toDecimal(BigInt(terms.feeBasisPoints), 2),
    networkFee: toDecimal(terms.networkFee, to.decimals),
    addresses: route && {
      deposit: route.depositAddress,
      recipient: route.recipient,
      refund: route.refundAddress,
    },
  };
}

async function toSwapView(ctx: Context, row: SwapRow): Promise<Swap> {
  const { id, reference, status, failure } = row;
  const terms = await toTermsView(ctx, row);
  return { ...terms, id, reference, status, failure, createdAt: row.createdAt.toISOString() };
}

async function readCredits(ctx: Context, swapId: string): Promise<SwapDetail['credits']> {
  const totals = await ctx.db
    .selectFrom('swapCredits')
    .select(({ fn }) => ['asset', fn.sum<bigint>('amount').as('amount')])
    .where('swapId', '=', swapId)
    .groupBy('asset')
    .orderBy('asset')
    .execute();
  return Promise.all(
    totals.map(async ({ asset, amount }) => {
      const { symbol, decimals } = await requireAsset(ctx, asset);
      return { asset, symbol, amount: toDecimal(amount, decimals) };
    }),
  );
}

export async function readSwap(ctx: Context, userId: string, id: string): Promise<SwapDetail> {
  const swap = await requireOwnSwap(ctx, userId, id);
  return {
    ...(await toSwapView(ctx, swap)),
    payBy: swap.payBy.toISOString(),
    payment: isOnChain(swap) ? await readPaymentLeg(ctx, swap) : null,
    payout: isOnChain(swap) ? await readPayoutLeg(ctx, swap) : null,
    walletTransaction: isOnChain(swap) ? ((await findWalletPayment(ctx, swap)) ?? null) : null,
    credits: await readCredits(ctx, id),
  };
}

export async function readSwapPage(
  ctx: Context,
  userId: string,
  { limit, cursor, state }: ParsedInputOf<typeof listSwaps>['query'],
) {
  let query = selectUserSwaps(ctx, userId)
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('id', '<', cursor);
  if (state === 'pending') query = query.where('status', 'in', PENDING_SWAP_STATUSES);
  const { items, next } = toPage(
    await query.execute(),
    limit,
    ({ id }) => id,
    (row) => toSwapView(ctx, row),
  );
  return { items: await Promise.all(items), next };
}

/** Marks the payments, payouts and refunds of swaps in a self-custody account's Activity. */
export async function labelSwapLegs(
  ctx: Context,
  userId: string,
  transactions: WalletTransaction[],
): Promise<TransactionLabel[]> {
  const swaps = await selectUserSwaps(ctx, userId)
    .where(sql<boolean>`(route ->> 'depositAddress' = any(${transactions.map(({ toRef }) => toRef)})
      or payout_tx_hash = any(${transactions.map(({ txHash }) => txHash)}))`)
    .execute();
  const labels: TransactionLabel[] = [];
  for (const { id, direction, toRef, txHash } of transactions) {
    const isPayment = direction === 'out';
    const swap = swaps.find(({ route, payoutTxHash }) =>
      isPayment ? route?.depositAddress === toRef : payoutTxHash === txHash,
    );
    if (!swap) continue;
    const { to, amountOut } = await toTermsView(ctx, swap);
    const output = { tokenId: to.asset, symbol: to.symbol, amount: amountOut };
    const counter = isPayment && swap.status === 'completed' ? output : null;
    labels.push({ id, type: 'swap', reference: swap.id, counter });
  }
  return labels;
}
