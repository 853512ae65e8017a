import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/styles/palettes';

import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
