import type { Company } from '@/models/company';
import type { EditableRow, ReplacedVersion } from '@/models/replacedVersion';
import { rowMetadataSchema, type RowMetadata } from '@/models/row';
import type { Row, RowFields, TableName } from '@/models/tables';

import { hashText } from './hash';

const METADATA_FIELDS = new Set(Object.keys(rowMetadataSchema.shape));

interface MergeResult {
  /** One of the two rows passed in. */
  winner: Row;
  /** Set when the losing row held a user's edit that the winner had not seen. */
  replacedVersion: ReplacedVersion | null;
}

export function extractFields<T extends TableName>(row: Row<T>): RowFields<T> {
  const { id, updatedAt, updatedBy, versionVector, deleted, childrenDigest, ...fields } = row;
  return fields;
}

function isEqualJson(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return a === b;
  const entries = Object.entries(a);
  return (
    entries.length === Object.keys(b).length &&
    entries.every(([key, value]) => isEqualJson(value, (b as Record<string, unknown>)[key]))
  );
}

/** The names of the fields, metadata aside, whose values differ between two versions of a row. */
export function listDifferingFields(a: Row, b: Row): string[] {
  const names = Object.keys(a) as (keyof Row)[];
  return names.filter((name) => !METADATA_FIELDS.has(name) && !isEqualJson(a[name], b[name]));
}

export function hasSameContent(a: Row, b: Row): boolean {
  return a.deleted === b.deleted && listDifferingFields(a, b).length === 0;
}

/** Content is compared too, since automatic writes on two devices can have equal stamps. */
export function isSameVersion(a: Row, b: Row): boolean {
  return a.updatedAt === b.updatedAt && a.updatedBy === b.updatedBy && hasSameContent(a, b);
}

export function isBlankCompany(company: Row): boolean {
  return 'name' in company && company.name === '';
}

/** Takes the texts and the logo that `company` lacks from `source`. */
export function fillEmptyCompanyFields(company: Company, source: Company): Company {
  const emptyFields = (Object.keys(company) as (keyof Company)[]).filter(
    (field) => company[field] === '',
  );
  return {
    ...company,
    ...Object.fromEntries(emptyFields.map((field) => [field, source[field]])),
    logoId: company.logoId ?? source.logoId,
  };
}

function hasCommonEditor(row: RowMetadata, other: RowMetadata): boolean {
  return Object.keys(other.versionVector).some((deviceId) => deviceId in row.versionVector);
}

function hasSeenEdits(row: RowMetadata, other: RowMetadata): boolean {
  return Object.entries(other.versionVector).every(
    ([deviceId, stamp]) => (row.versionVector[deviceId] ?? -1) >= stamp,
  );
}

function isStampedLater(row: RowMetadata, other: RowMetadata): boolean {
  if (row.updatedAt !== other.updatedAt) return row.updatedAt > other.updatedAt;
  return (row.updatedBy ?? '') > (other.updatedBy ?? '');
}

function shouldReplace(table: TableName, stored: Row, incoming: Row): boolean {
  // A company that was started without the account's never replaces it, however late its stamp.
  if (table === 'company' && !isBlankCompany(stored) && !hasCommonEditor(incoming, stored)) {
    return false;
  }
  if (table === 'company' && isBlankCompany(stored) !== isBlankCompany(incoming)) {
    const isConcurrent = !hasSeenEdits(stored, incoming) && !hasSeenEdits(incoming, stored);
    if (isConcurrent) return isBlankCompany(stored);
  }
  return isStampedLater(incoming, stored);
}

/**
 * The result depends only on the arguments, so a conflict that is detected twice gives one row,
 * and its stamp of 0 loses to a copy that the user has already dismissed.
 */
export function createReplacedVersion(
  cause: ReplacedVersion['cause'],
  table: EditableRow['table'],
  row: Row,
): ReplacedVersion {
  const identity = [cause, table, row.id, row.updatedAt, row.updatedBy, row.childrenDigest];
  return {
    id: hashText(JSON.stringify(identity)),
    updatedAt: 0,
    updatedBy: null,
    versionVector: {},
    deleted: false,
    childrenDigest: null,
    cause,
    loser: { table, row } as EditableRow,
  };
}

/** Decides between two versions of one row. On equal stamps `stored` wins. */
export function mergeRow(table: TableName, stored: Row | undefined, incoming: Row): MergeResult {
  if (!stored) return { winner: incoming, replacedVersion: null };
  const [winner, loser] = shouldReplace(table, stored, incoming)
    ? [incoming, stored]
    : [stored, incoming];
  if (table === 'media' || table === 'toolEvents' || table === 'replacedVersions') {
    return { winner, replacedVersion: null };
  }
  const isEditLost = !hasSeenEdits(winner, loser) && !hasSameContent(winner, loser);
  return {
    winner,
    replacedVersion: isEditLost ? createReplacedVersion('concurrent_edit', table, loser) : null,
  };
}
