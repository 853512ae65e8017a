import type { Timestamp } from './fields';

export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  expiresAt: Timestamp | null;
}

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, productId: null, expiresAt: null };
