import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { MIN_PASSWORD_LENGTH } from '@/models/account';

interface PasswordFieldProps extends TextFieldProps {
  /** Lets a password manager suggest a password instead of filling one in. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...fieldProps }: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          label={`${isVisible ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          tone="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
