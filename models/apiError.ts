import * as z from 'zod/mini';

/** Every error code of the API, with its HTTP status. */
const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  common_password: 400,
  invalid_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  // Not 401: the token is valid, and a 401 makes the app ask for a new sign-in.
  wrong_password: 403,
  not_found: 404,
  email_taken: 409,
  too_large: 413,
  storage_full: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal_error: 500,
  reset_unavailable: 501,
  service_unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** `code` is an open string so that an installed app can show an error from a newer server. */
export const apiErrorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.optional(z.string()) }),
});
export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;

/** Thrown on the server to end a request. `message` is sent to the client and may be displayed. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status: number;
  /** The path of the request field at fault. */
  readonly field: string | undefined;

  constructor(code: ApiErrorCode, message: string, options: { field?: string } = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.field = options.field;
  }

  toBody(): ApiErrorBody {
    return { error: { code: this.code, message: this.message, field: this.field } };
  }
}
