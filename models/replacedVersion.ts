import * as z from 'zod/mini';

import { companySchema } from './company';
import { estimateSchema } from './estimate';
import { estimateLineSchema } from './estimateLine';
import { estimateSectionSchema } from './estimateSection';
import { jobSchema } from './job';
import { jobPhotoSchema, toolPhotoSchema } from './photo';
import { priceItemSchema } from './priceItem';
import { rowMetadataSchema } from './row';
import { sentVersionSchema } from './sentVersion';
import { serviceRecordSchema } from './serviceRecord';
import { toolSchema } from './tool';

/** A row of a table that users edit. Tool events and media rows are written only by the app. */
const editableRowSchema = z.discriminatedUnion('table', [
  z.object({ table: z.literal('company'), row: companySchema }),
  z.object({ table: z.literal('jobs'), row: jobSchema }),
  z.object({ table: z.literal('priceItems'), row: priceItemSchema }),
  z.object({ table: z.literal('estimates'), row: estimateSchema }),
  z.object({ table: z.literal('estimateSections'), row: estimateSectionSchema }),
  z.object({ table: z.literal('estimateLines'), row: estimateLineSchema }),
  z.object({ table: z.literal('sentVersions'), row: sentVersionSchema }),
  z.object({ table: z.literal('tools'), row: toolSchema }),
  z.object({ table: z.literal('serviceRecords'), row: serviceRecordSchema }),
  z.object({ table: z.literal('jobPhotos'), row: jobPhotoSchema }),
  z.object({ table: z.literal('toolPhotos'), row: toolPhotoSchema }),
]);
export type EditableRow = z.infer<typeof editableRowSchema>;

/** The losing side of a conflict. It syncs like any row; restoring or dismissing it deletes it. */
export const replacedVersionSchema = z.extend(rowMetadataSchema, {
  /**
   * - `concurrent_edit`: an edit that had not seen `loser` won over it.
   * - `hidden_children`: `loser` was deleted by a device that had not seen all edits under it.
   * - `guest_company`: `loser` is the company of a guest store or of the store it was merged with.
   */
  cause: z.enum(['concurrent_edit', 'hidden_children', 'guest_company']),
  loser: editableRowSchema,
});
export type ReplacedVersion = z.infer<typeof replacedVersionSchema>;
