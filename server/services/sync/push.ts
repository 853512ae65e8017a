import { MAX_ROW_LENGTH, WRITE_ORDER, type Refusal, type RowsByTable } from '@/models/sync';
import { TABLE_SCHEMAS, type Row, type TableName } from '@/models/tables';
import { isSameVersion, mergeRow } from '@/rules/merge';

import {
  selectRowsById,
  serializeRow,
  upsertRows,
  type AccountTransaction,
  type SerializedRow,
} from './rowQueries';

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

/** An empty outcome leaves the stored version as it is. */
interface RowOutcome {
  written?: SerializedRow;
  replacedVersion?: Row | null;
  addsRow?: boolean;
  refusal?: Pick<Refusal, 'reason' | 'field'>;
}

function decideOutcome(
  table: TableName,
  stored: Row | undefined,
  pushed: Row,
  isAccountFull: boolean,
): RowOutcome {
  const parsed = TABLE_SCHEMAS[table].safeParse(pushed);
  if (!parsed.success) {
    return { refusal: { reason: 'invalid', field: parsed.error.issues[0]?.path.join('.') } };
  }
  const incoming = serializeRow(parsed.data);
  if (incoming.json.length > MAX_ROW_LENGTH) return { refusal: { reason: 'too_large' } };

  const { winner, replacedVersion } = mergeRow(table, stored, incoming.row);
  const addsRow = !stored || replacedVersion !== null;
  if (addsRow && isAccountFull) return { refusal: { reason: 'storage_full' } };
  return { written: winner === incoming.row ? incoming : undefined, replacedVersion, addsRow };
}

async function writeRows(
  transaction: AccountTransaction,
  table: TableName,
  rows: SerializedRow[],
  result: PushResult,
): Promise<void> {
  if (rows.length === 0) return;
  await upsertRows(transaction, table, rows, result.version);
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
  const newRows = [...newVersions.values()].map(serializeRow);
  await writeRows(transaction, 'replacedVersions', newRows, result);
  (result.rows.replacedVersions ??= []).push(...known, ...newVersions.values());
}

async function pushTable(
  transaction: AccountTransaction,
  table: TableName,
  pushedRows: Row[],
  result: PushResult,
): Promise<void> {
  // PostgreSQL rejects a NUL even in a query parameter. Validation refuses such a row below.
  const ids = pushedRows.map((row) => row.id).filter((id) => !id.includes('\0'));
  const storedRows = await selectRowsById(transaction, table, ids);
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const writtenById = new Map<string, SerializedRow>();
  const replacedVersions: Row[] = [];

  for (const pushed of pushedRows) {
    const previous = writtenById.get(pushed.id)?.row ?? storedById.get(pushed.id);
    const outcome = decideOutcome(table, previous, pushed, result.rowCount >= result.maxRowCount);
    if (outcome.addsRow) result.rowCount += 1;
    if (outcome.written) writtenById.set(pushed.id, outcome.written);
    if (outcome.replacedVersion) replacedVersions.push(outcome.replacedVersion);
    if (outcome.refusal) result.refusals.push({ table, id: pushed.id, ...outcome.refusal });

    const stored = outcome.written?.row ?? previous;
    if (stored && (outcome.refusal || !isSameVersion(stored, pushed))) {
      (result.rows[table] ??= []).push(stored);
    }
  }

  // Losers get the lower versions, so no device pulls a winner without its loser.
  await keepReplacedVersions(transaction, replacedVersions, result);
  await writeRows(transaction, table, [...writtenById.values()], result);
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
