import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { usePickMenuItem, type MenuItem } from '@/context/menu';

import { hideToast } from './toast';

/** Shows an action sheet and runs the chosen item. Entries that are `false` are left out. */
export function useMenu(): (title: string, items: (MenuItem | false)[]) => Promise<void> {
  const pickMenuItem = usePickMenuItem();
  return useCallback(
    async (title, items) => {
      Keyboard.dismiss();
      hideToast();
      const visibleItems = items.filter((item) => item !== false);
      const chosenItem = await pickMenuItem(title, visibleItems);
      await chosenItem?.onPress();
    },
    [pickMenuItem],
  );
}
