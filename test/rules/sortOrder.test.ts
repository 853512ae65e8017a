import * as fc from 'fast-check';

import { compareSortOrder, planMove } from '@/rules/sortOrder';

test('a planned move gives the requested order, also among equal sort values', () => {
  const sortValues = fc.array(fc.integer({ min: -3, max: 6 }), { minLength: 1 });
  const property = fc.property(sortValues, fc.nat(), fc.nat(), (sorts, fromSeed, toSeed) => {
    const rows = sorts.map((sort, index) => ({ id: `row${index}`, sort })).sort(compareSortOrder);
    const expectedIds = rows.map((row) => row.id);
    const [movedId] = expectedIds.splice(fromSeed % rows.length, 1);
    expectedIds.splice(toSeed % rows.length, 0, movedId);

    const updates = planMove(rows, movedId, toSeed % rows.length);
    const movedRows = rows.map((row) => updates.find((update) => update.id === row.id) ?? row);
    expect(movedRows.sort(compareSortOrder).map((row) => row.id)).toEqual(expectedIds);
  });
  fc.assert(property, { seed: 20270108, numRuns: 500 });
});

test('a move into a gap rewrites only the moved row', () => {
  const rows = ['a', 'b', 'c'].map((id, index) => ({ id, sort: index * 1024 }));
  expect(planMove(rows, 'c', 1)).toEqual([{ id: 'c', sort: 512 }]);
});
