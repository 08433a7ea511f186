import { createTurns } from '../core/vault/in-turn';
import type { Keychain } from './secrets';

const spareSuffix = '#spare';

/**
 * On iOS the keychain library replaces an item by deleting it and adding it again, so an app killed
 * in between would lose its vault. Here a second copy exists for the length of each write.
 */
export function atomicKeychain(items: Keychain): Keychain {
  const inTurn = createTurns();

  return {
    get: (key) => inTurn(async () => (await items.get(key)) ?? items.get(key + spareSuffix)),
    set: (key, value) =>
      inTurn(async () => {
        // After an interrupted write the spare is the only copy, and must not be replaced.
        if ((await items.get(key)) !== null) await items.set(key + spareSuffix, value);
        await items.set(key, value);
        await items.remove(key + spareSuffix);
      }),
    remove: (key) =>
      inTurn(async () => {
        await items.remove(key + spareSuffix);
        await items.remove(key);
      }),
    keys: () =>
      inTurn(async () => [
        ...new Set((await items.keys()).map((key) => key.replace(spareSuffix, ''))),
      ]),
  };
}
