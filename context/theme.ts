import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { lightPalette, type Palette } from '@/styles/palettes';
import { memoizeByIdentity } from '@/utils/memoize';

export const PaletteContext = createContext<Palette>(lightPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook that gives the style sheet for the current palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const getStyles = memoizeByIdentity((palette: Palette) =>
    StyleSheet.create(defineStyles(palette)),
  );
  return function useStyles() {
    return getStyles(usePalette());
  };
}
