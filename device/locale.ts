import { getLocales } from 'expo-localization';

import type { DecimalMark } from '@/rules/typedNumber';
import { createFormatter, type Formatter } from '@/utils/formatter';

export interface DeviceLocale extends Formatter {
  languageTag: string;
  regionCode: string;
  decimalMark: DecimalMark;
}

// Browsers can report a language without a region.
const REGION_BY_LANGUAGE: Record<string, string> = {
  de: 'DE',
  es: 'ES',
  fr: 'FR',
  it: 'IT',
  nl: 'NL',
  pl: 'PL',
};

let deviceLocale: DeviceLocale | undefined;

/** The device's locale and its formatting functions, read once per launch. */
export function getDeviceLocale(): DeviceLocale {
  if (deviceLocale) return deviceLocale;
  const [{ languageTag, languageCode, regionCode, decimalSeparator }] = getLocales();
  deviceLocale = {
    ...createFormatter(languageTag),
    languageTag,
    regionCode: regionCode ?? REGION_BY_LANGUAGE[languageCode ?? ''] ?? 'US',
    decimalMark: decimalSeparator === ',' ? ',' : '.',
  };
  return deviceLocale;
}
