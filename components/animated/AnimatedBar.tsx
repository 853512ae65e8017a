import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useBarStyles, type BarProps } from '@/components/data/Bar';

/** A Bar that animates to each new `percent`. It mounts at rest, so it can replace a static one. */
export function AnimatedBar({ percent }: BarProps): ReactElement {
  const styles = useBarStyles();
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View style={styles.track}>
      <Animated.View testID="animated-bar" style={[styles.fill, widthStyle]} />
    </View>
  );
}
