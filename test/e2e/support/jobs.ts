import { buildJob } from '@/test/support/factories';

import { expect } from './fixtures';
import { startWithData } from './seed';

/** Opens the app as a guest with one job for each of `jobOverrides`, oldest first. */
export function startWithJobs(page, ...jobOverrides) {
  const jobs = jobOverrides.map((overrides, index) => buildJob({ createdAt: index, ...overrides }));
  return startWithData(page, (transaction) => transaction.insertRows('jobs', jobs));
}

export async function expectStage(page, label) {
  const stageBar = page.getByRole('progressbar', { name: 'Stage' });
  await expect(stageBar).toHaveAttribute('aria-valuetext', label);
}
