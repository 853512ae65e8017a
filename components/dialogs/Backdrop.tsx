import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/theme';

/** Not a Pressable: it must not take focus, and every overlay also has a close button. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().backdrop }]}
    />
  );
}
