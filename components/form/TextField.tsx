import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, type TextInputProps } from 'react-native';

import { usePalette } from '@/context/theme';
import { useAction } from '@/hooks/core/useAction';
import type { FieldBinding } from '@/hooks/core/useFormState';

import { FieldFrame, useFieldStyles } from './FieldFrame';
import { FieldInput } from './FieldInput';

export interface TextFieldProps
  extends FieldBinding<string>, Omit<TextInputProps, 'value' | 'onChange' | 'style'> {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  /** Runs on the return key of a form's last field. */
  onSubmit?: () => unknown;
  /** Shown inside the box, before or after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const TextField = memo(function TextField({
  label,
  hideLabel,
  hint,
  error,
  onChange,
  inputRef,
  onNext,
  onSubmit,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const handleReturnKey = useAction(onNext ?? onSubmit);
  const returnKeyProps: TextInputProps | undefined = (onNext ?? onSubmit) && {
    enterKeyHint: onNext ? 'next' : 'done',
    onSubmitEditing: handleReturnKey,
    submitBehavior: 'submit',
    // react-native-web ignores submitBehavior, and submits a multiline input only with this set.
    blurOnSubmit: inputProps.multiline === true,
  };

  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      error={error}
      hint={hint}
      isFocused={isFocused}
    >
      {leading}
      <FieldInput
        inputRef={inputRef}
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={error ?? hint}
        autoComplete="off"
        placeholderTextColor={palette.muted}
        {...returnKeyProps}
        {...inputProps}
        onChangeText={onChange}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          fieldStyles.input,
          styles.input,
          inputProps.multiline && styles.multiline,
          inputProps.multiline && !onNext && styles.paragraph,
        ]}
      />
      {trailing}
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  // The frame draws the focus ring.
  input: { outlineStyle: 'solid', outlineWidth: 0 },
  paragraph: { minHeight: 72 },
  multiline: {
    maxHeight: 180,
    textAlignVertical: 'top',
    // Native multiline inputs grow with their text; a textarea needs this.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
