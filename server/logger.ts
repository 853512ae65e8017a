import {
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
  pino,
  stdTimeFunctions,
} from 'pino';

import { type ErrorDetails, getRootCause } from './errorCauses';

/**
 * Keeps an allowlist of the root cause's properties. Drizzle's wrapper quotes the query
 * parameters, and node-postgres attaches row values and the whole client.
 */
function serializeError(error: unknown): ErrorDetails {
  const { name, message, code, stack } = getRootCause(error);
  return { name, message, code, stack };
}

/** Writes one JSON object a line, to stdout by default. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = { err: serializeError };
  return pino({ level, serializers, timestamp: stdTimeFunctions.isoTime }, destination);
}
