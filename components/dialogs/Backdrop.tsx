import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/theme';
import { hideToast } from '@/hooks/core/toast';

/** Not a Pressable: it must not take focus, and every overlay also has a close button. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  useEffect(hideToast, []);
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().backdrop }]}
    />
  );
}
