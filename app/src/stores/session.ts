import { createStore } from 'zustand/vanilla';

/** In memory only. Clearing the token signs out, and drops all that was cached for the account. */
export const createSessionStore = () =>
  createStore<{ token: string | null }>(() => ({ token: null }));
export type SessionStore = ReturnType<typeof createSessionStore>;
