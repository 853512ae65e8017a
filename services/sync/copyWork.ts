import { COMPANY_ID, type Company } from '@/models/company';
import { TABLE_NAMES, type Row, type TableName } from '@/models/tables';
import type { EstimateNumbering } from '@/rules/estimateNumbers';
import {
  createReplacedVersion,
  extractFields,
  fillEmptyCompanyFields,
  hasSameContent,
  isBlankCompany,
  mergeRow,
} from '@/rules/merge';
import { hashText } from '@/rules/hash';
import { joinNumberings, renumberGuestEstimates, type Renumbering } from '@/rules/guestNumbers';
import type { LocalStore } from '@/store/localStore';
import { ESTIMATE_NUMBERING, PENDING_UPLOADS } from '@/store/localValues';
import { getDefaultCompany } from '@/store/selectors';
import type { StoreTransaction } from '@/store/StoreTransaction';
import { indexById } from '@/utils/collections';

import type { HttpClient } from '../api/httpClient';
import { keepReplacedVersion } from './replacedVersions';
import { syncStore } from './syncStore';

interface CopyWorkOptions {
  guestStore: LocalStore;
  /** Authenticated as the account of the account's store. */
  client: HttpClient;
  /** Copies the guest's files to the account's store. It is called again after a crash. */
  copyMediaFiles: () => Promise<void>;
}

interface Work {
  rows: { [T in TableName]: Row<T>[] };
  numbering: EstimateNumbering;
}

/**
 * Both stores stamp edits with the same device id. Under an author of its own, an edit in the
 * source store never counts as seen by a later edit in the target store.
 */
function attributeRow(row: Row, authorId: string): Row {
  return { ...row, versionVector: { [authorId]: row.updatedAt } };
}

/** Includes deleted rows: a deleted tool keeps its costs, and a deleted estimate its number. */
function readWork(store: LocalStore): Promise<Work> {
  const authorId = hashText(`${store.deviceId}/${store.id}`);
  return store.read(async (reader) => {
    const rows: Partial<Record<TableName, Row[]>> = {};
    for (const table of TABLE_NAMES) {
      const entries = await reader.listEntries(table);
      rows[table] = entries.map(({ row }) => attributeRow(row, authorId));
    }
    // A remote key is valid only in the account that uploaded the file.
    rows.media = rows.media?.map((row) => ({ ...row, remoteKey: null }));
    return {
      rows: rows as Work['rows'],
      numbering: await reader.getLocalValue(ESTIMATE_NUMBERING),
    };
  });
}

/** Merges `rows` into the store as the server would, and returns those that were new to it. */
async function mergeRows(
  transaction: StoreTransaction,
  table: TableName,
  rows: Row[],
): Promise<Row[]> {
  const ids = rows.map((row) => row.id);
  const storedById = indexById((await transaction.getEntries(table, ids)).map(({ row }) => row));
  const entries = [];
  for (const row of rows) {
    const stored = storedById.get(row.id);
    // A stored media row keeps its remote key.
    if (stored && (table === 'media' || hasSameContent(stored, row))) continue;
    const { winner, replacedVersion } = mergeRow(table, stored, row);
    if (replacedVersion) await keepReplacedVersion(transaction, replacedVersion);
    if (winner === row) entries.push({ row, dirty: true });
  }
  await transaction.putEntries(table, entries);
  return rows.filter((row) => !storedById.has(row.id));
}

async function mergeTables(transaction: StoreTransaction, rows: Work['rows']): Promise<void> {
  for (const table of TABLE_NAMES) {
    if (table === 'company') continue;
    const newRows = await mergeRows(transaction, table, rows[table]);
    if (table !== 'media') continue;
    const mediaIds = newRows.filter((row) => !row.deleted).map((row) => row.id);
    await transaction.updateLocalValue(PENDING_UPLOADS, (ids) => [...ids, ...mediaIds]);
  }
}

/**
 * The account's company wins, unless it is blank and the guest's is not. The loser fills the
 * winner's empty fields, and is kept if it still differs.
 */
async function mergeCompany(
  transaction: StoreTransaction,
  incoming: Company | undefined,
  source: 'guest' | 'account',
): Promise<void> {
  if (!incoming) return;
  const stored = await transaction.getRow('company', COMPANY_ID);
  if (!stored) return transaction.putEntries('company', [{ row: incoming, dirty: true }]);
  if (hasSameContent(stored, incoming)) return;

  const [guest, account] = source === 'guest' ? [incoming, stored] : [stored, incoming];
  const [winner, loser] =
    isBlankCompany(account) && !isBlankCompany(guest) ? [guest, account] : [account, guest];
  const merged = fillEmptyCompanyFields(winner, loser);
  if (!hasSameContent(merged, loser)) {
    await keepReplacedVersion(
      transaction,
      createReplacedVersion('guest_company', 'company', loser),
    );
  }
  await transaction.updateRow('company', COMPANY_ID, extractFields<'company'>(merged));
}

/**
 * Pulls the account's rows, then adds the guest's work in one transaction, for the next sync to
 * push. Returns the drafts that got a new number. The guest store is only read: remove it once
 * this has resolved. Repeating the call duplicates nothing.
 */
export async function copyGuestWorkToAccount(
  accountStore: LocalStore,
  { guestStore, client, copyMediaFiles }: CopyWorkOptions,
): Promise<Renumbering[]> {
  await syncStore(accountStore, client);
  const { rows, numbering } = await readWork(guestStore);
  await copyMediaFiles();

  return accountStore.commit(async (transaction) => {
    await mergeCompany(transaction, rows.company[0], 'guest');
    const company = (await transaction.getRow('company', COMPANY_ID)) ?? getDefaultCompany();
    const account = {
      estimates: (await transaction.listEntries('estimates')).map(({ row }) => row),
      numbering: await transaction.getLocalValue(ESTIMATE_NUMBERING),
    };
    const guest = { estimates: rows.estimates, numbering };
    const result = renumberGuestEstimates(account, guest, company.estimatePrefix);
    await mergeTables(transaction, { ...rows, estimates: result.estimates });
    await transaction.setLocalValue(ESTIMATE_NUMBERING, result.numbering);
    return result.renumberings;
  });
}

/** Adds the rows in `accountStore` to whatever `guestStore` holds, in one transaction. */
export async function copyAccountWorkToGuest(
  accountStore: LocalStore,
  guestStore: LocalStore,
): Promise<void> {
  const { rows, numbering } = await readWork(accountStore);
  await guestStore.commit(async (transaction) => {
    await mergeCompany(transaction, rows.company[0], 'account');
    await mergeTables(transaction, rows);
    await transaction.updateLocalValue(ESTIMATE_NUMBERING, (guestNumbering) =>
      joinNumberings(numbering, guestNumbering),
    );
  });
}
