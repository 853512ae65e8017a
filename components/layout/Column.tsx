import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getCachedStyle } from '@/styles/cachedStyle';
import { space } from '@/styles/tokens';

interface ColumnProps {
  gap?: keyof typeof space;
  /** Takes the free space of its parent. */
  fill?: boolean;
  children: ReactNode;
}

export function Column({ gap, fill, children }: ColumnProps): ReactElement {
  const style = getCachedStyle({ gap: gap && space[gap], flex: fill ? 1 : undefined });
  return <View style={style}>{children}</View>;
}
