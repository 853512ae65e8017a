import {
  MAX_PAGE_LENGTH,
  MAX_ROW_LENGTH,
  WRITE_ORDER,
  type Refusal,
  type RowsByTable,
} from '@/models/sync';
import type { StoreReader } from '@/store/StoreReader';

export interface PushPage {
  rows: RowsByTable;
  /** Rows that are too large to send. */
  refusals: Refusal[];
  hasMore: boolean;
}

/** Reads the next page of dirty rows, leaving out those in `skipped`. */
export async function readPushPage(
  reader: StoreReader,
  pageSize: number,
  skipped: Refusal[],
): Promise<PushPage> {
  const rows: RowsByTable = {};
  const refusals: Refusal[] = [];
  let rowCount = 0;
  let pageLength = 0;

  for (const table of WRITE_ORDER) {
    const skippedIds = new Set(skipped.filter((key) => key.table === table).map((key) => key.id));
    const limit = pageSize - rowCount + skippedIds.size + 1;
    for (const { row } of await reader.listDirtyEntries(table, limit)) {
      if (skippedIds.has(row.id)) continue;
      const rowLength = JSON.stringify(row).length;
      const isOverLength = rowCount > 0 && pageLength + rowLength > MAX_PAGE_LENGTH;
      if (rowCount === pageSize || isOverLength) return { rows, refusals, hasMore: true };

      if (rowLength > MAX_ROW_LENGTH) refusals.push({ table, id: row.id, reason: 'too_large' });
      else (rows[table] ??= []).push(row);
      rowCount += 1;
      pageLength += rowLength;
    }
  }
  return { rows, refusals, hasMore: false };
}
