import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';

import { ApiError } from '@/models/apiError';

import type { AppDependencies } from './dependencies';
import { createErrorHandler } from './middleware/errorHandler';
import { logRequests } from './middleware/requestLog';
import { setSecurityHeaders } from './middleware/securityHeaders';
import { createApiRouters } from './routes';
import { createWebAppRouter } from './routes/webApp';

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxies);

  app.use(logRequests(logger));
  app.use(setSecurityHeaders);
  app.use(cors({ origin: config.allowedOrigins, exposedHeaders: ['Retry-After'], maxAge: 7200 }));
  app.use(compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createApiRouters(dependencies));
  app.use(createWebAppRouter(config.webDirectory));
  app.use(() => {
    throw new ApiError('not_found', 'No route matches this method and path.');
  });
  app.use(createErrorHandler(logger));
  return app;
}
