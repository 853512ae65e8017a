// Valid inputs for the PDF engine.
import { buildLine, buildPricing } from './factories';

const DESCRIPTIONS = [
  'Remove old wall and floor tiles, bag and dispose of rubble',
  'Porcelain floor tile 600 × 600 mm, matt grey, R10',
  'Tanking membrane to the shower area, two coats, with reinforcing tape at every corner and pipe collar; allow 24 hours to cure before tiling.',
  'Flexible tile adhesive, 20 kg',
  'Fit and finish the shower tray',
];

export function buildDocumentLine(overrides = {}) {
  const { estimateId, sectionId, measurement, sort, ...content } = buildLine(null, overrides);
  return content;
}

/** Labor and material lines in turn, each with its own quantity and price. */
export function buildDocumentLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) =>
    buildDocumentLine({
      type: index % 2 === 0 ? 'labor' : 'material',
      description: DESCRIPTIONS[index % DESCRIPTIONS.length],
      unit: index % 2 === 0 ? 'h' : 'm²',
      qty: 1000 + (index % 40) * 500,
      unitPrice: 4500 + index * 733,
    }),
  );
}

/** Nested fields are merged with their defaults. `lines` stands for one group without a title. */
export function buildDocument({ settings, company, job, pricing, lines, ...overrides } = {}) {
  return {
    number: 'EST-0007',
    revision: 1,
    issueDate: '2027-01-07',
    validUntil: null,
    currency: 'USD',
    settings: {
      paperSize: 'A4',
      documentLanguage: 'en-US',
      documentTitle: 'estimate',
      customDocumentTitle: '',
      taxLabel: 'tax',
      customTaxLabel: '',
      ...settings,
    },
    company: {
      name: 'Oak & Ash',
      taxId: '',
      address: '',
      phone: '',
      email: '',
      logoId: null,
      ...company,
    },
    job: {
      title: 'Bathroom renovation',
      customerName: 'Ada Stone',
      customerPhone: '',
      customerEmail: '',
      customerTaxId: '',
      siteAddress: '',
      billingAddress: '',
      ...job,
    },
    groups: [{ title: '', lines: lines ?? [buildDocumentLine()] }],
    pricing: buildPricing(pricing),
    hideLinePrices: false,
    note: '',
    terms: '',
    showFreePlanFooter: false,
    ...overrides,
  };
}
