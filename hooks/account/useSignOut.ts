import { useDialog, type DialogRequest } from '@/context/dialog';
import { showToast } from '@/hooks/core/toast';
import { useBusyState } from '@/hooks/core/useBusyState';
import { closeAccount, closeAndRemoveAccount } from '@/services/account/accountCopies';
import { prepareSignOut, revokeToken } from '@/services/account/authentication';
import { syncState } from '@/services/account/syncState';
import type { WorkCounts } from '@/services/sync/workCounts';
import { describeError } from '@/utils/errors';

import { useHttpClient, useSession } from './useSession';

function describeBackup(unsynced: WorkCounts): string {
  if (unsynced.total > 0) {
    return `Not backed up yet: ${unsynced.description}. Removing the copy loses these changes.`;
  }
  const { phase, lastSyncedAt } = syncState.getState().status;
  return phase === 'idle' && lastSyncedAt !== null
    ? 'All your work is backed up.'
    : "Nothing has changed since the last sync, but your backup can't be checked right now.";
}

function createSignOutQuestion(unsynced: WorkCounts): DialogRequest<'keep' | 'remove'> {
  return {
    title: 'Keep a copy on this device?',
    message: `${describeBackup(unsynced)}\n\nAnyone who uses this device can open a kept copy.`,
    choices: [
      { value: 'keep', label: 'Keep a copy' },
      { value: 'remove', label: 'Remove from this device', variant: 'danger' },
    ],
  };
}

export function useSignOut(): { isPreparing: boolean; signOut: () => Promise<void> } {
  const { store, token } = useSession();
  const client = useHttpClient();
  const dialog = useDialog();
  const [isPreparing, runWhilePreparing] = useBusyState();

  async function signOut(): Promise<void> {
    const unsynced = await runWhilePreparing(() => prepareSignOut(store));
    const choice = await dialog.askChoice(createSignOutQuestion(unsynced));
    if (choice === null) return;
    try {
      if (choice === 'keep') await closeAccount();
      else await closeAndRemoveAccount(store.id, unsynced);
    } catch (error) {
      // A toast, because `dialog` is unmounted together with the account's screens.
      showToast(describeError(error));
    }
    if (token !== null) revokeToken(client);
  }

  return { isPreparing, signOut };
}
