import dayjs from 'dayjs';

import { daySchema, type Day } from '@/models/fields';

/** Both days are inclusive. */
export interface Period {
  startDay: Day;
  endDay: Day;
}

export type PeriodPreset = 'this_month' | 'last_3_months' | 'this_year';
export type PeriodInput = Record<keyof Period, Day | null>;
export type PeriodErrors = Partial<Record<keyof Period, string>>;

/** Whole calendar months. "Last 3 months" is the month of `today` and the two before it. */
export function getPresetPeriod(preset: PeriodPreset, today: Day): Period {
  const date = dayjs(today);
  const unit = preset === 'this_year' ? 'year' : 'month';
  const start = date.startOf(unit).subtract(preset === 'last_3_months' ? 2 : 0, 'month');
  return { startDay: start.format('YYYY-MM-DD'), endDay: date.endOf(unit).format('YYYY-MM-DD') };
}

/** `period` is null when there are `errors`. */
export function parsePeriod(input: PeriodInput): { period: Period | null; errors: PeriodErrors } {
  const start = daySchema.safeParse(input.startDay);
  const end = daySchema.safeParse(input.endDay);
  if (!start.success || !end.success) {
    const errors = {
      startDay: start.error?.issues[0]?.message,
      endDay: end.error?.issues[0]?.message,
    };
    return { period: null, errors };
  }
  if (end.data < start.data) {
    return { period: null, errors: { endDay: "The end can't be before the start." } };
  }
  return { period: { startDay: start.data, endDay: end.data }, errors: {} };
}
