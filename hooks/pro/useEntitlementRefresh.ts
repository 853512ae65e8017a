import { useEffect } from 'react';

import { subscribeToForeground } from '@/device/foreground';
import type { Billing } from '@/services/billing';
import { refreshEntitlement } from '@/services/entitlement';

/** Asks the store for the entitlement once the app has started, and on each return to the app. */
export function useEntitlementRefresh(billing: Billing | null, isStarted: boolean): void {
  useEffect(() => {
    if (!billing || !isStarted) return;
    void refreshEntitlement(billing);
    return subscribeToForeground(() => refreshEntitlement(billing));
  }, [billing, isStarted]);
}
