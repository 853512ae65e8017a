import { estimateDocumentSchema, type EstimateDocument } from '@/models/estimateDocument';
import type { SentVersion } from '@/models/sentVersion';
import { UserError } from '@/models/userError';
import { isCompanySetUp } from '@/rules/companySetup';
import { hashEstimateContent } from '@/rules/estimateStatus';
import { hasPro } from '@/services/limits';
import type { LocalStore } from '@/store/localStore';
import type { StoreReader } from '@/store/StoreReader';
import { addDays, getToday } from '@/utils/days';

import { readCompany } from './company';
import { assertEstimateComplete, readLineGroups } from './estimate';

export type DocumentSnapshot = Pick<SentVersion, 'estimateId' | 'contentHash' | 'document'>;

export function sortNewestFirst(versions: readonly SentVersion[]): SentVersion[] {
  return [...versions].sort(
    (a, b) => b.document.revision - a.document.revision || b.sentAt - a.sentAt,
  );
}

export async function readSentVersions(
  reader: StoreReader,
  estimateId: string,
): Promise<SentVersion[]> {
  return sortNewestFirst(await reader.listChildRows('sentVersions', estimateId));
}

/** Collects what the PDF would print now. Throws a UserError if the estimate cannot be sent. */
export function createDocumentSnapshot(
  store: LocalStore,
  estimateId: string,
): Promise<DocumentSnapshot> {
  return store.read(async (reader) => {
    await assertEstimateComplete(reader, estimateId);
    const estimate = await reader.requireRow('estimates', estimateId);
    const company = await readCompany(reader);
    const groups = await readLineGroups(reader, estimateId);
    const filledGroups = groups.filter((group) => group.lines.length > 0);
    if (filledGroups.length === 0) throw new UserError('Add at least one line first.');
    if (!isCompanySetUp(company)) throw new UserError('Enter your company name in Settings first.');

    const contentHash = hashEstimateContent(estimate, groups);
    const [latestVersion] = await readSentVersions(reader, estimateId);
    // Sending unchanged content again repeats its revision and date.
    const repeated =
      latestVersion?.contentHash === contentHash ? latestVersion.document : undefined;
    const issueDate = estimate.issueDate ?? repeated?.issueDate ?? getToday();
    const defaultValidUntil =
      company.validityDays === null ? null : addDays(issueDate, company.validityDays);
    if (estimate.validUntil !== null && estimate.validUntil < issueDate) {
      throw new UserError(
        'The "Valid until" date has passed. Change it under "Note, dates and terms".',
      );
    }

    const fields: EstimateDocument = {
      ...estimate,
      revision: repeated?.revision ?? (latestVersion?.document.revision ?? 0) + 1,
      issueDate,
      validUntil: estimate.validUntil ?? defaultValidUntil,
      settings: company,
      company,
      job: await reader.requireRow('jobs', estimate.jobId),
      groups: filledGroups.map(({ section, lines }) => ({ title: section?.title ?? '', lines })),
      pricing: estimate,
      terms: estimate.terms ?? company.terms,
      showFreePlanFooter: !hasPro(),
    };
    // Parsing drops every property that is not printed, such as job notes and measurements.
    return { estimateId, contentHash, document: estimateDocumentSchema.parse(fields) };
  });
}
