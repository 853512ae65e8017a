import { useId, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAction } from '@/hooks/core/useAction';
import { MIN_TARGET_SIZE } from '@/styles/tokens';

import { acceptTap } from './doubleTap';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** May be async: see `useAction`. */
  onPress: () => unknown;
  /** For a button that stays on, such as a filter chip. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// ARIA calls a toggled button "pressed"; iOS and Android call it "selected".
const SELECTED_PROP = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** The base of every tappable control: thumb-sized, with feedback, and safe to tap twice. */
export function Touchable({
  onPress,
  isSelected,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const runAction = useAction(onPress);
  const id = useId();

  function handlePress(event?: GestureResponderEvent): void {
    if (!event || acceptTap(id, event.nativeEvent)) runAction();
  }

  // react-native-web presses only buttons on Space, not switches, checkboxes or radios.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) runAction();
  }
  const needsSpaceHandler = Platform.OS === 'web' && 'aria-checked' in pressableProps;

  return (
    <Pressable
      role="button"
      {...{ [SELECTED_PROP]: isSelected }}
      {...(needsSpaceHandler && { onKeyDown: handleKeyDown })}
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  dimmed: { opacity: 0.55 },
});
