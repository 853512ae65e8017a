import { sql } from 'drizzle-orm';
import { Router } from 'express';

import type { AppDependencies } from '../dependencies';

export function createHealthRouter({ database }: AppDependencies): Router {
  return Router().get('/health', async (_request, response) => {
    await database.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });
}
