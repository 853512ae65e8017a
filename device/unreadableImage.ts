import { UserError } from '@/models/userError';

export function rethrowAsUnreadableImage(cause: unknown): never {
  throw new UserError("That file couldn't be opened as a picture. Choose a JPEG or PNG image.", {
    cause,
  });
}
