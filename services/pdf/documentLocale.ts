import dayjs from 'dayjs';

import type { DocumentLanguage, DocumentSettings } from '@/models/company';
import type { EstimateDocument } from '@/models/estimateDocument';
import type { Cents, Day, Thousandths } from '@/models/fields';
import { createFormatter } from '@/utils/formatter';

import { WORDING, type Wording } from './wording';

export interface DocumentLocale {
  wording: Wording;
  title: string;
  taxLabel: string;
  /** "Rev 2", or empty for the first revision. */
  revisionLabel: string;
  /** " (CAD)" where a dollar sign does not identify the currency, or else empty. */
  currencySuffix: string;
  formatMoney(amount: Cents): string;
  formatQuantity(quantity: Thousandths): string;
  formatPercent(percent: Thousandths): string;
  formatDay(day: Day): string;
}

interface LanguageFormats {
  dayPattern: string;
  percentSuffix: string;
  /** The number format of the country that uses both this language and the currency. */
  localeByCurrency: Record<string, string>;
}

const ENGLISH_LOCALES = {
  AUD: 'en-AU',
  CAD: 'en-CA',
  GHS: 'en-GH',
  INR: 'en-IN',
  KES: 'en-KE',
  MYR: 'en-MY',
  NGN: 'en-NG',
  NZD: 'en-NZ',
  PKR: 'en-PK',
  SGD: 'en-SG',
  ZAR: 'en-ZA',
};
const SPANISH_LOCALES = {
  ARS: 'es-AR',
  CLP: 'es-CL',
  COP: 'es-CO',
  MXN: 'es-MX',
  PEN: 'es-PE',
  USD: 'es-US',
};
const FRENCH_LOCALES = { CAD: 'fr-CA', CHF: 'fr-CH' };

const FORMATS: Record<DocumentLanguage, LanguageFormats> = {
  'en-US': { dayPattern: 'MMM D, YYYY', percentSuffix: '%', localeByCurrency: ENGLISH_LOCALES },
  'en-GB': { dayPattern: 'D MMM YYYY', percentSuffix: '%', localeByCurrency: ENGLISH_LOCALES },
  de: { dayPattern: 'DD.MM.YYYY', percentSuffix: '\u00A0%', localeByCurrency: { CHF: 'de-CH' } },
  es: { dayPattern: 'DD/MM/YYYY', percentSuffix: '\u00A0%', localeByCurrency: SPANISH_LOCALES },
  fr: { dayPattern: 'DD/MM/YYYY', percentSuffix: '\u00A0%', localeByCurrency: FRENCH_LOCALES },
  pl: { dayPattern: 'DD.MM.YYYY', percentSuffix: '%', localeByCurrency: {} },
};

function resolveTitle(settings: DocumentSettings, { titles }: Wording): string {
  if (settings.documentTitle !== 'custom') return titles[settings.documentTitle];
  return settings.customDocumentTitle || titles.estimate;
}

function resolveTaxLabel(settings: DocumentSettings, { taxLabels }: Wording): string {
  if (settings.taxLabel !== 'custom') return taxLabels[settings.taxLabel];
  return settings.customTaxLabel || taxLabels.tax;
}

/** The words and formats of `document`. They never depend on the device's locale. */
export function createDocumentLocale(document: EstimateDocument): DocumentLocale {
  const { settings, currency, revision } = document;
  const language = settings.documentLanguage;
  const wording = WORDING[language];
  const { dayPattern, percentSuffix, localeByCurrency } = FORMATS[language];
  const { formatMoney, formatQuantity } = createFormatter(localeByCurrency[currency] ?? language);
  const isUsDomestic = language === 'en-US' && currency === 'USD';
  const isSymbolAmbiguous = !isUsDomestic && formatMoney(0, currency).includes('$');

  return {
    wording,
    title: resolveTitle(settings, wording),
    taxLabel: resolveTaxLabel(settings, wording),
    revisionLabel: revision > 1 ? `${wording.revision} ${revision}` : '',
    currencySuffix: isSymbolAmbiguous ? ` (${currency})` : '',
    formatMoney: (amount) => formatMoney(amount, currency),
    formatQuantity,
    formatPercent: (percent) => formatQuantity(percent) + percentSuffix,
    formatDay: (day) => dayjs(day).format(dayPattern),
  };
}
