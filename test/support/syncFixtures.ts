import { createRandomId } from '@/device/randomId';
import { INITIAL_CHECKPOINT, MAX_PAGE_ROWS, SYNC_PROTOCOL_VERSION } from '@/models/sync';
import { createDefaultCompany } from '@/rules/companyDefaults';
import {
  formatEstimateNumber,
  INITIAL_NUMBERING,
  markSequenceNumberUsed,
  peekSequenceNumber,
} from '@/rules/estimateNumbers';

import { buildEstimate, buildJob, buildLine, buildPricing } from './factories';
import { ESTIMATE_NUMBERING } from '@/store/localValues';

/** Adds row metadata to `fields`, as a device's first edit at time 1000 would. */
export function buildRow(fields, metadata = {}) {
  const { updatedAt = 1000, updatedBy = 'device-a' } = metadata;
  return {
    id: createRandomId(),
    updatedAt,
    updatedBy,
    versionVector: { [updatedBy]: updatedAt },
    deleted: false,
    childrenDigest: null,
    ...fields,
    ...metadata,
  };
}

export function buildSyncRequest(overrides = {}) {
  return {
    protocolVersion: SYNC_PROTOCOL_VERSION,
    replicaId: 'replica',
    checkpoint: INITIAL_CHECKPOINT,
    cursor: 0,
    pageSize: MAX_PAGE_ROWS,
    numbering: INITIAL_NUMBERING,
    rows: {},
    ...overrides,
  };
}

export function buildCompany(overrides = {}) {
  return { ...createDefaultCompany('US'), id: 'company', ...overrides };
}

export function buildTool(overrides = {}) {
  return {
    name: 'Tile saw',
    serial: '',
    purchaseDate: null,
    purchasePrice: null,
    status: 'available',
    jobId: null,
    borrowerName: null,
    ...overrides,
  };
}

export function buildMedia() {
  return { mimeType: 'image/jpeg', width: 640, height: 480, remoteKey: null };
}

export function buildSentVersion(estimate, lines = [buildLine(estimate.id)]) {
  const company = buildCompany({ name: 'Stone Tiling' });
  return {
    estimateId: estimate.id,
    sentAt: 1000,
    contentHash: 'hash',
    document: {
      number: estimate.number,
      revision: 1,
      issueDate: '2027-01-04',
      validUntil: null,
      currency: 'USD',
      settings: company,
      company,
      job: buildJob(),
      groups: [{ title: '', lines }],
      pricing: buildPricing(),
      hideLinePrices: false,
      note: '',
      terms: '',
      showFreePlanFooter: true,
    },
  };
}

/** Inserts an estimate under the device's next number. */
export async function insertNumberedEstimate(transaction, jobId, overrides = {}) {
  const numbering = await transaction.getLocalValue(ESTIMATE_NUMBERING);
  const sequenceNumber = peekSequenceNumber(numbering);
  await transaction.setLocalValue(
    ESTIMATE_NUMBERING,
    markSequenceNumberUsed(numbering, sequenceNumber),
  );
  const number = formatEstimateNumber('EST-', sequenceNumber);
  return transaction.insertRow(
    'estimates',
    buildEstimate(jobId, { number, sequenceNumber, ...overrides }),
  );
}
