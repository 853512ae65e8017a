import { Router } from 'express';

import { changePasswordRequestSchema, deleteAccountRequestSchema } from '@/models/account';

import type { AppDependencies } from '../dependencies';
import { getSession, requireSession } from '../middleware/authentication';
import { limitByIpAddress } from '../middleware/ipRateLimit';
import { parseBody, readSmallJsonBody } from '../middleware/requestBody';
import { changePassword, deleteAccount } from '../services/accounts';

export function createAccountRouter(dependencies: AppDependencies): Router {
  const { database } = dependencies;
  const middleware = [requireSession(database), limitByIpAddress(dependencies), readSmallJsonBody];
  const router = Router();

  router.post('/account/password', ...middleware, async (request, response) => {
    const body = parseBody(request, changePasswordRequestSchema);
    await changePassword(dependencies, getSession(response), body);
    response.status(204).end();
  });

  router.delete('/account', ...middleware, async (request, response) => {
    const body = parseBody(request, deleteAccountRequestSchema);
    await deleteAccount(dependencies, getSession(response), body);
    response.status(204).end();
  });

  return router;
}
