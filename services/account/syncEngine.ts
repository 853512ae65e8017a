// Connects row sync to media files. Import it only through loadSyncEngine.
import { copyMediaFiles } from '@/device/mediaFiles';
import type { Renumbering } from '@/rules/guestNumbers';
import type { LocalStore } from '@/store/localStore';

import type { HttpClient } from '../api/httpClient';
import { copyDrafts } from '../drafts';
import { downloadAllMedia } from '../media/downloads';
import { createMediaStep } from '../media/mediaStep';
import { createPhotoPrefetch } from '../media/photoPrefetch';
import { copyAccountWorkToGuest, copyGuestWorkToAccount } from '../sync/copyWork';
import { createSyncController, type SyncController } from '../sync/syncController';
import { syncStore } from '../sync/syncStore';

export { pullCompanyAndNumbering } from '../sync/syncStore';

export function createAccountSyncController(store: LocalStore, client: HttpClient): SyncController {
  return createSyncController(
    store,
    client,
    createMediaStep(store, client),
    createPhotoPrefetch(store, client),
  );
}

export async function downloadAccount(store: LocalStore, client: HttpClient): Promise<void> {
  await syncStore(store, client);
  await downloadAllMedia(store, client);
}

export async function copyGuestStore(
  guestStore: LocalStore,
  accountStore: LocalStore,
  client: HttpClient,
): Promise<Renumbering[]> {
  const renumberings = await copyGuestWorkToAccount(accountStore, {
    guestStore,
    client,
    copyMediaFiles: () => copyMediaFiles(guestStore.id, accountStore.id),
  });
  await copyDrafts(guestStore, accountStore);
  return renumberings;
}

export async function copyAccountStore(
  accountStore: LocalStore,
  guestStore: LocalStore,
): Promise<void> {
  await copyMediaFiles(accountStore.id, guestStore.id);
  await copyAccountWorkToGuest(accountStore, guestStore);
  await copyDrafts(accountStore, guestStore);
}
