import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useLocalStore } from '@/context/localStore';
import { useErrorReporter } from '@/hooks/core/useErrorReporter';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { syncState } from '@/services/account/syncState';
import { summarizeSync, type SyncSummary } from '@/services/account/syncSummary';
import { selectRefusedRows } from '@/services/sync/refusedRows';
import { LAST_SYNCED_AT } from '@/services/sync/syncValues';
import { countUnsyncedWork, type WorkCounts } from '@/services/sync/workCounts';
import { selectLocalValue } from '@/store/selectors';

import { useRefusedFiles } from './useRefusedFiles';
import { useSession } from './useSession';

export function useSyncSummary(): SyncSummary {
  const { token } = useSession();
  const { status, isAddingGuestWork } = useStore(syncState);
  // Read from the store, which also knows it while no controller runs.
  const lastSyncedAt = useStoreSelector((state) => selectLocalValue(state, LAST_SYNCED_AT));
  const hasRefusedRows = useStoreSelector((state) => selectRefusedRows(state).length > 0);
  const refusedFiles = useRefusedFiles();
  return summarizeSync({
    ...status,
    phase: token === null ? 'unauthorized' : status.phase,
    lastSyncedAt,
    isAddingGuestWork,
    hasRefusals: hasRefusedRows || refusedFiles.length > 0,
  });
}

/** Null until it has been counted. */
export function useUnsyncedWork(): WorkCounts | null {
  const store = useLocalStore();
  const reportError = useErrorReporter();
  const { phase, waitingRowCount, waitingUploadCount } = useStore(syncState).status;
  const refusedRows = useStoreSelector(selectRefusedRows);
  const [counts, setCounts] = useState<WorkCounts | null>(null);

  useEffect(() => {
    countUnsyncedWork(store).then(setCounts, reportError);
  }, [store, reportError, phase, waitingRowCount, waitingUploadCount, refusedRows]);

  return counts;
}
