import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/form/TextField';

/** Marked as the user name, which is what password managers pair with a password. */
export function EmailField(fieldProps: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
