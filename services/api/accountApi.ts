import * as z from 'zod/mini';

import {
  type AuthResponse,
  authResponseSchema,
  type ChangePasswordRequest,
  type Credentials,
  type DeleteAccountRequest,
  type ResetCodeRequest,
  type ResetPasswordRequest,
} from '@/models/account';

import type { HttpClient } from './httpClient';

function requestToken(client: HttpClient, path: string, body: object): Promise<AuthResponse> {
  return client.sendRequest({ method: 'POST', path, body, responseSchema: authResponseSchema });
}

/** Sends a request whose successful response has no body. */
async function sendCommand(
  client: HttpClient,
  method: 'POST' | 'DELETE',
  path: string,
  body: object,
): Promise<void> {
  await client.sendRequest({ method, path, body, responseSchema: z.literal('') });
}

export function signUp(client: HttpClient, body: Credentials): Promise<AuthResponse> {
  return requestToken(client, '/auth/signup', body);
}

export function logIn(client: HttpClient, body: Credentials): Promise<AuthResponse> {
  return requestToken(client, '/auth/login', body);
}

export function logOut(client: HttpClient): Promise<void> {
  return sendCommand(client, 'POST', '/auth/logout', {});
}

/** Also resolves for an address that has no account. */
export function requestResetCode(client: HttpClient, body: ResetCodeRequest): Promise<void> {
  return sendCommand(client, 'POST', '/auth/reset-code', body);
}

/** Revokes every token of the account, and returns a new one. */
export function resetPassword(
  client: HttpClient,
  body: ResetPasswordRequest,
): Promise<AuthResponse> {
  return requestToken(client, '/auth/reset-password', body);
}

/** Revokes every token of the account except that of `client`. */
export function changePassword(client: HttpClient, body: ChangePasswordRequest): Promise<void> {
  return sendCommand(client, 'POST', '/account/password', body);
}

export function deleteAccount(client: HttpClient, body: DeleteAccountRequest): Promise<void> {
  return sendCommand(client, 'DELETE', '/account', body);
}
