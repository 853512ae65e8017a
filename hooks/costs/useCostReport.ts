import { useMemo, useState } from 'react';

import type { FieldBinding } from '@/hooks/core/useFormState';
import { useRows } from '@/hooks/core/useRows';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { useToday } from '@/hooks/core/useToday';
import type { Day } from '@/models/fields';
import {
  getPresetPeriod,
  parsePeriod,
  type Period,
  type PeriodInput,
  type PeriodPreset,
} from '@/rules/costPeriods';
import { buildCostReport, type CostReport } from '@/rules/costs';

export type PeriodChoice = PeriodPreset | 'custom';

interface CostReportState {
  periodChoice: PeriodChoice;
  choosePeriod: (choice: PeriodChoice) => void;
  bindCustomDay: (name: keyof Period) => FieldBinding<Day | null>;
  /** Null while the custom period is invalid. */
  report: (CostReport & { period: Period }) | null;
}

export function useCostReport(): CostReportState {
  const today = useToday();
  const records = useRows('serviceRecords');
  const toolsById = useStoreSelector((state) => state.tools);
  const [preset, setPreset] = useState<PeriodPreset>('this_month');
  const [isCustom, setIsCustom] = useState(false);
  // Until it is edited, the custom period shows the dates of the last preset.
  const [customInput, setCustomInput] = useState<PeriodInput | null>(null);

  const presetPeriod = useMemo(() => getPresetPeriod(preset, today), [preset, today]);
  const input = isCustom && customInput ? customInput : presetPeriod;
  const { period, errors } = useMemo(() => parsePeriod(input), [input]);
  const report = useMemo(
    () => period && { ...buildCostReport(records, toolsById, period), period },
    [records, toolsById, period],
  );

  return {
    periodChoice: isCustom ? 'custom' : preset,
    choosePeriod(choice) {
      setIsCustom(choice === 'custom');
      if (choice !== 'custom') setPreset(choice);
    },
    bindCustomDay: (name) => ({
      value: input[name],
      onChange: (day) => setCustomInput({ ...input, [name]: day }),
      error: errors[name],
    }),
    report,
  };
}
