import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { createStylesHook } from '@/context/theme';
import type { Tone } from '@/styles/palettes';
import { MAX_FONT_SCALE, typography, type TextVariant } from '@/styles/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Takes the free width of its row. */
  fill?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  align,
  fill,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        styles[tone],
        align && styles[align],
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  ...typography,
  base: { minWidth: 0, maxWidth: '100%' },
  text: { color: palette.text },
  muted: { color: palette.muted },
  accent: { color: palette.accent },
  danger: { color: palette.danger },
  onFill: { color: palette.onFill },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  fill: { flex: 1 },
}));
