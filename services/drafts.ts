import type { LocalStore } from '@/store/localStore';
import { defineLocalValue, type LocalValue } from '@/store/localValues';
import { selectLocalValue } from '@/store/selectors';

const DRAFT_KEY_PREFIX = 'draft:';

/** Unfinished input. It stays on this device and never syncs. */
export function defineDraft<T>(key: string): LocalValue<T | null> {
  return defineLocalValue<T | null>(DRAFT_KEY_PREFIX + key, null);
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

export function listDraftKeys(store: LocalStore): string[] {
  return [...store.state.getState().localValues.keys()]
    .filter((key) => key.startsWith(DRAFT_KEY_PREFIX))
    .map((key) => key.slice(DRAFT_KEY_PREFIX.length));
}

export function copyDrafts(source: LocalStore, target: LocalStore): Promise<void> {
  return target.commit(async (transaction) => {
    for (const key of listDraftKeys(source)) {
      await transaction.setLocalValue(defineDraft(key), readDraft(source, key));
    }
  });
}
