import { getDeviceLocale } from '@/device/locale';
import { JOB_STATUS_LABELS } from '@/rules/jobStages';
import { TOOL_STATUS_LABELS } from '@/rules/toolStatus';

type ValueKind = 'text' | 'choice' | 'money' | 'percent' | 'quantity' | 'day' | 'opaque';

/** The fields that the user sets, by how their values are shown. Other fields are internal. */
const LABELS_BY_KIND: Record<ValueKind, Record<string, string>> = {
  text: {
    name: 'Name',
    title: 'Title',
    description: 'Description',
    taxId: 'Tax ID',
    address: 'Address',
    phone: 'Phone',
    email: 'E-mail',
    currency: 'Currency',
    estimatePrefix: 'Number prefix',
    validityDays: 'Valid for (days)',
    terms: 'Terms',
    paperSize: 'Paper size',
    documentLanguage: 'Document language',
    customDocumentTitle: 'Custom document title',
    customTaxLabel: 'Custom tax label',
    customerName: 'Customer name',
    customerPhone: 'Customer phone',
    customerEmail: 'Customer e-mail',
    customerTaxId: 'Customer tax ID',
    siteAddress: 'Site address',
    billingAddress: 'Billing address',
    notes: 'Notes',
    note: 'Note',
    notWon: 'Not won',
    unit: 'Unit',
    optional: 'Optional',
    taxMaterialsOnly: 'Tax materials only',
    hideLinePrices: 'Hide line prices',
    serial: 'Serial number',
    borrowerName: 'Borrower',
    provider: 'Provider',
    open: 'Still open',
  },
  choice: {
    stage: 'Stage',
    status: 'Status',
    type: 'Type',
    kind: 'Kind',
    documentTitle: 'Document title',
    taxLabel: 'Tax label',
  },
  money: {
    defaultPrice: 'Price',
    unitPrice: 'Unit price',
    discountAmount: 'Discount',
    depositAmount: 'Deposit',
    purchasePrice: 'Purchase price',
    cost: 'Cost',
  },
  percent: {
    defaultTaxPct: 'Default tax %',
    discountPct: 'Discount %',
    taxPct: 'Tax %',
    depositPct: 'Deposit %',
  },
  quantity: { qty: 'Quantity' },
  day: {
    startDate: 'Start date',
    endDate: 'Planned end date',
    issueDate: 'Date',
    validUntil: 'Valid until',
    purchaseDate: 'Purchase date',
    date: 'Date',
  },
  opaque: {
    logoId: 'Logo',
    jobId: 'Job',
    toolId: 'Tool',
    sectionId: 'Section',
    measurement: 'Measurements',
    sort: 'Position',
  },
};

const FIELDS = new Map(
  Object.entries(LABELS_BY_KIND).flatMap(([kind, labels]) =>
    Object.entries(labels).map(
      ([field, label]) => [field, { kind: kind as ValueKind, label }] as const,
    ),
  ),
);

const CHOICE_LABELS: Record<string, string> = {
  ...JOB_STATUS_LABELS,
  ...TOOL_STATUS_LABELS,
  vat: 'VAT',
  gst: 'GST',
};

function formatChoice(choice: string): string {
  return CHOICE_LABELS[choice] ?? choice.charAt(0).toUpperCase() + choice.slice(1);
}

/** Returns null for an internal field. */
export function getFieldLabel(field: string): string | null {
  return FIELDS.get(field)?.label ?? null;
}

export function formatFieldValue(field: string, value: unknown, currency: string): string {
  if (value === null || value === '') return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  const locale = getDeviceLocale();
  switch (FIELDS.get(field)?.kind) {
    case 'choice':
      return formatChoice(String(value));
    case 'money':
      return locale.formatMoney(Number(value), currency);
    case 'percent':
      return locale.formatPercent(Number(value));
    case 'quantity':
      return locale.formatQuantity(Number(value));
    case 'day':
      return locale.formatDay(String(value));
    case 'opaque':
      return 'Set';
    default:
      return String(value);
  }
}
