import { getMe, type Me, proveIdentity } from '@sycee/domain/api/auth';
import { deriveIdentity, type Identity, identityProof } from '@sycee/domain/keys/identity';
import { queryKeyOf } from '../api/hooks';
import { perApp, type Services } from '../services';
import { vaultOf } from '../vault/vault';

export interface LocalIdentity extends Identity {
  /** Encrypts what this phone keeps in ordinary storage. */
  localKey: Uint8Array;
  walletId: string;
}

const derivedOf = perApp((services) => {
  const derived = new Map<string, LocalIdentity>();
  vaultOf(services).state.subscribe(({ status }) => status !== 'unlocked' && derived.clear());
  return derived;
});

/**
 * The identity that the account has registered, if any wallet here gives it, and otherwise the
 * first wallet's. Undefined while the app is locked.
 */
export function identityFor(
  services: Services,
  me: Pick<Me, 'id' | 'signingPublicKey'>,
): LocalIdentity | undefined {
  const vault = vaultOf(services);
  const derived = derivedOf(services);
  const keys = vault.sessionKeys();
  const candidates = vault.state.getState().wallets.flatMap(({ id: walletId }) => {
    const root = keys?.identityRoots.get(walletId);
    if (!keys || !root) return [];
    const identity = derived.get(walletId + me.id) ?? {
      ...deriveIdentity(services.device.crypto, root, me.id),
      localKey: keys.localKey,
      walletId,
    };
    derived.set(walletId + me.id, identity);
    return identity;
  });
  return candidates.find((one) => one.signingPublicKey === me.signingPublicKey) ?? candidates[0];
}

export async function sendIdentityProof(services: Services, me: Me, { replace = false } = {}) {
  const { api, device, queryClient } = services;
  const identity = identityFor(services, me);
  if (!identity) return;
  const body = { ...identityProof(device.crypto, identity, me.sessionId), replace };
  queryClient.setQueryData(queryKeyOf(getMe), await api.call(proveIdentity, { body }));
}
