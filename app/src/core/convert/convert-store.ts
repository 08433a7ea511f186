import { persistedStore } from '@/stores/persisted-store';
import { perApp } from '../services';

/** A transfer from self-custody that the user made in order to convert it. */
export interface MoveOver {
  userId: string;
  accountId: string;
  /** Of the self-custody transaction. */
  id: string;
}

interface ConvertState {
  moving: MoveOver | null;
}

export const convertStoreOf = perApp(({ device }) =>
  persistedStore<ConvertState>(device, 'convert', { moving: null }),
);
