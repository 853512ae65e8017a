import type { RecordTransaction } from '@/device/database/types';
import type { Row, TableName } from '@/models/tables';
import { UserError } from '@/models/userError';

import type { LocalValue } from './localValues';
import { decodeEntry, LOCAL_VALUES_TABLE, type ChildTable, type RowEntry } from './tableLayout';

function extractLiveRows<T extends TableName>(entries: RowEntry<T>[]): Row<T>[] {
  return entries.map((entry) => entry.row).filter((row) => !row.deleted);
}

/** Typed reads inside a transaction. Methods that return entries include deleted rows. */
export class StoreReader {
  protected readonly records: RecordTransaction;

  constructor(records: RecordTransaction) {
    this.records = records;
  }

  /** Returns the row even if it is marked deleted. */
  async getRow<T extends TableName>(table: T, id: string): Promise<Row<T> | undefined> {
    const [entry] = await this.getEntries(table, [id]);
    return entry?.row;
  }

  /** Throws a UserError if the row is missing or marked deleted. */
  async requireRow<T extends TableName>(table: T, id: string): Promise<Row<T>> {
    const row = await this.getRow(table, id);
    if (!row || row.deleted) throw new UserError('This item has been deleted.');
    return row;
  }

  async listRows<T extends TableName>(table: T): Promise<Row<T>[]> {
    return extractLiveRows(await this.listEntries(table));
  }

  async listChildRows<T extends ChildTable>(table: T, parentId: string): Promise<Row<T>[]> {
    return extractLiveRows(await this.listChildEntries(table, parentId));
  }

  async getEntries<T extends TableName>(table: T, ids: readonly string[]): Promise<RowEntry<T>[]> {
    return (await this.records.getRecords(table, ids)).map(decodeEntry<T>);
  }

  async listEntries<T extends TableName>(table: T): Promise<RowEntry<T>[]> {
    return (await this.records.listTable(table)).map(decodeEntry<T>);
  }

  async listChildEntries<T extends ChildTable>(table: T, parentId: string): Promise<RowEntry<T>[]> {
    return (await this.records.listChildren(table, parentId)).map(decodeEntry<T>);
  }

  async listDirtyEntries<T extends TableName>(table: T, limit: number): Promise<RowEntry<T>[]> {
    return (await this.records.listDirty(table, limit)).map(decodeEntry<T>);
  }

  countDirtyEntries(table: TableName): Promise<number> {
    return this.records.countDirty(table);
  }

  async getLocalValue<T>({ key, defaultValue }: LocalValue<T>): Promise<T> {
    const [record] = await this.records.getRecords(LOCAL_VALUES_TABLE, [key]);
    return record ? (JSON.parse(record.json) as T) : defaultValue;
  }
}
