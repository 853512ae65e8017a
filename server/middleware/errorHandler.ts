import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import * as z from 'zod/mini';

import { ApiError } from '@/models/apiError';

import { isDatabaseUnavailable, isDiskFull } from '../errorCauses';
import { RateLimitError } from '../services/rateLimiter';

/** What Express and its body parser throw for a malformed request. */
const clientErrorSchema = z.object({
  status: z.number().check(z.gte(400), z.lt(500)),
  message: z.string(),
  type: z.optional(z.string()),
  limit: z.optional(z.number()),
});

function convertClientError(error: z.infer<typeof clientErrorSchema>): ApiError {
  if (error.type === 'entity.too.large') {
    return new ApiError('too_large', `The request body exceeds the limit of ${error.limit} bytes.`);
  }
  // The parser's own message quotes the body, which may hold a password.
  const isSyntaxError = error.type === 'entity.parse.failed';
  return new ApiError(
    'invalid_request',
    isSyntaxError ? 'The request body is not a valid JSON object.' : error.message,
  );
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const clientError = clientErrorSchema.safeParse(error);
  if (clientError.success) return convertClientError(clientError.data);
  if (isDiskFull(error)) {
    return new ApiError('service_unavailable', 'The server is out of disk space. Try again later.');
  }
  if (isDatabaseUnavailable(error)) {
    const message = 'The server cannot reach its database. Try again in a few minutes.';
    return new ApiError('service_unavailable', message);
  }
  return new ApiError('internal_error', 'Something went wrong on the server. Try again later.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = convertToApiError(error);
    const isUnexpected = apiError !== error && apiError.status >= 500;
    if (isUnexpected) logger.error({ err: error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (apiError.status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (apiError instanceof RateLimitError) {
      response.set('Retry-After', String(apiError.retryAfterSeconds));
    }
    response.status(apiError.status).type('json').set('Cache-Control', 'no-store');
    response.json(apiError.toBody());
  };
}
