import { DEX_REFERENCE_PREFIX } from '@sycee/domain/api/dex';
import type { WalletTransaction } from '@sycee/domain/api/wallets';
import { toDecimal } from '@sycee/domain/money/units';
import { isAny } from '../db/is-any';
import type { Context } from '../runtime/context';
import type { TransactionLabel } from '../wallets/labels';

/** Marks the transfers of DEX orders in a self-custody account's Activity. */
export async function labelOrderTransfers(
  ctx: Context,
  userId: string,
  transactions: WalletTransaction[],
): Promise<TransactionLabel[]> {
  const hashes = transactions.map(({ txHash }) => txHash);
  const orders = await ctx.db
    .selectFrom('dexOrders')
    .select(['id', 'txHash', 'side', 'toToken', 'received'])
    .where('userId', '=', userId)
    .where(isAny('txHash', hashes))
    .execute();
  return transactions.flatMap(({ id, txHash, direction }) => {
    const order = orders.find((candidate) => candidate.txHash === txHash);
    if (!order) return [];
    const { id: tokenId, symbol, decimals } = order.toToken;
    const counter =
      direction === 'out' && order.received !== null
        ? { tokenId, symbol, amount: toDecimal(order.received, decimals) }
        : null;
    const reference = DEX_REFERENCE_PREFIX + order.id;
    return { id, type: order.side ? 'trade' : 'swap', reference, counter };
  });
}
