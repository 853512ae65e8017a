import dayjs from 'dayjs';

import type { Day, Timestamp } from '@/models/fields';

const DAY_FORMAT = 'YYYY-MM-DD';

/** The local calendar date of `time`. */
export function convertToDay(time: Date | Timestamp): Day {
  return dayjs(time).format(DAY_FORMAT);
}

/** Local noon on `day`. Some time zones skip midnight when daylight saving starts. */
export function convertToDate(day: Day): Date {
  return dayjs(day).hour(12).toDate();
}

export function getToday(): Day {
  return convertToDay(Date.now());
}

export function addDays(day: Day, dayCount: number): Day {
  return dayjs(day).add(dayCount, 'day').format(DAY_FORMAT);
}
