import type { Estimate, EstimateContent, EstimateStatus } from '@/models/estimate';

import { hashText } from './hash';
import type { LineGroup } from './lineGroups';

/**
 * Hashes what the customer sees of an estimate. Stored rows hold this hash, so a change to the
 * hashed values or their order needs a migration.
 */
export function hashEstimateContent(estimate: EstimateContent, groups: LineGroup[]): string {
  const ownValues = [
    estimate.currency,
    estimate.discountPct,
    estimate.discountAmount,
    estimate.taxPct,
    estimate.taxMaterialsOnly,
    estimate.depositPct,
    estimate.depositAmount,
    estimate.hideLinePrices,
    estimate.issueDate,
    estimate.validUntil,
    estimate.note,
    estimate.terms,
  ];
  const printedGroups = groups.filter((group) => group.lines.length > 0);
  const groupValues = printedGroups.map(({ section, lines }) => [
    section?.title ?? '',
    lines.map((line) => [
      line.type,
      line.description,
      line.unit,
      line.qty,
      line.unitPrice,
      line.taxPct,
      line.optional,
    ]),
  ]);
  return hashText(JSON.stringify([ownValues, groupValues]));
}

/** A status applies only to the content it was set on, so an edit on any device gives a draft. */
export function resolveEstimateStatus(estimate: Estimate, contentHash: string): EstimateStatus {
  return estimate.statusContentHash === contentHash ? estimate.status : 'draft';
}
