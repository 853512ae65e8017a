import * as z from 'zod/mini';

import { useDialog } from '@/context/dialog';
import { useServices } from '@/context/services';
import { showToast } from '@/hooks/core/toast';
import { useBusyState } from '@/hooks/core/useBusyState';
import { loginRequestSchema } from '@/models/account';
import { deleteAccountAndStore } from '@/services/account/authentication';

import { useAccountForm, type AccountForm } from './useAccountForm';
import { useSession } from './useSession';

const deletionSchema = z.extend(loginRequestSchema, { keepWork: z.boolean() });

type DeleteAccountForm = AccountForm<z.infer<typeof deletionSchema>> & { isDeleting: boolean };

export function useDeleteAccountForm(): DeleteAccountForm {
  const { account, store } = useSession();
  const { apiUrl } = useServices();
  const dialog = useDialog();
  const [isDeleting, runWhileDeleting] = useBusyState();

  const initialValues = { email: account?.email ?? '', password: '', keepWork: true };
  const form = useAccountForm(initialValues, deletionSchema, async (client, values) => {
    const { keepWork, ...credentials } = values;
    const isConfirmed = await dialog.askConfirmation({
      title: 'Delete your account?',
      message: keepWork
        ? "Your work will be on this device only, with no backup. This can't be undone."
        : "All your jobs, estimates, tools and photos are deleted with it. This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runWhileDeleting(() =>
      deleteAccountAndStore(store, client, { apiUrl, credentials, keepWork }),
    );
    showToast('Account deleted');
  });

  return { ...form, isDeleting };
}
