import { createStore } from 'zustand/vanilla';

import { INITIAL_SYNC_STATUS, type SyncStatus } from '../sync/syncStatus';

interface SyncState {
  /** Mirrors the session's controller, so that screens need not load the sync engine. */
  status: SyncStatus;
  isAddingGuestWork: boolean;
}

export const syncState = createStore<SyncState>(() => ({
  status: INITIAL_SYNC_STATUS,
  isAddingGuestWork: false,
}));
