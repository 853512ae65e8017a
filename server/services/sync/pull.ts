import { MAX_PAGE_LENGTH, type RowsByTable } from '@/models/sync';

import {
  selectChanges,
  selectRowsByVersion,
  type AccountTransaction,
  type RowChange,
  type VersionRange,
} from './rowQueries';

interface PullResult {
  rows: RowsByTable;
  /** The last version in the page, or null if the page completes the range. */
  nextCursor: number | null;
}

/** A page holds at least one change, however large its row. */
function takePage(changes: RowChange[], pageSize: number): RowChange[] {
  const page: RowChange[] = [];
  let pageLength = 0;
  for (const change of changes.slice(0, pageSize)) {
    pageLength += change.jsonLength;
    if (page.length > 0 && pageLength > MAX_PAGE_LENGTH) break;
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
  const page = takePage(changes, pageSize);
  const last = page.at(-1)?.version ?? range.last;
  const rows: RowsByTable = {};
  for (const table of new Set(page.map((change) => change.table))) {
    rows[table] = await selectRowsByVersion(transaction, table, { after: range.after, last });
  }
  return { rows, nextCursor: page.length < changes.length ? last : null };
}
