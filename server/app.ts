import express, { type Express } from 'express';

import { ApiError } from '@/models/apiError';

import type { AppDependencies } from './dependencies';
import { createErrorHandler } from './middleware/errorHandler';
import { createApiRouters } from './routes';

export function createApp(dependencies: AppDependencies): Express {
  const app = express();
  app.use(createApiRouters(dependencies));
  app.use(() => {
    throw new ApiError('not_found', 'No route matches this method and path.');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
