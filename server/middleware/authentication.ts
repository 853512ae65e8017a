import type { RequestHandler, Response } from 'express';

import type { Database } from '../db/connection';
import { createUnauthorizedError, type Session, verifyToken } from '../services/tokens';

/** Responds 401 without a valid bearer token. Mount it before any body parser. */
export function requireSession(database: Database): RequestHandler {
  return async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    if (!token) throw createUnauthorizedError();
    response.locals.session = await verifyToken(database, token);
    next();
  };
}

/** The session that `requireSession` resolved: the only valid source of an account id. */
export function getSession(response: Response): Session {
  return response.locals.session as Session;
}
