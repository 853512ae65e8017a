import { MAX_PAGE_ROWS } from '@/models/sync';
import { buildEstimate, buildJob, buildLine } from '@/test/support/factories';
import { createTransparentPng } from '@/test/support/images';
import { createTestAccount } from '@/test/support/testServer';
import { openDevice, syncInOrder } from '@/test/support/syncDevices';

import {
  createAccount,
  createEstimateSeed,
  createJob,
  expectLogoIsShown,
  FAILED_REQUEST,
  getJobCard,
  listServerJobTitles,
  pressInSettings,
  saveCompanyWithLogo,
  startSignedIn,
  syncUntilBackedUp,
  test,
} from './support/accounts';
import {
  fillFields,
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressButtons,
} from './support/actions';
import { expect } from './support/fixtures';

async function addLine(page, description, unitPrice) {
  await pressButtons(page, 'Custom');
  await fillFields(page, { Description: description, Quantity: '1', 'Unit price': unitPrice });
  await pressButtons(page, 'Done');
}

async function openFirstEstimate(page) {
  await openTab(page, 'Estimates');
  await pressButtons(page, /EST-0001/);
}

async function changeUnitPrice(page, unitPrice) {
  await pressButtons(page, /^Lay floor tiles/);
  await fillFields(page, { 'Unit price': unitPrice });
  await pressButtons(page, 'Done');
}

