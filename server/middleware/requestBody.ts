import { json, type Request, type RequestHandler } from 'express';
import { en } from 'zod/locales';
import type * as z from 'zod/mini';

import { ApiError } from '@/models/apiError';

const { localeError } = en();

export const readSmallJsonBody: RequestHandler = json({ limit: '8kb' });

/** Validates the JSON body against `schema`, and throws a 400 that names the first invalid field. */
export function parseBody<T>(request: Request, schema: z.ZodMiniType<T>): T {
  if (request.body === undefined) {
    throw new ApiError('invalid_request', 'Send a JSON body with Content-Type: application/json.');
  }
  const result = schema.safeParse(request.body, { error: localeError });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError('invalid_request', issue?.message ?? 'The request body is invalid.', {
    field: issue?.path.join('.') || undefined,
  });
}
