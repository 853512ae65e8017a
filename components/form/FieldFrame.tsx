import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/context/theme';
import { CONTROL_HEIGHT, radius, space, typography } from '@/styles/tokens';

interface FieldFrameProps {
  /** Omitted when a placeholder or a neighbor already labels the field visually. */
  label?: string;
  error?: string;
  hint?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, outlined box and message that every field shares. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.frame}>
      {label !== undefined && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        {children}
      </View>
      {error !== undefined && (
        <AppText variant="detail" tone="danger" role="alert">
          {error}
        </AppText>
      )}
      {hint !== undefined && error === undefined && (
        <AppText variant="detail" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export const useFieldStyles = createStylesHook((palette) => ({
  frame: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.field,
  },
  focusedBox: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalidBox: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: space.md,
    color: palette.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  /** A tappable value that opens a picker. */
  trigger: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT - 2,
    gap: space.sm,
    paddingHorizontal: space.md,
  },
}));
