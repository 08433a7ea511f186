import { getMe } from '@sycee/domain/api/auth';
import { removeWallet } from '@sycee/domain/api/wallets';
import { identityFor, sendIdentityProof } from '../auth/identity';
import type { Services } from '../services';
import type { OpenVault } from '../vault/open-vault';
import { accountRegistryOf } from './register-accounts';

/** If this takes the wallet that proves the user's identity, the first one left replaces it. */
export async function removeAccount(services: Services, open: OpenVault, accountId: string) {
  const me = await services.api.call(getMe);
  const holdsIdentity = () => identityFor(services, me)?.signingPublicKey === me.signingPublicKey;
  const heldIdentity = holdsIdentity();
  await services.api.call(removeWallet, { params: { accountId } });
  accountRegistryOf(services).forget(accountId);
  await open.removeAccount(accountId);
  if (heldIdentity && !holdsIdentity()) await sendIdentityProof(services, me, { replace: true });
}
