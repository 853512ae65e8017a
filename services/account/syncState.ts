import { createStore } from 'zustand/vanilla';

import { createOutcome, type SyncStatus } from '../sync/syncStatus';

export const INITIAL_SYNC_STATUS: SyncStatus = {
  ...createOutcome('idle'),
  lastSyncedAt: null,
  waitingRowCount: 0,
  waitingUploadCount: 0,
  progress: null,
};

interface SyncState {
  /** Mirrors the session's controller, so that screens need not load the sync engine. */
  status: SyncStatus;
  isAddingGuestWork: boolean;
}

export const syncState = createStore<SyncState>(() => ({
  status: INITIAL_SYNC_STATUS,
  isAddingGuestWork: false,
}));
