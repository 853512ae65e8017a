import { useRef, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import { useImmediateValue } from '@/hooks/core/useImmediateValue';
import { MAX_FONT_SCALE } from '@/styles/tokens';

import type { FieldInputProps } from './fieldProps';

export function FieldInput({
  value,
  onChangeText,
  inputRef,
  selectTextOnFocus,
  onFocus,
  ...inputProps
}: FieldInputProps): ReactElement {
  const textInputRef = useRef<TextInput>(null);
  const [text, changeText] = useImmediateValue(value, onChangeText);
  return (
    <TextInput
      ref={(input) => {
        textInputRef.current = input;
        inputRef?.(input);
      }}
      // An iOS number pad has no return key, and gets a button above it only with a hint.
      enterKeyHint={inputProps.multiline ? undefined : 'done'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      value={text}
      onChangeText={changeText}
      onFocus={(event) => {
        // TextInput's own selectTextOnFocus selects again at Android's next layout, so that the
        // second digit replaces the first. On iOS it ignores autoFocus.
        if (selectTextOnFocus) textInputRef.current?.setSelection(0, text.length);
        onFocus?.(event);
      }}
    />
  );
}
