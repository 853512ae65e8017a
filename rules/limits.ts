import type { Entitlement } from '@/models/entitlement';
import type { Timestamp } from '@/models/fields';
import { UserError } from '@/models/userError';

export const FREE_LIMITS = { jobs: 5, tools: 10, priceItems: 20, photos: 3 } as const;
export type LimitName = keyof typeof FREE_LIMITS;

export class LimitReachedError extends UserError {
  override name = 'LimitReachedError';
  readonly limit: LimitName;

  constructor(limit: LimitName) {
    super('You have reached a limit of the free plan.');
    this.limit = limit;
  }
}

export function isProActive(entitlement: Entitlement, now: Timestamp): boolean {
  return entitlement.isPro && (entitlement.expiresAt === null || entitlement.expiresAt > now);
}

export function canAddItem(limit: LimitName, currentCount: number, isPro: boolean): boolean {
  return isPro || currentCount < FREE_LIMITS[limit];
}
