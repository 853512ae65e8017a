import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, space } from '@/styles/tokens';

/** Holds a Banner between the header and the scrolling content, so that it is always in view. */
export function PinnedNotice({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.notice} aria-live="polite">
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...contentColumn, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
