import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs each completed request. Headers, query and body are omitted: they can hold secrets. */
export function logRequests(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const accountId: string | undefined = response.locals.session?.accountId;
      logger.info({ method, path, status: response.statusCode, durationMs, accountId }, 'Request');
    });
    next();
  };
}
