import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { FieldInputProps } from './fieldProps';

export function FieldInput({
  inputRef,
  selectTextOnFocus,
  onFocus,
  ...inputProps
}: FieldInputProps): ReactElement {
  return (
    <TextInput
      ref={inputRef}
      {...inputProps}
      onFocus={(event) => {
        // react-native-web selects after a timeout, by when a first digit may have been typed.
        if (selectTextOnFocus) (event.target as unknown as HTMLInputElement).select();
        onFocus?.(event);
      }}
    />
  );
}
