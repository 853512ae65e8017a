import path from 'node:path';

import { parseConfig } from '@/server/config';
import { startServer } from '@/server/httpServer';
import { createLogger } from '@/server/logger';
import { exitWithError, waitForShutdownSignal } from '@/server/processLifecycle';

import { createDevDatabase } from './localPostgres';
import { terminalMailbox } from './mailbox';

// The dev app can be opened by any name or address of this machine, on any port.
const DEV_APP_ORIGIN = /^http:\/\/[^/]+:\d+$/;

async function main(): Promise<void> {
  const config = parseConfig({
    MEDIA_DIR: path.join(__dirname, '../.data/media'),
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || (await createDevDatabase()),
  });
  const server = await startServer({
    config: { ...config, allowedOrigins: [...config.allowedOrigins, DEV_APP_ORIGIN] },
    logger: createLogger(config.logLevel),
    mailer: terminalMailbox,
  });
  const shutdownSignal = waitForShutdownSignal();
  console.log(`The API is at http://localhost:${server.port}. Its e-mail is printed here.`);

  await shutdownSignal;
  await server.stop();
}

main().catch(exitWithError);
