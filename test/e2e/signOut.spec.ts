import { readdir } from 'node:fs/promises';

import { deleteAccount, logIn, signUp } from '@/services/api/accountApi';
import { uploadMedia } from '@/services/api/mediaApi';
import { createJpeg } from '@/test/support/images';
import { buildMedia } from '@/test/support/syncFixtures';
import { TEST_PASSWORD } from '@/test/support/testServer';

import {
  createAccount,
  createEstimateSeed,
  createJob,
  FAILED_REQUEST,
  getJobCard,
  hasLocalStore,
  listServerJobTitles,
  pressInSettings,
  startSignedIn,
  submitSignIn,
  syncUntilBackedUp,
  test,
} from './support/accounts';
import { fillFields, getButton, getVisibleText, pressButtons } from './support/actions';
import { expect } from './support/fixtures';

async function addPhotoOnOtherDevice({ client, device, seeded }) {
  const remoteKey = await uploadMedia(client, new Blob([await createJpeg({ width: 40 })]));
  const media = await device.insertRow('media', { ...buildMedia(), remoteKey });
  await device.insertRow('jobPhotos', {
    jobId: seeded.jobId,
    kind: 'before',
    mediaId: media.id,
    takenAt: 1000,
  });
  await device.sync();
}

async function submitDeletion(page, password) {
  await fillFields(page, { Password: password });
  await pressButtons(page, 'Delete account', 'Delete');
}

async function expectAccountIsGone(page, server, { accountId, client, email }) {
  await expect(logIn(client, { email, password: TEST_PASSWORD })).rejects.toThrow('is wrong');
  expect(await readdir(server.config.mediaDirectory)).not.toContain(accountId);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(accountId);
  expect(await hasLocalStore(page, accountId)).toBe(false);
}

let account;

test.beforeEach(async ({ page, server }) => {
  account = await createAccount(server, createEstimateSeed('Kitchen'));
  await startSignedIn(page, account);
});

test('signing out without a copy removes the store and revokes the token', async ({ page }) => {
  await pressInSettings(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('All your work is backed up.');
  const logoutResponse = page.waitForResponse('**/auth/logout');
  await pressButtons(page, 'Remove from this device', 'Continue as guest');
  await expect(getVisibleText(page, 'No jobs yet')).toBeVisible();
  expect((await logoutResponse).ok()).toBe(true);
  expect(await hasLocalStore(page, account.accountId)).toBe(false);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.accountId);
});

