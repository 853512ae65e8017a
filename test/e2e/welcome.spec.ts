import { getVisibleText, startAsGuest } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install continues as a guest to an empty Jobs tab', async ({
  page,
}) => {
  await startAsGuest(page);
  await expect(getVisibleText(page, 'No jobs yet')).toBeVisible();
});

test('Welcome is shown on the first launch only', async ({ page }) => {
  await startAsGuest(page);
  await page.reload();
  await expect(getVisibleText(page, 'No jobs yet')).toBeVisible();
});
