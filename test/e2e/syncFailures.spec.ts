import { executeStatement } from '@/dev/localPostgres';
import { createLogger } from '@/server/logger';
import { changePassword } from '@/services/api/accountApi';
import { adminDatabaseUrl } from '@/test/support/testDatabase';
import { TEST_PASSWORD } from '@/test/support/testServer';

import {
  createAccount,
  createEstimateSeed,
  createJob,
  FAILED_REQUEST,
  getJobCard,
  listServerJobTitles,
  pressInSettings,
  startSignedIn,
  submitSignIn,
  test,
} from './support/accounts';
import { fillFields, getButton, getField, getVisibleText, pressButtons } from './support/actions';
import { expect } from './support/fixtures';

/** Affects only the test server's own database. */
async function setDatabaseAvailable({ databaseName }, isAvailable) {
  await executeStatement(
    adminDatabaseUrl,
    `alter database ${databaseName} allow_connections ${isAvailable}`,
  );
  if (isAvailable) return;
  await executeStatement(
    adminDatabaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${databaseName}'`,
  );
}

test.beforeEach(({ expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
});

test('a 401 shows sign-in, which can be put off without losing work', async ({ page, server }) => {
  const newPassword = 'level-chisel-mortar-4';
  const account = await createAccount(server, createEstimateSeed('Kitchen'));
  await startSignedIn(page, account);
  await changePassword(account.client, { currentPassword: TEST_PASSWORD, newPassword });

  await page.reload();
  await pressButtons(page, 'Not now');
  await createJob(page, 'Porch');
  await page.reload();
  await expect(getJobCard(page, 'Kitchen')).toBeVisible();
  await expect(getJobCard(page, 'Porch')).toContainText('Pending');

  await pressButtons(page, 'Sync is paused until you sign in');
  await expect(getField(page, 'E-mail')).toHaveValue(account.email);
  await fillFields(page, { Password: newPassword });
  await pressButtons(page, 'Sign in');
  await expect(getJobCard(page, 'Porch')).not.toContainText('Pending');
  expect(await listServerJobTitles(account)).toEqual(['Kitchen', 'Porch']);
});

test('a first sign-in fails until the company and numbers can be fetched', async ({
  page,
  server,
}) => {
  const account = await createAccount(server, createEstimateSeed('Kitchen'));
  await page.route('**/sync', (route) => route.abort());
  await page.goto('/sign-in');
  await submitSignIn(page, account.email);
  await expect(page.getByRole('alert')).toContainText('No connection');

  await page.unrouteAll();
  await pressButtons(page, 'Sign in');
  await expect(getJobCard(page, 'Kitchen')).toBeVisible();
});

test('the 5xx of a PostgreSQL outage signs nobody out, and sync retries', async ({
  page,
  startOwnServer,
}) => {
  const server = await startOwnServer({ logger: createLogger('silent') });
  const account = await createAccount(server);
  await startSignedIn(page, account, server.baseUrl);
  await setDatabaseAvailable(server, false);
  await createJob(page, 'Porch');
  await pressInSettings(page, 'Sync status');
  await expect(getVisibleText(page, /Your work is safe on this device/)).toBeVisible();
  await expect(getVisibleText(page, '1 job')).toBeVisible();

  await setDatabaseAvailable(server, true);
  await expect(getVisibleText(page, 'Everything is backed up')).toBeVisible();
  expect(await listServerJobTitles(account)).toEqual(['Porch']);
});

test('a signed-in start does not need the sync engine, which loads on a later try', async ({
  page,
  server,
}) => {
  const account = await createAccount(server, createEstimateSeed('Kitchen'));
  await startSignedIn(page, account);
  await page.route('**/syncEngine-*.js', (route) => route.abort());
  await page.reload();
  await createJob(page, 'Porch');
  await pressInSettings(page, 'Sync status');
  await expect(getVisibleText(page, 'Offline')).toBeVisible();

  await page.unrouteAll();
  await pressButtons(page, 'Sync now');
  await expect.poll(() => listServerJobTitles(account)).toEqual(['Kitchen', 'Porch']);
});

for (const status of [402, 403]) {
  // This server enforces no free limit, so the test supplies the response.
  test(`a limit's ${status} opens the upgrade screen once`, async ({ page, server }) => {
    await startSignedIn(page, await createAccount(server, createEstimateSeed('Kitchen')));
    const error = { code: 'free_limit', message: 'Too many jobs.', field: 'jobs' };
    await page.route(`${server.baseUrl}/sync`, (route) =>
      route.fulfill({ status, json: { error } }),
    );
    await pressInSettings(page, 'Sync status', 'Sync now');
    await expect(page).toHaveURL(/limit=jobs/);

    await pressButtons(page, 'Back');
    await Promise.all([page.waitForResponse('**/sync'), pressButtons(page, 'Sync now')]);
    await expect(getVisibleText(page, 'Free limit reached')).toBeVisible();
    await expect(getButton(page, 'See Pro')).toBeVisible();
  });
}

test('a full account lists the refused change and offers nothing to buy', async ({
  page,
  startOwnServer,
}) => {
  const server = await startOwnServer({ config: { maxRowsPerAccount: 3 } });
  const account = await createAccount(server, createEstimateSeed('Kitchen'));
  await startSignedIn(page, account, server.baseUrl);
  await createJob(page, 'Porch');
  await pressButtons(page, 'Storage is full');
  await expect(getVisibleText(page, 'Job “Porch”')).toBeVisible();
  await expect(getButton(page, 'See Pro')).toBeHidden();

  await pressButtons(page, 'Discard change', 'Discard');
  await expect(getVisibleText(page, 'Everything is backed up')).toBeVisible();
});
