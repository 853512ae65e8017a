import { getDeviceLocale } from '@/device/locale';
import type { ReplacedVersion } from '@/models/replacedVersion';
import type { Row, TableName } from '@/models/tables';
import { listDifferingFields } from '@/rules/merge';
import type { LocalStore } from '@/store/localStore';
import { selectCompany } from '@/store/selectors';
import type { StoreState } from '@/store/state';

import type { RefusedFile } from '../media/refusedFiles';
import { formatFieldValue, getFieldLabel } from './fieldLabels';
import type { RefusedRow } from './syncValues';

const MAX_NAME_PREVIEW_LENGTH = 60;

const TABLE_LABELS: Record<TableName, string> = {
  company: 'Company profile',
  jobs: 'Job',
  priceItems: 'Price list item',
  estimates: 'Estimate',
  estimateSections: 'Section',
  estimateLines: 'Line',
  sentVersions: 'Sent version',
  tools: 'Tool',
  toolEvents: 'History entry',
  serviceRecords: 'Service record',
  media: 'Picture',
  jobPhotos: 'Photo',
  toolPhotos: 'Photo',
  replacedVersions: 'Replaced version',
};

interface FieldDifference {
  field: string;
  label: string;
  replacedValue: string;
  currentValue: string;
}

export interface SyncIssueDescription {
  /** For example `Line “Lay floor tiles” of EST-0007`. */
  title: string;
  explanation: string;
}

export interface ReplacedVersionDescription extends SyncIssueDescription {
  /** What restoring would change. */
  differences: FieldDifference[];
  restoreLabel: 'Restore' | 'Restore all' | 'Delete again';
}

function getRowName(row: Row): string {
  if ('number' in row) return row.number;
  if ('title' in row) return row.title;
  if ('name' in row) return row.name;
  return 'description' in row ? row.description : '';
}

function getOwner(state: StoreState, table: TableName, row: Row): Row | undefined {
  if ('estimateId' in row) return state.estimates.get(row.estimateId);
  if ('toolId' in row) return state.tools.get(row.toolId);
  return table === 'jobPhotos' && 'jobId' in row ? state.jobs.get(row.jobId ?? '') : undefined;
}

function quoteName(name: string): string {
  const characters = [...name];
  const ellipsis = characters.length > MAX_NAME_PREVIEW_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_NAME_PREVIEW_LENGTH).join('')}${ellipsis}”`;
}

function describeRow(state: StoreState, table: TableName, row: Row): string {
  const name = getRowName(row);
  const owner = getOwner(state, table, row);
  const parts = [TABLE_LABELS[table], name && quoteName(name), owner && `of ${getRowName(owner)}`];
  return parts.filter(Boolean).join(' ');
}

function listDifferences(
  state: StoreState,
  table: TableName,
  replaced: Row,
  current: Row,
): FieldDifference[] {
  const formatField = (row: Row, field: string): string => {
    const value = (row as Record<string, unknown>)[field];
    if (field === 'jobId') return state.jobs.get(String(value))?.title ?? 'None';
    if (field === 'toolId') return state.tools.get(String(value))?.name ?? 'None';
    const source = getOwner(state, table, row) ?? row;
    const { currency } = 'currency' in source ? source : selectCompany(state);
    return formatFieldValue(field, value, currency);
  };
  return listDifferingFields(replaced, current).flatMap((field) => {
    const label = getFieldLabel(field);
    if (label === null) return [];
    const [replacedValue, currentValue] = [
      formatField(replaced, field),
      formatField(current, field),
    ];
    return {
      field,
      label,
      replacedValue,
      currentValue: currentValue === replacedValue ? 'Changed' : currentValue,
    };
  });
}

function explainReplacement({ cause, loser }: ReplacedVersion, current: Row): string {
  if (cause === 'hidden_children') {
    return 'It was deleted on one device while another was adding to it or changing it.';
  }
  if (cause === 'guest_company') {
    return 'The guest work and the account each had a company profile. This one was set aside.';
  }
  const time = getDeviceLocale().formatDateTime(loser.row.updatedAt);
  if (loser.row.deleted && !current.deleted) {
    return `It was deleted on ${time}, but came back because another device changed it.`;
  }
  return current.deleted
    ? `It was changed on ${time}, but another device deleted it.`
    : `A change made on ${time} was replaced by a change from another device.`;
}

export async function describeReplacedVersion(
  store: LocalStore,
  version: ReplacedVersion,
): Promise<ReplacedVersionDescription> {
  const { table, row } = version.loser;
  const current = (await store.read((reader) => reader.getRow(table, row.id))) ?? row;
  const state = store.state.getState();
  const isEdit = version.cause !== 'hidden_children';
  const isLostDeletion = isEdit && row.deleted && !current.deleted;
  const differences = isEdit && !isLostDeletion ? listDifferences(state, table, row, current) : [];
  const restoreLabel = differences.length > 1 ? 'Restore all' : 'Restore';
  return {
    title: describeRow(state, table, row),
    explanation: explainReplacement(version, current),
    differences,
    restoreLabel: isLostDeletion ? 'Delete again' : restoreLabel,
  };
}

function explainRefusal({ reason, field }: RefusedRow): string {
  if (reason === 'storage_full') return "Your account's storage is full.";
  if (reason === 'too_large') return 'It is too large to back up.';
  const label = getFieldLabel(field?.split('.')[0] ?? '');
  return label === null
    ? 'The server did not accept it.'
    : `The server did not accept its “${label}”. Change that to try again.`;
}

export function describeRefusedRow(state: StoreState, refused: RefusedRow): SyncIssueDescription {
  return {
    title: describeRow(state, refused.table, refused.row),
    explanation: `Saved on this device only. ${explainRefusal(refused)}`,
  };
}

export function describeRefusedFile(
  state: StoreState,
  { photo, reason }: RefusedFile,
): SyncIssueDescription {
  return {
    title: photo ? describeRow(state, photo.group.table, photo.row) : 'Company logo',
    explanation: `Saved on this device only. ${reason}`,
  };
}
