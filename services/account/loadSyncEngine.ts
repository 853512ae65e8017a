import { RequestError } from '../api/requestError';

/** In a browser the engine is a separate script, which guests never download. */
export function loadSyncEngine(): Promise<typeof import('./syncEngine')> {
  return import('./syncEngine').catch(() => Promise.reject(new RequestError('network')));
}
