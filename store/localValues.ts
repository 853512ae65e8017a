import { INITIAL_NUMBERING } from '@/rules/estimateNumbers';

/** A JSON value that is stored transactionally with the rows, but never syncs. */
export interface LocalValue<T> {
  key: string;
  defaultValue: T;
}

export function defineLocalValue<T>(key: string, defaultValue: T): LocalValue<T> {
  return { key, defaultValue };
}

export const ESTIMATE_NUMBERING = defineLocalValue('estimateNumbering', INITIAL_NUMBERING);

/** The ids of estimates that an unfinished pull has touched, which may still lack lines. */
export const INCOMPLETE_ESTIMATES = defineLocalValue<Record<string, true>>(
  'incompleteEstimates',
  {},
);

/** The ids of media whose files are on this device and not yet on the server. */
export const PENDING_UPLOADS = defineLocalValue<string[]>('pendingUploads', []);
