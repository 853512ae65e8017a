import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

interface CardProps {
  /** A summary box in the accent's tint. */
  tinted?: boolean;
  children: ReactNode;
}

export function Card({ tinted, children }: CardProps): ReactElement {
  const styles = useCardStyles();
  return <View style={[styles.card, tinted && styles.tinted]}>{children}</View>;
}

export const useCardStyles = createStylesHook((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.divider,
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
  tinted: { backgroundColor: palette.tint, borderColor: palette.tint },
  selected: { backgroundColor: palette.tint, borderColor: palette.accent },
}));
