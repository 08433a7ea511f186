import { vaultError } from './errors';
import type { StoredAccount, StoredWallet, VaultRecord } from './format';

export const MAX_ACCOUNTS = 50;

const accountsIn = (wallets: StoredWallet[]) => wallets.flatMap(({ accounts }) => accounts);

export function findAccount<Holder extends Pick<StoredWallet, 'accounts'>>(
  wallets: Holder[],
  accountId: string,
) {
  for (const wallet of wallets) {
    const account = wallet.accounts.find(({ id }) => id === accountId);
    if (account) return { wallet, account };
  }
  throw vaultError('account_missing');
}

export function findWallet({ wallets }: VaultRecord, walletId: string): StoredWallet {
  const wallet = wallets.find(({ id }) => id === walletId);
  if (!wallet) throw vaultError('account_missing');
  return wallet;
}

/** Adds the accounts that are new, to their wallet if it is already here, and selects the first. */
export function withWallet({ wallets, preferences }: VaultRecord, added: StoredWallet) {
  const held = accountsIn(wallets);
  const twinOf = (account: StoredAccount) => held.find(({ id }) => id === account.id);
  const fresh = added.accounts.filter((account) => !twinOf(account));
  if (!fresh[0]) {
    throw vaultError('account_exists', { name: added.accounts.map(twinOf)[0]?.name ?? '' });
  }
  if (held.length + fresh.length > MAX_ACCOUNTS) {
    throw vaultError('too_many_accounts', { max: MAX_ACCOUNTS });
  }
  const known = wallets.some(({ id }) => id === added.id);
  return {
    wallets: (known ? wallets : [...wallets, { ...added, accounts: [] }]).map((wallet) =>
      wallet.id === added.id
        ? { ...wallet, accounts: [...wallet.accounts, ...fresh], candidates: added.candidates }
        : wallet,
    ),
    preferences: { ...preferences, activeAccountId: fresh[0].id },
  };
}

/** A wallet's secret goes with its last account. */
export function withoutAccount({ wallets, preferences }: VaultRecord, accountId: string) {
  const kept = wallets
    .map((wallet) => ({
      ...wallet,
      accounts: wallet.accounts.filter(({ id }) => id !== accountId),
    }))
    .filter(({ accounts }) => accounts.length > 0);
  const accounts = accountsIn(kept);
  const active = accounts.find(({ id }) => id === preferences.activeAccountId) ?? accounts[0];
  if (!active) throw vaultError('last_account');
  return { wallets: kept, preferences: { ...preferences, activeAccountId: active.id } };
}

export const withoutCandidates = ({ wallets }: VaultRecord, walletId: string) => ({
  wallets: wallets.map((wallet) =>
    wallet.id === walletId ? { ...wallet, candidates: [] } : wallet,
  ),
});

export const withAccountName = ({ wallets }: VaultRecord, accountId: string, name: string) => ({
  wallets: wallets.map((wallet) => ({
    ...wallet,
    accounts: wallet.accounts.map((one) => (one.id === accountId ? { ...one, name } : one)),
  })),
});
