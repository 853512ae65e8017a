import { hasMorePages, type RowsByTable, type SyncPage } from '@/models/sync';
import { TABLE_NAMES, type Row, type TableName } from '@/models/tables';
import { markSequenceNumberUsed } from '@/rules/estimateNumbers';
import { isSameVersion } from '@/rules/merge';
import { applyGrantedNumbers } from '@/rules/numberReservations';
import { getAffectedEstimateId } from '@/store/estimateSummary';
import { ESTIMATE_NUMBERING, INCOMPLETE_ESTIMATES } from '@/store/localValues';
import type { StoreTransaction } from '@/store/StoreTransaction';
import { indexById } from '@/utils/collections';

import { markMediaUnchecked } from '../media/pulledMedia';
import type { PushPage } from './pushPage';
import { REFUSED_ROWS, type RefusedRow } from './syncValues';

/** One request's rows and the reply to it. */
export interface Exchange {
  sent: PushPage;
  reply: SyncPage;
}

/** Clears the dirty marks that the reply acknowledges, and returns the pulled rows it wrote. */
async function applyTable(
  transaction: StoreTransaction,
  table: TableName,
  { sent, reply }: Exchange,
): Promise<Row[]> {
  const accepted = indexById(sent.rows[table] ?? []);
  for (const refusal of reply.refusals) if (refusal.table === table) accepted.delete(refusal.id);
  const received = indexById(reply.rows[table] ?? []);
  const ids = [...new Set([...accepted.keys(), ...received.keys()])];
  if (ids.length === 0) return [];

  for (const { row, dirty } of await transaction.getEntries(table, ids)) {
    const acceptedRow = accepted.get(row.id);
    const receivedRow = received.get(row.id);
    const staysDirty = dirty && !(acceptedRow && isSameVersion(row, acceptedRow));
    if (staysDirty || (receivedRow && isSameVersion(row, receivedRow))) received.delete(row.id);
    if (staysDirty) accepted.delete(row.id);
  }

  // This includes a row that was discarded during the request: the server has it now.
  const acknowledgedRows = [...accepted.values()].filter((row) => !received.has(row.id));
  const pulledRows = [...received.values()];
  const entries = [...acknowledgedRows, ...pulledRows].map((row) => ({ row, dirty: false }));
  await transaction.putEntries(table, entries);
  return pulledRows;
}

async function listRefusedRows(
  transaction: StoreTransaction,
  table: TableName,
  previous: RefusedRow[],
  { sent, reply }: Exchange,
): Promise<RefusedRow[]> {
  const refusedById = indexById(previous.filter((refused) => refused.table === table));
  for (const { id } of sent.rows[table] ?? []) refusedById.delete(id);

  const sentById = indexById(sent.rows[table] ?? []);
  for (const refusal of [...sent.refusals, ...reply.refusals]) {
    if (refusal.table !== table) continue;
    const row = await transaction.getRow(table, refusal.id);
    // A row that was edited or discarded during the request is no longer the refused one.
    if (!row || !isSameVersion(row, sentById.get(row.id) ?? row)) continue;
    refusedById.set(row.id, { ...refusal, row, serverRow: null });
  }

  const received = indexById(reply.rows[table] ?? []);
  return [...refusedById.values()].map((refused) => ({
    ...refused,
    serverRow: received.get(refused.id) ?? refused.serverRow,
  }));
}

async function updateRefusedRows(transaction: StoreTransaction, exchange: Exchange): Promise<void> {
  const previous = await transaction.getLocalValue(REFUSED_ROWS);
  if (previous.length + exchange.sent.refusals.length + exchange.reply.refusals.length === 0)
    return;
  const rowGroups = await Promise.all(
    TABLE_NAMES.map((table) => listRefusedRows(transaction, table, previous, exchange)),
  );
  await transaction.setLocalValue(REFUSED_ROWS, rowGroups.flat());
}

function updateNumbering(transaction: StoreTransaction, reply: SyncPage): Promise<void> {
  const estimates = (reply.rows.estimates ?? []) as Row<'estimates'>[];
  // A device without reservations can have taken a number that is reserved here.
  return transaction.updateLocalValue(ESTIMATE_NUMBERING, (numbering) =>
    estimates
      .map((estimate) => estimate.sequenceNumber)
      .reduce(markSequenceNumberUsed, applyGrantedNumbers(numbering, reply.numbering)),
  );
}

function listAffectedEstimateIds(rows: RowsByTable): string[] {
  return TABLE_NAMES.flatMap((table) =>
    (rows[table] ?? []).flatMap((row) => getAffectedEstimateId(table, row) ?? []),
  );
}

/** Writes a reply to the store, and returns the rows that it changed. */
export async function applyPage(
  transaction: StoreTransaction,
  exchange: Exchange,
): Promise<RowsByTable> {
  const pulledRows: RowsByTable = {};
  for (const table of TABLE_NAMES)
    pulledRows[table] = await applyTable(transaction, table, exchange);
  await updateRefusedRows(transaction, exchange);
  await markMediaUnchecked(transaction, pulledRows);
  await updateNumbering(transaction, exchange.reply);
  await transaction.updateLocalValue(INCOMPLETE_ESTIMATES, (incomplete) => {
    if (!hasMorePages(exchange.reply)) return {};
    const entries = listAffectedEstimateIds(pulledRows).map((id) => [id, true] as const);
    return { ...incomplete, ...Object.fromEntries(entries) };
  });
  return pulledRows;
}
