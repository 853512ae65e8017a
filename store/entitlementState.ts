import { createStore } from 'zustand/vanilla';

import { FREE_ENTITLEMENT, type Entitlement } from '@/models/entitlement';

/** Pro follows the store account on the device, so it is not part of any LocalStore. */
export const entitlementState = createStore<Entitlement>(() => FREE_ENTITLEMENT);
