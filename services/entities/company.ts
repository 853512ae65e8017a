import { COMPANY_ID, type CompanyFields } from '@/models/company';
import { getFirstSetupPatch, isCompanySetUp } from '@/rules/companySetup';
import type { LocalStore } from '@/store/localStore';
import { getDefaultCompany } from '@/store/selectors';
import type { StoreReader } from '@/store/StoreReader';
import type { StoreTransaction } from '@/store/StoreTransaction';

export async function readCompany(reader: StoreReader): Promise<CompanyFields> {
  return (await reader.getRow('company', COMPANY_ID)) ?? getDefaultCompany();
}

/** Only the first set-up, which gives the company its name, changes existing estimates. */
export async function writeCompany(
  transaction: StoreTransaction,
  patch: Partial<CompanyFields>,
): Promise<void> {
  const previous = await transaction.getRow('company', COMPANY_ID);
  const company = previous
    ? await transaction.updateRow('company', COMPANY_ID, patch)
    : await transaction.insertRow('company', { ...getDefaultCompany(), ...patch, id: COMPANY_ID });

  const isFirstSetup = isCompanySetUp(company) && !(previous && isCompanySetUp(previous));
  if (!isFirstSetup) return;
  for (const estimate of await transaction.listRows('estimates')) {
    const job = await transaction.getRow('jobs', estimate.jobId);
    if (job?.deleted) continue;
    await transaction.updateRow('estimates', estimate.id, getFirstSetupPatch(estimate, company));
  }
}

export function saveCompany(store: LocalStore, patch: Partial<CompanyFields>): Promise<void> {
  return store.commit((transaction) => writeCompany(transaction, patch));
}
