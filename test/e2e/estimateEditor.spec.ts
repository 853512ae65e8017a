import totalsCases from '@/test/cases/totals.json';

import { fillFields, getButton, getField, openTab, pressButtons } from './support/actions';
import {
  downloadPdf,
  openSeededEstimate,
  startNewEstimate,
  typeLines,
  waitUntilStored,
} from './support/estimates';
import { expect, test } from './support/fixtures';

test('acceptance 3: two lines with 10% discount and 20% tax total 429.30', async ({ page }) => {
  await startNewEstimate(page);
  await typeLines(page, [
    { type: 'labor', description: 'Tiling', qty: '8', unitPrice: '45.00' },
    { type: 'material', description: 'Grout', qty: '3', unitPrice: '12.50' },
  ]);
  await fillFields(page, { 'Discount %': '10', 'Tax %': '20' });

  await expect(page.getByTestId('subtotal')).toHaveText('$397.50');
  await expect(page.getByTestId('discount')).toHaveText('−$39.75');
  await expect(page.getByTestId('tax')).toHaveText('$71.55');
  await expect(page.getByTestId('total')).toHaveText('$429.30');
});

test('the published plumbing job totals 14,918.84 in the editor, the PDF and the list', async ({
  page,
}) => {
  const { lines, taxPct } = totalsCases.find(({ name }) => name.endsWith('plumbing'));
  await startNewEstimate(page);
  await typeLines(page, lines);
  await fillFields(page, { 'Tax %': taxPct });
  await expect(page.getByTestId('total')).toHaveText('$14,918.84');

  await pressButtons(page, 'Send');
  await fillFields(page, { 'Company name': 'Stone Plumbing' });
  expect((await downloadPdf(page, 'Continue')).text).toContain('Total $14,918.84');

  await page.reload();
  await expect(page.getByTestId('total')).toHaveText('$14,918.84');
  await page.goto('/estimates');
  await expect(getButton(page, /EST-0001/)).toContainText('$14,918.84');
});

test('the totals follow a line while it is being typed', async ({ page }) => {
  await openSeededEstimate(page, { estimate: { discountPct: 10_000, taxPct: 20_000 } });
  await pressButtons(page, 'Custom');
  await fillFields(page, { Quantity: '3', 'Unit price': '12,5' });
  await expect(page.getByTestId(/^line-form-/)).toHaveText([
    '$397.50',
    '$39.75',
    '$71.55',
    '$429.30',
  ]);
});

test('a half-typed first line survives closing the tab', async ({ page, context }) => {
  await startNewEstimate(page);
  await pressButtons(page, 'Custom');
  await fillFields(page, { Description: 'Strip old ti', Quantity: '12,' });
  await waitUntilStored(page, '"12,"');
  await page.close();

  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/estimates');
  await pressButtons(reopenedPage, /EST-0001/);
  await expect(getField(reopenedPage, 'Description')).toHaveValue('Strip old ti');
  await expect(getField(reopenedPage, 'Quantity')).toHaveValue('12,');
});

test('opening and leaving an untouched estimate uses no number', async ({ page }) => {
  await startNewEstimate(page);
  await pressButtons(page, 'Custom', 'Material', 'Close', 'Back', 'New estimate');
  await fillFields(page, { 'Tax %': '5' });
  await expect(page.getByRole('heading', { name: 'EST-0001' })).toBeVisible();
});

test('the number after a deleted EST-0007 and a restart is EST-0008', async ({ page }) => {
  await openSeededEstimate(page, { estimate: { number: 'EST-0007', sequenceNumber: 7 } });
  await pressButtons(page, 'Estimate actions', 'Delete estimate', 'Delete');
  await openTab(page, 'Estimates');
  await page.reload();
  await pressButtons(page, 'New estimate', /Bathroom renovation/);
  await fillFields(page, { 'Tax %': '5' });
  await expect(page.getByRole('heading', { name: 'EST-0008' })).toBeVisible();
});

test('two tabs take different numbers', async ({ page, context }) => {
  const { job } = await openSeededEstimate(page);
  const pages = [page, await context.newPage()];
  for (const tab of pages) {
    await tab.goto(`/jobs/${job.id}`);
    await pressButtons(tab, 'New estimate');
  }
  await Promise.all(pages.map((tab) => fillFields(tab, { 'Tax %': '5' })));
  const numbers = await Promise.all(
    pages.map((tab) => tab.getByRole('heading', { name: /^EST-/ }).textContent()),
  );
  expect(numbers.sort()).toEqual(['EST-0002', 'EST-0003']);
});

test("two tabs editing one estimate keep each other's changes", async ({ page, context }) => {
  await openSeededEstimate(page);
  const secondPage = await context.newPage();
  await secondPage.goto(page.url());
  await fillFields(page, { 'Discount %': '10' });
  await fillFields(secondPage, { 'Tax %': '20' });
  await expect(page.getByTestId('total')).toHaveText('$388.80');
  await expect(secondPage.getByTestId('total')).toHaveText('$388.80');
});

test('a mistyped tax rate does not leave its first digits in the total', async ({ page }) => {
  await openSeededEstimate(page);
  await getField(page, 'Tax %').pressSequentially('825');
  await expect(page.getByText('Enter a number from 0 to 100.')).toBeVisible();
  await waitUntilStored(page, '"825"');
  await expect(page.getByTestId('total')).toHaveText('$360.00');
});

test('an ambiguous quantity offers both readings', async ({ page }) => {
  await openSeededEstimate(page, { lines: [] });
  await pressButtons(page, 'Custom');
  await fillFields(page, { 'Unit price': '2', Quantity: '1,250' });
  await expect(getButton(page, '1.25')).toBeVisible();
  await pressButtons(page, '1250');
  await expect(page.getByTestId('line-form-total')).toHaveText('$2,500.00');
});

test('a full disk gives a clear error, and the typed line saves once there is room', async ({
  page,
}) => {
  await openSeededEstimate(page, { lines: [] });
  await pressButtons(page, 'Custom');
  await fillFields(page, { Description: 'Grout', 'Unit price': '12.50' });
  await waitUntilStored(page, '"12.50"');
  await page.evaluate(() => {
    window.originalPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await pressButtons(page, 'Done');
  await expect(page.getByText(/couldn't be saved.*free storage/)).toBeVisible();

  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.originalPut));
  await pressButtons(page, 'OK', 'Done');
  await expect(page.getByTestId('estimate-line')).toHaveText([/Grout\$12\.50/]);
});

for (const [locale, fieldText, totalText] of [
  ['en-US', '1849.00', '$1,849.00'],
  ['de-DE', '1849,00', '1.849,00 $'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a price of 1849.00 is unchanged after reopening and saving', async ({ page }) => {
      await openSeededEstimate(page, { lines: [{ qty: 1000, unitPrice: 184_900 }] });
      await page.getByTestId('estimate-line').click();
      await expect(getField(page, 'Unit price')).toHaveValue(fieldText);
      await fillFields(page, { Description: 'Boiler', 'Unit price': `${fieldText} ` });
      await pressButtons(page, 'Done');
      await expect(getButton(page, /^Boiler/)).toContainText(totalText);
    });
  });
}
