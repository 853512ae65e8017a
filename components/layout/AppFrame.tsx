import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useColorScheme } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/dialogs/DialogProvider';
import { MenuProvider } from '@/components/dialogs/MenuProvider';
import { OverlayHost } from '@/components/dialogs/Overlay';
import { ToastHost } from '@/components/dialogs/ToastHost';
import { PaletteContext } from '@/context/theme';
import { darkPalette, lightPalette } from '@/styles/palettes';

/**
 * The theme, keyboard avoidance, safe area and overlays that every screen shares. The safe area
 * is measured inside the keyboard-avoiding view, so its bottom inset is zero above a keyboard.
 */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  return (
    <PaletteContext value={palette}>
      <StatusBar style="auto" />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: palette.card }]}
      >
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <SafeAreaView edges={['left', 'right']} style={styles.fill}>
            <DialogProvider>
              <MenuProvider>
                <OverlayHost topLayer={<ToastHost />}>{children}</OverlayHost>
              </MenuProvider>
            </DialogProvider>
          </SafeAreaView>
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
