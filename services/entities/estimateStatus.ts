import type { Estimate, EstimateStatus } from '@/models/estimate';
import { estimateDocumentSchema } from '@/models/estimateDocument';
import { resolveEstimateStatus } from '@/rules/estimateStatus';
import { readEstimateSummary } from '@/store/estimateSummary';
import type { LocalStore } from '@/store/localStore';

import { assertEstimateComplete } from './estimate';
import { readSentVersions, type DocumentSnapshot } from './estimateDocument';

/** What `revertStatusChange` needs. */
export interface StatusChange {
  previous: Estimate;
  addedVersionId?: string;
  removedVersionId?: string;
}

function isSameSnapshot(a: DocumentSnapshot, b: DocumentSnapshot): boolean {
  // Parsing normalizes key order, which the server's jsonb does not keep.
  const [jsonA, jsonB] = [a, b].map(({ document }) =>
    JSON.stringify(estimateDocumentSchema.parse(document)),
  );
  return a.contentHash === b.contentHash && jsonA === jsonB;
}

/** Keeps `snapshot` as a sent version. An accepted estimate that is sent again stays accepted. */
export function markEstimateSent(
  store: LocalStore,
  snapshot: DocumentSnapshot,
): Promise<StatusChange> {
  const { estimateId, contentHash } = snapshot;
  return store.commit(async (transaction) => {
    const sentAt = transaction.now;
    const previous = await transaction.requireRow('estimates', estimateId);
    const status =
      resolveEstimateStatus(previous, contentHash) === 'accepted' ? 'accepted' : 'sent';
    await transaction.updateRow('estimates', estimateId, {
      status,
      statusContentHash: contentHash,
      sentAt,
    });

    const [latestVersion] = await readSentVersions(transaction, estimateId);
    if (latestVersion && isSameSnapshot(latestVersion, snapshot)) return { previous };
    const version = await transaction.insertRow('sentVersions', { ...snapshot, sentAt });
    return { previous, addedVersionId: version.id };
  });
}

/** Withdraws the latest send, for a share sheet that the user cancelled. */
export function markEstimateNotSent(store: LocalStore, estimateId: string): Promise<StatusChange> {
  return store.commit(async (transaction) => {
    const previous = await transaction.requireRow('estimates', estimateId);
    const [latestVersion, earlierVersion] = await readSentVersions(transaction, estimateId);
    const wasRepeatSend = latestVersion && (previous.sentAt ?? 0) > latestVersion.sentAt;
    if (wasRepeatSend) {
      // A repeat adds no version, and the version that it repeated did go out.
      await transaction.updateRow('estimates', estimateId, { sentAt: latestVersion.sentAt });
      return { previous };
    }

    if (latestVersion) await transaction.deleteRow('sentVersions', latestVersion.id);
    const sentAt = earlierVersion?.sentAt ?? null;
    await transaction.updateRow('estimates', estimateId, {
      status: 'draft',
      statusContentHash: null,
      sentAt,
    });
    return { previous, removedVersionId: latestVersion?.id };
  });
}

export function recordCustomerDecision(
  store: LocalStore,
  estimateId: string,
  status: Extract<EstimateStatus, 'accepted' | 'rejected'>,
): Promise<void> {
  return store.commit(async (transaction) => {
    await assertEstimateComplete(transaction, estimateId);
    const estimate = await transaction.requireRow('estimates', estimateId);
    const { contentHash } = await readEstimateSummary(transaction, estimate);
    await transaction.updateRow('estimates', estimateId, {
      status,
      statusContentHash: contentHash,
    });
  });
}

/** Returns an accepted or rejected estimate to the status that its latest send gave it. */
export function clearCustomerDecision(store: LocalStore, estimateId: string): Promise<void> {
  return store.commit(async (transaction) => {
    const [latestVersion] = await readSentVersions(transaction, estimateId);
    await transaction.updateRow('estimates', estimateId, {
      status: latestVersion ? 'sent' : 'draft',
      statusContentHash: latestVersion?.contentHash ?? null,
    });
  });
}

export function revertStatusChange(
  store: LocalStore,
  { previous, addedVersionId, removedVersionId }: StatusChange,
): Promise<void> {
  const { id, status, statusContentHash, sentAt } = previous;
  return store.commit(async (transaction) => {
    await transaction.updateRow('estimates', id, { status, statusContentHash, sentAt });
    if (addedVersionId) await transaction.deleteRow('sentVersions', addedVersionId);
    if (removedVersionId)
      await transaction.updateRow('sentVersions', removedVersionId, { deleted: false });
  });
}
