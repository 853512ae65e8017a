import { useStore } from 'zustand';

import { useDialog } from '@/context/dialog';
import {
  countUnsyncedWorkOfCopy,
  openAccount,
  removeKeptCopy,
} from '@/services/account/accountCopies';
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
    const unsynced = await countUnsyncedWorkOfCopy(id);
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
