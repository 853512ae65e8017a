import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { space } from '@/styles/tokens';

import { Touchable } from './Touchable';

interface TextButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

/** A small, borderless action that lines up with the edge of the content beside it. */
export function TextButton({ icon, label, onPress }: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={18} />
      <AppText variant="label" tone="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
});
