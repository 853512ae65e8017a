import { ConfigError } from './config';

/** The listeners stay installed, because Ctrl-C under npm delivers SIGINT twice. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

/** A ConfigError is printed without its stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
