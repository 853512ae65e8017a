import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/context/theme';
import { getDeviceLocale } from '@/device/locale';
import { convertToDate, convertToDay, getToday } from '@/utils/days';

import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { DayFieldProps } from './fieldProps';

export function DayField({
  label,
  hint,
  isRequired,
  value,
  onChange,
  error,
}: DayFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  // The iOS calendar reports no event for its initial date, so the sheet confirms a selection.
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const valueText = value === null ? 'Choose' : getDeviceLocale().formatDay(value);

  function selectDate(date: Date): void {
    setSheetDate(null);
    onChange(convertToDay(date));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = convertToDate(value ?? getToday());
    if (Platform.OS === 'ios') setSheetDate(initialDate);
    else
      DateTimePickerAndroid.open({
        value: initialDate,
        onValueChange: (_event, date) => selectDate(date),
      });
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={fieldStyles.trigger}
      >
        <AppText tone={value === null ? 'muted' : 'text'} fill>
          {valueText}
        </AppText>
        {(value === null || isRequired) && <Icon name="event" size={20} />}
      </Touchable>
      {value !== null && !isRequired && (
        <IconButton
          icon="close"
          tone="muted"
          label={`Clear ${label}`}
          onPress={() => onChange(null)}
        />
      )}
      {sheetDate && (
        <BottomSheet
          title={label}
          onClose={() => setSheetDate(null)}
          footer={<AppButton label="Set date" onPress={() => selectDate(sheetDate)} />}
        >
          <ScrollArea>
            <DateTimePicker
              display="inline"
              accentColor={palette.accent}
              value={sheetDate}
              onValueChange={(_event, date) => setSheetDate(date)}
              style={styles.calendar}
            />
          </ScrollArea>
        </BottomSheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
