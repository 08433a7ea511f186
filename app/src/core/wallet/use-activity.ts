import { listTransactions, type Transaction } from '@sycee/domain/api/ledger';
import { listWalletTransactions, type WalletTransaction } from '@sycee/domain/api/wallets';
import type { Side } from '@/stores/settings';
import { useActiveAccount } from '../accounts/use-accounts';
import { usePages } from '../api/hooks';

export type AnyTransaction = Transaction | WalletTransaction;

export const isOnChain = (transaction: AnyTransaction): transaction is WalletTransaction =>
  'token' in transaction;

export function useActivity(
  side: Side,
  query: { tokenId?: string; chain?: string },
  enabled = true,
) {
  const params = { accountId: useActiveAccount().id };
  const keep = !query.tokenId && !query.chain;
  const own = usePages(
    listWalletTransactions,
    { params, query },
    { keep, enabled: enabled && side === 'self' },
  );
  const custodial = usePages(
    listTransactions,
    { query },
    { keep, enabled: enabled && side === 'custodial' },
  );
  return side === 'self' ? own : custodial;
}
