import { createStore } from 'zustand/vanilla';

import type { Timestamp } from '@/models/fields';

import type { LocalStore } from './localStore';

/** `id` is also the id of the account's store. */
export interface Account {
  id: string;
  email: string;
}

/** An account that is not open, but whose store is still on this device. */
export interface KeptCopy extends Account {
  keptAt: Timestamp;
}

/** What the guest store holds while an account is open. */
export interface GuestWork {
  /** For example "2 jobs and 1 estimate". */
  description: string;
  isOfferPending: boolean;
}

/** The part of a session that is stored in the settings and shared by all browser tabs. */
export interface StoredSession {
  mode: 'welcome' | 'guest' | 'account';
  /** Set exactly when `mode` is 'account'. */
  account: Account | null;
  guestWork: GuestWork | null;
  keptCopies: KeptCopy[];
}

export interface Session extends StoredSession {
  /** Null for a guest, for a kept copy, and after the server has refused the token. */
  token: string | null;
  /** The store of `account`, or else the guest store. */
  store: LocalStore;
}

interface SessionState {
  /** Null until start-up has opened a store. */
  session: Session | null;
  /** An account that is a kept copy only until its removal finishes, and so is not offered. */
  removingAccountId: string | null;
}

export const sessionState = createStore<SessionState>(() => ({
  session: null,
  removingAccountId: null,
}));

export function getSession(): Session {
  const { session } = sessionState.getState();
  if (!session) throw new Error('getSession was called before restoreSession resolved');
  return session;
}
