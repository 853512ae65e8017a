import * as fc from 'fast-check';

import { calculateMeasurement } from '@/rules/measure';
import { parseTypedLength } from '@/rules/typedLength';
import { listUnits, resolveMeasuredUnit, suggestUnitSystem } from '@/rules/units';

function buildMeasurement(sizes, overrides = {}) {
  const parts = sizes.map(([length, width = '', subtract = false]) => ({
    length,
    width,
    subtract,
  }));
  return { kind: 'area', system: 'metric', parts, wastePct: 0, packSize: null, ...overrides };
}

function calculateQuantity(sizes, overrides) {
  return calculateMeasurement(buildMeasurement(sizes, overrides), '.')?.quantity;
}

test('3.2 × 2.5 m with 10% waste is 8.8 m²', () => {
  expect(calculateQuantity([['3.2', '2,5']], { wastePct: 10_000 })).toBe(8800);
});

test('8.8 m² takes 7 boxes of 1.44 m²', () => {
  expect(calculateQuantity([['3.2', '2.5']], { wastePct: 10_000, packSize: 1440 })).toBe(7000);
});

test('openings are subtracted and blank parts are skipped', () => {
  expect(calculateQuantity([['4', '2.5'], ['90 cm', '2000mm', true], ['']])).toBe(8200);
});

test('an opening larger than the area gives no result', () => {
  expect(
    calculateQuantity([
      ['1', '1'],
      ['2', '2', true],
    ]),
  ).toBeUndefined();
});

test('an imperial area is multiplied before it is rounded', () => {
  expect(calculateQuantity([[`12' 7"`, '12']], { system: 'imperial' })).toBe(151_000);
});

test.each([
  [`12' 7"`, 12_583],
  ['12’7”', 12_583],
  [`12'7`, 12_583],
  [`12'-7"`, 12_583],
  [`12' 7''`, 12_583],
  ['12 ft 7 in', 12_583],
  [`151"`, 12_583],
  [`12' 7 1/2"`, 12_625],
  [`12' 0"`, 12_000],
  [`11/16"`, 57],
  ['12.5', 12_500],
])('the length %s is %d thousandths of a foot', (text, expected) => {
  expect(calculateQuantity([[text]], { kind: 'length', system: 'imperial' })).toBe(expected);
});

test.each(['12 7', '3 m', `'`, '0', `-2'`, `5' 1/3"`, `1' 2' 3"`])(
  'the imperial length %s is rejected',
  (text) => {
    expect(parseTypedLength(text, 'imperial', '.').ok).toBe(false);
  },
);

test('the pack count is the smallest that covers the area', () => {
  const centimetres = fc.integer({ min: 20, max: 3000 }).map((value) => `${value} cm`);
  const property = fc.property(
    centimetres,
    centimetres,
    fc.integer({ min: 10, max: 9000 }),
    (length, width, packSize) => {
      const { withWaste, quantity } = calculateMeasurement(
        buildMeasurement([[length, width]], { packSize }),
        '.',
      );
      const surplus = (quantity / 1000) * packSize - withWaste;
      expect(surplus).toBeGreaterThanOrEqual(0);
      expect(surplus).toBeLessThan(packSize);
    },
  );
  fc.assert(property, { seed: 20270108 });
});

test.each([
  ['US', 'sq ft'],
  ['PL', 'm²'],
])('the first area unit in %s is %s', (regionCode, expected) => {
  const units = listUnits(suggestUnitSystem(regionCode));
  expect(units.find((unit) => ['sq ft', 'm²'].includes(unit))).toBe(expected);
});

test('a measurement keeps a custom unit', () => {
  expect(resolveMeasuredUnit(buildMeasurement([], { kind: 'length' }), 'mb')).toBe('mb');
});
