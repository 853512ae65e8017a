import type { AxiosError } from 'axios';
import type * as z from 'zod/mini';

import { apiErrorBodySchema } from '@/models/apiError';

import { RequestError } from './requestError';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface HttpClientOptions {
  baseUrl: string;
  token?: string | null;
}

export interface HttpRequest<T> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  /** Sent as JSON, or as multipart if it is a FormData. */
  body?: unknown;
  /** Validates a successful response; a captive portal also responds with 200. */
  responseSchema?: z.ZodMiniType<T>;
  /** Defaults to JSON. */
  responseType?: 'arraybuffer';
  timeoutMs?: number;
}

export interface HttpClient {
  /** Resolves to the response body, or rejects with a RequestError. */
  sendRequest<T = unknown>(request: HttpRequest<T>): Promise<T>;
}

function convertAxiosError({ code, response }: AxiosError): RequestError {
  if (code === 'ETIMEDOUT') return new RequestError('timeout');
  // A 2xx response fails only if its body is cut off.
  if (!response || response.status < 300) return new RequestError('network');
  const details = apiErrorBodySchema.safeParse(response.data).data?.error;
  const kind = details && response.status < 500 ? 'rejected' : 'server';
  return new RequestError(kind, response.status, details);
}

export function createHttpClient({ baseUrl, token }: HttpClientOptions): HttpClient {
  async function sendRequest<T>(request: HttpRequest<T>): Promise<T> {
    // Loaded on demand, because guests never need it.
    const response = await import('axios')
      .then(({ default: axios }) =>
        axios.request<T>({
          baseURL: baseUrl,
          method: request.method,
          url: request.path,
          data: request.body,
          headers: token ? { Authorization: `Bearer ${token}` } : {},
          responseType: request.responseType,
          timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
          transitional: { clarifyTimeoutError: true },
        }),
      )
      .catch((error: AxiosError) => Promise.reject(convertAxiosError(error)));
    if (!request.responseSchema) return response.data;
    const result = request.responseSchema.safeParse(response.data);
    if (!result.success) throw new RequestError('server', response.status);
    return result.data;
  }

  return { sendRequest };
}
