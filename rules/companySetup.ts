import type { CompanyFields } from '@/models/company';
import type { Estimate, EstimateContent } from '@/models/estimate';

export function isCompanySetUp(company: CompanyFields): boolean {
  return company.name !== '';
}

/** What the first company set-up changes on an estimate that was started before it. */
export function getFirstSetupPatch(
  estimate: Estimate,
  { currency, defaultTaxPct }: Pick<CompanyFields, 'currency' | 'defaultTaxPct'>,
): Partial<EstimateContent> {
  if (estimate.status !== 'draft' || estimate.sentAt !== null) return {};
  return estimate.taxEdited ? { currency } : { currency, taxPct: defaultTaxPct };
}

export function createDefaultEstimateContent(company: CompanyFields): EstimateContent {
  return {
    currency: company.currency,
    discountPct: 0,
    discountAmount: null,
    taxPct: company.defaultTaxPct,
    taxMaterialsOnly: false,
    depositPct: null,
    depositAmount: null,
    hideLinePrices: false,
    issueDate: null,
    validUntil: null,
    note: '',
    terms: null,
  };
}
