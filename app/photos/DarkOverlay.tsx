import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';

import { Overlay } from '@/components/dialogs/Overlay';
import { Screen } from '@/components/layout/Screen';
import { PaletteContext } from '@/context/theme';
import { useIsScreenFocused } from '@/hooks/core/useIsScreenFocused';
import { darkPalette } from '@/styles/palettes';

type DarkOverlayProps = ComponentProps<typeof Screen> & { onBack: () => void };

/** A full-window screen that is dark in both themes, for looking at a picture. */
export function DarkOverlay(screenProps: DarkOverlayProps): ReactElement | null {
  if (!useIsScreenFocused()) return null;
  return (
    <Overlay label={screenProps.title} onRequestClose={screenProps.onBack}>
      <PaletteContext value={darkPalette}>
        <StatusBar style="light" />
        <Screen {...screenProps} />
      </PaletteContext>
    </Overlay>
  );
}
