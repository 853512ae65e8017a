import type { Credentials } from '@/models/account';
import type { LocalStore } from '@/store/localStore';

import { deleteAccount, logIn, logOut } from '../api/accountApi';
import { createHttpClient, type HttpClient } from '../api/httpClient';
import { countUnsyncedWork, type WorkCounts } from '../sync/workCounts';
import { closeAndRemoveAccount } from './accountCopies';
import { requestSync } from './backgroundSync';
import { keepWorkAsGuest } from './guestWork';

const FINAL_SYNC_TIMEOUT_MS = 5000;

interface DeletionOptions {
  apiUrl: string;
  credentials: Credentials;
  keepWork: boolean;
}

/** Does not wait for the server. A token that it never hears about expires by itself. */
export function revokeToken(client: HttpClient): void {
  logOut(client).catch(() => undefined);
}

/** Tries briefly to push what is waiting, then returns what is still unsynced. */
export async function prepareSignOut(store: LocalStore): Promise<WorkCounts> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, FINAL_SYNC_TIMEOUT_MS)));
  await Promise.race([requestSync(), timeout]);
  clearTimeout(timer);
  return countUnsyncedWork(store);
}

async function verifyPassword(apiUrl: string, credentials: Credentials): Promise<void> {
  const { token } = await logIn(createHttpClient({ baseUrl: apiUrl }), credentials);
  revokeToken(createHttpClient({ baseUrl: apiUrl, token }));
}

/** Deletes the account of `store` on the server, and then `store` itself. */
export async function deleteAccountAndStore(
  store: LocalStore,
  client: HttpClient,
  { apiUrl, credentials, keepWork }: DeletionOptions,
): Promise<void> {
  if (keepWork) {
    // Otherwise a wrong password would leave the account's work in the guest store.
    await verifyPassword(apiUrl, credentials);
    await keepWorkAsGuest(store, client);
  }
  await deleteAccount(client, { password: credentials.password });
  await closeAndRemoveAccount(store.id, keepWork ? 'guest' : 'welcome', 'all');
}
