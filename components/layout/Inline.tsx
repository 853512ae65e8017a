import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { getCachedStyle } from '@/styles/cachedStyle';
import { space } from '@/styles/tokens';

interface InlineProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  children: ReactNode;
}

/** Lays `children` out in a row. */
export function Inline({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  children,
}: InlineProps): ReactElement {
  const style = getCachedStyle({
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: space[gap],
  });
  return <View style={style}>{children}</View>;
}
