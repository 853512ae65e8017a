import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './app';
import { closeDatabase, type Database, openDatabase } from './db/connection';
import type { AppDependencies } from './dependencies';

export interface RunningServer {
  port: number;
  database: Database;
  stop(): Promise<void>;
}

/** Opens and migrates the database, then listens on `config.port`. */
export async function startServer(
  options: Omit<AppDependencies, 'database'>,
): Promise<RunningServer> {
  const database = await openDatabase(options.config.databaseUrl, options.logger);
  const server = createServer(createApp({ ...options, database }));
  await once(server.listen(options.config.port), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    database,
    async stop() {
      await once(server.close(), 'close');
      await closeDatabase(database);
    },
  };
}
