import { useSyncExternalStore } from 'react';

import { hasPro } from '@/services/limits';
import { entitlementState } from '@/store/entitlementState';

export function useIsPro(): boolean {
  return useSyncExternalStore(entitlementState.subscribe, hasPro);
}
