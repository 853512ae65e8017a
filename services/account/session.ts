import { readSetting, writeSetting } from '@/device/settings';
import { readToken, removeToken, writeToken } from '@/device/token';
import { GUEST_STORE_ID } from '@/store/localStore';
import { getSession, sessionState, type Session, type StoredSession } from '@/store/sessionState';
import { createTaskQueue } from '@/utils/taskQueue';

import { openStore } from './stores';

type SessionFields = Omit<Session, 'store'>;

const SESSION_KEY = 'session';
const FIRST_LAUNCH_SESSION: StoredSession = {
  mode: 'welcome',
  account: null,
  guestWork: null,
  keptCopies: [],
};

const enqueueTask = createTaskQueue();

function extractStoredSession(session: StoredSession): StoredSession {
  const { mode, account, guestWork, keptCopies } = session;
  return { mode, account, guestWork, keptCopies };
}

export async function readStoredSession(): Promise<StoredSession> {
  return (await readSetting<StoredSession>(SESSION_KEY)) ?? FIRST_LAUNCH_SESSION;
}

async function readSessionFields(): Promise<SessionFields> {
  const stored = await readStoredSession();
  const storedToken = await readToken();
  const isOwnToken = storedToken !== null && storedToken.accountId === stored.account?.id;
  return { ...stored, token: isOwnToken ? storedToken.token : null };
}

async function writeSessionFields(fields: SessionFields): Promise<void> {
  const { account, token } = fields;
  if (token !== getSession().token) {
    await (account && token ? writeToken({ accountId: account.id, token }) : removeToken());
  }
  await writeSetting(SESSION_KEY, extractStoredSession(fields));
}

/** If opening the store or `persistFields` fails, the current session stays active. */
async function activateSession(
  fields: SessionFields,
  persistFields?: (fields: SessionFields) => Promise<void>,
): Promise<void> {
  const previousStore = sessionState.getState().session?.store;
  const storeId = fields.account?.id ?? GUEST_STORE_ID;
  const store = previousStore?.id === storeId ? previousStore : await openStore(storeId);
  try {
    await persistFields?.(fields);
  } catch (error) {
    if (store !== previousStore) await store.close();
    throw error;
  }
  sessionState.setState({ session: { ...fields, store } });
  if (store !== previousStore) await previousStore?.close();
}

/** Activates the stored session, at start-up or after another tab has changed it. */
export function restoreSession(): Promise<void> {
  return enqueueTask(async () => {
    const fields = await readSessionFields();
    const { session } = sessionState.getState();
    const isUnchanged =
      session?.token === fields.token &&
      JSON.stringify(extractStoredSession(session)) ===
        JSON.stringify(extractStoredSession(fields));
    if (!isUnchanged) await activateSession(fields);
  });
}

/** Runs `task` while nothing else changes the session or opens a second store. */
export function runSessionTask<T>(task: (session: Session) => Promise<T>): Promise<T> {
  return enqueueTask(() => task(getSession()));
}

/** Stores and activates a changed session. Call it only inside `runSessionTask`. */
export function updateSession(patch: Partial<SessionFields>): Promise<void> {
  return activateSession({ ...getSession(), ...patch }, writeSessionFields);
}

/** The iOS keychain outlives a reinstall, which leaves a token that has no store. */
export function removeOrphanedToken(): Promise<void> {
  return enqueueTask(async () => {
    const { token } = await readSessionFields();
    if (token === null && (await readToken())) await removeToken();
  });
}

export function continueAsGuest(): Promise<void> {
  return runSessionTask(async ({ mode }) => {
    if (mode === 'welcome') await updateSession({ mode: 'guest' });
  });
}

/** Pauses sync until the next sign-in. The store stays open and unchanged. */
export function discardRefusedToken(refusedToken: string): Promise<void> {
  return runSessionTask(async ({ token }) => {
    if (token === refusedToken) await updateSession({ token: null });
  });
}
