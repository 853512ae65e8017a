import { useEffect, useEffectEvent, useRef } from 'react';

import { useErrorReporter } from '@/hooks/core/useErrorReporter';
import type { LimitName } from '@/rules/limits';
import { startBackgroundSync } from '@/services/account/backgroundSync';
import { discardRefusedToken } from '@/services/account/session';
import { syncState } from '@/services/account/syncState';
import type { SyncStatus } from '@/services/sync/syncStatus';

import { useHttpClient, useSession } from './useSession';

interface SyncListeners {
  onTokenRefused: (token: string) => void;
  onLimitReached: (limit: LimitName | null) => void;
}

/** Syncs the open store for as long as the session has a token. */
export function useBackgroundSync(listeners: SyncListeners): void {
  const { store, token } = useSession();
  const client = useHttpClient();
  const reportError = useErrorReporter();
  // Every retry meets the limit again, but only the first may interrupt the user.
  const wasLimitReported = useRef(false);

  const handlePhaseChange = useEffectEvent(({ phase, limit }: SyncStatus) => {
    if (phase === 'unauthorized' && token !== null) {
      discardRefusedToken(token).then(() => listeners.onTokenRefused(token), reportError);
    } else if (phase === 'limit_reached' && !wasLimitReported.current) {
      wasLimitReported.current = true;
      listeners.onLimitReached(limit);
    } else if (phase === 'idle') {
      wasLimitReported.current = false;
    }
  });

  useEffect(() => {
    return syncState.subscribe(({ status }, previous) => {
      if (status.phase !== previous.status.phase) handlePhaseChange(status);
    });
  }, []);

  useEffect(() => {
    return token === null ? undefined : startBackgroundSync(store, client);
  }, [store, token, client]);
}
