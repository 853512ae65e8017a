import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { selectReplacedVersions } from '@/services/sync/replacedVersions';

import { useSession } from './useSession';
import { useSyncSummary } from './useSyncSummary';

interface SyncNotice {
  kind: 'paused' | 'progress' | 'problem';
  text: string;
  fraction: number | null;
}

/** What every tab should say about sync. Null for routine syncs and for being offline. */
export function useSyncNotice(): SyncNotice | null {
  const { account } = useSession();
  const { phase, title, problem, isIncomplete, hasRefusals, fraction } = useSyncSummary();
  const replacedVersions = useStoreSelector(selectReplacedVersions);

  function createNotice(kind: SyncNotice['kind'], text: string): SyncNotice {
    return { kind, text, fraction };
  }

  if (!account) return null;
  if (phase === 'unauthorized') return createNotice('paused', 'Sync is paused until you sign in');
  if (phase === 'storage_full' || phase === 'limit_reached') return createNotice('problem', title);
  if (isIncomplete && problem) return createNotice('problem', 'Your work is not all here yet');
  if (isIncomplete || fraction !== null) return createNotice('progress', title);
  if (hasRefusals) return createNotice('problem', 'A change was not backed up');
  if (replacedVersions.length > 0) return createNotice('problem', 'A change was replaced');
  return null;
}
