import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Inline } from '@/components/layout/Inline';
import { createStylesHook } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

const ICONS = { info: 'info-outline', warning: 'warning-amber', error: 'error-outline' } as const;

interface BannerProps {
  kind?: keyof typeof ICONS;
  message: string;
  /** Buttons shown under the message. */
  children?: ReactNode;
}

export function Banner({ kind = 'info', message, children }: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={kind === 'error' ? 'alert' : undefined} style={[styles.banner, styles[kind]]}>
      <Inline align="flex-start">
        <Icon name={ICONS[kind]} size={20} tone="text" />
        <AppText variant="detail" fill>
          {message}
        </AppText>
      </Inline>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  banner: { borderRadius: radius.card, padding: space.md, gap: space.sm },
  info: { backgroundColor: palette.tint },
  warning: { backgroundColor: palette.pills.amber.fill },
  error: { backgroundColor: palette.pills.red.fill },
}));
