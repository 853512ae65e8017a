// The checks' own reading of a store. It shares no logic with the code under test.
import { TABLE_NAMES } from '@/models/tables';

/** Every simulated edit writes a unique token into this field of its row. */
export const TOKEN_FIELDS = {
  company: 'terms',
  jobs: 'title',
  priceItems: 'name',
  estimates: 'note',
  estimateSections: 'title',
  estimateLines: 'description',
  sentVersions: 'contentHash',
  tools: 'name',
  serviceRecords: 'description',
  jobPhotos: 'mediaId',
  toolPhotos: 'mediaId',
};

const HIDING_PARENTS = {
  estimates: ['jobs', 'jobId'],
  estimateSections: ['estimates', 'estimateId'],
  estimateLines: ['estimates', 'estimateId'],
  sentVersions: ['estimates', 'estimateId'],
  jobPhotos: ['jobs', 'jobId'],
  toolPhotos: ['tools', 'toolId'],
};

/** All rows, deleted ones included, by table and in id order. */
export function readSnapshot(store) {
  return store.read(async (reader) => {
    const snapshot = {};
    for (const table of TABLE_NAMES) {
      const rows = (await reader.listEntries(table)).map((entry) => entry.row);
      snapshot[table] = rows.sort((a, b) => (a.id < b.id ? -1 : 1));
    }
    return snapshot;
  });
}

export function findRow(snapshot, table, id) {
  return snapshot[table].find((row) => row.id === id);
}

/** The rows above `row`, nearest first. A missing one ends the list as undefined. */
export function listAncestors(snapshot, table, row) {
  if (!row || !HIDING_PARENTS[table]) return [];
  const [parentTable, column] = HIDING_PARENTS[table];
  const parent = findRow(snapshot, parentTable, row[column]);
  return [parent, ...listAncestors(snapshot, parentTable, parent)];
}

export function listVisibleRows(snapshot, table) {
  return snapshot[table].filter((row) =>
    [row, ...listAncestors(snapshot, table, row)].every((each) => each && !each.deleted),
  );
}

/** The tokens of the rows under `id` that nothing but a deletion of `id` itself hides. */
export function listDescendantTokens(snapshot, id) {
  return Object.entries(TOKEN_FIELDS).flatMap(([table, field]) =>
    snapshot[table].flatMap((row) => {
      const path = [row, ...listAncestors(snapshot, table, row)];
      const index = path.findIndex((each) => each?.id === id);
      return index > 0 && path.slice(0, index).every((each) => !each.deleted) ? [row[field]] : [];
    }),
  );
}

export function describeEstimateContent(snapshot, estimate) {
  const lines = snapshot.estimateLines.filter(
    (line) => line.estimateId === estimate.id && !line.deleted,
  );
  return JSON.stringify([estimate.id, estimate.note, lines.map((line) => line.description)]);
}
