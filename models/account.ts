import * as z from 'zod/mini';

import { idSchema, optionalEmailSchema } from './fields';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 10;

// Copying an address from a contact card or a signature can bring these along.
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060]/g;

const accountEmailSchema = z.pipe(
  z
    .string('Enter your e-mail address.')
    .check(z.overwrite((text) => text.replace(INVISIBLE_CHARACTERS, ''))),
  optionalEmailSchema.check(
    z.minLength(1, 'Enter your e-mail address.'),
    z.toLowerCase(),
    z.normalize('NFC'),
  ),
);

/** Lengths count code points. NFC makes an accented letter equal whichever keyboard typed it. */
function createPasswordSchema(minLength: number, tooShortMessage: string): z.ZodMiniString<string> {
  return z.string(tooShortMessage).check(
    z.normalize('NFC'),
    z.refine((password) => [...password].length >= minLength, tooShortMessage),
    z.refine(
      (password) => [...password].length <= MAX_PASSWORD_LENGTH,
      `Use a password of at most ${MAX_PASSWORD_LENGTH} characters.`,
    ),
  );
}

const currentPasswordSchema = createPasswordSchema(1, 'Enter your password.');
const newPasswordSchema = createPasswordSchema(
  MIN_PASSWORD_LENGTH,
  `Use a password of at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const RESET_CODE_MESSAGE = `Enter the ${RESET_CODE_LENGTH}-digit code from the e-mail.`;
const resetCodeSchema = z.string(RESET_CODE_MESSAGE).check(
  z.overwrite((code) => code.replace(/[\s-]/g, '')),
  z.regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), RESET_CODE_MESSAGE),
);

export const signupRequestSchema = z.object({
  email: accountEmailSchema,
  password: newPasswordSchema,
});
export const loginRequestSchema = z.object({
  email: accountEmailSchema,
  password: currentPasswordSchema,
});
export type Credentials = z.infer<typeof loginRequestSchema>;

export const changePasswordRequestSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const resetCodeRequestSchema = z.object({ email: accountEmailSchema });
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

export const resetPasswordRequestSchema = z.object({
  email: accountEmailSchema,
  code: resetCodeSchema,
  newPassword: newPasswordSchema,
});
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

export const deleteAccountRequestSchema = z.object({ password: currentPasswordSchema });
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;

/** The response to signup, login and password reset. */
export const authResponseSchema = z.object({
  token: z.string(),
  accountId: idSchema,
  email: z.string(),
});
export type AuthResponse = z.infer<typeof authResponseSchema>;
