import { registerWallet } from '@sycee/domain/api/wallets';
import { hasCode } from '@sycee/domain/errors';
import { perApp } from '../services';
import { vaultOf } from '../vault/vault';

/** Has the server watch every account on this phone. Each is sent once a session. */
export const accountRegistryOf = perApp((services) => {
  const { api, session, queryClient } = services;
  const registered = new Set<string>();
  session.subscribe(() => registered.clear());

  async function registerAll(): Promise<void> {
    const { wallets } = vaultOf(services).state.getState();
    const missing = wallets
      .flatMap(({ accounts }) => accounts)
      .filter(({ id }) => !registered.has(id));
    await Promise.all(
      missing.map(async ({ id, keys, imported }) => {
        await api.call(registerWallet, { params: { accountId: id }, body: { keys, imported } });
        registered.add(id);
        queryClient.invalidateQueries({
          predicate: ({ queryHash, state }) => queryHash.includes(id) && state.status === 'error',
        });
      }),
    );
  }

  // The user's other phone may have removed an account that this one still holds.
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    if (!hasCode(event.action.error, 'wallet_unknown')) return;
    registered.clear();
    // The screen whose query failed already offers Retry, which comes back here.
    registerAll().catch(() => {});
  });

  return { registerAll, forget: (accountId: string) => registered.delete(accountId) };
});
