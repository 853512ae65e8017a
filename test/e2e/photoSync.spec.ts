import { createSidewaysJpeg, UPRIGHT_PHOTO } from '@/test/support/images';
import { createTestAccount, TEST_PASSWORD } from '@/test/support/testServer';
import { insertTool } from '@/test/support/toolFixtures';

import { fillFields, getButton, openTab, pressButtons } from './support/actions';
import { expect, test } from './support/fixtures';
import { describeShownImage, pickFile } from './support/photos';
import { startWithData } from './support/seed';

async function signIn(page, email) {
  await page.goto('/sign-in');
  await fillFields(page, { 'E-mail': email, Password: TEST_PASSWORD });
  await pressButtons(page, 'Sign in');
}

test("a guest's photo is pending until it is uploaded, then shows on a second device", async ({
  page,
  browser,
  server,
  expectedConsoleErrors,
}) => {
  const { email } = await createTestAccount(server);
  await startWithData(page, insertTool);
  await openTab(page, 'Tools');
  await pickFile(
    page,
    [/^Tile saw/, 'Add photo', 'Choose from library'],
    await createSidewaysJpeg(),
  );
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();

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
