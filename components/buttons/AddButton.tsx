import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

import { Touchable } from './Touchable';

export const ADD_BUTTON_SIZE = 56;

interface AddButtonProps {
  label: string;
  onPress: () => unknown;
}

/** The round floating button. Render it after a CardList, which leaves room for it. */
export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().button}>
      <Icon name="add" size={28} tone="onFill" />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.accentFill,
    boxShadow: palette.shadow,
  },
}));
