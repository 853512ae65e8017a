import { getButton, getVisibleText, pressButtons, startAsGuest } from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await startAsGuest(page);
  await page.goto('/upgrade');
});

test('a guest buys Pro and still has it after a reload', async ({ page }) => {
  await pressButtons(page, 'Subscribe', 'Approve payment');
  await expect(getVisibleText(page, 'You have Chalkbid Pro')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'You have Chalkbid Pro')).toBeVisible();
});

test('a cancelled purchase changes nothing', async ({ page }) => {
  await pressButtons(page, 'Subscribe', 'Cancel payment');
  await expect(getButton(page, 'Subscribe')).toHaveAttribute('aria-busy', 'false');
  await page.reload();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
});

test('a failed purchase says why and changes nothing', async ({ page }) => {
  await pressButtons(page, 'Subscribe', 'Decline payment');
  await expect(getVisibleText(page, 'The test store declined the payment.')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
});
