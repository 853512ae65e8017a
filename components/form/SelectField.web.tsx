import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';

import { createStylesHook } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { ChoiceFieldProps } from './fieldProps';

export function SelectField<Value extends string>(props: ChoiceFieldProps<Value>): ReactElement {
  const { label, hint, options, value, onChange, error } = props;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Picker
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(nextValue) => onChange(nextValue)}
        style={[useFieldStyles().input, useStyles().dropDown]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </FieldFrame>
  );
}

const useStyles = createStylesHook((palette) => ({
  dropDown: {
    borderWidth: 0,
    borderRadius: radius.control,
    marginHorizontal: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 0,
    backgroundColor: palette.field,
  },
}));
