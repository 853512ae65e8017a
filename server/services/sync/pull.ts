import { MAX_PAGE_LENGTH, type RowsByTable } from '@/models/sync';

import {
  selectChanges,
  selectRecentRows,
  selectRowsByVersion,
  type AccountTransaction,
  type RowChange,
  type VersionRange,
} from './rowQueries';

/** What the user needs first in a long restore. No total is computed from these rows. */
const PRIORITY_TABLES = ['company', 'jobs', 'tools', 'priceItems'] as const;

/** A first page's length is shared equally by its changes and each of the priority tables. */
const FIRST_PAGE_PART_LENGTH = Math.floor(MAX_PAGE_LENGTH / (PRIORITY_TABLES.length + 1));

interface PullResult {
  rows: RowsByTable;
  /** The last version in the page, or null if the page completes the range. */
  nextCursor: number | null;
}

/** A page holds at least one change, however large its row. */
function takePage(changes: RowChange[], pageSize: number, maxLength: number): RowChange[] {
  const page: RowChange[] = [];
  let pageLength = 0;
  for (const change of changes.slice(0, pageSize)) {
    pageLength += change.jsonLength;
    if (page.length > 0 && pageLength > maxLength) break;
    page.push(change);
  }
  return page;
}

/** Reads one page of `range`. The account's lock keeps all tables at one snapshot meanwhile. */
export async function pullRows(
  transaction: AccountTransaction,
  range: VersionRange,
  pageSize: number,
): Promise<PullResult> {
  if (range.after === range.last) return { rows: {}, nextCursor: null };

  const changes = await selectChanges(transaction, range, pageSize + 1);
  const maxLength = range.after === 0 ? FIRST_PAGE_PART_LENGTH : MAX_PAGE_LENGTH;
  const page = takePage(changes, pageSize, maxLength);
  const last = page.at(-1)?.version ?? range.last;
  const rows: RowsByTable = {};
  for (const table of new Set(page.map((change) => change.table))) {
    rows[table] = await selectRowsByVersion(transaction, table, { after: range.after, last });
  }
  return { rows, nextCursor: page.length < changes.length ? last : null };
}

/** Reads rows ahead of the cursor. A later page repeats them, which changes nothing. */
export async function pullPriorityRows(
  transaction: AccountTransaction,
  lastVersion: number,
  pageSize: number,
): Promise<RowsByTable> {
  const limits = { lastVersion, rowCount: pageSize, jsonLength: FIRST_PAGE_PART_LENGTH };
  const rows: RowsByTable = {};
  for (const table of PRIORITY_TABLES) {
    rows[table] = await selectRecentRows(transaction, table, limits);
  }
  return rows;
}
