import { array, assert, constantFrom, nat, property, record } from 'fast-check';

import { mergeRow } from '@/rules/merge';
import { buildJob } from '@/test/support/factories';
import { buildCompany, buildRow } from '@/test/support/syncFixtures';

const BASE = buildRow(buildJob(), { updatedBy: 'origin' });

function editRow(row, deviceId, fields, elapsedMs = 1) {
  const updatedAt = row.updatedAt + elapsedMs;
  const versionVector = { ...row.versionVector, [deviceId]: updatedAt };
  return { ...row, ...fields, updatedAt, updatedBy: deviceId, versionVector };
}

/** A row after one or more edits of BASE by `deviceIds`, with a title that is theirs alone. */
function createBranchArbitrary(...deviceIds) {
  const edits = array(record({ deviceId: constantFrom(...deviceIds), delay: nat(2) }), {
    minLength: 1,
    maxLength: 3,
  });
  return edits.map((list) =>
    list.reduce(
      (row, { deviceId, delay }) => editRow(row, deviceId, { title: deviceId }, delay + 1),
      BASE,
    ),
  );
}

function assertForBranches(check) {
  assert(property(createBranchArbitrary('a', 'c'), createBranchArbitrary('b', 'd'), check), {
    seed: 1,
  });
}

test('the result does not depend on which edit arrives first', () => {
  assertForBranches((left, right) => {
    expect(mergeRow('jobs', left, right)).toEqual(mergeRow('jobs', right, left));
  });
});

test('of two concurrent edits, one wins and the other is kept', () => {
  assertForBranches((left, right) => {
    const { winner, replacedVersion } = mergeRow('jobs', left, right);
    expect(new Set([winner, replacedVersion.loser.row])).toEqual(new Set([left, right]));
  });
});

test('a version that the winner descends from is not kept', () => {
  assertForBranches((descendant) => {
    expect(mergeRow('jobs', descendant, BASE)).toEqual({
      winner: descendant,
      replacedVersion: null,
    });
  });
});

test('the same edit made on two devices is no conflict', () => {
  const [left, right] = ['a', 'b'].map((deviceId) => editRow(BASE, deviceId, { stage: 'planned' }));
  expect(mergeRow('jobs', left, right).replacedVersion).toBeNull();
});

test("an automatic write loses to a user's edit with the same stamp, and is not kept", () => {
  const automatic = { ...BASE, notes: 'Repaired', updatedAt: BASE.updatedAt + 1, updatedBy: null };
  const edited = editRow(BASE, 'a', { title: 'Hall' });
  expect(mergeRow('jobs', automatic, edited)).toEqual({ winner: edited, replacedVersion: null });
});

test('clearing the company name is an edit like any other', () => {
  const company = buildRow(buildCompany({ name: 'Stone Tiling' }));
  const cleared = editRow(company, 'b', { name: '' });
  expect(mergeRow('company', company, cleared).winner).toBe(cleared);
});
