import { useState, type ReactElement } from 'react';

import { AppButton } from '@/components/buttons/AppButton';
import { TextField } from '@/components/form/TextField';
import {
  useResendResetCode,
  useResetCodeForm,
  useResetPasswordForm,
} from '@/hooks/account/useSignInForms';
import { RESET_CODE_LIFETIME_MINUTES } from '@/models/account';

import { AccountFormScreen } from './AccountFormScreen';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

function RequestCodeStep({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const form = useResetCodeForm(onSent);
  return (
    <AccountFormScreen
      title="Forgot password"
      introduction="We'll e-mail you a code, so that you can choose a new password."
      form={form}
      submitLabel="Send code"
    >
      <EmailField autoFocus onSubmit={form.submitRequest} {...form.bindField('email')} />
    </AccountFormScreen>
  );
}

interface NewPasswordStepProps {
  email: string;
  onChangeEmail: () => void;
}

function NewPasswordStep({ email, onChangeEmail }: NewPasswordStepProps): ReactElement {
  const form = useResetPasswordForm(email);
  const resendCode = useResendResetCode(email);
  return (
    <AccountFormScreen
      title="Forgot password"
      introduction={`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
      form={form}
      submitLabel="Set new password"
      links={
        <>
          <AppButton label="Send a new code" variant="link" onPress={resendCode} />
          <AppButton label="Use another address" variant="link" onPress={onChangeEmail} />
        </>
      }
    >
      <TextField
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.bindField('code', 'newPassword')}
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

export function ForgotPasswordScreen(): ReactElement {
  const [email, setEmail] = useState<string | null>(null);
  if (email === null) return <RequestCodeStep onSent={setEmail} />;
  return <NewPasswordStep email={email} onChangeEmail={() => setEmail(null)} />;
}
