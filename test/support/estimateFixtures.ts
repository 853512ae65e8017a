import { INITIAL_NUMBERING } from '@/rules/estimateNumbers';
import { writeCompany } from '@/services/entities/company';
import { ESTIMATE_NUMBERING } from '@/store/localValues';

import { buildEstimate, buildJob, buildLine } from './factories';

/** Stores a company, a job and an estimate. Each option overrides fields; `company: null` skips it. */
export async function seedEstimate(transaction, options = {}) {
  const { company = {}, lines = [{}], priceItems = [] } = options;
  if (company) await writeCompany(transaction, { name: 'Stone Tiling', ...company });

  const job = await transaction.insertRow('jobs', buildJob(options.job));
  const estimate = await transaction.insertRow(
    'estimates',
    buildEstimate(job.id, options.estimate),
  );
  const nextEstimateNo = estimate.sequenceNumber + 1;
  await transaction.setLocalValue(ESTIMATE_NUMBERING, { ...INITIAL_NUMBERING, nextEstimateNo });

  const lineFields = lines.map((line, index) => buildLine(estimate.id, { sort: index, ...line }));
  const itemFields = priceItems.map((item) => ({
    type: 'material',
    unit: 'pcs',
    defaultPrice: 2000,
    ...item,
  }));
  await transaction.insertRows('priceItems', itemFields);
  return {
    job,
    estimate,
    target: { estimateId: estimate.id, jobId: job.id },
    lines: await transaction.insertRows('estimateLines', lineFields),
  };
}