test('a kept copy stays usable, and syncs when its account returns', async ({
  page,
  context,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  await context.setOffline(true);
  await createJob(page, 'Porch');
  await pressInSettings(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('Not backed up yet: 1 job.');
  await pressButtons(page, 'Keep a copy', /Open the copy/);
  await context.setOffline(false);
  await createJob(page, 'Shower');
  expect(await listServerJobTitles(account)).toEqual(['Kitchen']);

  await pressButtons(page, 'Sync is paused until you sign in');
  await submitSignIn(page, account.email);
  await expect.poll(() => listServerJobTitles(account)).toEqual(['Kitchen', 'Porch', 'Shower']);
});

test('a kept copy never mixes into another account, and can be removed', async ({
  page,
  server,
}) => {
  const otherAccount = await createAccount(server, createEstimateSeed('Garage'));
  await pressInSettings(page, 'Sign out', 'Keep a copy', /Open the copy/);
  await createJob(page, 'Porch');
  await pressButtons(page, 'Sync is paused until you sign in');
  await submitSignIn(page, otherAccount.email);
  await expect(getJobCard(page, 'Garage')).toBeVisible();
  await expect(getJobCard(page, '(Kitchen|Porch)')).toHaveCount(0);
  await syncUntilBackedUp(page);
  expect(await listServerJobTitles(otherAccount)).toEqual(['Garage']);

  await pressButtons(
    page,
    'Sign out',
    'Remove from this device',
    `Options for the copy of ${account.email}`,
    'Remove copy',
  );
  await expect(page.getByRole('dialog')).toContainText('Not backed up yet: 1 job.');
  await pressButtons(page, 'Remove');
  await expect(getVisibleText(page, account.email)).toBeHidden();
  expect(await hasLocalStore(page, account.accountId)).toBe(false);
});

test('a second tab follows a sign-out and a sign-in to another account', async ({
  page,
  context,
  server,
}) => {
  const otherAccount = await createAccount(server, createEstimateSeed('Garage'));
  const secondTab = await context.newPage();
  await secondTab.goto('/job-form');
  await fillFields(secondTab, { Title: 'Half typed' });

  await pressInSettings(page, 'Sign out', 'Remove from this device');
  await expect(getButton(secondTab, 'Continue as guest')).toBeVisible();
  await pressButtons(page, 'Sign in');
  await submitSignIn(page, otherAccount.email);
  await expect(getJobCard(secondTab, 'Garage')).toBeVisible();

  await createJob(secondTab, 'Porch');
  await expect(getJobCard(page, 'Porch')).toBeVisible();
  await expect.poll(() => listServerJobTitles(otherAccount)).toEqual(['Garage', 'Porch']);
  expect(await listServerJobTitles(account)).toEqual(['Kitchen']);
});

test('deleting the account can remove its work everywhere', async ({ page, server }) => {
  await pressInSettings(page, 'Delete account');
  await page.getByRole('switch', { name: 'Keep my work on this device' }).click();
  await submitDeletion(page, TEST_PASSWORD);
  await pressButtons(page, 'Continue as guest');
  await expect(getVisibleText(page, 'No jobs yet')).toBeVisible();
  await expectAccountIsGone(page, server, account);
});

test('deleting the account can keep its work as a guest, with photos never viewed here', async ({
  page,
  server,
}) => {
  await addPhotoOnOtherDevice(account);
  expect(await readdir(server.config.mediaDirectory)).toContain(account.accountId);
  await pressInSettings(page, 'Delete account');
  await submitDeletion(page, TEST_PASSWORD);
  await expect(getVisibleText(page, 'Account deleted')).toBeVisible();
  await expectAccountIsGone(page, server, account);

  await expect(getJobCard(page, 'Kitchen')).toContainText('$360.00');
  await expect(getJobCard(page, 'Kitchen')).not.toContainText('Pending');
  await getJobCard(page, 'Kitchen').click();
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 40);
});

test('a wrong password neither deletes the account nor copies its work', async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  await pressInSettings(page, 'Delete account');
  await submitDeletion(page, 'not-the-password');
  await expect(page.getByRole('alert')).toContainText('password is wrong');
  expect(await listServerJobTitles(account)).toEqual(['Kitchen']);
  await pressButtons(page, 'Back', 'Sign out', 'Remove from this device', 'Continue as guest');
  await expect(getVisibleText(page, 'No jobs yet')).toBeVisible();
});

test('a deletion that never reaches the server leaves nothing in the guest store', async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  await page.route('**/account', (route) => route.abort());
  await pressInSettings(page, 'Delete account');
  await submitDeletion(page, TEST_PASSWORD);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await pressButtons(page, 'Back', 'Sign out', 'Remove from this device', 'Continue as guest');
  await expect(getVisibleText(page, 'No jobs yet')).toBeVisible();
});

test.describe('after the account was deleted without this device knowing', () => {
  test.beforeEach(async ({ page, expectedConsoleErrors }) => {
    expectedConsoleErrors.push(FAILED_REQUEST);
    await deleteAccount(account.client, { password: TEST_PASSWORD });
    await page.reload();
  });

  test('its open copy can be moved to guest work', async ({ page }) => {
    await pressButtons(page, 'Not now');
    await pressInSettings(page, 'Move to guest work', 'Move');
    await expect(getVisibleText(page, 'Moved to guest work')).toBeVisible();
    await expect(getJobCard(page, 'Kitchen')).toContainText('$360.00');
    expect(await hasLocalStore(page, account.accountId)).toBe(false);
  });

  test('its copy can be told from that of a new account, and uploaded to it', async ({ page }) => {
    const { client, email } = account;
    await signUp(client, { email, password: TEST_PASSWORD });
    await submitSignIn(page, email);
    await expect(getVisibleText(page, 'No jobs yet')).toBeVisible();
    await pressInSettings(page, 'Sign out', 'Keep a copy');
    await expect(getVisibleText(page, 'No work')).toBeVisible();
    await pressButtons(
      page,
      `Options for the copy of ${email} (1 job and 1 estimate)`,
      'Move to guest work',
      'Move',
    );

    await pressInSettings(page, 'Sign in');
    await submitSignIn(page, email);
    await pressButtons(page, 'Upload');
    await expect(getJobCard(page, 'Kitchen')).toContainText('$360.00');
    await syncUntilBackedUp(page);
  });
});
