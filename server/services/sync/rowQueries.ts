import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { TABLE_NAMES, type Row, type TableName } from '@/models/tables';

import type { QueryExecutor } from '../../db/connection';
import { SYNCED_TABLES } from '../../db/syncedTables';

/** An open transaction that holds the lock on the account's sync state. */
export interface AccountTransaction {
  executor: QueryExecutor;
  accountId: string;
}

/** The versions above `after`, up to and including `last`. */
export interface VersionRange {
  after: number;
  last: number;
}

export interface RowChange {
  table: TableName;
  version: number;
  jsonLength: number;
}

export interface SerializedRow {
  row: Row;
  json: string;
}

type TableSql = Record<
  'name' | 'columns' | 'keys' | 'selection' | 'recordType' | 'assignments',
  SQL
>;

/** Derives, from a table's Drizzle definition, the fragments that map columns to JSON keys. */
function buildTableSql(tableName: TableName): TableSql {
  const table = SYNCED_TABLES[tableName];
  const { accountId, version, jsonLength, ...rowColumns } = getTableColumns(table);
  const columns = Object.entries(rowColumns).map(([key, column]) => ({
    key: `"${key}"`,
    name: `"${toSnakeCase(key)}"`,
    type: column.getSQLType(),
  }));
  return {
    name: sql.raw(`"${getTableName(table)}"`),
    columns: sql.raw(columns.map(({ name }) => name).join()),
    keys: sql.raw(columns.map(({ key }) => key).join()),
    selection: sql.raw(columns.map(({ name, key }) => `${name} as ${key}`).join()),
    recordType: sql.raw(columns.map(({ key, type }) => `${key} ${type}`).join()),
    assignments: sql.raw(columns.map(({ name }) => `${name} = excluded.${name}`).join()),
  };
}

const TABLE_SQL = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, buildTableSql(table)]),
) as Record<TableName, TableSql>;

async function selectRows(
  { executor, accountId }: AccountTransaction,
  table: TableName,
  condition: SQL,
): Promise<Row[]> {
  const { name, selection } = TABLE_SQL[table];
  const result = await executor.execute<{ rows: Row[] | null }>(sql`
    select json_agg(selected) as rows
    from (select ${selection} from ${name} where account_id = ${accountId} and ${condition}) selected
  `);
  return result.rows[0]?.rows ?? [];
}

export function selectRowsById(
  transaction: AccountTransaction,
  table: TableName,
  ids: string[],
): Promise<Row[]> {
  return selectRows(transaction, table, sql`id = any(${sql.param(ids)})`);
}

export function selectRowsByVersion(
  transaction: AccountTransaction,
  table: TableName,
  range: VersionRange,
): Promise<Row[]> {
  return selectRows(transaction, table, sql`version > ${range.after} and version <= ${range.last}`);
}

/** The undeleted rows changed last, archived jobs after all others, as far as `limits` allow. */
export function selectRecentRows(
  transaction: AccountTransaction,
  table: TableName,
  limits: { lastVersion: number; rowCount: number; jsonLength: number },
): Promise<Row[]> {
  const order = table === 'jobs' ? sql`stage = 'paid_archived', version desc` : sql`version desc`;
  return selectRows(
    transaction,
    table,
    sql`id = any(array(
      select id from (
        select id, sum(json_length) over (order by ${order}) as total_length
        from ${TABLE_SQL[table].name}
        where account_id = ${transaction.accountId} and version <= ${limits.lastVersion} and not deleted
        order by ${order} limit ${limits.rowCount}
      ) recent where total_length <= ${limits.jsonLength}
    ))`,
  );
}

/** The first `limit` changes in `range`, over all tables, in version order. */
export async function selectChanges(
  { executor, accountId }: AccountTransaction,
  range: VersionRange,
  limit: number,
): Promise<RowChange[]> {
  const selects = TABLE_NAMES.map(
    (table) => sql`(
      select ${table}::text as "table", version, json_length as "jsonLength"
      from ${TABLE_SQL[table].name}
      where account_id = ${accountId} and version > ${range.after} and version <= ${range.last}
      order by version limit ${limit}
    )`,
  );
  const result = await executor.execute<{ changes: RowChange[] | null }>(sql`
    select json_agg(change order by version) as changes
    from (${sql.join(selects, sql` union all `)} order by version limit ${limit}) change
  `);
  return result.rows[0]?.changes ?? [];
}

export function serializeRow(row: Row): SerializedRow {
  return { row, json: JSON.stringify(row) };
}

/** Writes `rows` in one statement, with consecutive versions that follow `lastVersion`. */
export async function upsertRows(
  { executor, accountId }: AccountTransaction,
  table: TableName,
  rows: SerializedRow[],
  lastVersion: number,
): Promise<void> {
  const { name, columns, keys, recordType, assignments } = TABLE_SQL[table];
  const jsonArray = `[${rows.map(({ json }) => json).join()}]`;
  const jsonLengths = sql.param(rows.map(({ json }) => json.length));
  await executor.execute(sql`
    insert into ${name} (account_id, version, json_length, ${columns})
    select ${accountId}, ${lastVersion} + ordinality, "unnest", ${keys}
    from rows from (
      json_to_recordset(${jsonArray}) as (${recordType}),
      unnest(${jsonLengths}::integer[])
    ) with ordinality as pushed
    on conflict (account_id, id) do update
    set version = excluded.version, json_length = excluded.json_length, ${assignments}
  `);
}
