import { Router } from 'express';

import { loginRequestSchema, signupRequestSchema } from '@/models/account';

import type { AppDependencies } from '../dependencies';
import { getSession, requireSession } from '../middleware/authentication';
import { parseBody, readSmallJsonBody } from '../middleware/requestBody';
import { createAccount, logIn } from '../services/accounts';
import { revokeToken } from '../services/tokens';

export function createAuthRouter(dependencies: AppDependencies): Router {
  const { database } = dependencies;
  const router = Router();

  router.post('/auth/signup', readSmallJsonBody, async (request, response) => {
    const credentials = parseBody(request, signupRequestSchema);
    response.status(201).json(await createAccount(dependencies, credentials));
  });

  router.post('/auth/login', readSmallJsonBody, async (request, response) => {
    response.json(await logIn(dependencies, parseBody(request, loginRequestSchema)));
  });

  router.post('/auth/logout', requireSession(database), async (_request, response) => {
    await revokeToken(database, getSession(response));
    response.status(204).end();
  });

  return router;
}
