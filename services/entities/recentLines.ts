import type { LineTemplate } from '@/rules/lineTemplate';
import { isCustomUnit } from '@/rules/units';
import { defineLocalValue } from '@/store/localValues';
import type { StoreTransaction } from '@/store/StoreTransaction';

const MAX_RECENT_LINES = 200;
const MAX_CUSTOM_UNITS = 30;

/** Newest first, with one entry for each description. */
export const RECENT_LINES = defineLocalValue<LineTemplate[]>('recentLines', []);
export const CUSTOM_UNITS = defineLocalValue<string[]>('customUnits', []);

export async function rememberLines(
  transaction: StoreTransaction,
  lines: readonly LineTemplate[],
): Promise<void> {
  const templates = lines.map(({ type, description, unit, unitPrice }) => ({
    type,
    description,
    unit,
    unitPrice,
  }));
  const descriptions = new Set(templates.map((template) => template.description));
  await transaction.updateLocalValue(RECENT_LINES, (recentLines) => {
    const olderLines = recentLines.filter((line) => !descriptions.has(line.description));
    return [...templates, ...olderLines].slice(0, MAX_RECENT_LINES);
  });

  const usedUnits = templates.map((template) => template.unit).filter(isCustomUnit);
  await transaction.updateLocalValue(CUSTOM_UNITS, (units) =>
    [...new Set([...usedUnits, ...units])].slice(0, MAX_CUSTOM_UNITS),
  );
}
