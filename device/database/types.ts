export interface RecordKey {
  table: string;
  id: string;
}

export interface StoredRecord extends RecordKey {
  /** Indexed, so that the children of one parent load without a table scan. */
  parentId: string | null;
  /** True while the server has not acknowledged this version. */
  dirty: boolean;
  json: string;
}

export interface RecordTransaction {
  /** Omits `ids` that do not exist. */
  getRecords(table: string, ids: readonly string[]): Promise<StoredRecord[]>;
  listTable(table: string): Promise<StoredRecord[]>;
  listChildren(table: string, parentId: string): Promise<StoredRecord[]>;
  /** Up to `limit` dirty records, by parent, so that a page of lines spans few estimates. */
  listDirty(table: string, limit: number): Promise<StoredRecord[]>;
  countDirty(table: string): Promise<number>;
  putRecords(records: readonly StoredRecord[]): Promise<void>;
  deleteRecord(key: RecordKey): Promise<void>;
}

export type TransactionMode = 'readonly' | 'readwrite';

export interface Database {
  /**
   * Runs `work` atomically. Calls must not overlap, and `work` must await nothing but the
   * transaction's own methods: IndexedDB commits as soon as a transaction is idle.
   */
  runTransaction<T>(
    mode: TransactionMode,
    work: (records: RecordTransaction) => Promise<T>,
  ): Promise<T>;
  close(): Promise<void>;
}

/** Called with the keys that another connection, such as a second browser tab, has written. */
export type ExternalChangeListener = (keys: RecordKey[]) => void;
