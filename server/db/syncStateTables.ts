import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

import { INITIAL_CHECKPOINT } from '@/models/sync';
import type { Row } from '@/models/tables';
import type { NumberGrant } from '@/rules/numberReservations';

import { accounts } from './accountTables';

/** Every sync locks its account's row in this table. */
export const syncStates = pgTable('sync_states', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  /** The highest row version in use. */
  version: bigint({ mode: 'number' }).notNull().default(INITIAL_CHECKPOINT.version),
  nonce: text().notNull().default(INITIAL_CHECKPOINT.nonce),
  rowCount: integer().notNull().default(0),
  nextEstimateNo: integer().notNull().default(1),
  minimumEstimateNo: integer().notNull().default(1),
  numberGrants: json().$type<NumberGrant[]>().notNull().default([]),
});
export type SyncState = typeof syncStates.$inferSelect;

// These reference the row that a sync has locked already. A direct reference to `accounts` would
// take a second lock, and deadlock with the deletion of the account.
const ownerColumns = {
  accountId: uuid()
    .notNull()
    .references(() => syncStates.accountId, { onDelete: 'cascade' }),
  version: bigint({ mode: 'number' }).notNull(),
};

export const syncCheckpoints = pgTable(
  'sync_checkpoints',
  { ...ownerColumns, nonce: text().notNull() },
  (table) => [primaryKey({ columns: [table.accountId, table.version] })],
);

// `json` keeps the order of keys, which `jsonb` does not.
export const rowColumns = {
  ...ownerColumns,
  /** The length of the row's JSON, which bounds the size of a pulled page. */
  jsonLength: integer().notNull(),
  id: text().notNull(),
  updatedAt: bigint({ mode: 'number' }).notNull(),
  updatedBy: text(),
  versionVector: json().$type<Row['versionVector']>().notNull(),
  deleted: boolean().notNull(),
  childrenDigest: text(),
};

export function defineIndexes(
  table: Record<'accountId' | 'id' | 'version', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.accountId, table.id] }),
    index().on(table.accountId, table.version),
  ];
}
