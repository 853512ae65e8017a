import type { AuthResponse } from '@/models/account';
import type { LocalStore } from '@/store/localStore';

import { deleteAccount, logOut } from '../api/accountApi';
import { createHttpClient, type HttpClient } from '../api/httpClient';
import { countDeviceOnlyWork, type WorkCounts } from '../sync/workCounts';
import { requestSync } from './backgroundSync';
import { loadSyncEngine } from './loadSyncEngine';
import { runSessionTask } from './session';
import { runWithStore } from './stores';

const FINAL_SYNC_TIMEOUT_MS = 5000;

interface DeletionOptions {
  password: string;
  keepWork: boolean;
}

/** Does not wait for the server. A token that it never hears about expires by itself. */
export function revokeToken(client: HttpClient): void {
  logOut(client).catch(() => undefined);
}

/**
 * Stores the company and estimate numbers of an account that is new to this device. Without them
 * its first estimate would get the default tax and number 1, so a failure must end the sign-in.
 */
export function prepareAccountStore(
  apiUrl: string,
  { accountId, token }: AuthResponse,
): Promise<void> {
  return runSessionTask(async ({ account, keptCopies }) => {
    if ([account, ...keptCopies].some((known) => known?.id === accountId)) return;
    const client = createHttpClient({ baseUrl: apiUrl, token });
    try {
      const engine = await loadSyncEngine();
      await runWithStore(accountId, (store) => engine.pullCompanyAndNumbering(store, client));
    } catch (error) {
      revokeToken(client);
      throw error;
    }
  });
}

/** Tries briefly to push what is waiting, then returns what only this device has. */
export async function prepareSignOut(store: LocalStore): Promise<WorkCounts> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, FINAL_SYNC_TIMEOUT_MS)));
  await Promise.race([requestSync(), timeout]);
  clearTimeout(timer);
  return countDeviceOnlyWork(store);
}

/** With `keepWork`, all rows and files are first downloaded into `store`. No other store changes. */
export async function deleteServerAccount(
  store: LocalStore,
  client: HttpClient,
  { password, keepWork }: DeletionOptions,
): Promise<void> {
  if (keepWork) {
    const engine = await loadSyncEngine();
    await engine.downloadAccount(store, client);
  }
  await deleteAccount(client, { password });
}
