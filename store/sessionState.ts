import { createStore } from 'zustand/vanilla';

import type { LocalStore } from './localStore';

export interface Session {
  mode: 'welcome' | 'guest' | 'account';
  store: LocalStore;
}

/** `session` is null until start-up has opened a store. */
export const sessionState = createStore<{ session: Session | null }>(() => ({ session: null }));
