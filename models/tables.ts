import type * as z from 'zod/mini';

import { companySchema } from './company';
import { estimateSchema } from './estimate';
import { estimateLineSchema } from './estimateLine';
import { estimateSectionSchema } from './estimateSection';
import { jobSchema } from './job';
import { mediaSchema } from './media';
import { jobPhotoSchema, toolPhotoSchema } from './photo';
import { priceItemSchema } from './priceItem';
import { replacedVersionSchema } from './replacedVersion';
import type { RowMetadata } from './row';
import { sentVersionSchema } from './sentVersion';
import { serviceRecordSchema } from './serviceRecord';
import { toolSchema } from './tool';
import { toolEventSchema } from './toolEvent';

/** Every synced table and the schema of its rows. */
export const TABLE_SCHEMAS = {
  company: companySchema,
  jobs: jobSchema,
  priceItems: priceItemSchema,
  estimates: estimateSchema,
  estimateSections: estimateSectionSchema,
  estimateLines: estimateLineSchema,
  sentVersions: sentVersionSchema,
  tools: toolSchema,
  toolEvents: toolEventSchema,
  serviceRecords: serviceRecordSchema,
  media: mediaSchema,
  jobPhotos: jobPhotoSchema,
  toolPhotos: toolPhotoSchema,
  replacedVersions: replacedVersionSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

type RowsByTable = { [T in TableName]: z.infer<(typeof TABLE_SCHEMAS)[T]> };
export type Row<T extends TableName = TableName> = RowsByTable[T];
export type RowFields<T extends TableName> = Omit<Row<T>, keyof RowMetadata>;
