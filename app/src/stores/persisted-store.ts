import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Device } from '@/device/device';

const FORMAT_VERSION = 1;
const resetsOf = new WeakMap<Device['storage'], (() => unknown)[]>();

/** Empties ordinary storage, and the stores that were read from it. */
export async function eraseStorage({ storage }: Device): Promise<void> {
  await Promise.all(resetsOf.get(storage)?.map((reset) => reset()) ?? []);
  await Promise.all((await storage.keys()).map((key) => storage.remove(key)));
}

/** A store kept in the phone's ordinary storage, so never for secrets. Await `loaded` to write. */
export function persistedStore<State extends object>(
  { storage }: Device,
  name: string,
  initial: State,
) {
  const store = createStore<State>()(
    persist(() => initial, {
      name,
      version: FORMAT_VERSION,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.get(key),
        setItem: (key, value) => storage.set(key, value),
        removeItem: (key) => storage.remove(key),
      })),
    }),
  );
  resetsOf.set(storage, [...(resetsOf.get(storage) ?? []), () => store.setState(initial, true)]);
  return Object.assign(store, { loaded: Promise.resolve(store.persist.rehydrate()) });
}
