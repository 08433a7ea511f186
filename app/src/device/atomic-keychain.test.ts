import fc from 'fast-check';
import { expect, test } from 'vitest';
import { memoryStorage } from '../../../dev/device/memory-device';
import { atomicKeychain } from './atomic-keychain';

/** Deletes before it adds, as on iOS, and is killed after `steps` changes. */
function killedAfter(steps, items) {
  let left = steps;
  const step = (change) => (left-- > 0 ? change() : Promise.reject(new Error('killed')));
  const remove = (key) => step(() => items.remove(key));
  const set = (key, value) => remove(key).then(() => step(() => items.set(key, value)));
  return { ...items, remove, set };
}

test('killed at any step of any run of writes, it holds the old value or the new', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(5), { minLength: 1 }), async (kills) => {
      const items = memoryStorage();
      let held = 'first';
      await atomicKeychain(items).set('vault', held);
      for (const [index, steps] of kills.entries()) {
        const value = `write ${index}`;
        const allowed = await atomicKeychain(killedAfter(steps, items))
          .set('vault', value)
          .then(
            () => [value],
            () => [held, value],
          );
        held = await atomicKeychain(items).get('vault');
        expect(allowed).toContain(held);
        expect(await atomicKeychain(items).keys()).toEqual(['vault']);
      }
      await atomicKeychain(items).remove('vault');
      expect(await items.keys()).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('calls made at once take effect in order', async () => {
  const keychain = atomicKeychain(killedAfter(Number.POSITIVE_INFINITY, memoryStorage()));
  const [, , read, , afterRemoval] = await Promise.all([
    keychain.set('vault', 'a'),
    keychain.set('vault', 'b'),
    keychain.get('vault'),
    keychain.remove('vault'),
    keychain.get('vault'),
  ]);
  expect([read, afterRemoval]).toEqual(['b', null]);
});
