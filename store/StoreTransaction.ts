import type { RecordKey, RecordTransaction, StoredRecord } from '@/device/database/types';
import { createRandomId } from '@/device/randomId';
import type { Timestamp } from '@/models/fields';
import type { RowMetadata } from '@/models/row';
import { TABLE_SCHEMAS, type Row, type RowFields, type TableName } from '@/models/tables';
import { UserError } from '@/models/userError';

import { isParentTable, readChildrenDigests, type ParentKey } from './childrenDigest';
import { getAffectedEstimateId, readEstimateSummary } from './estimateSummary';
import type { LocalValue } from './localValues';
import type { RecordChange } from './state';
import { StoreReader } from './StoreReader';
import { encodeEntry, LOCAL_VALUES_TABLE, SUMMARIES_TABLE, type RowEntry } from './tableLayout';

export type NewRow<T extends TableName> = RowFields<T> & { id?: string };
export type RowPatch<T extends TableName> = Partial<RowFields<T>> & { deleted?: boolean };

function validateRow<T extends TableName>(table: T, candidate: object): Row<T> {
  const result = TABLE_SCHEMAS[table].safeParse(candidate);
  if (!result.success)
    throw new UserError(result.error.issues[0]?.message, { cause: result.error });
  return result.data as Row<T>;
}

function createLocalRecord(table: string, id: string, value: unknown): StoredRecord {
  return { table, id, parentId: null, dirty: false, json: JSON.stringify(value) };
}

/** Typed writes inside `LocalStore.commit`. Edits are validated, stamped and marked dirty. */
export class StoreTransaction extends StoreReader {
  /** The clock reading for the whole transaction. */
  readonly now: Timestamp;
  private readonly deviceId: string;
  private readonly changes: RecordChange[] = [];
  private readonly affectedEstimateIds = new Set<string>();
  private readonly deletedParents: ParentKey[] = [];

  constructor(records: RecordTransaction, deviceId: string, now: Timestamp) {
    super(records);
    this.deviceId = deviceId;
    this.now = now;
  }

  async insertRow<T extends TableName>(table: T, fields: NewRow<T>): Promise<Row<T>> {
    const row = this.createRow(table, fields);
    await this.putEntries(table, [{ row, dirty: true }]);
    return row;
  }

  async insertRows<T extends TableName>(table: T, rowFields: NewRow<T>[]): Promise<Row<T>[]> {
    const rows = rowFields.map((fields) => this.createRow(table, fields));
    const entries = rows.map((row) => ({ row, dirty: true }));
    await this.putEntries(table, entries);
    return rows;
  }

  /** Applies a user's edit to the stored row. A `patch` that changes nothing writes nothing. */
  updateRow<T extends TableName>(table: T, id: string, patch: RowPatch<T>): Promise<Row<T>> {
    return this.patchRow(table, id, patch, (previous) => this.createEditStamp(previous));
  }

  /** Applies a write that no user made, stamped so that any concurrent user edit wins over it. */
  updateRowAutomatically<T extends TableName>(
    table: T,
    id: string,
    patch: RowPatch<T>,
  ): Promise<Row<T>> {
    return this.patchRow(table, id, patch, (previous) => ({
      updatedAt: previous.updatedAt + 1,
      updatedBy: null,
    }));
  }

  /** Stamps `row` as a user's edit although nothing in it changes. */
  restampRow(table: TableName, row: Row): Promise<void> {
    return this.putEntries(table, [{ row: { ...row, ...this.createEditStamp(row) }, dirty: true }]);
  }

  /** Marks the row deleted. `updateRow` with `{ deleted: false }` restores it. */
  async deleteRow(table: TableName, id: string): Promise<void> {
    await this.updateRow(table, id, { deleted: true });
  }

  /** Writes `entries` as given, without validation or stamping. For sync and for moving stores. */
  async putEntries<T extends TableName>(table: T, entries: RowEntry<T>[]): Promise<void> {
    for (const { row } of entries) this.markEstimateAffected(table, row);
    await this.putRecords(entries.map((entry) => encodeEntry(table, entry)));
  }

  /** Removes a row without leaving a mark. Only for a row that the server has never stored. */
  purgeRow(table: TableName, row: Row): Promise<void> {
    this.markEstimateAffected(table, row);
    return this.deleteRecord({ table, id: row.id });
  }

