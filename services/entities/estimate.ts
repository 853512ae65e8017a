import { createRandomId } from '@/device/randomId';
import { estimateContentSchema, type Estimate, type EstimateContent } from '@/models/estimate';
import { MAX_LINE_COUNT } from '@/models/estimateLine';
import { MAX_AMOUNT } from '@/models/fields';
import { UserError } from '@/models/userError';
import { createDefaultEstimateContent } from '@/rules/companySetup';
import {
  formatEstimateNumber,
  markSequenceNumberUsed,
  peekSequenceNumber,
} from '@/rules/estimateNumbers';
import { groupLines, type LineGroup } from '@/rules/lineGroups';
import { assignSortValues } from '@/rules/sortOrder';
import { calculateSubtotal } from '@/rules/totals';
import type { LocalStore } from '@/store/localStore';
import { ESTIMATE_NUMBERING, INCOMPLETE_ESTIMATES } from '@/store/localValues';
import type { StoreReader } from '@/store/StoreReader';
import type { StoreTransaction } from '@/store/StoreTransaction';

import { readCompany } from './company';

/** Identifies an estimate that may not be stored yet. */
export interface EstimateTarget {
  estimateId: string;
  jobId: string;
}

export async function readLineGroups(
  reader: StoreReader,
  estimateId: string,
): Promise<LineGroup[]> {
  return groupLines(
    await reader.listChildRows('estimateSections', estimateId),
    await reader.listChildRows('estimateLines', estimateId),
  );
}

export async function assertEstimateComplete(
  reader: StoreReader,
  estimateId: string,
): Promise<void> {
  const incompleteEstimates = await reader.getLocalValue(INCOMPLETE_ESTIMATES);
  if (incompleteEstimates[estimateId]) {
    throw new UserError('This estimate is still syncing. Try again when it has finished.');
  }
}

async function insertEstimate(
  transaction: StoreTransaction,
  { estimateId, jobId }: EstimateTarget,
  overrides: Partial<Estimate> = {},
): Promise<Estimate> {
  const company = await readCompany(transaction);
  const numbering = await transaction.getLocalValue(ESTIMATE_NUMBERING);
  const sequenceNumber = peekSequenceNumber(numbering);
  await transaction.setLocalValue(
    ESTIMATE_NUMBERING,
    markSequenceNumberUsed(numbering, sequenceNumber),
  );

  return transaction.insertRow('estimates', {
    ...createDefaultEstimateContent(company),
    id: estimateId,
    jobId,
    number: formatEstimateNumber(company.estimatePrefix, sequenceNumber),
    sequenceNumber,
    status: 'draft',
    statusContentHash: null,
    taxEdited: false,
    sentAt: null,
    createdAt: transaction.now,
    ...overrides,
  });
}

/** Commits `edit`. The first edit also stores the estimate, which takes its number. */
export function editEstimate<T>(
  store: LocalStore,
  target: EstimateTarget,
  edit: (transaction: StoreTransaction) => Promise<T>,
): Promise<T> {
  return store.commit(async (transaction) => {
    await assertEstimateComplete(transaction, target.estimateId);
    const estimate = await transaction.getRow('estimates', target.estimateId);
    if (estimate?.deleted) throw new UserError('This estimate has been deleted.');
    if (!estimate) await insertEstimate(transaction, target);
    return edit(transaction);
  });
}

/** Like `editEstimate`, and rolls back an edit that takes the lines further past a limit. */
export function editLines(
  store: LocalStore,
  target: EstimateTarget,
  edit: (transaction: StoreTransaction, groups: LineGroup[]) => Promise<unknown>,
): Promise<void> {
  return editEstimate(store, target, async (transaction) => {
    const groups = await readLineGroups(transaction, target.estimateId);
    const linesBefore = groups.flatMap((group) => group.lines);
    await edit(transaction, groups);

    // Merged edits from two devices can already exceed a limit; reducing them must stay possible.
    const linesAfter = await transaction.listChildRows('estimateLines', target.estimateId);
    if (linesAfter.length > Math.max(MAX_LINE_COUNT, linesBefore.length)) {
      throw new UserError('An estimate can have at most 2,000 lines.');
    }
    if (calculateSubtotal(linesAfter) > Math.max(MAX_AMOUNT, calculateSubtotal(linesBefore))) {
      throw new UserError('The subtotal can be at most 9,999,999,999,999.99.');
    }
  });
}

export async function updateEstimate(
  store: LocalStore,
  target: EstimateTarget,
  patch: Partial<EstimateContent>,
): Promise<void> {
  await editEstimate(store, target, (transaction) =>
    transaction.updateRow('estimates', target.estimateId, patch),
  );
}

/** Copies an estimate to `jobId` as a draft with a new number and new dates. */
export function duplicateEstimate(
  store: LocalStore,
  sourceId: string,
  jobId: string,
): Promise<Estimate> {
  return store.commit(async (transaction) => {
    await assertEstimateComplete(transaction, sourceId);
    const source = await transaction.requireRow('estimates', sourceId);
    const estimateId = createRandomId();
    const copy = await insertEstimate(
      transaction,
      { estimateId, jobId },
      {
        ...estimateContentSchema.parse(source),
        issueDate: null,
        validUntil: null,
        taxEdited: source.taxEdited,
      },
    );

    for (const { section, lines } of await readLineGroups(transaction, sourceId)) {
      const sectionCopy =
        section &&
        (await transaction.insertRow('estimateSections', {
          ...section,
          id: undefined,
          estimateId,
        }));
      const sectionId = sectionCopy?.id ?? null;
      const lineCopies = lines.map((line) => ({ ...line, id: undefined, estimateId, sectionId }));
      await transaction.insertRows('estimateLines', assignSortValues([], lineCopies));
    }
    return copy;
  });
}

export function deleteEstimate(store: LocalStore, estimateId: string): Promise<void> {
  return store.commit((transaction) => transaction.deleteRow('estimates', estimateId));
}
