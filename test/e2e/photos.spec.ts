import { getCameraLaunchOptions } from '@/test/support/chromium';
import { buildJob } from '@/test/support/factories';
import { createJpeg, createSidewaysJpeg, UPRIGHT_PHOTO } from '@/test/support/images';

import { getButton, getVisibleText, pressButtons } from './support/actions';
import { expect, test } from './support/fixtures';
import { describeShownImage, pickFile } from './support/photos';
import { startWithData } from './support/seed';

test.use({ launchOptions: getCameraLaunchOptions() });

const LIBRARY_BUTTONS = ['Add before photo', 'Choose from library'];

test.beforeEach(async ({ page }) => {
  const job = await startWithData(page, (transaction) => transaction.insertRow('jobs', buildJob()));
  await page.goto(`/jobs/${job.id}`);
});

test('acceptance 12: denied camera access is explained, and the library still works', async ({
  page,
}) => {
  await pressButtons(page, 'Add before photo', 'Take photo');
  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await expect(page.getByText("allow it in your browser's site settings")).toBeVisible();

  await pickFile(page, ['Choose from library'], await createJpeg());
  await expect(getButton(page, 'Before photo 1 of 1').locator('img')).toBeVisible();
});

test('the camera takes a photo without a request to another host', async ({
  page,
  context,
  baseURL,
}) => {
  await context.grantPermissions(['camera']);
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await pressButtons(page, 'Add after photo', 'Take photo');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await pressButtons(page, 'Take photo');
  await expect(getButton(page, 'After photo 1 of 1').locator('img')).toBeVisible();
  expect([...origins]).toEqual([baseURL]);
});

test('a JPEG with EXIF orientation 6 is upright and without its location after a reload', async ({
  page,
}) => {
  await pickFile(page, LIBRARY_BUTTONS, await createSidewaysJpeg());
  await getButton(page, 'Before photo 1 of 1').waitFor();
  await page.reload();
  await pressButtons(page, 'Before photo 1 of 1');
  expect(await describeShownImage(page.getByRole('dialog'))).toEqual(UPRIGHT_PHOTO);
});

for (const mimeType of ['text/plain', 'image/png']) {
  test(`text in a file of type ${mimeType} gets a clear error`, async ({ page }) => {
    await pickFile(page, LIBRARY_BUTTONS, Buffer.from('Dear customer'), mimeType);
    await expect(page.getByText("That file couldn't be opened as a picture")).toBeVisible();
    await expect(getVisibleText(page, 'No before photos yet')).toBeVisible();
  });
}

test('a photo is deleted from the viewer', async ({ page }) => {
  await pickFile(page, LIBRARY_BUTTONS, await createJpeg());
  await pressButtons(page, 'Before photo 1 of 1', 'Delete photo', 'Delete');
  await expect(getVisibleText(page, 'No before photos yet')).toBeVisible();
});

test('a fourth photo opens the upgrade screen, which names the limit', async ({ page }) => {
  for (const photoCount of [1, 2, 3]) {
    await pickFile(page, LIBRARY_BUTTONS, await createJpeg());
    await getButton(page, `Before photo 1 of ${photoCount}`).waitFor();
  }
  await pressButtons(page, 'Add after photo');
  await expect(page.getByText('The free plan holds 3 photos per job or tool.')).toBeVisible();
});
