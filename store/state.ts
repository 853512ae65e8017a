import type { RecordKey, StoredRecord } from '@/device/database/types';
import type { Row } from '@/models/tables';
import { groupByKey } from '@/utils/collections';

import type { EstimateSummary } from './estimateSummary';
import { decodeEntry, isChildTable, type ChildTable, type ListTable } from './tableLayout';

/** Rows by id, including those marked deleted. */
export type TableRows<T extends ListTable> = ReadonlyMap<string, Row<T>>;

type LoadedTables = { [T in ListTable]: TableRows<T> } & {
  estimateSummaries: ReadonlyMap<string, EstimateSummary>;
  localValues: ReadonlyMap<string, unknown>;
};

/** The in-memory, immutable copy of committed data that screens render. */
export type StoreState = LoadedTables & {
  /** The live rows of each loaded parent, in no particular order, keyed by `createChildrenKey`. */
  children: ReadonlyMap<string, readonly Row[]>;
  /** The ids of dirty rows in list tables. */
  dirtyIds: ReadonlySet<string>;
};

export interface RecordChange extends RecordKey {
  /** Null when the record was removed. */
  record: StoredRecord | null;
}

export const EMPTY_STATE: StoreState = {
  company: new Map(),
  jobs: new Map(),
  priceItems: new Map(),
  estimates: new Map(),
  tools: new Map(),
  serviceRecords: new Map(),
  replacedVersions: new Map(),
  estimateSummaries: new Map(),
  localValues: new Map(),
  children: new Map(),
  dirtyIds: new Set(),
};

export function createChildrenKey(table: ChildTable, parentId: string): string {
  return `${table}/${parentId}`;
}

/** Returns a new state. Tables and rows that `changes` does not touch keep their identity. */
export function applyChanges(state: StoreState, changes: RecordChange[]): StoreState {
  let nextState = state;
  for (const [table, tableChanges] of groupByKey(changes, (change) => change.table)) {
    nextState = isChildTable(table)
      ? applyChildChanges(nextState, table, tableChanges)
      : applyTableChanges(nextState, table as keyof LoadedTables, tableChanges);
  }
  return nextState;
}

function applyTableChanges(
  state: StoreState,
  table: keyof LoadedTables,
  changes: RecordChange[],
): StoreState {
  const values = new Map<string, unknown>(state[table]);
  for (const { id, record } of changes) {
    if (record) values.set(id, JSON.parse(record.json));
    else values.delete(id);
  }
  const isSynced = table !== 'estimateSummaries' && table !== 'localValues';
  const dirtyIds = isSynced ? applyDirtyMarks(state.dirtyIds, changes) : state.dirtyIds;
  return { ...state, [table]: values, dirtyIds };
}

function applyDirtyMarks(ids: ReadonlySet<string>, changes: RecordChange[]): ReadonlySet<string> {
  if (changes.every(({ id, record }) => ids.has(id) === record?.dirty)) return ids;
  const dirtyIds = new Set(ids);
  for (const { id, record } of changes) {
    if (record?.dirty) dirtyIds.add(id);
    else dirtyIds.delete(id);
  }
  return dirtyIds;
}

function applyChildChanges(
  state: StoreState,
  table: ChildTable,
  changes: RecordChange[],
): StoreState {
  const records = changes.map((change) => change.record).filter((record) => record !== null);
  const children = new Map(state.children);
  for (const [parentId, siblings] of groupByKey(records, (record) => record.parentId ?? '')) {
    const key = createChildrenKey(table, parentId);
    const loadedRows = children.get(key);
    if (!loadedRows) continue;
    const rowsById = new Map(loadedRows.map((row) => [row.id, row]));
    for (const record of siblings) rowsById.set(record.id, decodeEntry(record).row);
    const liveRows = [...rowsById.values()].filter((row) => !row.deleted);
    children.set(key, liveRows);
  }
  // A removed record has no parent id, so every loaded parent is searched.
  for (const { id } of changes.filter((change) => change.record === null)) {
    for (const [key, rows] of children) {
      const remainingRows = rows.filter((row) => row.id !== id);
      if (remainingRows.length < rows.length) children.set(key, remainingRows);
    }
  }
  return { ...state, children };
}
