import { restoreSession } from '@/services/account/session';
import { loadCachedEntitlement } from '@/services/entitlement';
import { getSession, sessionState } from '@/store/sessionState';

/** Loads the fixture of `release` into `storage`, starts up as the app does and returns the store. */
export async function openDeviceFixture(release, storage) {
  sessionState.setState(sessionState.getInitialState());
  await storage.loadStorage(release);
  await Promise.all([restoreSession(), loadCachedEntitlement()]);
  return getSession().store;
}
