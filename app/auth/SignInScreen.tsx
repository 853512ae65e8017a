import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { AppButton } from '@/components/buttons/AppButton';
import { useSignInForm } from '@/hooks/account/useSignInForms';

import { AccountFormScreen } from './AccountFormScreen';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const form = useSignInForm();
  const isExpired = route.params?.reason === 'expired';
  return (
    <AccountFormScreen
      title="Sign in"
      introduction={
        isExpired
          ? 'Sign in again to keep syncing. Your work is safe on this device, so you can do this later.'
          : 'Sign in to back up your work and use it on all your devices.'
      }
      form={form}
      links={
        <>
          <AppButton
            label="Forgot password"
            variant="link"
            onPress={() => navigation.navigate('ForgotPassword')}
          />
          {isExpired ? (
            <AppButton label="Not now" variant="secondary" onPress={navigation.goBack} />
          ) : (
            <AppButton
              label="Create account"
              variant="link"
              onPress={() => navigation.replace('CreateAccount')}
            />
          )}
        </>
      }
    >
      {/* An expired token can interrupt typing, which must not continue in this form. */}
      <EmailField autoFocus={!isExpired} {...form.bindField('email', 'password')} />
      <PasswordField
        label="Password"
        onSubmit={form.submitRequest}
        {...form.bindField('password')}
      />
    </AccountFormScreen>
  );
}
