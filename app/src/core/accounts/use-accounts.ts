import { useMemo } from 'react';
import { vaultError } from '../vault/errors';
import { useVaultState } from '../vault/vault';
import type { Wallet } from '../vault/vault-file';

export type Account = Wallet['accounts'][number];

export const useWallets = () => useVaultState(({ wallets }) => wallets);

export function useAccounts(): Account[] {
  const wallets = useWallets();
  return useMemo(() => wallets.flatMap(({ accounts }) => accounts), [wallets]);
}

export function useActiveAccount(): Account {
  const activeId = useVaultState(({ activeAccountId }) => activeAccountId);
  const account = useAccounts().find(({ id }) => id === activeId);
  if (!account) throw vaultError('account_missing');
  return account;
}
