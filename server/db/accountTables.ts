import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  /** The sum of `media_files.byte_count`, maintained under this row's lock. */
  mediaByteCount: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const resetCodes = pgTable('reset_codes', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const mediaFiles = pgTable(
  'media_files',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    remoteKey: text().notNull(),
    /** SHA-256 of the bytes as uploaded, which identifies a repeated upload. */
    uploadHash: text().notNull(),
    mimeType: text().notNull(),
    byteCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.remoteKey] }),
    unique('media_files_upload_unique').on(table.accountId, table.uploadHash),
  ],
);

/** Deleted accounts whose media directory may still exist. A row outlives a crash in between. */
export const pendingMediaDeletions = pgTable('pending_media_deletions', {
  accountId: uuid().primaryKey(),
});

/** rate-limiter-flexible dictates the names and the order of these columns. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
