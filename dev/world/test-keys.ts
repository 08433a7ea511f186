import { mnemonicToSeedSync } from '@scure/bip39';
import { proveIdentity } from '@sycee/domain/api/auth';
import { keyTree, type Slot } from '@sycee/domain/keys/derive';
import { deriveIdentity, identityProof, identityRootOf } from '@sycee/domain/keys/identity';
import type { KeySource } from '@sycee/domain/keys/secret';
import { scriptCrypto } from '../device/script-crypto';
import type { TestUser } from './test-user';

type Owner = Pick<TestUser, 'phrase'>;

const sourceOf = ({ phrase }: Owner): KeySource => ({
  kind: 'phrase',
  bytes: mnemonicToSeedSync(phrase),
});

export const accountKeysOf = (user: Owner, slot?: Slot) =>
  keyTree(sourceOf(user)).accountKeys(slot);

export const privateKeysOf = (user: Owner, slot?: Slot) =>
  keyTree(sourceOf(user)).privateKeys(slot);

export const identityOf = (user: Pick<TestUser, 'phrase' | 'id'>) =>
  deriveIdentity(scriptCrypto, identityRootOf(sourceOf(user)), user.id);

/** Does what the app does after its first sign-in. */
export async function registerIdentity(user: TestUser) {
  const identity = identityOf(user);
  await user.call(proveIdentity, { body: identityProof(scriptCrypto, identity, user.sessionId) });
  return identity;
}
