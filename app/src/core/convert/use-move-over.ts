import { useStore } from 'zustand';
import { useMe } from '../api/hooks';
import { useServices } from '../services-context';
import { convertStoreOf } from './convert-store';

/** Kept across restarts, as confirmations can take an hour. */
export function useMoveOver() {
  const store = convertStoreOf(useServices());
  const userId = useMe()?.id;
  const moving = useStore(store, (state) => state.moving);
  return {
    moving: moving?.userId === userId ? moving : null,
    follow: (accountId: string, id: string) =>
      void (userId && store.setState({ moving: { userId, accountId, id } })),
    forget: () => void store.setState({ moving: null }),
  };
}
