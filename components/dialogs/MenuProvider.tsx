import { ActionSheetProvider, type ActionSheetProviderRef } from '@expo/react-native-action-sheet';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { MenuContext, type PickMenuItem } from '@/context/menu';
import { usePalette } from '@/context/theme';
import { typography } from '@/styles/tokens';

/**
 * ActionSheetProvider is a sibling of `children`. On Android its wrapper view is flattened except
 * while a sheet is open, so as their parent it would detach and reattach every native screen.
 */
export function MenuProvider({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const actionSheet = useRef<ActionSheetProviderRef>(null);
  const [isAndroidSheetOpen, setIsAndroidSheetOpen] = useState(false);

  const pickMenuItem = useCallback<PickMenuItem>(
    (title, items) =>
      new Promise((resolve) => {
        const options = {
          title,
          options: [...items.map((item) => item.label), 'Cancel'],
          cancelButtonIndex: items.length,
          destructiveButtonIndex: items.flatMap((item, index) => (item.destructive ? [index] : [])),
          // The remaining options style the Android sheet. iOS shows the system's own.
          destructiveColor: palette.danger,
          textStyle: { ...typography.body, color: palette.text },
          titleTextStyle: { ...typography.label, color: palette.muted },
          containerStyle: {
            backgroundColor: palette.card,
            maxHeight: '90%' as const,
            paddingBottom: initialWindowMetrics?.insets.bottom,
          },
        };
        setIsAndroidSheetOpen(Platform.OS === 'android');
        actionSheet.current?.showActionSheetWithOptions(options, (index = items.length) => {
          setIsAndroidSheetOpen(false);
          resolve(items[index]);
        });
      }),
    [palette],
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill} collapsable={false} aria-hidden={isAndroidSheetOpen}>
        <MenuContext value={pickMenuItem}>{children}</MenuContext>
      </View>
      <View
        style={[StyleSheet.absoluteFill, !isAndroidSheetOpen && styles.passThrough]}
        collapsable={false}
      >
        <ActionSheetProvider ref={actionSheet}>
          <View />
        </ActionSheetProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, passThrough: { pointerEvents: 'none' } });
