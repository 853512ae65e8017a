import { idSchema } from '@/models/fields';
import { MAX_ROW_LENGTH, WRITE_ORDER, type Refusal, type RowsByTable } from '@/models/sync';
import { TABLE_SCHEMAS, type Row, type TableName } from '@/models/tables';
import { isSameVersion, mergeRow } from '@/rules/merge';

import { selectRowsById, upsertRows, type AccountTransaction } from './rowQueries';

interface AccountCounters {
  version: number;
  rowCount: number;
  maxRowCount: number;
}

interface PushResult extends AccountCounters {
  /** The stored rows that differ from what the device sent, and the new replaced versions. */
  rows: RowsByTable;
  refusals: Refusal[];
}

/** `stored` is the version that the table holds once the outcome is applied. */
interface RowOutcome {
  stored: Row | undefined;
  addedRowCount: number;
  replacedVersion?: Row | null;
  refusal?: Refusal;
}

function decideOutcome(
  table: TableName,
  stored: Row | undefined,
  pushed: Row,
  freeRowCount: number,
): RowOutcome {
  const refuseRow = (reason: Refusal['reason'], field?: string): RowOutcome => ({
    stored,
    addedRowCount: 0,
    refusal: { table, id: pushed.id, reason, field },
  });

  const parsed = TABLE_SCHEMAS[table].safeParse(pushed);
  if (!parsed.success) return refuseRow('invalid', parsed.error.issues[0]?.path.join('.'));
  if (JSON.stringify(parsed.data).length > MAX_ROW_LENGTH) return refuseRow('too_large');

  const { winner, replacedVersion } = mergeRow(table, stored, parsed.data);
  const addedRowCount = !stored || replacedVersion ? 1 : 0;
  if (addedRowCount > 0 && freeRowCount <= 0) return refuseRow('storage_full');
  return { stored: winner, addedRowCount, replacedVersion };
}

async function writeRows(
  transaction: AccountTransaction,
  table: TableName,
  rows: Row[],
  result: PushResult,
): Promise<void> {
  if (rows.length === 0) return;
  await upsertRows(transaction, table, rows, result.version + 1);
  result.version += rows.length;
}

async function keepReplacedVersions(
  transaction: AccountTransaction,
  versions: Row[],
  result: PushResult,
): Promise<void> {
  if (versions.length === 0) return;
  const newVersions = new Map(versions.map((version) => [version.id, version]));
  const known = await selectRowsById(transaction, 'replacedVersions', [...newVersions.keys()]);
  for (const { id } of known) newVersions.delete(id);
  // A replayed conflict was counted as a new row, but adds none.
  result.rowCount -= versions.length - newVersions.size;
  await writeRows(transaction, 'replacedVersions', [...newVersions.values()], result);
  (result.rows.replacedVersions ??= []).push(...known, ...newVersions.values());
}

async function pushTable(
  transaction: AccountTransaction,
  table: TableName,
  pushedRows: Row[],
  result: PushResult,
): Promise<void> {
  const ids = pushedRows.map((row) => row.id).filter((id) => idSchema.safeParse(id).success);
  const storedRows = await selectRowsById(transaction, table, ids);
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const changedById = new Map<string, Row>();
  const replacedVersions: Row[] = [];

  for (const pushed of pushedRows) {
    const previous = changedById.get(pushed.id) ?? storedById.get(pushed.id);
    const freeRowCount = result.maxRowCount - result.rowCount;
    const { stored, ...outcome } = decideOutcome(table, previous, pushed, freeRowCount);
    result.rowCount += outcome.addedRowCount;
    if (outcome.refusal) result.refusals.push(outcome.refusal);
    if (outcome.replacedVersion) replacedVersions.push(outcome.replacedVersion);
    if (!stored) continue;
    if (stored !== previous) changedById.set(stored.id, stored);
    if (outcome.refusal || !isSameVersion(stored, pushed)) (result.rows[table] ??= []).push(stored);
  }

  // Losers get the lower versions, so no device pulls a winner without its loser.
  await keepReplacedVersions(transaction, replacedVersions, result);
  await writeRows(transaction, table, [...changedById.values()], result);
}

/** Validates and merges each pushed row on its own, and writes the winners. */
export async function pushRows(
  transaction: AccountTransaction,
  rows: RowsByTable,
  counters: AccountCounters,
): Promise<PushResult> {
  const result: PushResult = { ...counters, rows: {}, refusals: [] };
  for (const table of WRITE_ORDER) {
    const pushedRows = rows[table] ?? [];
    if (pushedRows.length > 0) await pushTable(transaction, table, pushedRows, result);
  }
  return result;
}
