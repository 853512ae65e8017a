import { isOnline } from '@/device/network';
import { readSetting, writeSetting } from '@/device/settings';
import { FREE_ENTITLEMENT, type Entitlement } from '@/models/entitlement';
import { entitlementState } from '@/store/entitlementState';

import type { Billing, PurchaseResult } from './billing';
import { hasPro } from './limits';

const SETTING_KEY = 'entitlement';

export async function loadCachedEntitlement(): Promise<void> {
  entitlementState.setState((await readSetting<Entitlement>(SETTING_KEY)) ?? FREE_ENTITLEMENT);
}

function saveEntitlement(entitlement: Entitlement): Promise<void> {
  entitlementState.setState(entitlement);
  return writeSetting(SETTING_KEY, entitlement);
}

async function updateEntitlement(queryStore: () => Promise<Entitlement>): Promise<void> {
  const previous = entitlementState.getState();
  const entitlement = await queryStore();
  // Offline, a store can answer from an empty cache instead of failing.
  if (previous.isPro && !entitlement.isPro && !(await isOnline())) return;
  // A purchase that finished during the query is newer than its answer.
  if (!entitlement.isPro && entitlementState.getState() !== previous) return;
  if (entitlement.isPro || previous.isPro) await saveEntitlement(entitlement);
}

/** Never rejects: if the store fails, the cached entitlement holds until the next refresh. */
export function refreshEntitlement(billing: Billing): Promise<void> {
  return updateEntitlement(() => billing.getEntitlement()).catch(() => undefined);
}

/** Resolves to whether the user has Pro afterwards. */
export async function restorePro(billing: Billing): Promise<boolean> {
  await updateEntitlement(() => billing.restore());
  return hasPro();
}

export async function purchasePro(
  billing: Billing,
  productId: string,
): Promise<PurchaseResult['status']> {
  const result = await billing.purchase(productId);
  if (result.status === 'purchased') await saveEntitlement(result.entitlement);
  return result.status;
}
