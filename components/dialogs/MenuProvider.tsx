import { ActionSheetProvider, type ActionSheetProviderRef } from '@expo/react-native-action-sheet';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { MenuContext, type PickMenuItem } from '@/context/menu';
import { usePalette } from '@/context/theme';
import { typography } from '@/styles/tokens';

export function MenuProvider({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const actionSheet = useRef<ActionSheetProviderRef>(null);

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
        actionSheet.current?.showActionSheetWithOptions(options, (index = items.length) =>
          resolve(items[index]),
        );
      }),
    [palette],
  );

  return (
    <ActionSheetProvider ref={actionSheet}>
      <MenuContext value={pickMenuItem}>{children}</MenuContext>
    </ActionSheetProvider>
  );
}
