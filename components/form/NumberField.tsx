import { memo, useState, type ReactElement } from 'react';

import { AppButton } from '@/components/buttons/AppButton';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import type { NumberKind } from '@/rules/typedNumber';
import { parseNumberText } from '@/services/numberText';

import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends TextFieldProps {
  kind: NumberKind;
}

/** Holds text, not a number, so that "12," can be typed. It shows its own parse errors. */
export const NumberField = memo(function NumberField({
  kind,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const result = parseNumberText(fieldProps.value, kind);
  const failure = result.ok || result.reason === 'empty' ? undefined : result;
  const isAmbiguous = failure?.reason === 'ambiguous';
  // "1 2" may become "1 250", and a quantity of "0" may become "0.5".
  const mayBecomeValid = failure?.reason === 'not a number' || !/[1-9]/.test(fieldProps.value);

  return (
    <Column gap="xs">
      <TextField
        inputMode="decimal"
        selectTextOnFocus
        {...fieldProps}
        error={fieldProps.error ?? (isTyping && mayBecomeValid ? undefined : failure?.message)}
        onChange={(text) => {
          setIsTyping(true);
          fieldProps.onChange(text);
        }}
        onBlur={(event) => {
          setIsTyping(false);
          fieldProps.onBlur?.(event);
        }}
      />
      {isAmbiguous && (
        <Inline wrap gap="xs">
          {failure.readings.map((reading) => (
            <AppButton
              key={reading}
              variant="tinted"
              label={reading}
              onPress={() => fieldProps.onChange(reading)}
            />
          ))}
        </Inline>
      )}
    </Column>
  );
});
