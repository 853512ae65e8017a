import type { Router } from 'express';

import type { AppDependencies } from '../dependencies';
import { createAuthRouter } from './auth';
import { createSyncRouter } from './sync';

/** Each router declares its full paths, its authentication and its body parser. */
export function createApiRouters(dependencies: AppDependencies): Router[] {
  return [createAuthRouter(dependencies), createSyncRouter(dependencies)];
}
