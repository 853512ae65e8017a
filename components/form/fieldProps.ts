import type { TextInputProps } from 'react-native';

import type { FieldBinding } from '@/hooks/core/useFormState';
import type { Day } from '@/models/fields';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface ChoiceFieldProps<Value extends string> extends FieldBinding<Value> {
  label: string;
  hint?: string;
  options: readonly Option<Value>[];
}

export interface FieldInputProps extends TextInputProps, Pick<FieldBinding<string>, 'inputRef'> {
  value: string;
  onChangeText: (text: string) => void;
}

export interface DayFieldProps extends FieldBinding<Day | null> {
  label: string;
  hint?: string;
  /** Hides the button that clears the date. */
  isRequired?: boolean;
}
