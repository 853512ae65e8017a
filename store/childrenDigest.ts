import type { Row, TableName } from '@/models/tables';
import { hashText } from '@/rules/hash';

import type { StoreReader } from './StoreReader';

/** The tables whose deleted rows hide other rows. */
export type ParentTable = keyof typeof CHILD_TABLES;

export interface ParentKey {
  table: ParentTable;
  id: string;
}

const CHILD_TABLES = {
  estimates: ['estimateSections', 'estimateLines', 'sentVersions'],
  jobs: ['jobPhotos'],
  tools: ['toolPhotos'],
} as const;

export function isParentTable(table: TableName): table is ParentTable {
  return table in CHILD_TABLES;
}

/** Returns the row that `row` belongs to. A tool does not belong to the job it is assigned to. */
export function getParentKey(table: TableName, row: Row): ParentKey | null {
  if ('estimateId' in row) return { table: 'estimates', id: row.estimateId };
  if ('toolId' in row) return { table: 'tools', id: row.toolId };
  if (table !== 'tools' && 'jobId' in row && row.jobId) return { table: 'jobs', id: row.jobId };
  return null;
}

async function listDescendants(
  reader: StoreReader,
  parent: ParentKey,
  estimates: Row<'estimates'>[],
): Promise<Row[]> {
  const childEstimates = estimates.filter(
    ({ jobId }) => parent.table === 'jobs' && jobId === parent.id,
  );
  const rowGroups = await Promise.all([
    ...CHILD_TABLES[parent.table].map((table) => reader.listChildRows(table, parent.id)),
    ...childEstimates.map(({ id }) => listDescendants(reader, { table: 'estimates', id }, [])),
  ]);
  return [...childEstimates, ...rowGroups.flat()];
}

/** Hashes, for each of `parents`, the stamps of all rows that its deletion hides. */
export async function readChildrenDigests(
  reader: StoreReader,
  parents: ParentKey[],
): Promise<string[]> {
  const hasJob = parents.some((parent) => parent.table === 'jobs');
  const estimates = hasJob ? await reader.listRows('estimates') : [];
  return Promise.all(
    parents.map(async (parent) => {
      const descendants = await listDescendants(reader, parent, estimates);
      const stamps = descendants.map((row) => `${row.id}/${row.updatedAt}/${row.updatedBy}`);
      return hashText(stamps.sort().join());
    }),
  );
}
