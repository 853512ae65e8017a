import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Logger } from 'pino';

import type { AuthResponse } from '@/models/account';
import { parseConfig, type ServerConfig } from '@/server/config';
import type { Database } from '@/server/db/connection';
import { startServer } from '@/server/httpServer';
import { createLogger } from '@/server/logger';
import type { Mailer } from '@/server/services/mailer';
import { DEFAULT_RATE_LIMITS } from '@/server/services/rateLimiter';

import { createTestDatabase } from './testDatabase';

export const TEST_PASSWORD = 'grout-trowel-spacer-9';

export interface TestServer {
  baseUrl: string;
  config: ServerConfig;
  database: Database;
  databaseName: string;
  /** Stops the server, drops its database and removes its media directory. */
  stop(): Promise<void>;
}

interface TestServerOptions {
  config?: Partial<ServerConfig>;
  mailer?: Mailer;
  logger?: Logger;
}

/** Starts the real server on a free port, with a new database and media directory. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'chalkbid-media-'));
  const config: ServerConfig = {
    ...parseConfig({ DATABASE_URL: testDatabase.url, MEDIA_DIR: mediaDirectory, PORT: '0' }),
    // Every test client has the loopback address.
    rateLimits: { ...DEFAULT_RATE_LIMITS, authRequestsByIp: { maxCount: 1e6, windowSeconds: 1 } },
    ...options.config,
  };
  const removeStorage = async () => {
    await testDatabase.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  };
  try {
    const server = await startServer({
      config,
      mailer: options.mailer ?? null,
      logger: options.logger ?? createLogger('error', process.stderr),
    });
    return {
      baseUrl: `http://127.0.0.1:${server.port}`,
      config,
      database: server.database,
      databaseName: testDatabase.name,
      stop: () => server.stop().finally(removeStorage),
    };
  } catch (error) {
    await removeStorage();
    throw error;
  }
}

/** Signs up an account with TEST_PASSWORD. */
export async function createTestAccount(
  server: { baseUrl: string },
  email = `${randomUUID()}@example.com`,
): Promise<AuthResponse> {
  const response = await fetch(`${server.baseUrl}/auth/signup`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: TEST_PASSWORD }),
  });
  if (!response.ok) throw new Error(`Signup failed: ${response.status} ${await response.text()}`);
  return response.json();
}
