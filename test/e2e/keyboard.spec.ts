import { insertTool } from '@/test/support/toolFixtures';

import { getButton, getField, getVisibleText, startAsGuest } from './support/actions';
import { openSeededEstimate } from './support/estimates';
import { expect, test } from './support/fixtures';
import { startWithData } from './support/seed';

const MAX_TAB_COUNT = 40;

test.use({ hasTouch: false });

async function focusWithTab(locator) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await locator.page().keyboard.press('Tab');
  }
  throw new Error(`${locator} has no focus after ${MAX_TAB_COUNT} Tab presses`);
}

async function pressKeyOn(locator, key) {
  await focusWithTab(locator);
  await locator.page().keyboard.press(key);
}

async function activateButtons(page, ...names) {
  for (const name of names) await pressKeyOn(getButton(page, name), 'Enter');
}

async function typeInFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await focusWithTab(getField(page, label));
    await page.keyboard.type(text, { delay: 10 });
  }
}

test('a first estimate is sent with the keyboard alone', async ({ page }) => {
  await page.goto('/');
  await activateButtons(page, 'Continue as guest', 'New job');
  await typeInFields(page, { Title: 'Bathroom', 'Customer name': 'Ada Stone' });
  await activateButtons(page, 'Save and add estimate', 'Custom');
  await typeInFields(page, { Description: 'Tiling', Quantity: '8', 'Unit price': '45' });
  await activateButtons(page, 'Done', 'Send');
  await typeInFields(page, { 'Company name': 'Stone Tiling' });
  await activateButtons(page, 'Continue');

  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  await expect(page.getByTestId('total')).toHaveText('$360.00');
});

test('a tool is lent with the keyboard alone', async ({ page }) => {
  await startWithData(page, insertTool);
  await pressKeyOn(page.getByRole('tab', { name: 'Tools' }), 'Enter');
  await activateButtons(page, /Tile saw/, 'Change status', 'Borrowed');
  await typeInFields(page, { 'Borrower name': 'Sam' });
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('tool-event')).toHaveText('Borrowed by Sam');
});

test('Escape closes a sheet and returns the focus to its button', async ({ page }) => {
  await openSeededEstimate(page);
  await activateButtons(page, 'Add section');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Add section')).toBeFocused();
});

test('Space selects a price item', async ({ page }) => {
  await openSeededEstimate(page, { priceItems: [{ name: 'Grout' }] });
  await activateButtons(page, 'From price list');
  await pressKeyOn(page.getByRole('checkbox'), 'Space');
  await expect(page.getByRole('checkbox')).toBeChecked();
});

test('Space turns a switch on', async ({ page }) => {
  await openSeededEstimate(page);
  await activateButtons(page, 'More options');
  const toggle = page.getByRole('switch', { name: 'Hide line prices' });
  await pressKeyOn(toggle, 'Space');
  await expect(toggle).toBeChecked();
});

test('Space selects a plan', async ({ page }) => {
  await startAsGuest(page);
  await page.goto('/upgrade');
  const monthlyPlan = page.getByRole('radio', { name: /^Monthly/ });
  await pressKeyOn(monthlyPlan, 'Space');
  await expect(monthlyPlan).toBeChecked();
});
