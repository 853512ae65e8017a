import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './app';
import { ConfigError } from './config';
import { closeDatabase, type Database, openDatabase } from './db/connection';
import type { AppDependencies } from './dependencies';
import { describeError } from './errorCauses';
import { scheduleCleanup } from './services/cleanup';
import { prepareMediaDirectory } from './services/mediaDirectory';

// Longer than the usual 60 s of a reverse proxy, which would otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  database: Database;
  /** Completes the requests in progress, then releases the port and the database. */
  stop(): Promise<void>;
}

function throwConfigError(summary: string, cause: unknown): never {
  throw new ConfigError(`${summary}: ${describeError(cause)}`);
}

async function closeHttpServer(server: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle when it is called.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Opens and migrates the database, then listens on `config.port`. */
export async function startServer(
  options: Omit<AppDependencies, 'database'>,
): Promise<RunningServer> {
  const { config, logger } = options;
  await prepareMediaDirectory(config.mediaDirectory).catch((error: unknown) =>
    throwConfigError('Cannot write to MEDIA_DIR', error),
  );
  const database = await openDatabase(config.databaseUrl, logger).catch((error: unknown) =>
    throwConfigError('Cannot open the database. Check that PostgreSQL runs at DATABASE_URL', error),
  );
  const dependencies = { ...options, database };
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(dependencies));
  await once(server.listen(config.port), 'listening').catch(async (error: unknown) => {
    await closeDatabase(database);
    throwConfigError(`Cannot listen on PORT ${config.port}`, error);
  });
  const stopCleanup = scheduleCleanup(dependencies);

  return {
    port: (server.address() as AddressInfo).port,
    database,
    async stop() {
      await Promise.all([closeHttpServer(server), stopCleanup()]);
      await closeDatabase(database);
    },
  };
}
