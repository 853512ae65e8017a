import { canAddItem, isProActive, LimitReachedError, type LimitName } from '@/rules/limits';
import { entitlementState } from '@/store/entitlementState';

export function hasPro(): boolean {
  return isProActive(entitlementState.getState(), Date.now());
}

/** Throws LimitReachedError, which the kit's buttons turn into the upgrade screen. */
export function assertCanAddItem(limit: LimitName, currentCount: number): void {
  if (!canAddItem(limit, currentCount, hasPro())) throw new LimitReachedError(limit);
}
