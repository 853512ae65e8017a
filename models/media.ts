import * as z from 'zod/mini';

import { createIntegerSchema, idSchema } from './fields';
import { rowMetadataSchema } from './row';

const pixelCountSchema = createIntegerSchema(1, 25_000);

/** A photo or logo. Each device derives its local file name from `id`. */
export const mediaSchema = z.extend(rowMetadataSchema, {
  mimeType: z.enum(['image/jpeg', 'image/png']),
  width: pixelCountSchema,
  height: pixelCountSchema,
  /** Null until the file is uploaded. */
  remoteKey: z.nullable(idSchema),
});
export type Media = z.infer<typeof mediaSchema>;

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 25_000_000;

export const mediaUploadResponseSchema = z.object({ remoteKey: idSchema });
export type MediaUploadResponse = z.infer<typeof mediaUploadResponseSchema>;
