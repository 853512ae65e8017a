import { COMPANY_ID } from '@/models/company';
import { TABLE_NAMES, type Row, type TableName } from '@/models/tables';
import { getParentKey } from '@/store/childrenDigest';
import type { LocalStore } from '@/store/localStore';
import { PENDING_UPLOADS } from '@/store/localValues';
import type { StoreReader } from '@/store/StoreReader';

import { listDraftKeys } from '../drafts';

const WORK_NOUNS = {
  jobs: 'job',
  estimates: 'estimate',
  priceItems: 'price list item',
  tools: 'tool',
  serviceRecords: 'service record',
  photos: 'photo',
  company: 'company profile',
  replacedVersions: 'replaced version',
  lineDrafts: 'unfinished estimate line',
  jobDrafts: 'unsaved job form',
  otherDrafts: 'unsaved form',
} as const;
type WorkKind = keyof typeof WORK_NOUNS;

interface WorkItem {
  kind: WorkKind;
  id: string;
}

/** Counts items as the user sees them: an estimate is one item, however many lines it has. */
export interface WorkCounts {
  total: number;
  /** For example "2 jobs, 1 estimate and 3 photos". Empty when `total` is 0. */
  description: string;
}

function summarizeCounts(getCount: (kind: WorkKind) => number): WorkCounts {
  const kinds = (Object.keys(WORK_NOUNS) as WorkKind[]).filter((kind) => getCount(kind) > 0);
  const phrases = kinds.map(
    (kind) => `${getCount(kind)} ${WORK_NOUNS[kind]}${getCount(kind) === 1 ? '' : 's'}`,
  );
  const lastPhrase = phrases.pop() ?? '';
  return {
    total: kinds.reduce((total, kind) => total + getCount(kind), 0),
    description: phrases.length > 0 ? `${phrases.join(', ')} and ${lastPhrase}` : lastPhrase,
  };
}

function summarizeItems(items: WorkItem[]): WorkCounts {
  const idsByKind: Partial<Record<WorkKind, Set<string>>> = {};
  for (const { kind, id } of items) (idsByKind[kind] ??= new Set()).add(id);
  return summarizeCounts((kind) => idsByKind[kind]?.size ?? 0);
}

/** An estimate's unfinished line is stored under two draft keys, and counts once. */
function identifyDraft(key: string): WorkItem {
  const [formName, ownerId = ''] = key.split(':');
  if (formName === 'line' || formName === 'unfinishedLine')
    return { kind: 'lineDrafts', id: ownerId };
  return {
    kind: formName === 'job' || formName === 'newJob' ? 'jobDrafts' : 'otherDrafts',
    id: key,
  };
}

function identifyItem(table: TableName, row: Row): WorkItem {
  if (table in WORK_NOUNS) return { kind: table as WorkKind, id: row.id };
  if ('mediaId' in row) return { kind: 'photos', id: row.mediaId };
  const parent = getParentKey(table, row);
  return parent ? { kind: parent.table, id: parent.id } : { kind: 'photos', id: row.id };
}

export async function countDirtyRows(reader: StoreReader): Promise<number> {
  const counts = await Promise.all(TABLE_NAMES.map((table) => reader.countDirtyEntries(table)));
  return counts.reduce((total, count) => total + count, 0);
}

async function listUnsyncedItems(reader: StoreReader): Promise<WorkItem[]> {
  const mediaIds = await reader.getLocalValue(PENDING_UPLOADS);
  const items = mediaIds.map((id): WorkItem => ({ kind: 'photos', id }));
  for (const table of TABLE_NAMES) {
    const dirtyCount = await reader.countDirtyEntries(table);
    if (dirtyCount === 0) continue;
    for (const { row } of await reader.listDirtyEntries(table, dirtyCount)) {
      items.push(identifyItem(table, row));
    }
  }
  return items;
}

/** The items with a change, refused or waiting, or a file that the server does not have. */
export async function countUnsyncedWork(store: LocalStore): Promise<WorkCounts> {
  return summarizeItems(await store.read(listUnsyncedItems));
}

/** What removing `store` would lose: its unsynced work, and its drafts, which never sync. */
export async function countDeviceOnlyWork(store: LocalStore): Promise<WorkCounts> {
  const unsyncedItems = await store.read(listUnsyncedItems);
  return summarizeItems([...unsyncedItems, ...listDraftKeys(store).map(identifyDraft)]);
}

/** The items that the user can see in `store`. */
export function countWork(store: LocalStore): Promise<WorkCounts> {
  return store.read(async (reader) => {
    const jobIds = new Set((await reader.listRows('jobs')).map((job) => job.id));
    const toolIds = new Set((await reader.listRows('tools')).map((tool) => tool.id));
    const estimates = (await reader.listRows('estimates')).filter((row) => jobIds.has(row.jobId));
    const photos = [
      ...(await reader.listRows('jobPhotos')).filter((photo) => jobIds.has(photo.jobId)),
      ...(await reader.listRows('toolPhotos')).filter((photo) => toolIds.has(photo.toolId)),
    ];
    const counts: Partial<Record<WorkKind, number>> = {
      jobs: jobIds.size,
      estimates: estimates.length,
      priceItems: (await reader.listRows('priceItems')).length,
      tools: toolIds.size,
      serviceRecords: (await reader.listRows('serviceRecords')).length,
      photos: photos.length,
      company: (await reader.getRow('company', COMPANY_ID)) ? 1 : 0,
      replacedVersions: (await reader.listRows('replacedVersions')).length,
    };
    return summarizeCounts((kind) => counts[kind] ?? 0);
  });
}
