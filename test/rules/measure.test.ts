import * as fc from 'fast-check';

import { calculateMeasurement } from '@/rules/measure';
import { parseTypedLength } from '@/rules/typedLength';
import { convertMeasuredQuantity, listUnits, suggestUnitSystem } from '@/rules/units';

function buildMeasurement(sizes, overrides = {}) {
  const parts = sizes.map(([length, width = '', subtract = false]) => ({
    length,
    width,
    subtract,
  }));
  return { kind: 'area', system: 'metric', parts, wastePct: 0, packSize: null, ...overrides };
}

function calculateQuantity(sizes, overrides) {
  return calculateMeasurement(buildMeasurement(sizes, overrides), '.')?.size;
}

test('3.2 × 2.5 m with 10% waste is 8.8 m²', () => {
  expect(calculateQuantity([['3.2', '2,5']], { wastePct: 10_000 })).toBe(8800);
});

test('8.8 m² takes 7 boxes of 1.44 m²', () => {
  const measurement = buildMeasurement([['3.2', '2.5']], { wastePct: 10_000, packSize: 1440 });
  expect(calculateMeasurement(measurement, '.')).toMatchObject({ packCount: 7, size: 10_080 });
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
  ['12 1/2', 12_500],
  [`12 1/2'`, 12_500],
  ['30½"', 2542],
  ['12ft. 7in.', 12_583],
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
      const { withWaste, packCount } = calculateMeasurement(
        buildMeasurement([[length, width]], { packSize }),
        '.',
      );
      const surplus = packCount * packSize - withWaste;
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

test.each([
  ['sq yd', false, { qty: 20_000, unit: 'sq yd' }],
  ['h', false, { qty: 180_000, unit: 'sq ft' }],
  ['SF', false, { qty: 180_000, unit: 'SF' }],
  ['pcs', true, { qty: 180_000, unit: 'box' }],
  ['roll', true, { qty: 180_000, unit: 'roll' }],
])('a measured 180 on a line in %s (packs: %s)', (currentUnit, isPackCount, expected) => {
  const measurement = buildMeasurement([], { system: 'imperial' });
  expect(
    convertMeasuredQuantity(measurement, { quantity: 180_000, isPackCount }, currentUnit),
  ).toEqual(expected);
});
