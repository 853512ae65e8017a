import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { Touchable } from '@/components/buttons/Touchable';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createStylesHook, usePalette } from '@/context/theme';
import { useImmediateValue } from '@/hooks/core/useImmediateValue';
import { radius } from '@/styles/tokens';

import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { ChoiceFieldProps } from './fieldProps';

function getSelectedLabel<Value extends string>(field: ChoiceFieldProps<Value>): string {
  return field.options.find((option) => option.value === field.value)?.label ?? '';
}

function SelectedLabel({ text }: { text: string }): ReactElement {
  return (
    <>
      <AppText numberOfLines={1} fill>
        {text}
      </AppText>
      <Icon name="expand-more" size={20} tone="muted" />
    </>
  );
}

function OptionPicker<Value extends string>(
  props: ChoiceFieldProps<Value> & { style?: StyleProp<TextStyle> },
): ReactElement {
  const [selectedValue, selectValue] = useImmediateValue(props.value, props.onChange);
  return (
    <Picker
      accessibilityLabel={props.label}
      prompt={props.label}
      selectedValue={selectedValue}
      onValueChange={selectValue}
      itemStyle={{ color: usePalette().text }}
      style={props.style}
    >
      {props.options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

/** The wheel reports every row that it stops on, so only the button calls `onChange`. */
function IosSelect<Value extends string>(field: ChoiceFieldProps<Value>): ReactElement {
  const [wheelValue, setWheelValue] = useState<Value | null>(null);

  function chooseValue(value: Value): void {
    setWheelValue(null);
    if (value !== field.value) field.onChange(value);
  }

  return (
    <>
      <Touchable
        aria-label={field.label}
        aria-valuetext={getSelectedLabel(field)}
        onPress={() => setWheelValue(field.value)}
        style={useFieldStyles().trigger}
      >
        <SelectedLabel text={getSelectedLabel(field)} />
      </Touchable>
      {wheelValue !== null && (
        <BottomSheet
          title={field.label}
          onClose={() => setWheelValue(null)}
          footer={<AppButton label="Choose" onPress={() => chooseValue(wheelValue)} />}
        >
          <OptionPicker {...field} value={wheelValue} onChange={setWheelValue} />
        </BottomSheet>
      )}
    </>
  );
}

/**
 * The native spinner takes the touches, but our own label covers it: its fixed padding and arrow
 * leave no room for text in a narrow column.
 */
function AndroidSelect<Value extends string>(field: ChoiceFieldProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.spinnerFrame}>
      <OptionPicker {...field} style={StyleSheet.absoluteFill} />
      <View aria-hidden style={[useFieldStyles().trigger, styles.spinnerCover]}>
        <SelectedLabel text={getSelectedLabel(field)} />
      </View>
    </View>
  );
}

/** The platform's picker: a wheel in a sheet on iOS, and a list in a dialog on Android. */
export function SelectField<Value extends string>(field: ChoiceFieldProps<Value>): ReactElement {
  return (
    <FieldFrame label={field.label} error={field.error} hint={field.hint}>
      {Platform.OS === 'ios' ? <IosSelect {...field} /> : <AndroidSelect {...field} />}
    </FieldFrame>
  );
}

const useStyles = createStylesHook((palette) => ({
  spinnerFrame: { flex: 1, flexDirection: 'row', overflow: 'hidden', borderRadius: radius.control },
  spinnerCover: { backgroundColor: palette.field, pointerEvents: 'none' },
}));
