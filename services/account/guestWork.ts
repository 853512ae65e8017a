import { UserError } from '@/models/userError';
import type { Renumbering } from '@/rules/guestNumbers';
import { GUEST_STORE_ID, type LocalStore } from '@/store/localStore';
import type { GuestWork } from '@/store/sessionState';

import type { HttpClient } from '../api/httpClient';
import { countWork } from '../sync/workCounts';
import { requestSync } from './backgroundSync';
import { loadSyncEngine } from './loadSyncEngine';
import { readStoredSession, runSessionTask, updateSession } from './session';
import { removeStore, runWithStore } from './stores';
import { syncState } from './syncState';

/** Reads the stored session, which another tab can change while a session task awaits the server. */
async function assertAccountIsOpen(accountStore: LocalStore): Promise<void> {
  const { account } = await readStoredSession();
  if (account?.id !== accountStore.id) throw new UserError('You are no longer signed in.');
}

/** Returns null if `guestStore` is empty. */
export async function readGuestWork(guestStore: LocalStore): Promise<GuestWork | null> {
  const { total, description } = await countWork(guestStore);
  return total === 0 ? null : { description, isOfferPending: false };
}

export function setGuestUploadOffered(isOfferPending: boolean): Promise<void> {
  return runSessionTask(({ guestWork }) =>
    updateSession({ guestWork: guestWork && { ...guestWork, isOfferPending } }),
  );
}

/** Moves the guest's work into `accountStore`. Returns the drafts that got a new number. */
export async function uploadGuestWork(
  accountStore: LocalStore,
  client: HttpClient,
): Promise<Renumbering[]> {
  syncState.setState({ isAddingGuestWork: true });
  try {
    const engine = await loadSyncEngine();
    // A long first pull runs here, where it reports progress and does not block a sign-out.
    await requestSync();
    return await runSessionTask(async () => {
      await assertAccountIsOpen(accountStore);
      const renumberings = await runWithStore(GUEST_STORE_ID, (guestStore) =>
        engine.copyGuestStore(guestStore, accountStore, client),
      );
      await assertAccountIsOpen(accountStore);
      await removeStore(GUEST_STORE_ID);
      await updateSession({ guestWork: null });
      return renumberings;
    });
  } finally {
    syncState.setState({ isAddingGuestWork: false });
  }
}

/** Downloads all rows and files of the account, and adds them to the guest store. */
export async function keepWorkAsGuest(accountStore: LocalStore, client: HttpClient): Promise<void> {
  const engine = await loadSyncEngine();
  await engine.downloadAccount(accountStore, client);
  await runSessionTask(async () => {
    await assertAccountIsOpen(accountStore);
    const guestWork = await runWithStore(GUEST_STORE_ID, async (guestStore) => {
      await engine.copyAccountStore(accountStore, guestStore, client);
      return readGuestWork(guestStore);
    });
    await assertAccountIsOpen(accountStore);
    await updateSession({ guestWork });
  });
}
