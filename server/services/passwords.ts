import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';

import { ApiError } from '@/models/apiError';

// The library's default algorithm is Argon2id.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

export function hashSecret(secret: string): Promise<string> {
  return hash(secret, ARGON2_OPTIONS);
}

/** Takes as long without `secretHash` as with it, so timing does not reveal whether it exists. */
export async function verifySecret(
  secretHash: string | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash !== undefined) return verify(secretHash, secret);
  await hashSecret(secret);
  return false;
}

export function assertUncommonPassword(password: string, field: string): void {
  if (COMMON_PASSWORDS.has(password.toLowerCase())) {
    const message = 'This password is too common. Choose one that is harder to guess.';
    throw new ApiError('common_password', message, { field });
  }
}
