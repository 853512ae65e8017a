import { UserError } from '@/models/userError';

/** Returns a message for the user. An error that is not a UserError is a defect, and is logged. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) return error.message;
  console.error(error);
  return 'Something went wrong. Your saved work is safe. Please try again.';
}
