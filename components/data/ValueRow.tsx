import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { space } from '@/styles/tokens';

const TEXT_PROPS = {
  minor: {
    label: { variant: 'detail', tone: 'muted' },
    value: { variant: 'detail', tone: 'muted' },
  },
  normal: { label: { tone: 'muted' }, value: {} },
  total: { label: { variant: 'cardTitle' }, value: { variant: 'section', tone: 'accent' } },
} as const;

interface ValueRowProps {
  label: string;
  value: string;
  emphasis?: keyof typeof TEXT_PROPS;
  /** Identifies the value's text. */
  testID?: string;
}

/** A label on the left and its value on the right, announced as one item. */
export const ValueRow = memo(function ValueRow({
  label,
  value,
  emphasis = 'normal',
  testID,
}: ValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText {...TEXT_PROPS[emphasis].label}>{label}</AppText>
      <AppText {...TEXT_PROPS[emphasis].value} align="right" testID={testID} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  value: { flexGrow: 1 },
});
