import { showToast } from '@/hooks/core/toast';
import { changePasswordRequestSchema, type ChangePasswordRequest } from '@/models/account';
import { changePassword } from '@/services/api/accountApi';

import { useAccountForm, type AccountForm } from './useAccountForm';

export function useChangePasswordForm(onChanged: () => void): AccountForm<ChangePasswordRequest> {
  const initialValues = { currentPassword: '', newPassword: '' };
  return useAccountForm(initialValues, changePasswordRequestSchema, async (client, request) => {
    await changePassword(client, request);
    showToast('Password changed');
    onChanged();
  });
}
