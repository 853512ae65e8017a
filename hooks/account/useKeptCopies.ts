import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useDialog } from '@/context/dialog';
import { showErrorToast } from '@/hooks/core/toast';
import { openAccount, removeKeptCopy, runWithKeptCopy } from '@/services/account/accountCopies';
import { countDeviceOnlyWork, countWork } from '@/services/sync/workCounts';
import { sessionState, type KeptCopy } from '@/store/sessionState';

import { useSession } from './useSession';

interface KeptCopies {
  copies: KeptCopy[];
  openCopy: (copy: KeptCopy) => Promise<void>;
  removeCopy: (copy: KeptCopy) => Promise<void>;
}

export function useKeptCopies(): KeptCopies {
  const { keptCopies } = useSession();
  const removingAccountId = useStore(sessionState, (state) => state.removingAccountId);
  const dialog = useDialog();

  async function removeCopy({ id, email }: KeptCopy): Promise<void> {
    const unsynced = await runWithKeptCopy(id, countDeviceOnlyWork);
    const isConfirmed = await dialog.askConfirmation({
      title: 'Remove this copy?',
      message:
        unsynced.total === 0
          ? `The work of ${email} is removed from this device only.`
          : `Not backed up yet: ${unsynced.description}. These changes are lost unless you sign in as ${email} first.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) await removeKeptCopy(id, unsynced);
  }

  return {
    copies: keptCopies.filter((copy) => copy.id !== removingAccountId),
    openCopy: (copy) => openAccount(copy, null),
    removeCopy,
  };
}

/**
 * What `copy` holds, if another account on this device has the same e-mail address. Otherwise null,
 * since counting loads the copy's store.
 */
export function useAmbiguousCopyContents({ id, email }: KeptCopy): string | null {
  const { account, keptCopies } = useSession();
  const isAmbiguous = [account, ...keptCopies].some(
    (other) => other?.email === email && other.id !== id,
  );
  const [contents, setContents] = useState<string | null>(null);

  useEffect(() => {
    if (!isAmbiguous) return;
    runWithKeptCopy(id, countWork).then(
      ({ description }) => setContents(description || 'No work'),
      showErrorToast,
    );
  }, [id, isAmbiguous]);

  return isAmbiguous ? contents : null;
}
