import type { CompanyFields, DocumentLanguage, DocumentSettings } from '@/models/company';

import { suggestCurrency } from './currencies';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'SV', 'VE'];
const QUOTE_REGIONS = ['GB', 'IE', 'AU', 'NZ', 'ZA'];
const SALES_TAX_REGIONS = ['US', 'PR', 'CA'];
const GST_REGIONS = ['AU', 'NZ', 'IN', 'SG'];
const LANGUAGE_REGIONS: [DocumentLanguage, string[]][] = [
  ['en-US', ['US', 'CA', 'PR', 'PH']],
  ['de', ['DE', 'AT', 'CH', 'LI']],
  ['es', ['ES', 'MX', 'AR', 'CL', 'CO', 'CR', 'EC', 'GT', 'PA', 'PE', 'SV', 'UY', 'VE']],
  ['fr', ['FR', 'LU', 'MC']],
  ['pl', ['PL']],
];

function suggestTaxLabel(regionCode: string): DocumentSettings['taxLabel'] {
  if (SALES_TAX_REGIONS.includes(regionCode)) return 'tax';
  return GST_REGIONS.includes(regionCode) ? 'gst' : 'vat';
}

/** The company settings that apply in `regionCode` until the user saves their own. */
export function createDefaultCompany(regionCode: string): CompanyFields {
  const language = LANGUAGE_REGIONS.find(([, regions]) => regions.includes(regionCode));
  return {
    name: '',
    taxId: '',
    address: '',
    phone: '',
    email: '',
    logoId: null,
    currency: suggestCurrency(regionCode),
    defaultTaxPct: 0,
    estimatePrefix: 'EST-',
    validityDays: 30,
    terms: '',
    paperSize: LETTER_REGIONS.includes(regionCode) ? 'Letter' : 'A4',
    documentLanguage: language?.[0] ?? 'en-GB',
    documentTitle: QUOTE_REGIONS.includes(regionCode) ? 'quote' : 'estimate',
    customDocumentTitle: '',
    taxLabel: suggestTaxLabel(regionCode),
    customTaxLabel: '',
  };
}
