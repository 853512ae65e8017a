import type { Router } from 'express';

import type { AppDependencies } from '../dependencies';
import { createAccountRouter } from './account';
import { createAuthRouter } from './auth';
import { createHealthRouter } from './health';
import { createMediaRouter } from './media';
import { createSyncRouter } from './sync';

/** Each router declares its full paths, its authentication and its body parser. */
export function createApiRouters(dependencies: AppDependencies): Router[] {
  return [
    createAccountRouter(dependencies),
    createAuthRouter(dependencies),
    createHealthRouter(dependencies),
    createMediaRouter(dependencies),
    createSyncRouter(dependencies),
  ];
}
