import type { Billing } from '@/services/billing';

import { createRequiredContext } from './requiredContext';

/** What an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  /** Null where there is no store. */
  billing: Billing | null;
}

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
