import type { ApiErrorBody } from '@/models/apiError';
import { UserError } from '@/models/userError';

/**
 * - `network`, `timeout`: no response arrived, so the server may or may not have acted.
 * - `server`: a 5xx, or a response that is not the API's (a proxy, a captive portal).
 * - `rejected`: a 4xx in the API's error format.
 */
export type RequestErrorKind = 'network' | 'timeout' | 'server' | 'rejected';

const DEFAULT_MESSAGES: Record<RequestErrorKind, string> = {
  network: 'No connection. Check your signal and try again.',
  timeout: 'The server took too long to answer. Check your signal and try again.',
  server: 'The server is not available right now. Try again later.',
  rejected: 'The server refused the request.',
};

/** The only error that an HttpClient rejects with. */
export class RequestError extends UserError {
  override name = 'RequestError';
  readonly kind: RequestErrorKind;
  readonly status: number | undefined;
  /** An `ApiErrorCode`, present when the API itself responded. */
  readonly code: string | undefined;
  /** The request field that `message` is about. */
  readonly field: string | undefined;

  constructor(kind: RequestErrorKind, status?: number, details?: ApiErrorBody['error']) {
    super(details?.message ?? DEFAULT_MESSAGES[kind]);
    this.kind = kind;
    this.status = status;
    this.code = details?.code;
    this.field = details?.field;
  }
}
