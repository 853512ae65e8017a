import type { StoredRecord } from '@/device/database/types';
import { TABLE_NAMES, type Row, type TableName } from '@/models/tables';

/** Tables that load on demand, each with the column that its rows are looked up by. */
const PARENT_COLUMNS = {
  estimateSections: 'estimateId',
  estimateLines: 'estimateId',
  sentVersions: 'estimateId',
  jobPhotos: 'jobId',
  toolPhotos: 'toolId',
  toolEvents: 'toolId',
  media: 'id',
} as const satisfies { [T in TableName]?: keyof Row<T> };

export type ChildTable = keyof typeof PARENT_COLUMNS;

/** Tables that lists show, which load whole at start-up. */
export type ListTable = Exclude<TableName, ChildTable>;

/** Device-only tables, which never sync. */
export const SUMMARIES_TABLE = 'estimateSummaries';
export const LOCAL_VALUES_TABLE = 'localValues';

export function isChildTable(table: string): table is ChildTable {
  return table in PARENT_COLUMNS;
}

export const LIST_TABLES = TABLE_NAMES.filter((table): table is ListTable => !isChildTable(table));

/** A row together with its dirty mark. */
export interface RowEntry<T extends TableName = TableName> {
  row: Row<T>;
  dirty: boolean;
}

export function encodeEntry(table: TableName, { row, dirty }: RowEntry): StoredRecord {
  const columns: Record<string, unknown> = row;
  const parentId = isChildTable(table) ? String(columns[PARENT_COLUMNS[table]]) : null;
  return { table, id: row.id, parentId, dirty, json: JSON.stringify(row) };
}

export function decodeEntry<T extends TableName>(record: StoredRecord): RowEntry<T> {
  return { row: JSON.parse(record.json) as Row<T>, dirty: record.dirty };
}
