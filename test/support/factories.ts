// Valid field sets for `transaction.insertRow`.

export function buildJob(overrides = {}) {
  return {
    title: 'Bathroom renovation',
    customerName: 'Ada Stone',
    customerPhone: '',
    customerEmail: '',
    customerTaxId: '',
    siteAddress: '',
    billingAddress: '',
    notes: '',
    startDate: null,
    endDate: null,
    stage: 'quotation',
    notWon: false,
    createdAt: Date.UTC(2027, 0, 4),
    ...overrides,
  };
}

export function buildPricing(overrides = {}) {
  return {
    discountPct: 0,
    discountAmount: null,
    taxPct: 0,
    taxMaterialsOnly: false,
    depositPct: null,
    depositAmount: null,
    ...overrides,
  };
}

export function buildEstimate(jobId, overrides = {}) {
  return {
    ...buildPricing(),
    jobId,
    number: 'EST-0001',
    sequenceNumber: 1,
    status: 'draft',
    statusContentHash: null,
    currency: 'USD',
    hideLinePrices: false,
    issueDate: null,
    validUntil: null,
    note: '',
    terms: null,
    taxEdited: false,
    sentAt: null,
    createdAt: Date.UTC(2027, 0, 4),
    ...overrides,
  };
}

export function buildLine(estimateId, overrides = {}) {
  return {
    estimateId,
    sectionId: null,
    type: 'labor',
    description: 'Lay floor tiles',
    unit: 'h',
    qty: 8000,
    unitPrice: 4500,
    taxPct: null,
    optional: false,
    measurement: null,
    sort: 0,
    ...overrides,
  };
}
