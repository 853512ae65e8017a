import { createSidewaysJpeg, UPRIGHT_PHOTO } from '@/test/support/images';
import { createTestAccount, TEST_PASSWORD } from '@/test/support/testServer';
import { insertTool } from '@/test/support/toolFixtures';

import { fillFields, getButton, getVisibleText, openTab, pressButtons } from './support/actions';
import { expect, test } from './support/fixtures';
import { describeShownImage, pickFile } from './support/photos';
import { startWithData } from './support/seed';

async function signIn(page, email) {
  await page.goto('/sign-in');
  await fillFields(page, { 'E-mail': email, Password: TEST_PASSWORD });
  await pressButtons(page, 'Sign in');
}

async function startWithToolPhoto(page) {
  await startWithData(page, insertTool);
  await openTab(page, 'Tools');
  await pickFile(
    page,
    [/^Tile saw/, 'Add photo', 'Choose from library'],
    await createSidewaysJpeg(),
  );
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
}

test("a guest's photo is pending until it is uploaded, then shows on a second device", async ({
  page,
  browser,
  server,
  expectedConsoleErrors,
}) => {
  const { email } = await createTestAccount(server);
  await startWithToolPhoto(page);

  expectedConsoleErrors.push(/503/);
  await page.route('**/media', (route) => route.fulfill({ status: 503 }));
  await signIn(page, email);
  await Promise.all([page.waitForResponse('**/media'), pressButtons(page, 'Upload')]);
  await openTab(page, 'Tools');
  await pressButtons(page, /^Tile saw/);
  await expect(getButton(page, 'Photo 1 of 1, pending').locator('img')).toBeVisible();

  await page.unroute('**/media');
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();

  const tablet = await browser.newPage();
  await signIn(tablet, email);
  await openTab(tablet, 'Tools');
  expect(await describeShownImage(getButton(tablet, /^Tile saw/))).toEqual(UPRIGHT_PHOTO);
  await tablet.close();
});

test('a photo that the server refuses is listed with the reason, and can be deleted', async ({
  page,
  server,
  expectedConsoleErrors,
}) => {
  // The app converts every picture before it uploads it, so the test supplies the refusal.
  const error = { code: 'too_large', message: 'The picture is larger than 10 MB.' };
  expectedConsoleErrors.push(/413/);
  await page.route('**/media', (route) => route.fulfill({ status: 413, json: { error } }));
  await startWithToolPhoto(page);
  await signIn(page, (await createTestAccount(server)).email);
  await pressButtons(page, 'Upload', 'A change was not backed up');
  await expect(getVisibleText(page, 'Photo of Tile saw')).toBeVisible();
  await expect(getVisibleText(page, /larger than 10 MB/)).toBeVisible();

  await pressButtons(page, 'Delete picture', 'Delete');
  await expect(getVisibleText(page, 'Everything is backed up')).toBeVisible();
});
