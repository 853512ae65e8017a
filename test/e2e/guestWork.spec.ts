import { randomUUID } from 'node:crypto';

import { createTransparentPng } from '@/test/support/images';
import { buildCompany } from '@/test/support/syncFixtures';
import { TEST_PASSWORD } from '@/test/support/testServer';

import {
  createAccount,
  createEstimateSeed,
  expectLogoIsShown,
  FAILED_REQUEST,
  getJobCard,
  hasLocalStore,
  listServerJobTitles,
  pressInSettings,
  saveCompanyWithLogo,
  startSignedIn,
  submitSignIn,
  syncUntilBackedUp,
  test,
} from './support/accounts';
import { fillFields, getButton, getVisibleText, pressButtons } from './support/actions';
import { expect } from './support/fixtures';
import { startWithData } from './support/seed';

const BACKUP_MESSAGE = 'Your work is only on this device. A free account backs it up.';

async function signInWithGuestWork(page, { email }) {
  await startWithData(page, createEstimateSeed('Guest bathroom'));
  await pressInSettings(page, 'Sign in');
  await submitSignIn(page, email);
}

test('a guest is told about backup once after a send, and never calls the API', async ({
  page,
}) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  const estimate = await startWithData(page, async (transaction) => {
    await transaction.insertRow('company', buildCompany({ name: 'Stone Tiling' }));
    return createEstimateSeed('Guest bathroom')(transaction);
  });
  await page.goto(`/estimates/${estimate.id}`);
  await pressButtons(page, 'Send');
  await expect(getVisibleText(page, BACKUP_MESSAGE)).toBeVisible();
  await pressButtons(page, 'Undo');
  await expect(getVisibleText(page, 'Draft')).toBeVisible();

  await page.reload();
  await pressButtons(page, 'Send');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(getVisibleText(page, BACKUP_MESSAGE)).toBeHidden();

  await page.goto('/settings');
  await expect(getVisibleText(page, BACKUP_MESSAGE)).toBeVisible();
  expect(requestedUrls.filter((url) => /\/(auth|account|sync|media|health)/.test(url))).toEqual([]);
});

test('a guest creates an account, uploads, and finds the work on a new device', async ({
  page,
  otherPage,
}) => {
  const email = `${randomUUID()}@example.com`;
  await startWithData(page, createEstimateSeed('Guest bathroom'));
  await saveCompanyWithLogo(page, await createTransparentPng());
  await pressButtons(page, 'Create account');
  await fillFields(page, { 'E-mail': email, Password: TEST_PASSWORD });
  await pressButtons(page, 'Create account');
  await expect(page.getByRole('dialog')).toContainText('1 job, 1 estimate and 1 company profile');
  await pressButtons(page, 'Upload');
  await expect(getJobCard(page, 'Guest bathroom')).toBeVisible();
  await syncUntilBackedUp(page);
  await expect(getVisibleText(page, 'Next: EST-0002')).toBeVisible();
  expect(await hasLocalStore(page, 'guest')).toBe(false);

  await startSignedIn(otherPage, { email });
  await expect(getJobCard(otherPage, 'Guest bathroom')).toContainText('$360.00');
  await expectLogoIsShown(otherPage);
});

test('declined guest work is uploaded later, and its renumbered draft is named', async ({
  page,
  server,
}) => {
  const account = await createAccount(server, createEstimateSeed('Kitchen'));
  await signInWithGuestWork(page, account);
  await pressButtons(page, 'Not now');
  await syncUntilBackedUp(page);
  expect(await listServerJobTitles(account)).toEqual(['Kitchen']);

  await page.reload();
  await pressButtons(page, 'Upload guest work', 'Upload');
  await expect(page.getByRole('dialog')).toContainText(/EST-0001 is now EST-00\d\d/);
  await pressButtons(page, 'OK');
  await expect(getButton(page, 'Upload guest work')).toBeHidden();
  await expect.poll(() => listServerJobTitles(account)).toEqual(['Guest bathroom', 'Kitchen']);
});

test('guest work whose upload fails is still there after signing out', async ({
  page,
  context,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  await signInWithGuestWork(page, await createAccount(server));
  await getButton(page, 'Upload').waitFor();
  await context.setOffline(true);
  await pressButtons(page, 'Upload');
  await expect(page.getByRole('dialog')).toContainText('The work is still on this device');
  await pressButtons(page, 'OK');
  await pressInSettings(page, 'Sign out', 'Remove from this device', 'Continue as guest');
  await expect(getJobCard(page, 'Guest bathroom')).toBeVisible();
});
