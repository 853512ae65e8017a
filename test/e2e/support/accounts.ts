import { createHttpClient } from '@/services/api/httpClient';
import { buildJob, buildLine } from '@/test/support/factories';
import { openDevice } from '@/test/support/syncDevices';
import { insertNumberedEstimate } from '@/test/support/syncFixtures';
import { createTestAccount, startTestServer, TEST_PASSWORD } from '@/test/support/testServer';

import { fillFields, getButton, getVisibleText, openTab, pressButtons } from './actions';
import { collectConsoleErrors, expect, test as baseTest } from './fixtures';
import { pickFile } from './photos';

/** Chromium logs every failed request. */
export const FAILED_REQUEST = /Failed to load resource/;

export const test = baseTest.extend({
  /** A page with storage of its own, as on a second device or after a reinstall. */
  otherPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const messages = collectConsoleErrors(context);
    await provide(await context.newPage());
    await context.close();
    expect(messages, 'console errors on the other device').toEqual([]);
  },

  /** Starts a server with `options` that only this test uses. */
  startOwnServer: async ({ server, context }, provide) => {
    let ownServer;
    await provide(async ({ config, ...options }) => {
      const { webDirectory } = server.config;
      ownServer = await startTestServer({ ...options, config: { ...config, webDirectory } });
      return ownServer;
    });
    for (const page of context.pages()) await page.goto('about:blank');
    await ownServer?.stop();
  },
});

/** Signs up an account. `device` is a store outside the browser that syncs with it. */
export async function createAccount(server, seed = async () => {}) {
  const account = await createTestAccount(server);
  const client = createHttpClient({ baseUrl: server.baseUrl, token: account.token });
  const device = await openDevice(client, 'test-device', { getTime: Date.now });
  const seeded = await device.store.commit(seed);
  await device.sync();
  return { ...account, client, device, seeded };
}

export async function listServerJobTitles({ device }) {
  await device.sync();
  return (await device.listRows('jobs')).map((job) => job.title).sort();
}

/** Returns a seed of one job with a one-line estimate. The seed resolves to the estimate. */
export function createEstimateSeed(title) {
  return async (transaction) => {
    const job = await transaction.insertRow('jobs', buildJob({ title }));
    const estimate = await insertNumberedEstimate(transaction, job.id);
    await transaction.insertRow('estimateLines', buildLine(estimate.id));
    return estimate;
  };
}

export async function submitSignIn(page, email, password = TEST_PASSWORD) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await pressButtons(page, 'Sign in');
}

async function waitForTabs(page) {
  await page.getByRole('tab', { name: 'Jobs' }).waitFor();
}

export async function startSignedIn(page, { email }, url = '/') {
  await page.goto(url);
  await pressButtons(page, 'Sign in');
  await submitSignIn(page, email);
  await waitForTabs(page);
  await getButton(page, 'Syncing').waitFor({ state: 'hidden' });
}

export function getJobCard(page, title) {
  return getButton(page, new RegExp(`^${title}`));
}

/** Starts and ends on the Jobs tab. */
export async function createJob(page, title) {
  await getButton(page, 'New job').first().click();
  await fillFields(page, { Title: title, 'Customer name': 'Ada Stone' });
  await pressButtons(page, 'Save');
  await getButton(page, 'Move to next stage').waitFor();
  await pressButtons(page, 'Back');
}

export async function pressInSettings(page, ...names) {
  await openTab(page, 'Settings');
  await pressButtons(page, ...names);
}

/** Starts on any tab and ends on Settings. */
export async function syncUntilBackedUp(page) {
  await pressInSettings(page, 'Sync status');
  await Promise.all([page.waitForResponse('**/sync'), pressButtons(page, 'Sync now')]);
  await expect(getVisibleText(page, 'Everything is backed up')).toBeVisible();
  await pressButtons(page, 'Back');
}

/** Starts on any tab and ends on Settings. */
export async function saveCompanyWithLogo(page, logoBytes) {
  await pressInSettings(page, 'Company profile');
  await fillFields(page, { 'Company name': 'Stone Tiling' });
  await pickFile(page, ['Choose logo'], logoBytes, 'image/png');
  await getButton(page, 'Change logo').waitFor();
  await pressButtons(page, 'Save');
  await waitForTabs(page);
}

export async function expectLogoIsShown(page) {
  await pressInSettings(page, 'Company profile');
  await expect(page.getByAltText('Company logo')).toHaveJSProperty('naturalWidth', 600);
  await pressButtons(page, 'Back');
}

export async function hasLocalStore(page, storeId) {
  const databases = await page.evaluate(() => indexedDB.databases());
  return databases.some(({ name }) => name === `chalkbid-${storeId}`);
}
