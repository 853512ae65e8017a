import { listTableRows, type RowsByTable } from '@/models/sync';
import type { Row } from '@/models/tables';
import { createReplacedVersion } from '@/rules/merge';
import {
  getParentKey,
  isParentTable,
  readChildrenDigests,
  type ParentTable,
} from '@/store/childrenDigest';
import type { StoreTransaction } from '@/store/StoreTransaction';

import { releaseToolAutomatically } from '../entities/toolStatus';
import { keepReplacedVersion } from './replacedVersions';
import { UNCHECKED_PARENTS, type ParentIds } from './syncValues';

function addParentIds(parentIds: ParentIds, rows: RowsByTable): ParentIds {
  const { estimates, jobs, tools } = parentIds;
  const ids = { estimates: new Set(estimates), jobs: new Set(jobs), tools: new Set(tools) };
  for (const [table, tableRows] of listTableRows(rows)) {
    for (const row of tableRows) {
      if (isParentTable(table)) ids[table].add(row.id);
      const parent = getParentKey(table, row);
      if (parent) ids[parent.table].add(parent.id);
    }
  }
  return { estimates: [...ids.estimates], jobs: [...ids.jobs], tools: [...ids.tools] };
}

/** Notes the parents among and above `rowSets` for `repairParents`. */
export function markParentsUnchecked(
  transaction: StoreTransaction,
  rowSets: RowsByTable[],
): Promise<void> {
  return transaction.updateLocalValue(UNCHECKED_PARENTS, (ids) =>
    rowSets.reduce(addParentIds, ids),
  );
}

async function readRows<T extends ParentTable>(
  transaction: StoreTransaction,
  table: T,
  ids: string[],
): Promise<Row<T>[]> {
  if (ids.length === 0) return [];
  return (await transaction.getEntries(table, [...new Set(ids)])).map((entry) => entry.row);
}

async function reportHiddenEdits(
  transaction: StoreTransaction,
  table: ParentTable,
  rows: Row[],
): Promise<void> {
  const deletedRows = rows.filter((row) => row.deleted && row.childrenDigest !== null);
  const keys = deletedRows.map(({ id }) => ({ table, id }));
  const digests = await readChildrenDigests(transaction, keys);
  for (const [index, row] of deletedRows.entries()) {
    const childrenDigest = digests[index] ?? null;
    if (childrenDigest === row.childrenDigest) continue;
    const version = createReplacedVersion('hidden_children', table, { ...row, childrenDigest });
    await keepReplacedVersion(transaction, version);
  }
}

/**
 * Handles parents that one device deleted while another worked under them: releases the tools of
 * a deleted job, and reports hidden edits. It needs all rows, so it runs only after the last page.
 */
export async function repairParents(transaction: StoreTransaction): Promise<void> {
  const ids = await transaction.getLocalValue(UNCHECKED_PARENTS);
  const estimates = await readRows(transaction, 'estimates', ids.estimates);
  const tools = await readRows(transaction, 'tools', ids.tools);
  const referencedJobIds = [...estimates, ...tools].flatMap((row) => row.jobId ?? []);
  const jobs = await readRows(transaction, 'jobs', [...ids.jobs, ...referencedJobIds]);

  const deletedJobIds = new Set(jobs.filter((job) => job.deleted).map((job) => job.id));
  for (const tool of deletedJobIds.size > 0 ? await transaction.listRows('tools') : []) {
    if (tool.jobId && deletedJobIds.has(tool.jobId)) {
      await releaseToolAutomatically(transaction, tool);
    }
  }

  await reportHiddenEdits(transaction, 'estimates', estimates);
  await reportHiddenEdits(transaction, 'jobs', jobs);
  await reportHiddenEdits(transaction, 'tools', tools);
  await transaction.clearLocalValue(UNCHECKED_PARENTS);
}
