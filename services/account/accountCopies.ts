import { UserError } from '@/models/userError';
import { GUEST_STORE_ID, type LocalStore } from '@/store/localStore';
import {
  getSession,
  sessionState,
  type Account,
  type KeptCopy,
  type Session,
} from '@/store/sessionState';

import { countDeviceOnlyWork, type WorkCounts } from '../sync/workCounts';
import { adoptGuestCounter, readGuestWork } from './guestWork';
import { loadSyncEngine } from './loadSyncEngine';
import { continueAsGuest, runSessionTask, updateSession } from './session';
import { removeStore, runWithStore } from './stores';

/** The unsynced work that the user agreed to lose. */
type AcceptedLoss = WorkCounts | 'all';

/** The kept copies once the open account, if any, has become one of them. */
function listCopiesAfterClosing({ account, keptCopies }: Session): KeptCopy[] {
  return account ? [{ ...account, keptAt: Date.now() }, ...keptCopies] : keptCopies;
}

/** Opens the store of an account. With a null `token` it is usable, but does not sync. */
export function openAccount({ id, email }: Account, token: string | null): Promise<void> {
  return runSessionTask(async (session) => {
    const guestWork = session.account ? session.guestWork : await readGuestWork(session.store);
    const isSameAccount = session.account?.id === id;
    // With guest work this waits for the answer to the offer, so that uploaded drafts keep their numbers.
    if (token !== null && !guestWork) await adoptGuestCounter(id);
    await updateSession({
      mode: 'account',
      account: { id, email },
      token,
      guestWork: isSameAccount ? guestWork : guestWork && { ...guestWork, isOfferPending: true },
      keptCopies: listCopiesAfterClosing(session).filter((copy) => copy.id !== id),
    });
  });
}

/** Removes the token and returns to Welcome. The account's store becomes a kept copy. */
export function closeAccount(): Promise<void> {
  return runSessionTask((session) =>
    updateSession({
      mode: 'welcome',
      account: null,
      token: null,
      guestWork: null,
      keptCopies: listCopiesAfterClosing(session),
    }),
  );
}

export function runWithKeptCopy<T>(
  accountId: string,
  work: (store: LocalStore) => Promise<T>,
): Promise<T> {
  return runSessionTask(async ({ keptCopies }) => {
    if (!keptCopies.some((copy) => copy.id === accountId)) {
      throw new UserError('This copy has been opened or removed in the meantime.');
    }
    return runWithStore(accountId, work);
  });
}

/** Rejects if the copy holds more unsynced work than `acceptedLoss`, as after another tab's edit. */
export function removeKeptCopy(accountId: string, acceptedLoss: AcceptedLoss): Promise<void> {
  return runSessionTask(async ({ keptCopies }) => {
    if (!keptCopies.some((copy) => copy.id === accountId)) return;
    const unsynced = await runWithStore(accountId, countDeviceOnlyWork);
    if (acceptedLoss !== 'all' && unsynced.total > acceptedLoss.total) {
      throw new UserError('The copy was kept, because it has new changes that are not backed up.');
    }
    await removeStore(accountId);
    await updateSession({ keptCopies: keptCopies.filter((copy) => copy.id !== accountId) });
  });
}

async function runWithCopyHidden(accountId: string, work: () => Promise<void>): Promise<void> {
  sessionState.setState({ removingAccountId: accountId });
  try {
    await work();
  } finally {
    sessionState.setState({ removingAccountId: null });
  }
}

export function closeAndRemoveAccount(
  accountId: string,
  acceptedLoss: AcceptedLoss,
): Promise<void> {
  return runWithCopyHidden(accountId, async () => {
    await closeAccount();
    await removeKeptCopy(accountId, acceptedLoss);
  });
}

/**
 * Adds an account's local work to the guest store, removes the account's store and continues as a
 * guest. It needs no server. An interruption leaves a kept copy, and repeating duplicates nothing.
 */
export function moveCopyToGuest(accountId: string): Promise<void> {
  return runWithCopyHidden(accountId, async () => {
    const engine = await loadSyncEngine();
    // Closed first, so that no edit can follow the copy.
    if (getSession().account) await closeAccount();
    await runWithKeptCopy(accountId, (accountStore) =>
      runWithStore(GUEST_STORE_ID, (guestStore) =>
        engine.copyAccountStore(accountStore, guestStore),
      ),
    );
    await removeKeptCopy(accountId, 'all');
    await continueAsGuest();
  });
}
