import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the control, so that a gloved thumb can hit it. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column fill>
        <AppText>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="detail" tone="muted">
            {hint}
          </AppText>
        )}
      </Column>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: palette.outline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: palette.accentFill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: palette.card },
}));
