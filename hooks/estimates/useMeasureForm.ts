import { useState } from 'react';
import * as z from 'zod/mini';

import { getDeviceLocale } from '@/device/locale';
import { useFormState, type FormState } from '@/hooks/core/useFormState';
import { MAX_QUANTITY, MIN_QUANTITY } from '@/models/fields';
import { measurementSchema, type Measurement } from '@/models/measurement';
import { UserError } from '@/models/userError';
import {
  calculateMeasurement,
  getDimensionNames,
  isBlankPart,
  type MeasuredAmounts,
  type MeasurementPart,
} from '@/rules/measure';
import { parseTypedLength } from '@/rules/typedLength';
import { suggestUnitSystem, type MeasuredQuantity } from '@/rules/units';
import { createNumberTextSchema, formatNumberText } from '@/services/numberText';

const measureFormSchema = z.extend(measurementSchema, {
  wastePct: createNumberTextSchema('percent', 0),
  packSize: createNumberTextSchema('quantity', null),
});
type MeasureFormValues = z.input<typeof measureFormSchema>;

export const BLANK_PART: MeasurementPart = { length: '', width: '', subtract: false };

interface MeasureForm {
  form: FormState<MeasureFormValues>;
  /** Null until the input gives a result. */
  amounts: MeasuredAmounts | null;
  getDimensionError: (part: MeasurementPart, name: 'length' | 'width') => string | undefined;
  applyMeasurement: (isPackCount: boolean) => Promise<void>;
}

export function useMeasureForm(
  draftId: string,
  measurement: Measurement | null,
  onApply: (measurement: Measurement, quantity: MeasuredQuantity) => void,
): MeasureForm {
  const { decimalMark, regionCode } = getDeviceLocale();
  const [showsErrors, setShowsErrors] = useState(false);
  const form = useFormState<MeasureFormValues>(
    {
      kind: 'area',
      system: suggestUnitSystem(regionCode),
      parts: [BLANK_PART],
      ...measurement,
      wastePct: formatNumberText(measurement?.wastePct || null, 'percent'),
      packSize: formatNumberText(measurement?.packSize ?? null, 'quantity'),
    },
    `measure:${draftId}`,
  );
  const { kind, system, parts } = form.values;
  const parsedMeasurement = measureFormSchema.safeParse(form.values).data;
  const amounts = parsedMeasurement ? calculateMeasurement(parsedMeasurement, decimalMark) : null;

  function findDimensionError(part: MeasurementPart, name: 'length' | 'width'): string | undefined {
    const result = parseTypedLength(part[name], system, decimalMark);
    return result.ok || isBlankPart(part, kind) ? undefined : result.message;
  }

  return {
    form,
    amounts,
    getDimensionError: (part, name) => (showsErrors ? findDimensionError(part, name) : undefined),
    async applyMeasurement(isPackCount) {
      const hasDimensionError = parts.some((part) =>
        getDimensionNames(kind).some((name) => findDimensionError(part, name)),
      );
      setShowsErrors(hasDimensionError);
      if (hasDimensionError) return;

      await form.submitForm(measureFormSchema, async (validMeasurement) => {
        if (!amounts) throw new UserError('Enter a size that is larger than its openings.');
        const quantity = isPackCount ? (amounts.packCount ?? 0) * 1000 : amounts.size;
        if (quantity < MIN_QUANTITY || quantity > MAX_QUANTITY) {
          throw new UserError(
            'A quantity must be from 0.01 to 99,999. Check the units of your sizes.',
          );
        }
        onApply(validMeasurement, { quantity, isPackCount });
      });
    },
  };
}
