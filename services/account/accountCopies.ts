import { UserError } from '@/models/userError';
import { sessionState, type Account, type KeptCopy, type Session } from '@/store/sessionState';

import { countUnsyncedWork, type WorkCounts } from '../sync/workCounts';
import { readGuestWork } from './guestWork';
import { runSessionTask, updateSession } from './session';
import { removeStore, runWithStore } from './stores';

type GuestStoreMode = 'welcome' | 'guest';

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
    await updateSession({
      mode: 'account',
      account: { id, email },
      token,
      guestWork: isSameAccount ? guestWork : guestWork && { ...guestWork, isOfferPending: true },
      keptCopies: listCopiesAfterClosing(session).filter((copy) => copy.id !== id),
    });
  });
}

/** Removes the token and switches to the guest store. The account's store becomes a kept copy. */
export function closeAccount(mode: GuestStoreMode): Promise<void> {
  return runSessionTask((session) =>
    updateSession({
      mode,
      account: null,
      token: null,
      guestWork: null,
      keptCopies: listCopiesAfterClosing(session),
    }),
  );
}

export function countUnsyncedWorkOfCopy(accountId: string): Promise<WorkCounts> {
  return runSessionTask(() => runWithStore(accountId, countUnsyncedWork));
}

/** Rejects if the copy holds more unsynced work than `acceptedLoss`, as after another tab's edit. */
export function removeKeptCopy(accountId: string, acceptedLoss: AcceptedLoss): Promise<void> {
  return runSessionTask(async ({ keptCopies }) => {
    if (!keptCopies.some((copy) => copy.id === accountId)) return;
    const unsynced = await runWithStore(accountId, countUnsyncedWork);
    if (acceptedLoss !== 'all' && unsynced.total > acceptedLoss.total) {
      throw new UserError('The copy was kept, because it has new changes that are not backed up.');
    }
    await removeStore(accountId);
    await updateSession({ keptCopies: keptCopies.filter((copy) => copy.id !== accountId) });
  });
}

export async function closeAndRemoveAccount(
  accountId: string,
  mode: GuestStoreMode,
  acceptedLoss: AcceptedLoss,
): Promise<void> {
  sessionState.setState({ removingAccountId: accountId });
  try {
    await closeAccount(mode);
    await removeKeptCopy(accountId, acceptedLoss);
  } finally {
    sessionState.setState({ removingAccountId: null });
  }
}