function returnToApp(page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('acceptance 11: work made offline is pending, syncs, and is restored after a reinstall', async ({
  page,
  context,
  otherPage,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  const account = await createTestAccount(server);
  await startSignedIn(page, account);

  await context.setOffline(true);
  await createJob(page, 'Kitchen');
  await expect(getJobCard(page, 'Kitchen')).toContainText('Pending');
  await context.setOffline(false);
  await expect(getJobCard(page, 'Kitchen')).not.toContainText('Pending');

  await saveCompanyWithLogo(page, await createTransparentPng());
  await pressButtons(page, 'Documents');
  await fillFields(page, { Terms: 'Payment within 14 days.' });
  await pressButtons(page, 'Save');
  await openTab(page, 'Jobs');
  await pressButtons(page, /^Kitchen/, 'New estimate');
  await addLine(page, 'Tile the floor', '450');
  await pressButtons(page, 'Add section');
  await fillFields(page, { 'Section name': 'Ground floor' });
  await pressButtons(page, 'Save', 'Send');
  await expect(getButton(page, 'Original')).toBeVisible();
  await page.goto('/');
  await syncUntilBackedUp(page);

  await startSignedIn(otherPage, account);
  await expect(getJobCard(otherPage, 'Kitchen')).toBeVisible();
  await expectLogoIsShown(otherPage);
  await pressButtons(otherPage, 'Documents');
  await expect(getField(otherPage, 'Terms')).toHaveValue('Payment within 14 days.');
  await pressButtons(otherPage, 'Back');
  await openFirstEstimate(otherPage);
  await expect(otherPage.getByTestId('total')).toHaveText('$450.00');
  await expect(getVisibleText(otherPage, 'Sent')).toBeVisible();
  await expect(getVisibleText(otherPage, 'Ground floor')).toBeVisible();
  await expect(getButton(otherPage, 'Original')).toContainText('$450.00');
});

test('two devices that edit one estimate end with both edits', async ({
  page,
  context,
  otherPage,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  const account = await createAccount(server, createEstimateSeed('Kitchen'));
  for (const devicePage of [page, otherPage]) {
    await startSignedIn(devicePage, account);
    await openFirstEstimate(devicePage);
  }

  await context.setOffline(true);
  await addLine(page, 'Grout', '25');
  const pushResponse = otherPage.waitForResponse((response) =>
    response.request().postData()?.includes('"unitPrice":5000'),
  );
  await changeUnitPrice(otherPage, '50');
  await pushResponse;
  await context.setOffline(false);
  await expect(page.getByTestId('total')).toHaveText('$425.00');
  await returnToApp(otherPage);
  await expect(otherPage.getByTestId('total')).toHaveText('$425.00');
});

test('an edit that another device replaced is announced and can be restored', async ({
  page,
  context,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  const { email, device } = await createAccount(server, createEstimateSeed('Kitchen'));
  await startSignedIn(page, { email });
  await openFirstEstimate(page);
  await context.setOffline(true);
  await changeUnitPrice(page, '50');
  await pressButtons(page, 'Back');

  const [line] = await device.listRows('estimateLines');
  await device.updateRow('estimateLines', line.id, { unitPrice: 6000 });
  await device.sync();
  await context.setOffline(false);

  await pressButtons(page, 'A change was replaced');
  await expect(getVisibleText(page, '$50.00')).toBeVisible();
  await expect(getVisibleText(page, '$60.00')).toBeVisible();
  await pressButtons(page, 'Restore', 'Back');
  await expect(getButton(page, /EST-0001/)).toContainText('$400.00');
  await syncUntilBackedUp(page);
  await device.sync();
  expect(await device.getRow('estimateLines', line.id)).toMatchObject({ unitPrice: 5000 });
});

test("a replaced note is restored without undoing the other device's stage", async ({
  page,
  server,
}) => {
  const { email, client, device, seeded } = await createAccount(
    server,
    createEstimateSeed('Kitchen'),
  );
  const offlinePhone = await openDevice(client, 'phone');
  await offlinePhone.sync();
  await offlinePhone.updateRow('jobs', seeded.jobId, { notes: 'Gate code 4471' });
  await device.updateRow('jobs', seeded.jobId, { stage: 'planned' });
  await syncInOrder(device, offlinePhone);

  await startSignedIn(page, { email });
  await pressButtons(
    page,
    'A change was replaced',
    'Restore Notes',
    'Dismiss',
    'Keep as is',
    'Back',
  );
  await syncUntilBackedUp(page);
  await device.sync();
  expect(await device.listRows('jobs')).toMatchObject([
    { notes: 'Gate code 4471', stage: 'planned' },
  ]);
});

test('a long restore shows its progress and leaves the app usable', async ({ page, server }) => {
  const account = await createAccount(server, async (transaction) => {
    const estimate = await createEstimateSeed('Kitchen')(transaction);
    const lines = Array.from({ length: MAX_PAGE_ROWS }, () => buildLine(estimate.id));
    await transaction.insertRows('estimateLines', lines);
  });
  let releaseLaterPages;
  const laterPagesReleased = new Promise((resolve) => (releaseLaterPages = resolve));
  await page.route('**/sync', async (route) => {
    if (route.request().postDataJSON().cursor > 0) await laterPagesReleased;
    await route.continue();
  });

  await startSignedIn(page, account);
  await expect(getButton(page, 'Restoring your work')).toContainText(/[1-9]\d%/);
  await expect(getJobCard(page, 'Kitchen')).toBeVisible();
  await createJob(page, 'Porch');
  await openTab(page, 'Tools');
  await expect(getVisibleText(page, 'Your work is being restored')).toBeVisible();
  releaseLaterPages();
  await expect(getButton(page, 'Restoring your work')).toBeHidden();
  await expect(getVisibleText(page, 'No tools yet')).toBeVisible();
  await expect.poll(() => listServerJobTitles(account)).toEqual(['Kitchen', 'Porch']);
});

test('Sync status lists estimates that share a number, and opens them', async ({
  page,
  server,
}) => {
  const account = await createAccount(server, async (transaction) => {
    for (const title of ['Kitchen', 'Porch']) {
      const job = await transaction.insertRow('jobs', buildJob({ title }));
      await transaction.insertRow('estimates', buildEstimate(job.id));
    }
  });
  await startSignedIn(page, account);
  await pressInSettings(page, 'Sync status');
  await expect(getButton(page, /EST-0001/)).toHaveCount(2);
  await pressButtons(page, /EST-0001.*Porch/);
  await expect(getButton(page, 'Copy under a new number')).toBeVisible();
});
