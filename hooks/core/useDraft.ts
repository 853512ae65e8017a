import { useCallback, useRef, useState } from 'react';

import { useLocalStore } from '@/context/localStore';
import { readDraft, saveDraft } from '@/services/drafts';

import { showErrorToast } from './toast';

type UpdateDraft<T> = (getNextDraft: (draft: T | null) => T | null) => void;

/**
 * State that is also written to the store under `key`, so that typing survives a restart.
 * `key` must not change while mounted. With a null `key` nothing is stored, as for passwords.
 */
export function useDraft<T>(key: string | null): [T | null, UpdateDraft<T>] {
  const store = useLocalStore();
  const [draft, setDraft] = useState(() => (key === null ? null : readDraft<T>(store, key)));
  const latestDraft = useRef(draft);

  const updateDraft = useCallback<UpdateDraft<T>>(
    (getNextDraft) => {
      const nextDraft = getNextDraft(latestDraft.current);
      if (nextDraft === latestDraft.current) return;
      latestDraft.current = nextDraft;
      setDraft(nextDraft);
      if (key === null) return;
      saveDraft(store, key, nextDraft).catch(showErrorToast);
    },
    [store, key],
  );

  return [draft, updateDraft];
}
