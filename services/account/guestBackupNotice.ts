import type { LocalStore } from '@/store/localStore';
import { defineLocalValue } from '@/store/localValues';

const WAS_BACKUP_NOTICE_SHOWN = defineLocalValue('wasBackupNoticeShown', false);

/** Resolves to true only on the first call for `guestStore`. */
export function claimGuestBackupNotice(guestStore: LocalStore): Promise<boolean> {
  return guestStore.commit(async (transaction) => {
    if (await transaction.getLocalValue(WAS_BACKUP_NOTICE_SHOWN)) return false;
    await transaction.setLocalValue(WAS_BACKUP_NOTICE_SHOWN, true);
    return true;
  });
}
