import type { ReactElement } from 'react';

import { createStylesHook } from '@/context/theme';
import { radius } from '@/styles/tokens';

import { AppButton, type AppButtonProps } from './AppButton';

/** The dashed button that adds an item to the list above it. */
export function AddTile({ style, ...buttonProps }: Omit<AppButtonProps, 'variant'>): ReactElement {
  return <AppButton icon="add" {...buttonProps} variant="link" style={[useStyles().tile, style]} />;
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    minHeight: 52,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.accent,
    backgroundColor: palette.tint,
  },
}));
