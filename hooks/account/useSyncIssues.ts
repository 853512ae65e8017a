import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useDialog } from '@/context/dialog';
import { useLocalStore } from '@/context/localStore';
import { showToast } from '@/hooks/core/toast';
import { useErrorReporter } from '@/hooks/core/useErrorReporter';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { Estimate } from '@/models/estimate';
import type { ReplacedVersion } from '@/models/replacedVersion';
import { requestSync } from '@/services/account/backgroundSync';
import { discardRefusedFile, type RefusedFile } from '@/services/media/refusedFiles';
import {
  describeRefusedFile,
  describeRefusedRow,
  describeReplacedVersion,
  type ReplacedVersionDescription,
  type SyncIssueDescription,
} from '@/services/sync/descriptions';
import { discardRefusedRow, selectRefusedRows } from '@/services/sync/refusedRows';
import {
  dismissReplacedVersion,
  restoreReplacedField,
  restoreReplacedVersion,
  selectReplacedVersions,
} from '@/services/sync/replacedVersions';
import { LAST_SYNCED_AT, type RefusedRow } from '@/services/sync/syncValues';
import { selectEstimatesWithRepeatedNumbers } from '@/store/estimateSelectors';
import { selectLocalValue } from '@/store/selectors';

import { useRefusedFiles } from './useRefusedFiles';

interface SyncIssues {
  refusals: (RefusedRow | RefusedFile)[];
  replacedVersions: readonly ReplacedVersion[];
  repeatedEstimates: readonly Estimate[];
  issueCount: number;
}

export function useSyncIssues(): SyncIssues {
  const refusals = [...useRefusedFiles(), ...useStoreSelector(selectRefusedRows)];
  const replacedVersions = useStoreSelector(selectReplacedVersions);
  const repeatedEstimates = useStoreSelector(useShallow(selectEstimatesWithRepeatedNumbers));
  const issueCount = refusals.length + replacedVersions.length + repeatedEstimates.length;
  return { refusals, replacedVersions, repeatedEstimates, issueCount };
}

interface RefusalControls {
  description: SyncIssueDescription;
  discardChange: () => Promise<void>;
}

export function useRefusedRow(refused: RefusedRow): RefusalControls {
  const store = useLocalStore();
  const dialog = useDialog();
  const description = describeRefusedRow(store.state.getState(), refused);

  async function discardChange(): Promise<void> {
    const effect = refused.serverRow ? 'will go back to its backed-up version' : 'will be deleted';
    const isConfirmed = await dialog.askConfirmation({
      title: 'Discard this change?',
      message: `${description.title} ${effect}.`,
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (!isConfirmed) return;
    await discardRefusedRow(store, refused);
    // Removing a row is not an edit, so nothing else would refresh the status.
    await requestSync();
  }

  return { description, discardChange };
}

export function useRefusedFile(file: RefusedFile): RefusalControls {
  const store = useLocalStore();
  const dialog = useDialog();
  const description = describeRefusedFile(store.state.getState(), file);

  async function discardChange(): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: 'Delete this picture?',
      message: `${description.title} is deleted. This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await discardRefusedFile(store, file);
    await requestSync();
  }

  return { description, discardChange };
}

interface ReplacedVersionControls {
  /** Null until it has been read. */
  description: ReplacedVersionDescription | null;
  restoreField: (field: string) => Promise<void>;
  restoreVersion: () => Promise<void>;
  dismissVersion: () => Promise<void>;
}

export function useReplacedVersion(version: ReplacedVersion): ReplacedVersionControls {
  const store = useLocalStore();
  const dialog = useDialog();
  const reportError = useErrorReporter();
  // Any sync can change the current values that the description shows.
  const lastSyncedAt = useStoreSelector((state) => selectLocalValue(state, LAST_SYNCED_AT));
  const [description, setDescription] = useState<ReplacedVersionDescription | null>(null);

  useEffect(() => {
    describeReplacedVersion(store, version).then(setDescription, reportError);
  }, [store, version, lastSyncedAt, reportError]);

  async function restoreField(field: string): Promise<void> {
    await restoreReplacedField(store, version, field);
    setDescription(await describeReplacedVersion(store, version));
    showToast('Restored');
  }

  async function restoreVersion(): Promise<void> {
    await restoreReplacedVersion(store, version);
    showToast(description?.restoreLabel === 'Delete again' ? 'Deleted' : 'Restored');
  }

  async function dismissVersion(): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: 'Keep things as they are now?',
      message: 'You will not be able to restore the replaced version.',
      confirmLabel: 'Keep as is',
    });
    if (isConfirmed) await dismissReplacedVersion(store, version);
  }

  return { description, restoreField, restoreVersion, dismissVersion };
}
