import type { LineType, Thousandths } from '@/models/fields';
import type { Measurement } from '@/models/measurement';

import { divideAndRound } from './money';

type UnitSystem = Measurement['system'];

export const DEFAULT_UNITS: Record<LineType, string> = { labor: 'h', material: 'pcs' };
const PACK_UNIT = 'box';
export const MEASURED_UNITS = {
  metric: { area: 'm²', length: 'm' },
  imperial: { area: 'sq ft', length: 'ft' },
} as const;

const COUNT_UNITS = ['h', 'day', 'pcs', 'job'];
const PACK_UNITS = [PACK_UNIT, 'roll', 'sheet', 'set', 'point'];
const SYSTEM_UNITS: Record<UnitSystem, string[]> = {
  metric: ['m²', 'm', 'm³', 'kg', 'l'],
  imperial: ['sq ft', 'ft', 'sq yd', 'cu yd', 'lb', 'gal'],
};

export function suggestUnitSystem(regionCode: string): UnitSystem {
  return ['US', 'CA', 'PR'].includes(regionCode) ? 'imperial' : 'metric';
}

/** Every unit on offer, with those of `system` before those of the other system. */
export function listUnits(system: UnitSystem, customUnits: string[] = []): string[] {
  const otherSystem = system === 'metric' ? 'imperial' : 'metric';
  const units = [
    COUNT_UNITS,
    SYSTEM_UNITS[system],
    customUnits,
    PACK_UNITS,
    SYSTEM_UNITS[otherSystem],
  ];
  return [...new Set(units.flat())];
}

const STANDARD_UNITS = new Set(['', ...listUnits('metric')]);

export function isCustomUnit(unit: string): boolean {
  return !STANDARD_UNITS.has(unit);
}

/** A measured amount, in the measurement's own unit or in whole packs. */
export interface MeasuredQuantity {
  quantity: Thousandths;
  isPackCount: boolean;
}

const SQUARE_FEET_PER_SQUARE_YARD = 9n;

/** Keeps `currentUnit` where the amount can be expressed in it, and trusts a custom unit. */
export function convertMeasuredQuantity(
  { system, kind }: Measurement,
  { quantity, isPackCount }: MeasuredQuantity,
  currentUnit: string,
): { qty: Thousandths; unit: string } {
  const unit = isPackCount ? PACK_UNIT : MEASURED_UNITS[system][kind];
  if (unit === 'sq ft' && currentUnit === 'sq yd') {
    return {
      qty: divideAndRound(BigInt(quantity), SQUARE_FEET_PER_SQUARE_YARD),
      unit: currentUnit,
    };
  }
  const keepsUnit = isCustomUnit(currentUnit) || (isPackCount && PACK_UNITS.includes(currentUnit));
  return { qty: quantity, unit: keepsUnit ? currentUnit : unit };
}

/** The fields to set when a new line's type changes: a unit left at its default follows the type. */
export function getTypeChange(
  current: { type: LineType; unit: string },
  type: LineType,
): { type: LineType; unit: string } {
  return {
    type,
    unit: current.unit === DEFAULT_UNITS[current.type] ? DEFAULT_UNITS[type] : current.unit,
  };
}
