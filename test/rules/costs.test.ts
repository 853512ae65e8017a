import * as fc from 'fast-check';

import { MAX_PRICE } from '@/models/fields';
import { getPresetPeriod, parsePeriod } from '@/rules/costPeriods';
import { buildCostReport } from '@/rules/costs';
import { buildServiceRecord } from '@/test/support/toolFixtures';
import { indexById } from '@/utils/collections';
import { addDays } from '@/utils/days';

const JANUARY = { startDay: '2027-01-01', endDay: '2027-01-31' };

function indexTools(...names) {
  return indexById(names.map((name) => ({ id: name, name, deleted: false })));
}

describe('periods', () => {
  test.each([
    ['this_month', '2027-01-31', '2027-01-01', '2027-01-31'],
    ['this_month', '2028-02-01', '2028-02-01', '2028-02-29'],
    ['last_3_months', '2027-01-08', '2026-11-01', '2027-01-31'],
    ['last_3_months', '2027-04-30', '2027-02-01', '2027-04-30'],
    ['this_year', '2027-06-15', '2027-01-01', '2027-12-31'],
  ])('%s on %s is %s to %s', (preset, today, startDay, endDay) => {
    expect(getPresetPeriod(preset, today)).toEqual({ startDay, endDay });
  });

  test('a custom period can be one day', () => {
    const input = { startDay: '2027-01-08', endDay: '2027-01-08' };
    expect(parsePeriod(input)).toEqual({ period: input, errors: {} });
  });

  test.each([
    ['2027-01-08', '2027-01-07', { endDay: "The end can't be before the start." }],
    [null, '2027-01-07', { startDay: 'Enter a full date.' }],
    ['2027-01-08', '', { endDay: 'Enter a full date.' }],
  ])('the custom period %j to %j is refused', (startDay, endDay, errors) => {
    expect(parsePeriod({ startDay, endDay })).toEqual({ period: null, errors });
  });
});

describe('cost report', () => {
  test('January includes its first and last day, but not 1 February', () => {
    const records = [
      buildServiceRecord('Saw', { date: '2027-01-01', cost: 4000 }),
      buildServiceRecord('Saw', { date: '2027-01-31', cost: 2500 }),
      buildServiceRecord('Saw', { date: '2027-02-01', cost: 9900 }),
    ];
    expect(buildCostReport(records, indexTools('Saw'), JANUARY).total).toBe(6500);
  });

  test('equal costs are sorted by name, whatever its case, accents or numbers', () => {
    const sortedNames = ['angle grinder', 'Drill 2', 'Drill 10', 'Échelle', 'Mixer'];
    const records = sortedNames.toReversed().map((name) => buildServiceRecord(name));
    const { toolCosts } = buildCostReport(records, indexTools(...sortedNames), JANUARY);
    expect(toolCosts.map(({ name }) => name)).toEqual(sortedNames);
  });

  test("a deleted tool's costs count", () => {
    const tools = indexById([{ id: 'saw', name: 'Saw', deleted: true }]);
    expect(buildCostReport([buildServiceRecord('saw')], tools, JANUARY).toolCosts).toEqual([
      { id: 'saw', name: 'Saw', isDeleted: true, cost: 15_000, recordCount: 1 },
    ]);
  });

  test('a record counts before its tool has been pulled', () => {
    expect(buildCostReport([buildServiceRecord('saw')], new Map(), JANUARY)).toMatchObject({
      total: 15_000,
      toolCosts: [{ name: 'Unknown tool' }],
    });
  });

  test('any records and period give the same ranking as a per-tool sum by day offset', () => {
    const names = ['A', 'B', 'C', 'D', 'E'];
    const dayOffset = fc.integer({ min: 0, max: 12 });
    const getDay = (offset) => addDays('2026-12-26', offset);
    const entry = fc.record({
      name: fc.constantFrom(...names),
      offset: dayOffset,
      cost: fc.oneof(fc.constantFrom(0, 100), fc.integer({ min: 0, max: MAX_PRICE })),
      open: fc.boolean(),
    });

    const property = fc.property(
      fc.array(entry, { maxLength: 30 }),
      dayOffset,
      dayOffset,
      (entries, start, dayCount) => {
        const records = entries.map(({ name, offset, cost, open }) =>
          buildServiceRecord(name, { date: getDay(offset), cost, open }),
        );
        const period = { startDay: getDay(start), endDay: getDay(start + dayCount) };
        const included = entries.filter(
          ({ offset }) => offset >= start && offset <= start + dayCount,
        );
        const sumCosts = (items) => items.reduce((sum, { cost }) => sum + cost, 0);
        const expectedRanking = names
          .map((name) => included.filter((item) => item.name === name))
          .filter((items) => items.length > 0)
          .map((items) => ({
            name: items[0].name,
            cost: sumCosts(items),
            recordCount: items.length,
          }))
          .sort((left, right) => right.cost - left.cost);

        expect(buildCostReport(records, indexTools(...names), period)).toMatchObject({
          total: sumCosts(included),
          toolCosts: expectedRanking,
        });
      },
    );
    fc.assert(property, { seed: 6, numRuns: 500 });
  });
});
