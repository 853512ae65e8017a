import { useStore } from 'zustand';

import { useDialog, type DialogRequest } from '@/context/dialog';
import { showToast } from '@/hooks/core/toast';
import type { Renumbering } from '@/rules/guestNumbers';
import { postponeGuestUpload, uploadGuestWork } from '@/services/account/guestWork';
import { syncState } from '@/services/account/syncState';
import { describeError } from '@/utils/errors';

import { useHttpClient, useSession } from './useSession';

interface GuestUpload {
  /** Null while there is nothing to ask. */
  offer: DialogRequest<'upload'> | null;
  acceptOffer: () => Promise<void>;
  declineOffer: () => Promise<void>;
}

function describeRenumberings(renumberings: Renumbering[]): string {
  const lines = renumberings.map(({ oldNumber, newNumber }) => `${oldNumber} is now ${newNumber}`);
  return `Your account is already past some estimate numbers, so these drafts have new ones:\n\n${lines.join('\n')}`;
}

/** The offer is part of the stored session, so an interrupted upload is offered again. */
export function useGuestUpload(): GuestUpload {
  const { account, guestWork, store, token } = useSession();
  const isUploading = useStore(syncState, (state) => state.isAddingGuestWork);
  const client = useHttpClient();
  const dialog = useDialog();

  async function acceptOffer(): Promise<void> {
    try {
      const renumberings = await uploadGuestWork(store, client);
      if (renumberings.length === 0) showToast('Guest work added to your account');
      else await dialog.showMessage('Guest work added', describeRenumberings(renumberings));
    } catch (error) {
      await postponeGuestUpload();
      await dialog.showMessage(
        'Your guest work was not uploaded',
        `${describeError(error)} The work is still on this device, and you can upload it from Settings.`,
      );
    }
  }

  async function declineOffer(): Promise<void> {
    await postponeGuestUpload();
    showToast('You can upload it later from Settings');
  }

  const isOffered = account && token !== null && guestWork?.isOfferPending && !isUploading;
  return {
    offer: isOffered
      ? {
          title: 'Upload your guest work?',
          message: `This device has ${guestWork.description} from guest use. Upload to back it all up to ${account.email}. Otherwise it is set aside on this device.`,
          choices: [{ value: 'upload', label: 'Upload' }],
          cancelLabel: 'Not now',
        }
      : null,
    acceptOffer,
    declineOffer,
  };
}
