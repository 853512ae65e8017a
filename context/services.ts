import { createRequiredContext } from './requiredContext';

/** What an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
}

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
