import * as z from 'zod/mini';

import { MAX_SEQUENCE_NUMBER, sequenceNumberSchema } from './estimate';
import { createIntegerSchema, idSchema } from './fields';
import { TABLE_NAMES, type Row, type TableName } from './tables';

/** Incremented by any change to this contract or to a table's columns. */
export const SYNC_PROTOCOL_VERSION = 1;

/** The most rows that one request pushes, and the most that it pulls. */
export const MAX_PAGE_ROWS = 1000;
/** The JSON length, in UTF-16 code units, of a page of more than one row. */
export const MAX_PAGE_LENGTH = 1_000_000;
/** The JSON length of one row. A sent version of 2,000 lines of 2,000 characters fits. */
export const MAX_ROW_LENGTH = 5_000_000;
/** Holds a row of MAX_ROW_LENGTH at three bytes for each code unit. */
export const MAX_REQUEST_BYTES = 16_000_000;
export const RESERVED_NUMBER_COUNT = 10;

/**
 * The order in which rows are pushed and stored. Children go first, so that no device sees a new
 * or deleted parent without them. Dismissals go before the rows whose conflicts they settled.
 */
export const WRITE_ORDER: TableName[] = [
  'replacedVersions',
  'media',
  'company',
  'priceItems',
  'estimateSections',
  'estimateLines',
  'sentVersions',
  'estimates',
  'toolEvents',
  'serviceRecords',
  'toolPhotos',
  'tools',
  'jobPhotos',
  'jobs',
];

const versionSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
const tableNameSchema = z.enum(TABLE_NAMES);

/** A point in an account's history. The nonce tells apart equal versions after a restore. */
const checkpointSchema = z.object({ version: versionSchema, nonce: idSchema });
export type Checkpoint = z.infer<typeof checkpointSchema>;
export const INITIAL_CHECKPOINT: Checkpoint = { version: 0, nonce: '0' };

const numberingSchema = z.object({
  nextEstimateNo: createIntegerSchema(1, MAX_SEQUENCE_NUMBER + 1),
  reserved: z.array(sequenceNumberSchema).check(z.maxLength(RESERVED_NUMBER_COUNT)),
  minimum: sequenceNumberSchema,
});

export type RowsByTable = Partial<Record<TableName, Row[]>>;

/** Only the id is checked here: the server validates each row separately, to refuse it alone. */
const rowsByTableSchema = z.partialRecord(
  tableNameSchema,
  z.array(
    z.custom<Row>(
      (row) => typeof (row as Partial<Row> | null)?.id === 'string',
      'A row must be an object with a string id.',
    ),
  ),
);

export function countRows(rows: RowsByTable): number {
  return Object.values(rows).reduce((count, tableRows) => count + tableRows.length, 0);
}

export function listTableRows(rows: RowsByTable): [TableName, Row[]][] {
  return Object.entries(rows) as [TableName, Row[]][];
}

export const syncRequestSchema = z
  .object({
    protocolVersion: z.literal(SYNC_PROTOCOL_VERSION, 'Update Chalkbid to keep syncing.'),
    /** Identifies one local database. */
    replicaId: idSchema,
    /** The checkpoint of the last reply that the device applied. */
    checkpoint: checkpointSchema,
    /** The device has every row up to this version. */
    cursor: versionSchema,
    pageSize: createIntegerSchema(1, MAX_PAGE_ROWS),
    numbering: numberingSchema,
    rows: rowsByTableSchema.check(
      z.refine((rows) => countRows(rows) <= MAX_PAGE_ROWS, `Send at most ${MAX_PAGE_ROWS} rows.`),
    ),
  })
  .check(
    z.refine((request) => request.cursor <= request.checkpoint.version, {
      path: ['cursor'],
      error: 'cursor must not exceed checkpoint.version.',
    }),
  );
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const refusalSchema = z.object({
  table: tableNameSchema,
  id: z.string(),
  reason: z.enum(['invalid', 'too_large', 'storage_full']),
  /** The first invalid field. */
  field: z.optional(z.string()),
});
export type Refusal = z.infer<typeof refusalSchema>;

const syncPageSchema = z.object({
  type: z.literal('page'),
  checkpoint: checkpointSchema,
  /** Less than `checkpoint.version` while more pages follow. */
  cursor: versionSchema,
  /** `reserved` holds only the numbers that the device does not have yet. */
  numbering: numberingSchema,
  /** The pulled rows, and the stored version of each pushed row that was not stored as sent. */
  rows: rowsByTableSchema,
  refusals: z.array(refusalSchema),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export const syncReplySchema = z.discriminatedUnion('type', [
  syncPageSchema,
  /** The server does not know the request's checkpoint, and applied nothing. */
  z.object({ type: z.literal('server_restored') }),
]);
export type SyncReply = z.infer<typeof syncReplySchema>;

export function hasMorePages(page: SyncPage): boolean {
  return page.cursor < page.checkpoint.version;
}
