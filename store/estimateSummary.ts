import type { Estimate } from '@/models/estimate';
import type { Cents } from '@/models/fields';
import type { Row, TableName } from '@/models/tables';
import { hashEstimateContent } from '@/rules/estimateStatus';
import { groupLines } from '@/rules/lineGroups';
import { calculateTotals } from '@/rules/totals';

import type { StoreReader } from './StoreReader';

/** What lists need from an estimate's lines. Each device computes its own; it never syncs. */
export interface EstimateSummary {
  total: Cents;
  lineCount: number;
  contentHash: string;
  hasDirtyContent: boolean;
}

/** Returns the id of the estimate whose summary depends on `row`, or null. */
export function getAffectedEstimateId(table: TableName, row: Row): string | null {
  if (table === 'estimates') return row.id;
  return table !== 'sentVersions' && 'estimateId' in row ? row.estimateId : null;
}

export async function readEstimateSummary(
  reader: StoreReader,
  estimate: Estimate,
): Promise<EstimateSummary> {
  const [sectionEntries, lineEntries] = await Promise.all([
    reader.listChildEntries('estimateSections', estimate.id),
    reader.listChildEntries('estimateLines', estimate.id),
  ]);
  const sections = sectionEntries.map((entry) => entry.row).filter((row) => !row.deleted);
  const lines = lineEntries.map((entry) => entry.row).filter((row) => !row.deleted);
  return {
    total: calculateTotals(lines, estimate).total,
    lineCount: lines.length,
    contentHash: hashEstimateContent(estimate, groupLines(sections, lines)),
    hasDirtyContent: [...sectionEntries, ...lineEntries].some((entry) => entry.dirty),
  };
}
