import type { StoreApi } from 'zustand/vanilla';

/** Resolves to the first thing that `find` finds in the store, now or after a change. */
export const when = <State, Found>(
  store: StoreApi<State>,
  find: (state: State) => Found | undefined | false,
) =>
  new Promise<Found>((resolve) => {
    function look(): void {
      const found = find(store.getState());
      if (!found) return;
      stop();
      resolve(found);
    }
    const stop = store.subscribe(look);
    look();
  });
