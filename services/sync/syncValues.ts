import type { Timestamp } from '@/models/fields';
import type { Checkpoint, Refusal } from '@/models/sync';
import type { Row } from '@/models/tables';
import type { ParentTable } from '@/store/childrenDigest';
import { defineLocalValue } from '@/store/localValues';
import { selectLocalValue } from '@/store/selectors';
import type { StoreState } from '@/store/state';

/** The sync state that must change in the same transaction as the rows. */
export interface Replica {
  /** Random. A new database gets a new one, and so does one that found the server restored. */
  id: string;
  /** The number of replies applied. A reply is discarded if this changed after its request. */
  replyCount: number;
  checkpoint: Checkpoint;
}

export interface RefusedRow extends Refusal {
  /** The version that was refused. It stays in the store, marked dirty. */
  row: Row;
  /** The version that the server holds, if any. */
  serverRow: Row | null;
}

export type ParentIds = Record<ParentTable, string[]>;

export const REPLICA = defineLocalValue<Replica | null>('replica', null);

export const LAST_SYNCED_AT = defineLocalValue<Timestamp | null>('lastSyncedAt', null);

export const REFUSED_ROWS = defineLocalValue<RefusedRow[]>('refusedRows', []);

/** The parents that an unfinished sync has touched, to be checked when it finishes. */
export const UNCHECKED_PARENTS = defineLocalValue<ParentIds>('uncheckedParents', {
  estimates: [],
  jobs: [],
  tools: [],
});

/** True from noticing a restored server until the media step has handled it. */
export const WAS_SERVER_RESTORED = defineLocalValue('wasServerRestored', false);

/** True while an account is known to have rows, and this store's first pull has not finished. */
export function selectIsRestoring(state: StoreState): boolean {
  const serverVersion = selectLocalValue(state, REPLICA)?.checkpoint.version ?? 0;
  return serverVersion > 0 && selectLocalValue(state, LAST_SYNCED_AT) === null;
}
