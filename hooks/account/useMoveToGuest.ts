import { useDialog } from '@/context/dialog';
import { showErrorToast, showToast } from '@/hooks/core/toast';
import { moveCopyToGuest } from '@/services/account/accountCopies';
import type { Account } from '@/store/sessionState';

/** Asks, then moves an account's local work into the guest store. */
export function useMoveToGuest(): (account: Account) => Promise<void> {
  const dialog = useDialog();
  return async ({ id, email }) => {
    const isConfirmed = await dialog.askConfirmation({
      title: 'Move to guest work?',
      message: `Use this if the account ${email} no longer exists. Its copy joins the guest work on this device, which you can upload to any account.\n\nPhotos and changes that never reached this device are not included.`,
      confirmLabel: 'Move',
    });
    if (!isConfirmed) return;
    // Toasts, because `dialog` is unmounted when the session changes.
    await moveCopyToGuest(id).then(() => showToast('Moved to guest work'), showErrorToast);
  };
}
