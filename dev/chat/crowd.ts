import { randomBytes } from 'node:crypto';
import { deriveIdentity, type Identity } from '@sycee/domain/keys/identity';
import pLimit from 'p-limit';
import { updateUser } from '../../server/src/auth/users';
import { scriptCrypto } from '../device/script-crypto';
import type { TestUser } from '../world/test-user';
import type { World } from '../world/world';

export type KeyedUser = TestUser & Identity;

/** Users whose identity keys come from no phrase, which makes hundreds quick to set up. */
export function signUpCrowd(world: World, size: number): Promise<KeyedUser[]> {
  const limit = pLimit(6);
  async function signUp() {
    const user = await world.signUp();
    const identity = deriveIdentity(scriptCrypto, randomBytes(32), user.id);
    const { signingPublicKey, chatPublicKey } = identity;
    await updateUser(world.ctx, user.id, { signingPublicKey, chatPublicKey });
    return { ...user, ...identity };
  }
  return Promise.all(Array.from({ length: size }, () => limit(signUp)));
}
