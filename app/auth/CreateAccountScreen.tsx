import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { AppButton } from '@/components/buttons/AppButton';
import { useCreateAccountForm } from '@/hooks/account/useSignInForms';

import { AccountFormScreen } from './AccountFormScreen';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

export function CreateAccountScreen({ navigation }: ScreenProps<'CreateAccount'>): ReactElement {
  const form = useCreateAccountForm();
  return (
    <AccountFormScreen
      title="Create account"
      introduction="A free account backs up your work and keeps it the same on your phone and tablet."
      form={form}
      links={
        <AppButton
          label="I already have an account"
          variant="link"
          onPress={() => navigation.replace('SignIn')}
        />
      }
    >
      <EmailField autoFocus {...form.bindField('email', 'password')} />
      <PasswordField
        label="Password"
        isNew
        onSubmit={form.submitRequest}
        {...form.bindField('password')}
      />
    </AccountFormScreen>
  );
}
