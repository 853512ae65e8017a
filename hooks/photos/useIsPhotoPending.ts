import { useStore } from 'zustand';

import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { PENDING_UPLOADS } from '@/store/localValues';
import { selectChildRows, selectLocalValue } from '@/store/selectors';
import { sessionState } from '@/store/sessionState';

/** True while this device or another has yet to upload the file. Never true for a guest. */
export function useIsPhotoPending(mediaId: string): boolean {
  const hasAccount = useStore(sessionState, ({ session }) => session?.mode === 'account');
  return useStoreSelector(
    (state) =>
      hasAccount &&
      (selectLocalValue(state, PENDING_UPLOADS).includes(mediaId) ||
        selectChildRows(state, 'media', mediaId)?.[0]?.remoteKey === null),
  );
}
