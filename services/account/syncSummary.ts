import { getDeviceLocale } from '@/device/locale';

import type { SyncPhase, SyncStatus } from '../sync/syncStatus';

interface SyncFacts extends SyncStatus {
  isAddingGuestWork: boolean;
  hasRefusals: boolean;
}

export interface SyncSummary {
  phase: SyncPhase;
  title: string;
  /** Why sync is not running, if it is not. */
  problem: string | null;
  lastSyncText: string;
  isBackedUp: boolean;
  hasRefusals: boolean;
  /** True while the lists may lack work that the user expects to see. */
  isIncomplete: boolean;
  /** From 0 to 1, during a sync of more than one page. */
  fraction: number | null;
}

const PROBLEM_TITLES: Partial<Record<SyncPhase, string>> = {
  offline: 'Offline',
  failed: 'Sync will try again',
  unauthorized: 'Sync is paused',
  limit_reached: 'Free limit reached',
  storage_full: 'Storage is full',
};

function checkIsBackedUp(facts: SyncFacts): boolean {
  const waitingCount = facts.waitingRowCount + facts.waitingUploadCount;
  const hasSynced = facts.phase === 'idle' && facts.lastSyncedAt !== null;
  return hasSynced && waitingCount === 0 && !facts.hasRefusals;
}

function getTitle(facts: SyncFacts): string {
  const problemTitle = PROBLEM_TITLES[facts.phase];
  if (problemTitle) return problemTitle;
  if (facts.progress?.direction === 'upload') return 'Backing up your work';
  if (facts.progress) return 'Restoring your work';
  if (facts.isAddingGuestWork) return 'Adding your guest work';
  if (facts.phase === 'syncing' || facts.lastSyncedAt === null) return 'Syncing';
  if (facts.hasRefusals) return 'Some changes were refused';
  return checkIsBackedUp(facts) ? 'Everything is backed up' : 'Waiting to sync';
}

function getProblem({ phase, message }: SyncFacts): string | null {
  if (phase === 'unauthorized') return 'Your work is safe on this device. Sign in to sync it.';
  if (phase === 'offline') return 'Keep working. Chalkbid syncs when your signal is back.';
  return phase === 'failed' ? `${message} Your work is safe on this device.` : message;
}

export function summarizeSync(facts: SyncFacts): SyncSummary {
  const { phase, lastSyncedAt, progress, isAddingGuestWork } = facts;
  return {
    phase,
    title: getTitle(facts),
    problem: getProblem(facts),
    lastSyncText:
      lastSyncedAt === null ? 'Not yet' : getDeviceLocale().formatDateTime(lastSyncedAt),
    isBackedUp: checkIsBackedUp(facts),
    hasRefusals: facts.hasRefusals,
    isIncomplete: lastSyncedAt === null || isAddingGuestWork,
    fraction: progress?.fraction ?? null,
  };
}
