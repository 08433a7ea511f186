import { utf8ToBytes } from '@noble/hashes/utils.js';
import { utf8 } from '@scure/base';
import { getMe, type Me, revokeSession, updateMe } from '@sycee/domain/api/auth';
import { createStore } from 'zustand/vanilla';
import { eraseStorage } from '@/stores/persisted-store';
import { accountRegistryOf } from '../accounts/register-accounts';
import { queryKeyOf } from '../api/hooks';
import { perApp } from '../services';
import type { OpenVault } from '../vault/open-vault';
import { seal, unseal } from '../vault/sealing';
import { vaultOf } from '../vault/vault';
import { sendIdentityProof } from './identity';

/** The token can move custodial funds, so it too is readable only after the PIN. */
const TOKEN_ITEM = 'session-token/1';

export const authOf = perApp((services) => {
  const { api, device, session, settings, queryClient } = services;
  const { keychain, files, crypto } = device;
  const vault = vaultOf(services);
  const state = createStore(() => ({ signingIn: false }));
  session.subscribe(({ token }, before) => before.token && !token && keychain.remove(TOKEN_ITEM));

  async function syncProfile(): Promise<void> {
    const me = await api.call(getMe);
    queryClient.setQueryData(queryKeyOf(getMe), me);
    if (state.getState().signingIn) settings.setState({ fiat: me.fiatCurrency });
    const { language, fiat: fiatCurrency } = settings.getState();
    if (me.language !== language || me.fiatCurrency !== fiatCurrency) {
      await api.call(updateMe, { body: { language, fiatCurrency } });
    }
    if (me.waitsUntil || !me.signingPublicKey) await sendIdentityProof(services, me);
  }

  /** Runs again at each unlock and reconnection, so a failure or a kill only delays it. */
  async function sync(): Promise<void> {
    await Promise.allSettled([syncProfile(), accountRegistryOf(services).registerAll()]);
  }

  /** Works offline too, when the server's record of the session is left to expire. */
  async function signOut(): Promise<void> {
    const me = queryClient.getQueryData<Me>(queryKeyOf(getMe));
    if (me && session.getState().token) {
      await Promise.allSettled([api.call(revokeSession, { params: { id: me.sessionId } })]);
    }
    await keychain.remove(TOKEN_ITEM);
    session.setState({ token: null });
    queryClient.clear();
  }

  return {
    state,
    sync,
    signOut,

    async unlock(open: OpenVault): Promise<void> {
      const sealed = await keychain.get(TOKEN_ITEM);
      const { localKey } = open.unlockApp();
      const token = sealed && unseal(crypto, localKey, TOKEN_ITEM, sealed);
      if (token) session.setState({ token: utf8.encode(token) });
    },

    async signIn(token: string): Promise<void> {
      const keys = vault.sessionKeys();
      if (!keys) return;
      await keychain.set(TOKEN_ITEM, seal(crypto, keys.localKey, TOKEN_ITEM, utf8ToBytes(token)));
      queryClient.clear();
      state.setState({ signingIn: true });
      session.setState({ token });
      await sync();
      state.setState({ signingIn: false });
    },

    /** Back to a fresh install. The vault goes last, so a half-done erase still asks for the PIN. */
    async erase(): Promise<void> {
      await signOut();
      await eraseStorage(device);
      await Promise.all((await files.names()).map((name) => files.remove(name)));
      await vault.erase();
    },
  };
});
