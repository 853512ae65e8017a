import { useState, type ReactElement } from 'react';

import { AppButton } from '@/components/buttons/AppButton';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import type { NumberKind } from '@/rules/typedNumber';
import { parseNumberText } from '@/services/numberText';

import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends TextFieldProps {
  kind: NumberKind;
}

/** Holds text, not a number, so that "12," can be typed. It shows its own parse error on blur. */
export function NumberField({ kind, ...fieldProps }: NumberFieldProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const result = parseNumberText(fieldProps.value, kind);
  const failure = result.ok || result.reason === 'empty' ? undefined : result;
  const isAmbiguous = failure?.reason === 'ambiguous';

  return (
    <Column gap="xs">
      <TextField
        inputMode="decimal"
        selectTextOnFocus
        {...fieldProps}
        error={fieldProps.error ?? (isAmbiguous || !isTyping ? failure?.message : undefined)}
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
}
