import type { LocalStore } from '@/store/localStore';
import { defineLocalValue, type LocalValue } from '@/store/localValues';
import { selectLocalValue } from '@/store/selectors';

/** Unfinished input. It stays on this device and never syncs. */
export function defineDraft<T>(key: string): LocalValue<T | null> {
  return defineLocalValue<T | null>(`draft:${key}`, null);
}

export function readDraft<T>(store: LocalStore, key: string): T | null {
  return selectLocalValue(store.state.getState(), defineDraft<T>(key));
}

/** A null `draft` removes the stored one. */
export function saveDraft(store: LocalStore, key: string, draft: unknown): Promise<void> {
  return store.commit((transaction) =>
    draft === null
      ? transaction.clearLocalValue(defineDraft(key))
      : transaction.setLocalValue(defineDraft(key), draft),
  );
}
