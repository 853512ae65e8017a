import type { EditableRow, ReplacedVersion } from '@/models/replacedVersion';
import type { Row, TableName } from '@/models/tables';
import type { Tool } from '@/models/tool';
import { UserError } from '@/models/userError';
import { pickFieldGroup } from '@/rules/fieldGroups';
import { extractFields, listDifferingFields } from '@/rules/merge';
import { explainDeletionRefusal } from '@/rules/toolStatus';
import { getParentKey } from '@/store/childrenDigest';
import { getAffectedEstimateId } from '@/store/estimateSummary';
import type { LocalStore } from '@/store/localStore';
import { INCOMPLETE_ESTIMATES } from '@/store/localValues';
import { selectRows } from '@/store/selectors';
import type { StoreState } from '@/store/state';
import type { StoreTransaction } from '@/store/StoreTransaction';
import { memoizeByIdentity } from '@/utils/memoize';

import { changeToolStatus, releaseJobTools, type ToolStatusChange } from '../entities/toolStatus';
import { getFieldLabel } from './fieldLabels';

const STILL_DOWNLOADING_MESSAGE = 'This item is still downloading. Try again after the sync.';

/** A deleted parent gets a new row for each further hidden edit, but the user sees one entry. */
function getEntryKey({ id, cause, loser }: ReplacedVersion): string {
  return cause === 'hidden_children' ? `${loser.table}/${loser.row.id}` : id;
}

const listEntries = memoizeByIdentity((versions: readonly ReplacedVersion[]) =>
  [...new Map(versions.map((version) => [getEntryKey(version), version])).values()].sort(
    (a, b) => b.loser.row.updatedAt - a.loser.row.updatedAt,
  ),
);

/** The versions to offer for restoring, newest first. */
export function selectReplacedVersions(state: StoreState): readonly ReplacedVersion[] {
  return listEntries(selectRows(state, 'replacedVersions'));
}

/** Stores `version`, unless it is known already and so may have been dismissed. */
export async function keepReplacedVersion(
  transaction: StoreTransaction,
  version: ReplacedVersion,
): Promise<void> {
  if (await transaction.getRow('replacedVersions', version.id)) return;
  await transaction.putEntries('replacedVersions', [{ row: version, dirty: true }]);
}

async function deleteEntry(transaction: StoreTransaction, version: ReplacedVersion): Promise<void> {
  for (const other of await transaction.listRows('replacedVersions')) {
    if (getEntryKey(other) === getEntryKey(version)) {
      await transaction.deleteRow('replacedVersions', other.id);
    }
  }
}

async function undeleteAncestors(
  transaction: StoreTransaction,
  table: TableName,
  row: Row,
): Promise<void> {
  const key = getParentKey(table, row);
  if (!key || !(await transaction.getRow(key.table, key.id))) return;
  const parent = await transaction.updateRow(key.table, key.id, { deleted: false });
  await undeleteAncestors(transaction, key.table, parent);
}

async function getStatusChange(
  transaction: StoreTransaction,
  { status, jobId, borrowerName }: Tool,
): Promise<ToolStatusChange> {
  if (status === 'in_service') return { status };
  if (status === 'borrowed' && borrowerName !== null) return { status, borrowerName };
  const job = jobId === null ? undefined : await transaction.getRow('jobs', jobId);
  return job && !job.deleted ? { status: 'assigned', jobId: job.id } : { status: 'available' };
}

async function restoreTool(transaction: StoreTransaction, tool: Tool): Promise<void> {
  const { status, jobId, borrowerName, ...details } = extractFields<'tools'>(tool);
  const current = await transaction.updateRow('tools', tool.id, { ...details, deleted: false });
  await changeToolStatus(transaction, current, await getStatusChange(transaction, tool));
}

async function restoreFields(transaction: StoreTransaction, loser: EditableRow): Promise<void> {
  const { table, row } = loser;
  if (table === 'tools') {
    await restoreTool(transaction, row);
  } else if (table === 'estimates') {
    // An estimate keeps its number, and the fact that it was once sent.
    const { number, sequenceNumber, sentAt, ...fields } = extractFields<'estimates'>(row);
    const patch = { ...fields, ...(sentAt !== null && { sentAt }), deleted: false };
    await transaction.updateRow(table, row.id, patch);
  } else {
    await transaction.updateRow(table, row.id, { ...extractFields(row), deleted: false });
  }
  await undeleteAncestors(transaction, table, row);
}

async function repeatDeletion(transaction: StoreTransaction, current: EditableRow): Promise<void> {
  const { table, row } = current;
  const refusal = table === 'tools' ? explainDeletionRefusal(row) : null;
  if (refusal !== null) throw new UserError(refusal);
  if (table === 'jobs') await releaseJobTools(transaction, row);
  await transaction.deleteRow(table, row.id);
}

async function readCurrentRow(transaction: StoreTransaction, loser: EditableRow): Promise<Row> {
  const row = await transaction.getRow(loser.table, loser.row.id);
  const estimateId = getAffectedEstimateId(loser.table, loser.row);
  const incomplete = await transaction.getLocalValue(INCOMPLETE_ESTIMATES);
  if (!row || (estimateId !== null && incomplete[estimateId])) {
    throw new UserError(STILL_DOWNLOADING_MESSAGE);
  }
  return row;
}

/** Applies one field of `version` as a new edit. It stays listed while other fields differ. */
export function restoreReplacedField(
  store: LocalStore,
  version: ReplacedVersion,
  field: string,
): Promise<void> {
  return store.commit(async (transaction) => {
    const { loser } = version;
    const row = {
      ...(await readCurrentRow(transaction, loser)),
      ...pickFieldGroup(loser.row, field),
    };
    await restoreFields(transaction, { table: loser.table, row } as EditableRow);

    const remainingFields = listDifferingFields(
      loser.row,
      await readCurrentRow(transaction, loser),
    );
    if (!remainingFields.some(getFieldLabel)) await deleteEntry(transaction, version);
  });
}

/** Applies `version` as a new edit, undeletes the rows above it, and removes it from the list. */
export function restoreReplacedVersion(store: LocalStore, version: ReplacedVersion): Promise<void> {
  return store.commit(async (transaction) => {
    const { cause, loser } = version;
    const row = await readCurrentRow(transaction, loser);
    // If the winner has not been pulled yet, restoring changes no field, but must still be an edit.
    await transaction.restampRow(loser.table, row);
    const current = { table: loser.table, row } as EditableRow;
    if (cause === 'hidden_children') await restoreFields(transaction, current);
    else if (loser.row.deleted && !row.deleted) await repeatDeletion(transaction, current);
    else await restoreFields(transaction, loser);
    await deleteEntry(transaction, version);
  });
}

/** Removes `version` from the list on every device. */
export function dismissReplacedVersion(store: LocalStore, version: ReplacedVersion): Promise<void> {
  return store.commit((transaction) => deleteEntry(transaction, version));
}
