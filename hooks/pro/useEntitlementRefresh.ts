import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Billing } from '@/services/billing';
import { refreshEntitlement } from '@/services/entitlement';

/** Asks the store for the entitlement once the app has started, and on each return to the app. */
export function useEntitlementRefresh(billing: Billing | null, isStarted: boolean): void {
  useEffect(() => {
    if (!billing || !isStarted) return;
    void refreshEntitlement(billing);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshEntitlement(billing);
    });
    return () => subscription.remove();
  }, [billing, isStarted]);
}
