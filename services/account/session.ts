import { createRandomId } from '@/device/randomId';
import { readSetting, writeSetting } from '@/device/settings';
import { GUEST_STORE_ID, openLocalStore, type LocalStore } from '@/store/localStore';
import { sessionState, type Session } from '@/store/sessionState';

async function loadDeviceId(): Promise<string> {
  const storedId = await readSetting<string>('deviceId');
  if (storedId) return storedId;
  const deviceId = createRandomId();
  await writeSetting('deviceId', deviceId);
  return deviceId;
}

export async function restoreSession(): Promise<void> {
  const mode = (await readSetting<Session['mode']>('sessionMode')) ?? 'welcome';
  const store = await openLocalStore({ id: GUEST_STORE_ID, deviceId: await loadDeviceId() });
  sessionState.setState({ session: { mode, store } });
}

export async function continueAsGuest(store: LocalStore): Promise<void> {
  await writeSetting('sessionMode', 'guest');
  sessionState.setState({ session: { mode: 'guest', store } });
}
