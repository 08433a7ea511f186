import type { WalletTransaction } from '@sycee/domain/api/wallets';
import type { Context } from '../runtime/context';

export type TransactionLabel = Pick<WalletTransaction, 'id' | 'type' | 'reference' | 'counter'>;

declare module '../runtime/feature' {
  interface Feature {
    /** Labels the rows of a user's self-custody history that belong to the feature's records. */
    labelWalletTransactions?(
      ctx: Context,
      userId: string,
      transactions: WalletTransaction[],
    ): Promise<TransactionLabel[]>;
  }
}

export async function applyLabels(
  ctx: Context,
  userId: string,
  transactions: WalletTransaction[],
): Promise<WalletTransaction[]> {
  if (transactions.length === 0) return transactions;
  const labelsByFeature = await Promise.all(
    ctx.features.map(
      (feature) => feature.labelWalletTransactions?.(ctx, userId, transactions) ?? [],
    ),
  );
  const labels = new Map(labelsByFeature.flat().map((label) => [label.id, label]));
  return transactions.map((transaction) => ({ ...transaction, ...labels.get(transaction.id) }));
}
