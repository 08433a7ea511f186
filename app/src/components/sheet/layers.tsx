import { createContext, type ReactNode, useEffect, useId } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { perApp } from '@/core/services';
import { useServices } from '@/core/services-context';

const openSheetsOf = perApp(() => createStore<{ ids: string[] }>(() => ({ ids: [] })));

/** True where a sheet is already above every screen. A portal would delay each keystroke in it. */
export const InPlaceSheet = createContext(false);

/** Counts the calling sheet as open, and says whether another covers it. */
export function useIsCovered(): boolean {
  const store = openSheetsOf(useServices());
  const id = useId();
  useEffect(() => {
    store.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => store.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [store, id]);
  return useStore(store, ({ ids }) => ids.slice(0, -1).includes(id));
}

/** Hides its content from screen readers while a sheet is open. */
export function UnderSheets({ children }: { children: ReactNode }) {
  const covered = useStore(openSheetsOf(useServices()), ({ ids }) => ids.length > 0);
  return (
    <View className="flex-1" aria-hidden={covered} collapsable={false}>
      {children}
    </View>
  );
}
