import { isDeepStrictEqual } from 'node:util';

import { TABLE_NAMES } from '@/models/tables';
import { calculateTotals } from '@/rules/totals';
import { selectRefusedRows } from '@/services/sync/refusedRows';
import { countDirtyRows } from '@/services/sync/workCounts';
import { selectEstimateStatus, selectEstimateTotal } from '@/store/selectors';

import {
  describeEstimateContent,
  findRow,
  listAncestors,
  listVisibleRows,
  readSnapshot,
  TOKEN_FIELDS,
} from './snapshot';

function assertInvariant(condition, name, details) {
  if (!condition) throw new Error(`${name}: ${JSON.stringify(details)}`);
}

/** Holds at every moment. After a restore the server itself can lack lines for a while. */
export async function assertNoPartialTotals(world, { store }) {
  if (world.hasRestoredServer) return;
  const state = store.state.getState();
  const entries = await store.read((reader) => reader.listEntries('estimateLines'));
  const lineIds = new Set(entries.map((entry) => entry.row.id));
  for (const id of state.estimates.keys()) {
    const hasAllLines = world.initialLineIds.get(id).every((lineId) => lineIds.has(lineId));
    assertInvariant(hasAllLines || selectEstimateTotal(state, id) === null, 'Partial total', id);
  }
}

export async function assertOnlyRefusedRowsAreDirty({ store }) {
  const dirtyCount = await store.read(countDirtyRows);
  const refusedCount = selectRefusedRows(store.state.getState()).length;
  assertInvariant(dirtyCount === refusedCount, 'Unsent rows', { dirtyCount, refusedCount });
}

function assertEqualSnapshots(snapshot, other) {
  for (const table of TABLE_NAMES) {
    for (const { id } of [...snapshot[table], ...other[table]]) {
      const rows = [findRow(snapshot, table, id), findRow(other, table, id)];
      assertInvariant(isDeepStrictEqual(rows[0], rows[1]), 'Devices differ', { table, rows });
    }
  }
}

/** An edit is either visible, or a listed version would bring it back. */
function assertNoLostEdits(world, snapshot) {
  const losers = listVisibleRows(snapshot, 'replacedVersions').map((version) => version.loser);
  const listedIds = new Set(losers.map((loser) => loser.row.id));
  const tokens = new Set(losers.map(({ table, row }) => row[TOKEN_FIELDS[table]]));
  for (const [table, field] of Object.entries(TOKEN_FIELDS)) {
    for (const row of snapshot[table].filter((each) => !each.deleted)) {
      const hidingRow = listAncestors(snapshot, table, row).find((each) => each.deleted);
      if (!hidingRow || listedIds.has(hidingRow.id)) tokens.add(row[field]);
    }
  }
  for (const token of world.expectedTokens) assertInvariant(tokens.has(token), 'Lost edit', token);
  for (const id of world.uploadedMediaIds) {
    assertInvariant(findRow(snapshot, 'media', id)?.remoteKey, 'Lost remote key', id);
  }
}

function assertStableNumbers(world, snapshot) {
  for (const [id, number] of world.fixedNumbers) {
    const actual = findRow(snapshot, 'estimates', id)?.number;
    assertInvariant(actual === number, 'Number changed', { id, number, actual });
  }
  const numbers = world.usedGrants
    .filter((grant) => !grant.isForgotten)
    .map(({ number }) => number);
  assertInvariant(new Set(numbers).size === numbers.length, 'Reserved number shared', numbers);
}

function assertToolsReleased(snapshot) {
  for (const tool of listVisibleRows(snapshot, 'tools').filter((row) => row.jobId !== null)) {
    assertInvariant(!findRow(snapshot, 'jobs', tool.jobId).deleted, 'Tool on deleted job', tool);
  }
  const releases = snapshot.toolEvents.filter((event) => event.id.startsWith('release-'));
  for (const { toolId, jobId } of releases) {
    const countEvents = (events) =>
      events.filter((event) => event.toolId === toolId && event.jobId === jobId).length;
    const assignments = snapshot.toolEvents.filter((event) => event.toStatus === 'assigned');
    assertInvariant(countEvents(releases) <= countEvents(assignments), 'Repeated release', toolId);
  }
}

function assertEstimatesMatchLines(world, snapshot, state) {
  for (const estimate of listVisibleRows(snapshot, 'estimates')) {
    const lines = listVisibleRows(snapshot, 'estimateLines').filter(
      (line) => line.estimateId === estimate.id,
    );
    const total = selectEstimateTotal(state, estimate.id);
    assertInvariant(total === calculateTotals(lines, estimate).total, 'Wrong total', estimate.id);
    const wasSent = world.sentContents.has(describeEstimateContent(snapshot, estimate));
    const isShownSent = selectEstimateStatus(state, estimate) === 'sent';
    assertInvariant(wasSent || !isShownSent, 'Unsent content shown as sent', estimate.id);
  }
}

/** Holds once all `stores` have synced with nothing left to push. */
export async function assertConverged(world, stores) {
  const [snapshot, ...others] = await Promise.all(stores.map(readSnapshot));
  for (const other of others) assertEqualSnapshots(snapshot, other);
  assertNoLostEdits(world, snapshot);
  assertStableNumbers(world, snapshot);
  assertToolsReleased(snapshot);
  for (const store of stores) assertEstimatesMatchLines(world, snapshot, store.state.getState());
}
