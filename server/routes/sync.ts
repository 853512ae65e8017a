import { json, Router } from 'express';

import { MAX_REQUEST_BYTES, syncRequestSchema } from '@/models/sync';

import type { AppDependencies } from '../dependencies';
import { getSession, requireSession } from '../middleware/authentication';
import { parseBody } from '../middleware/requestBody';
import { consumeRateLimit } from '../services/rateLimiter';
import { syncAccount } from '../services/sync';

export function createSyncRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.post(
    '/sync',
    requireSession(dependencies.database),
    async (_request, response, next) => {
      await consumeRateLimit(dependencies, 'syncsByAccount', getSession(response).accountId);
      next();
    },
    json({ limit: MAX_REQUEST_BYTES }),
    async (request, response) => {
      const syncRequest = parseBody(request, syncRequestSchema);
      response.json(await syncAccount(dependencies, getSession(response).accountId, syncRequest));
    },
  );

  return router;
}
