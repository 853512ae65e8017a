import type { Billing } from '@/services/billing';

/** Browsers have no app store. */
export const storeBilling: Billing | null = null;