  setLocalValue<T>({ key }: LocalValue<T>, value: T): Promise<void> {
    return this.putRecords([createLocalRecord(LOCAL_VALUES_TABLE, key, value)]);
  }

  /** An `update` that changes nothing writes nothing, so the value keeps its identity in state. */
  async updateLocalValue<T>(localValue: LocalValue<T>, update: (value: T) => T): Promise<void> {
    const previous = await this.getLocalValue(localValue);
    const next = update(previous);
    if (JSON.stringify(next) !== JSON.stringify(previous))
      await this.setLocalValue(localValue, next);
  }

  clearLocalValue({ key }: LocalValue<unknown>): Promise<void> {
    return this.deleteRecord({ table: LOCAL_VALUES_TABLE, id: key });
  }

  /** Writes the values derived from the transaction's rows, then returns every change made. */
  async finalizeChanges(): Promise<RecordChange[]> {
    await this.writeChildrenDigests();
    await this.writeEstimateSummaries();
    return this.changes;
  }

  private async writeChildrenDigests(): Promise<void> {
    const digests = await readChildrenDigests(this, this.deletedParents);
    for (const [index, { table, id }] of this.deletedParents.entries()) {
      const parent = await this.getRow(table, id);
      if (!parent?.deleted) continue;
      const row = { ...parent, childrenDigest: digests[index] ?? null };
      await this.putEntries(table, [{ row, dirty: true }]);
    }
  }

  private async writeEstimateSummaries(): Promise<void> {
    const summaryRecords = await Promise.all(
      [...this.affectedEstimateIds].map(async (estimateId) => {
        // Lines can be pulled before their estimate.
        const estimate = await this.getRow('estimates', estimateId);
        if (!estimate) return [];
        const summary = await readEstimateSummary(this, estimate);
        return [createLocalRecord(SUMMARIES_TABLE, estimateId, summary)];
      }),
    );
    await this.putRecords(summaryRecords.flat());
  }

  private createRow<T extends TableName>(table: T, fields: NewRow<T>): Row<T> {
    const id = fields.id ?? createRandomId();
    const metadata = { ...this.createEditStamp(), id, deleted: false, childrenDigest: null };
    return validateRow(table, { ...fields, ...metadata });
  }

  private createEditStamp(previous?: RowMetadata): Partial<RowMetadata> {
    const updatedAt = Math.max(this.now, (previous?.updatedAt ?? 0) + 1);
    const versionVector = { ...previous?.versionVector, [this.deviceId]: updatedAt };
    return { updatedAt, updatedBy: this.deviceId, versionVector };
  }

  private async patchRow<T extends TableName>(
    table: T,
    id: string,
    patch: RowPatch<T>,
    createStamp: (previous: RowMetadata) => Partial<RowMetadata>,
  ): Promise<Row<T>> {
    const previous = await this.getRow(table, id);
    if (!previous) throw new Error(`Cannot update missing row: table=${table}, id=${id}`);

    const patched = validateRow(table, { ...previous, ...patch });
    const columns = Object.keys(patch) as (keyof Row<T>)[];
    const isUnchanged = columns.every(
      (column) => JSON.stringify(patched[column]) === JSON.stringify(previous[column]),
    );
    if (isUnchanged) return previous;

    const row = { ...patched, ...createStamp(previous) };
    if (row.deleted && !previous.deleted && isParentTable(table)) {
      this.deletedParents.push({ table, id });
    }
    await this.putEntries(table, [{ row, dirty: true }]);
    return row;
  }

  private markEstimateAffected(table: TableName, row: Row): void {
    const estimateId = getAffectedEstimateId(table, row);
    if (estimateId !== null) this.affectedEstimateIds.add(estimateId);
  }

  private deleteRecord(key: RecordKey): Promise<void> {
    this.changes.push({ ...key, record: null });
    return this.records.deleteRecord(key);
  }

  private async putRecords(records: StoredRecord[]): Promise<void> {
    if (records.length === 0) return;
    for (const record of records) this.changes.push({ table: record.table, id: record.id, record });
    await this.records.putRecords(records);
  }
}
