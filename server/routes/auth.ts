import { Router } from 'express';

import {
  loginRequestSchema,
  resetCodeRequestSchema,
  resetPasswordRequestSchema,
  signupRequestSchema,
} from '@/models/account';

import type { AppDependencies } from '../dependencies';
import { getSession, requireSession } from '../middleware/authentication';
import { limitByIpAddress } from '../middleware/ipRateLimit';
import { parseBody, readSmallJsonBody } from '../middleware/requestBody';
import { createAccount, logIn } from '../services/accounts';
import { resetPassword, sendResetCode } from '../services/passwordReset';
import { revokeToken } from '../services/tokens';

export function createAuthRouter(dependencies: AppDependencies): Router {
  const { database } = dependencies;
  const middleware = [limitByIpAddress(dependencies), readSmallJsonBody];
  const router = Router();

  router.post('/auth/signup', ...middleware, async (request, response) => {
    const credentials = parseBody(request, signupRequestSchema);
    response.status(201).json(await createAccount(dependencies, credentials));
  });

  router.post('/auth/login', ...middleware, async (request, response) => {
    response.json(await logIn(dependencies, parseBody(request, loginRequestSchema)));
  });

  router.post('/auth/logout', requireSession(database), async (_request, response) => {
    await revokeToken(database, getSession(response));
    response.status(204).end();
  });

  router.post('/auth/reset-code', ...middleware, async (request, response) => {
    await sendResetCode(dependencies, parseBody(request, resetCodeRequestSchema));
    response.status(204).end();
  });

  router.post('/auth/reset-password', ...middleware, async (request, response) => {
    const body = parseBody(request, resetPasswordRequestSchema);
    response.json(await resetPassword(dependencies, body));
  });

  return router;
}
