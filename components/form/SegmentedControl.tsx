import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

import type { ChoiceFieldProps } from './fieldProps';

/** Two or three choices, one tap each. `label` names the group for screen readers only. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const styles = useStyles();
  // Equal widths, but a label that is wider than its share wraps to a row of its own.
  const minWidth = `${99 / options.length}%` as const;
  return (
    <View role="group" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            isSelected={isSelected}
            onPress={() => (isSelected ? undefined : onChange(option.value))}
            style={[styles.segment, { minWidth }, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant={isSelected ? 'strong' : 'body'}
              tone={isSelected ? 'accent' : 'text'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: palette.pills.grey.fill,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedSegment: { backgroundColor: palette.card, borderColor: palette.accent },
}));
