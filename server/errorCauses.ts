export type ErrorDetails = Partial<NodeJS.ErrnoException>;

const DISK_FULL_CODES = /^(ENOSPC|EDQUOT|53100)$/;
const NETWORK_CODES = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
// Connection exception, insufficient resources, shutdown or start-up, connections disabled.
const UNAVAILABLE_SQLSTATES = /^(08...|53...|57P0.|55000)$/;
// node-postgres sets no code on these errors.
const CONNECTION_MESSAGES = /^Connection terminated|when trying to connect|is not queryable/;

/** Follows `cause` to the innermost error. */
export function getRootCause(error: unknown): ErrorDetails {
  if (typeof error !== 'object' || error === null) return { message: String(error) };
  return 'cause' in error && error.cause ? getRootCause(error.cause) : error;
}

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL_CODES.test(getRootCause(error).code ?? '');
}

/** PostgreSQL is the only peer that a request waits for, so any network error is its. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const { code = '', message = '', syscall } = getRootCause(error);
  return (
    syscall === 'connect' ||
    NETWORK_CODES.test(code) ||
    UNAVAILABLE_SQLSTATES.test(code) ||
    CONNECTION_MESSAGES.test(message)
  );
}

/** A failed connection to a host with several addresses has a code but an empty message. */
export function describeError(error: unknown): string {
  const { message, code } = getRootCause(error);
  return message || code || 'unknown error';
}
