import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { Touchable } from '@/components/buttons/Touchable';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { ChoiceFieldProps } from './fieldProps';

/** The platform's picker: a drop-down on Android and in browsers, a wheel in a sheet on iOS. */
export function SelectField<Value extends string>({
  label,
  hint,
  options,
  value,
  onChange,
  error,
}: ChoiceFieldProps<Value>): ReactElement {
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const usesSheet = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label;

  const picker = (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(nextValue) => onChange(nextValue)}
      dropdownIconColor={palette.muted}
      itemStyle={{ color: palette.text }}
      style={!usesSheet && [fieldStyles.input, styles.dropDown, { backgroundColor: palette.field }]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      {usesSheet ? (
        <Touchable
          aria-label={label}
          aria-valuetext={selectedLabel}
          style={fieldStyles.trigger}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetOpen(true);
          }}
        >
          <AppText fill>{selectedLabel}</AppText>
          <Icon name="expand-more" size={20} tone="muted" />
        </Touchable>
      ) : (
        picker
      )}
      {isSheetOpen && (
        <BottomSheet
          title={label}
          onClose={() => setIsSheetOpen(false)}
          footer={<AppButton label="Choose" onPress={() => setIsSheetOpen(false)} />}
        >
          {picker}
        </BottomSheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  dropDown: {
    borderWidth: 0,
    borderRadius: radius.control,
    marginHorizontal: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 0,
  },
});
