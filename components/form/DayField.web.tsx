import { useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { usePalette } from '@/context/theme';
import { CONTROL_HEIGHT, space, typography } from '@/styles/tokens';

import { FieldFrame } from './FieldFrame';
import type { DayFieldProps } from './fieldProps';

export function DayField({
  label,
  hint,
  isRequired,
  value,
  onChange,
  error,
  inputRef,
}: DayFieldProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useColorScheme();
  const [isFocused, setIsFocused] = useState(false);

  function reportValue(input: HTMLInputElement): void {
    // A partly typed date is reported as '', which `daySchema` rejects, rather than as no date.
    const day = input.value === '' && !input.validity.badInput ? null : input.value;
    if (day !== value) onChange(day);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      <input
        ref={inputRef}
        type="date"
        required={isRequired}
        max="9999-12-31"
        aria-label={label}
        aria-invalid={error !== undefined}
        value={value ?? ''}
        onChange={(event) => reportValue(event.target)}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          reportValue(event.target);
        }}
        style={{
          flex: 1,
          minWidth: 0,
          height: CONTROL_HEIGHT - 2,
          padding: `0 ${space.md}px`,
          border: 'none',
          outline: 'none',
          background: 'none',
          color: palette.text,
          colorScheme,
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
        }}
      />
    </FieldFrame>
  );
}
