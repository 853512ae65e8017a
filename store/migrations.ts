import type { RecordTransaction } from '@/device/database/types';
import { UserError } from '@/models/userError';

import { LOCAL_VALUES_TABLE } from './tableLayout';

export type Migration = (records: RecordTransaction) => Promise<void>;

/** The migration at index n converts format n + 1 to format n + 2. Append only. */
export const MIGRATIONS: readonly Migration[] = [];

const VERSION_KEY = { table: LOCAL_VALUES_TABLE, id: 'formatVersion' };

/** Brings a store to the latest format. A store in a newer format is rejected and left as it is. */
export async function migrateStore(
  records: RecordTransaction,
  migrations: readonly Migration[],
): Promise<void> {
  const latestVersion = migrations.length + 1;
  const [versionRecord] = await records.getRecords(VERSION_KEY.table, [VERSION_KEY.id]);

  if (versionRecord) {
    const storedVersion = Number(versionRecord.json);
    if (storedVersion === latestVersion) return;
    if (storedVersion > latestVersion) {
      throw new UserError('Your work was saved by a newer Chalkbid. Update the app to open it.');
    }
    for (const migration of migrations.slice(storedVersion - 1)) await migration(records);
  }

  await records.putRecords([
    { ...VERSION_KEY, parentId: null, dirty: false, json: String(latestVersion) },
  ]);
}
