import type { Cents, Day, Thousandths, Timestamp } from '@/models/fields';

export interface Formatter {
  formatMoney(amount: Cents, currency: string): string;
  formatQuantity(quantity: Thousandths): string;
  /** Includes the percent sign. */
  formatPercent(percent: Thousandths): string;
  formatDay(day: Day): string;
  formatDateTime(time: Timestamp): string;
}

const DAY_OPTIONS: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' };

/** Constructing an Intl format is slow, so each is created on first use and then reused. */
export function createFormatter(languageTag: string): Formatter {
  const moneyFormats: Record<string, Intl.NumberFormat> = {};
  let decimalFormat: Intl.NumberFormat | undefined;
  let dayFormat: Intl.DateTimeFormat | undefined;
  let dateTimeFormat: Intl.DateTimeFormat | undefined;

  function formatQuantity(quantity: Thousandths): string {
    decimalFormat ??= new Intl.NumberFormat(languageTag, { maximumFractionDigits: 3 });
    return decimalFormat.format(quantity / 1000);
  }

  return {
    formatQuantity,
    formatPercent: (percent) => `${formatQuantity(percent)}%`,
    formatMoney(amount, currency) {
      moneyFormats[currency] ??= new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      });
      // Exact after rounding: the division errs by under 0.002 at the largest allowed total.
      return moneyFormats[currency].format(amount / 100);
    },
    formatDay(day) {
      // A format keeps the time zone it was created in, which the device can leave.
      dayFormat ??= new Intl.DateTimeFormat(languageTag, { ...DAY_OPTIONS, timeZone: 'UTC' });
      return dayFormat.format(new Date(`${day}T00:00:00Z`));
    },
    formatDateTime(time) {
      dateTimeFormat ??= new Intl.DateTimeFormat(languageTag, {
        ...DAY_OPTIONS,
        hour: 'numeric',
        minute: '2-digit',
      });
      return dateTimeFormat.format(time);
    },
  };
}
