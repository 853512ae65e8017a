import { UserError } from '@/models/userError';
import { joinNumberings, type Renumbering } from '@/rules/guestNumbers';
import { GUEST_STORE_ID, type LocalStore } from '@/store/localStore';
import { ESTIMATE_NUMBERING } from '@/store/localValues';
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

/** Raises the account's estimate counter to the guest's. Call it only inside `runSessionTask`. */
export async function adoptGuestCounter(accountId: string): Promise<void> {
  const guestNumbering = await runWithStore(GUEST_STORE_ID, (guestStore) =>
    guestStore.read((reader) => reader.getLocalValue(ESTIMATE_NUMBERING)),
  );
  await runWithStore(accountId, (accountStore) =>
    accountStore.commit((transaction) =>
      transaction.updateLocalValue(ESTIMATE_NUMBERING, (numbering) =>
        joinNumberings(numbering, guestNumbering),
      ),
    ),
  );
}

export function offerGuestUpload(): Promise<void> {
  return runSessionTask(({ guestWork }) =>
    updateSession({ guestWork: guestWork && { ...guestWork, isOfferPending: true } }),
  );
}

/** Ends the offer. The guest's rows stay behind, but the account must not reuse their numbers. */
export function postponeGuestUpload(): Promise<void> {
  return runSessionTask(async ({ account, guestWork }) => {
    if (!account || !guestWork) return;
    try {
      await adoptGuestCounter(account.id);
    } finally {
      // The offer is modal, so it has to close on a full disk too.
      await updateSession({ guestWork: { ...guestWork, isOfferPending: false } });
    }
    void requestSync();
  });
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
