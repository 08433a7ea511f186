import type { registerDexTrade } from '@sycee/domain/api/dex';
import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import type { WalletTransaction } from '@sycee/domain/api/wallets';
import { getDexContracts, getErc20Address } from '@sycee/domain/dex/contracts';
import { SWAP_TIMEOUT_MS } from '@sycee/domain/dex/router';
import { hasCode } from '@sycee/domain/errors';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { sum } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import type { EvmNode } from '../chains/evm/evm-node';
import { transfersInLogs } from '../chains/evm/transfers';
import { type Context, fromNow } from '../runtime/context';
import { requireWallet } from '../wallets/accounts';
import { readWalletTransaction } from '../wallets/history';
import { sendsByAttempt } from '../wallets/history-rows';
import { readTransactionLogs } from './chain-reads';
import { insertOrder, updateOrder } from './orders';
import type { OrderRow } from './tables';
import type { Trade } from './trade';

export const registerMarketOrder = (
  ctx: Context,
  trade: Trade,
  body: ParsedInputOf<typeof registerDexTrade>['body'],
) =>
  insertOrder(ctx, trade, {
    kind: 'market',
    side: body.side,
    hash: body.txHash,
    pay: parsePositiveAmount(body.pay, trade.from.decimals),
    expected: parsePositiveAmount(body.expected, trade.to.decimals),
    minimum: parsePositiveAmount(body.minimum, trade.to.decimals),
    signing: null,
    expiresAt: fromNow(ctx, SWAP_TIMEOUT_MS),
  });

async function readReceivedAmount(node: EvmNode, order: OrderRow, txHash: string) {
  const tokenOut = getErc20Address(node.chain, order.toToken);
  if (tokenOut === getErc20Address(node.chain, order.fromToken)) return order.pay;
  // A native transfer emits no log, so the wrapped coin's transfer to the router is counted.
  const recipient = order.toToken.contract ? order.maker : getDexContracts(node.chain).router;
  const transfers = transfersInLogs(await readTransactionLogs(node, txHash)).filter(
    ({ contract, to }) => contract === tokenOut && to === recipient,
  );
  return transfers.length > 0 ? sum(transfers.map(({ amount }) => amount)) : null;
}

function toOrderStatus({ status, failure }: WalletTransaction): OrderRow['status'] {
  if (status === 'failed') return failure === 'reverted' ? 'failed' : 'cancelled';
  return status === 'pending' ? 'open' : 'filled';
}

/** Undefined if the swap was never broadcast, or if its account was removed. */
async function findSwapTransaction(ctx: Context, node: EvmNode, order: OrderRow) {
  try {
    const wallet = await requireWallet(ctx, order.userId, order.accountId);
    const findSend = await sendsByAttempt(ctx, node.chain, [order.hash]);
    const send = findSend({ walletId: wallet.id, hash: order.hash });
    return send && (await readWalletTransaction(ctx, wallet, send.id));
  } catch (error) {
    if (hasCode(error, 'wallet_unknown')) return undefined;
    throw error;
  }
}

async function syncMarketOrder(ctx: Context, node: EvmNode, order: OrderRow): Promise<void> {
  const isPastDeadline = order.expiresAt < ctx.clock.now();
  const transaction = await findSwapTransaction(ctx, node, order);
  if (!transaction) {
    if (!isPastDeadline) return;
    const status = order.status === 'open' ? 'expired' : order.status;
    return updateOrder(ctx, order, { status, settled: true });
  }
  const { id: transactionId, txHash } = transaction;
  const status = toOrderStatus(transaction);
  if (status !== 'filled') {
    const settled = status !== 'open' && isPastDeadline;
    return updateOrder(ctx, order, { status, settled, received: null, txHash, transactionId });
  }
  // `confirmations` is null once the block is final.
  const settled = !transaction.confirmations;
  const received =
    order.received === null || settled
      ? await readReceivedAmount(node, order, txHash)
      : order.received;
  await updateOrder(ctx, order, { status, settled, received, txHash, transactionId });
}

/** Copies each swap's state from the wallet history, which tracks replacements and reorganisations. */
export async function syncMarketOrders(ctx: Context, node: EvmNode): Promise<void> {
  const orders = await ctx.db
    .selectFrom('dexOrders')
    .selectAll()
    .where((row) => row.and({ chain: node.chain.key, kind: 'market' }))
    // Spelled as in the partial index, which the planner does not use for `settled is false`.
    .where(sql<boolean>`not settled`)
    .orderBy('seq')
    .execute();
  for (const order of orders) await syncMarketOrder(ctx, node, order);
}
