import { useStore } from 'zustand';

import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { syncState } from '@/services/account/syncState';
import type { RefusedFile } from '@/services/media/refusedFiles';
import { PENDING_UPLOADS } from '@/store/localValues';
import { selectLocalValue } from '@/store/selectors';

/** The refused files that the user has not deleted. */
export function useRefusedFiles(): RefusedFile[] {
  const refusedFiles = useStore(syncState, ({ status }) => status.refusedFiles);
  const pendingIds = useStoreSelector((state) => selectLocalValue(state, PENDING_UPLOADS));
  return refusedFiles.filter(({ id }) => pendingIds.includes(id));
}
