import * as z from 'zod/mini';

import { useDialog } from '@/context/dialog';
import { showToast } from '@/hooks/core/toast';
import { useBusyState } from '@/hooks/core/useBusyState';
import { loginRequestSchema } from '@/models/account';
import { closeAndRemoveAccount, moveCopyToGuest } from '@/services/account/accountCopies';
import { deleteServerAccount } from '@/services/account/authentication';

import { useAccountForm, type AccountForm } from './useAccountForm';
import { useSession } from './useSession';

const deletionSchema = z.extend(loginRequestSchema, { keepWork: z.boolean() });

type DeleteAccountForm = AccountForm<z.infer<typeof deletionSchema>> & { isDeleting: boolean };

/** Reports by toast, because the form is unmounted together with the account's screens. */
async function closeDeletedAccount(accountId: string, keepWork: boolean): Promise<void> {
  try {
    await (keepWork ? moveCopyToGuest(accountId) : closeAndRemoveAccount(accountId, 'all'));
    showToast('Account deleted');
  } catch {
    showToast('Account deleted. Its work is still on this device, as a kept copy.');
  }
}

export function useDeleteAccountForm(): DeleteAccountForm {
  const { account, store } = useSession();
  const dialog = useDialog();
  const [isDeleting, runWhileDeleting] = useBusyState();

  const initialValues = { email: account?.email ?? '', password: '', keepWork: true };
  const form = useAccountForm(initialValues, deletionSchema, async (client, values) => {
    const { keepWork } = values;
    const isConfirmed = await dialog.askConfirmation({
      title: 'Delete your account?',
      message: keepWork
        ? "Your work will be on this device only, with no backup. This can't be undone."
        : "All your jobs, estimates, tools and photos are deleted with it. This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runWhileDeleting(async () => {
      await deleteServerAccount(store, client, values);
      await closeDeletedAccount(store.id, keepWork);
    });
  });

  return { ...form, isDeleting };
}
