import { MAX_PERCENT, type Thousandths } from '@/models/fields';
import type { Measurement } from '@/models/measurement';

import { divideAndRound } from './money';
import { BASE_UNITS, parseTypedLength } from './typedLength';
import type { DecimalMark } from './typedNumber';

export type MeasurementPart = Measurement['parts'][number];

export interface MeasuredAmounts {
  /** The parts minus the openings. */
  net: Thousandths;
  withWaste: Thousandths;
  /** The whole packs that cover `withWaste`; null without a pack size. */
  packCount: number | null;
  /** What those packs cover, or else `withWaste`. */
  size: Thousandths;
}

export function getDimensionNames(kind: Measurement['kind']): ('length' | 'width')[] {
  return kind === 'area' ? ['length', 'width'] : ['length'];
}

export function isBlankPart(part: MeasurementPart, kind: Measurement['kind']): boolean {
  return getDimensionNames(kind).every((name) => part[name].trim() === '');
}

/** Returns null if a dimension does not parse, or if nothing is left. Blank parts are skipped. */
export function calculateMeasurement(
  measurement: Measurement,
  mark: DecimalMark,
): MeasuredAmounts | null {
  const { kind, system, parts, wastePct, packSize } = measurement;
  const dimensionNames = getDimensionNames(kind);

  let exactNet = 0n;
  for (const part of parts) {
    if (isBlankPart(part, kind)) continue;
    let size = part.subtract ? -1n : 1n;
    for (const name of dimensionNames) {
      const dimension = parseTypedLength(part[name], system, mark);
      if (!dimension.ok) return null;
      size *= BigInt(dimension.value);
    }
    exactNet += size;
  }
  if (exactNet <= 0n) return null;

  const baseUnitsPerThousandth = BigInt(BASE_UNITS[system] ** dimensionNames.length / 1000);
  const withWaste = divideAndRound(
    exactNet * BigInt(MAX_PERCENT + wastePct),
    baseUnitsPerThousandth * BigInt(MAX_PERCENT),
  );
  const packCount = packSize === null ? null : Math.ceil(withWaste / packSize);
  return {
    net: divideAndRound(exactNet, baseUnitsPerThousandth),
    withWaste,
    packCount,
    size: packCount === null || packSize === null ? withWaste : packCount * packSize,
  };
}
