import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/theme';
import type { PillColor } from '@/styles/palettes';
import { radius, space } from '@/styles/tokens';

import { AppText } from './AppText';

export interface StatusPillProps {
  label: string;
  color: PillColor;
}

export const StatusPill = memo(function StatusPill({
  label,
  color,
}: StatusPillProps): ReactElement {
  const { text, fill } = usePalette().pills[color];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <AppText variant="pill" style={{ color: text }}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, paddingHorizontal: space.md, paddingVertical: space.xs },
});
