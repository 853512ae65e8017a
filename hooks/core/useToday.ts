import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Day } from '@/models/fields';
import { getToday } from '@/utils/days';

import { useIsScreenFocused } from './useIsScreenFocused';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Tabs stay mounted for days, so the date is read again on screen focus and on app resume. */
export function useToday(): Day {
  useIsScreenFocused();
  return useSyncExternalStore(subscribeToAppState, getToday);
}
