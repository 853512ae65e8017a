import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/theme';
import { contentColumn, space } from '@/styles/tokens';

interface FooterProps {
  bottomInset: number;
  children: ReactNode;
}

/** The pinned bar at the bottom of a screen or sheet. */
export function Footer({ bottomInset, children }: FooterProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.divider },
  content: {
    ...contentColumn,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    gap: space.sm,
  },
}));
