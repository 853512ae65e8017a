import { useStore } from 'zustand';

import { showToast } from '@/hooks/core/toast';
import { useBusyState } from '@/hooks/core/useBusyState';
import { requestSync } from '@/services/account/backgroundSync';
import { syncState } from '@/services/account/syncState';
import { sessionState } from '@/store/sessionState';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** The pull-to-refresh props of a list. Null unless an account is signed in. */
export function usePullToSync(): RefreshProps | null {
  const isSignedIn = useStore(sessionState, ({ session }) => Boolean(session?.token));
  const [refreshing, runWhileBusy] = useBusyState();

  async function handleRefresh(): Promise<void> {
    await runWhileBusy(requestSync);
    const { message } = syncState.getState().status;
    if (message !== null) showToast(message);
  }

  return isSignedIn ? { refreshing, onRefresh: handleRefresh } : null;
}
