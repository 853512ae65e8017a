import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  /** The button that does it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={40} />
      </View>
      <AppText variant="section" align="center" role="heading">
        {title}
      </AppText>
      <AppText tone="muted" align="center">
        {message}
      </AppText>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 380,
    gap: space.sm,
    padding: space.xxl,
  },
  iconCircle: {
    backgroundColor: palette.tint,
    borderRadius: radius.pill,
    padding: space.xl,
    marginBottom: space.sm,
  },
  action: { marginTop: space.md, minWidth: 180, maxWidth: '100%', gap: space.sm },
}));
