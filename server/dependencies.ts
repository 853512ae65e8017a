import type { Logger } from 'pino';

import type { ServerConfig } from './config';
import type { Database } from './db/connection';
import type { Mailer } from './services/mailer';

/** What an entry point hands to the app, and the app to each router. */
export interface AppDependencies {
  database: Database;
  /** Null disables password reset. */
  mailer: Mailer | null;
  config: ServerConfig;
  logger: Logger;
}
