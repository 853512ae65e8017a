import { bigint, boolean, integer, json, pgTable, text } from 'drizzle-orm/pg-core';

import type { Row, TableName } from '@/models/tables';

import { defineIndexes, rowColumns } from './syncStateTables';

export const companies = pgTable(
  'companies',
  {
    ...rowColumns,
    name: text().notNull(),
    taxId: text().notNull(),
    address: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    logoId: text(),
    paperSize: text().$type<Row<'company'>['paperSize']>().notNull(),
    documentLanguage: text().$type<Row<'company'>['documentLanguage']>().notNull(),
    documentTitle: text().$type<Row<'company'>['documentTitle']>().notNull(),
    customDocumentTitle: text().notNull(),
    taxLabel: text().$type<Row<'company'>['taxLabel']>().notNull(),
    customTaxLabel: text().notNull(),
    currency: text().notNull(),
    defaultTaxPct: integer().notNull(),
    estimatePrefix: text().notNull(),
    validityDays: integer(),
    terms: text().notNull(),
  },
  defineIndexes,
);

export const jobs = pgTable(
  'jobs',
  {
    ...rowColumns,
    title: text().notNull(),
    customerName: text().notNull(),
    customerPhone: text().notNull(),
    customerEmail: text().notNull(),
    customerTaxId: text().notNull(),
    siteAddress: text().notNull(),
    billingAddress: text().notNull(),
    notes: text().notNull(),
    startDate: text(),
    endDate: text(),
    stage: text().$type<Row<'jobs'>['stage']>().notNull(),
    notWon: boolean().notNull(),
    createdAt: bigint({ mode: 'number' }).notNull(),
  },
  defineIndexes,
);

export const priceItems = pgTable(
  'price_items',
  {
    ...rowColumns,
    name: text().notNull(),
    type: text().$type<Row<'priceItems'>['type']>().notNull(),
    unit: text().notNull(),
    defaultPrice: bigint({ mode: 'number' }).notNull(),
  },
  defineIndexes,
);

export const estimates = pgTable(
  'estimates',
  {
    ...rowColumns,
    discountPct: integer().notNull(),
    discountAmount: bigint({ mode: 'number' }),
    taxPct: integer().notNull(),
    taxMaterialsOnly: boolean().notNull(),
    depositPct: integer(),
    depositAmount: bigint({ mode: 'number' }),
    currency: text().notNull(),
    hideLinePrices: boolean().notNull(),
    issueDate: text(),
    validUntil: text(),
    note: text().notNull(),
    terms: text(),
    jobId: text().notNull(),
    number: text().notNull(),
    sequenceNumber: integer().notNull(),
    status: text().$type<Row<'estimates'>['status']>().notNull(),
    statusContentHash: text(),
    taxEdited: boolean().notNull(),
    sentAt: bigint({ mode: 'number' }),
    createdAt: bigint({ mode: 'number' }).notNull(),
  },
  defineIndexes,
);

export const estimateSections = pgTable(
  'estimate_sections',
  {
    ...rowColumns,
    estimateId: text().notNull(),
    title: text().notNull(),
    sort: bigint({ mode: 'number' }).notNull(),
  },
  defineIndexes,
);

export const estimateLines = pgTable(
  'estimate_lines',
  {
    ...rowColumns,
    type: text().$type<Row<'estimateLines'>['type']>().notNull(),
    description: text().notNull(),
    unit: text().notNull(),
    qty: integer().notNull(),
    unitPrice: bigint({ mode: 'number' }).notNull(),
    taxPct: integer(),
    optional: boolean().notNull(),
    estimateId: text().notNull(),
    sectionId: text(),
    measurement: json().$type<Row<'estimateLines'>['measurement']>(),
    sort: bigint({ mode: 'number' }).notNull(),
  },
  defineIndexes,
);

export const sentVersions = pgTable(
  'sent_versions',
  {
    ...rowColumns,
    estimateId: text().notNull(),
    sentAt: bigint({ mode: 'number' }).notNull(),
    contentHash: text().notNull(),
    document: json().$type<Row<'sentVersions'>['document']>().notNull(),
  },
  defineIndexes,
);

export const tools = pgTable(
  'tools',
  {
    ...rowColumns,
    name: text().notNull(),
    serial: text().notNull(),
    purchaseDate: text(),
    purchasePrice: bigint({ mode: 'number' }),
    status: text().$type<Row<'tools'>['status']>().notNull(),
    jobId: text(),
    borrowerName: text(),
  },
  defineIndexes,
);

export const toolEvents = pgTable(
  'tool_events',
  {
    ...rowColumns,
    toolId: text().notNull(),
    at: bigint({ mode: 'number' }).notNull(),
    fromStatus: text().$type<Row<'tools'>['status']>().notNull(),
    toStatus: text().$type<Row<'tools'>['status']>().notNull(),
    jobId: text(),
    jobTitle: text(),
    borrowerName: text(),
    note: text().notNull(),
  },
  defineIndexes,
);

export const serviceRecords = pgTable(
  'service_records',
  {
    ...rowColumns,
    toolId: text().notNull(),
    date: text().notNull(),
    kind: text().$type<Row<'serviceRecords'>['kind']>().notNull(),
    description: text().notNull(),
    cost: bigint({ mode: 'number' }).notNull(),
    provider: text().notNull(),
    open: boolean().notNull(),
  },
  defineIndexes,
);

export const media = pgTable(
  'media',
  {
    ...rowColumns,
    mimeType: text().$type<Row<'media'>['mimeType']>().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    remoteKey: text(),
  },
  defineIndexes,
);

const photoColumns = {
  ...rowColumns,
  mediaId: text().notNull(),
  takenAt: bigint({ mode: 'number' }).notNull(),
};

export const jobPhotos = pgTable(
  'job_photos',
  {
    ...photoColumns,
    jobId: text().notNull(),
    kind: text().$type<Row<'jobPhotos'>['kind']>().notNull(),
  },
  defineIndexes,
);

export const toolPhotos = pgTable(
  'tool_photos',
  { ...photoColumns, toolId: text().notNull() },
  defineIndexes,
);

export const replacedVersions = pgTable(
  'replaced_versions',
  {
    ...rowColumns,
    cause: text().$type<Row<'replacedVersions'>['cause']>().notNull(),
    loser: json().$type<Row<'replacedVersions'>['loser']>().notNull(),
  },
  defineIndexes,
);

/** The `satisfies` clause fails to compile when a table lacks a column of its model. */
export const SYNCED_TABLES = {
  company: companies,
  jobs,
  priceItems,
  estimates,
  estimateSections,
  estimateLines,
  sentVersions,
  tools,
  toolEvents,
  serviceRecords,
  media,
  jobPhotos,
  toolPhotos,
  replacedVersions,
} satisfies { [T in TableName]: { $inferSelect: Row<T> } };
