import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { useChangePasswordForm } from '@/hooks/account/useChangePasswordForm';

import { AccountFormScreen } from './AccountFormScreen';
import { PasswordField } from './PasswordField';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const form = useChangePasswordForm(() => {
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <AccountFormScreen
      title="Change password"
      introduction="You stay signed in here. Your other devices will ask for the new password."
      form={form}
    >
      <PasswordField
        label="Current password"
        autoFocus
        {...form.bindField('currentPassword', 'newPassword')}
      />
      <PasswordField
        label="New password"
        isNew
        onSubmit={form.submitRequest}
        {...form.bindField('newPassword')}
      />
    </AccountFormScreen>
  );
}
