import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { useLocalStore } from '@/context/localStore';
import type { StoreState } from '@/store/state';

/**
 * Subscribes to the open store. For one state, `select` must always return the identical value.
 * Screens in the background skip updates and catch up on focus, so editing never re-renders lists.
 */
export function useStoreSelector<T>(select: (state: StoreState) => T): T {
  const { state } = useLocalStore();
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeStoreListener = state.subscribe(() => {
        if (!navigation || navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener?.();
        removeStoreListener();
      };
    },
    [state, navigation],
  );

  return useSyncExternalStore(subscribe, () => select(state.getState()));
}
