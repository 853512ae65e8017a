import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createStylesHook, usePalette } from '@/context/theme';
import { CONTROL_HEIGHT, radius, space } from '@/styles/tokens';

import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onFill',
  secondary: 'text',
  tinted: 'accent',
  danger: 'onFill',
  link: 'accent',
  dangerLink: 'danger',
} as const;

export interface AppButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner, for work that can take a noticeable time. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
  style,
}: AppButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="strong" tone={tone} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.accentFill },
  secondary: { backgroundColor: palette.divider },
  tinted: { backgroundColor: palette.tint },
  danger: { backgroundColor: palette.danger },
  link: {},
  dangerLink: {},
}));
