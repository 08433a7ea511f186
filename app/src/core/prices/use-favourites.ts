import { useStore } from 'zustand';
import { persistedStore } from '@/stores/persisted-store';
import { perApp } from '../services';
import { useServices } from '../services-context';

const favouritesOf = perApp(({ device }) =>
  persistedStore<{ ids: string[] }>(device, 'favourite-coins', { ids: [] }),
);

export function useFavourites() {
  const store = favouritesOf(useServices());
  return {
    favourites: useStore(store, ({ ids }) => ids),
    async toggle(id: string) {
      await store.loaded;
      store.setState(({ ids }) => ({
        ids: ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      }));
    },
  };
}
