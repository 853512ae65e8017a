import type { RowsByTable } from '@/models/sync';
import type { Row } from '@/models/tables';
import { defineLocalValue } from '@/store/localValues';
import type { StoreTransaction } from '@/store/StoreTransaction';

/** The ids of pulled logos, whose files are to be downloaded, and of media deleted elsewhere. */
export const UNCHECKED_MEDIA = defineLocalValue<string[]>('uncheckedMedia', []);

/** Records the files that `pulledRows` affect, so that no sync has to scan the media table. */
export async function markMediaUnchecked(
  transaction: StoreTransaction,
  pulledRows: RowsByTable,
): Promise<void> {
  const companies = (pulledRows.company ?? []) as Row<'company'>[];
  const sentVersions = (pulledRows.sentVersions ?? []) as Row<'sentVersions'>[];
  const mediaIds = [
    ...companies.map((company) => company.logoId),
    ...sentVersions.map((version) => version.document.company.logoId),
    ...(pulledRows.media ?? []).filter((media) => media.deleted).map((media) => media.id),
  ].filter((id) => id !== null);
  if (mediaIds.length === 0) return;
  await transaction.updateLocalValue(UNCHECKED_MEDIA, (ids) => [...new Set([...ids, ...mediaIds])]);
}
