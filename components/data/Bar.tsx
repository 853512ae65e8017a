import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

export interface BarProps {
  /** The filled part of the width, from 0 to 100. */
  percent: number;
}

/** Decorative: show the value as text beside it. */
export function Bar({ percent }: BarProps): ReactElement {
  const styles = useBarStyles();
  return (
    <View style={styles.track}>
      <View testID="bar" style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

export const useBarStyles = createStylesHook((palette) => ({
  track: {
    marginVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.tint,
  },
  fill: { height: space.md, borderRadius: radius.pill, backgroundColor: palette.accentFill },
}));
