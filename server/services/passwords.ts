import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';

import { ApiError } from '@/models/apiError';

// The library's default algorithm is Argon2id.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
// That list omits repetitions and sequences, which zxcvbn matches by rule.
const SHORT_REPETITION = /^(.{1,4})\1+$/su;
const SEQUENCES = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz'];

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

function isCommonPassword(password: string): boolean {
  return (
    COMMON_PASSWORDS.has(password) ||
    SHORT_REPETITION.test(password) ||
    SEQUENCES.some((sequence) => sequence.includes(password))
  );
}

export function assertUncommonPassword(password: string, field: string): void {
  if (isCommonPassword(password.toLowerCase())) {
    const message = 'This password is too common. Choose one that is harder to guess.';
    throw new ApiError('common_password', message, { field });
  }
}
