import type { Entitlement } from '@/models/entitlement';

export interface BillingProduct {
  id: string;
  period: 'month' | 'year';
  /** The price of one period, as the store formats it. */
  displayPrice: string;
}

/** `pending`: the store is waiting for approval or payment. `getEntitlement` reports the outcome. */
export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' };

/** The store that sells Pro. Each method rejects with a UserError when the store fails. */
export interface Billing {
  getProducts(): Promise<BillingProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Like `getEntitlement`, but may ask the user to sign in to the store. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
