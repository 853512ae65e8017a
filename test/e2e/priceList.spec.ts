import { fillFields, getButton, getField, pressButtons } from './support/actions';
import { downloadPdf, openSeededEstimate } from './support/estimates';
import { expect, test } from './support/fixtures';

const priceItems = [
  { name: 'Adhesive' },
  { name: 'Płytki ścienne', unit: 'm²', defaultPrice: 8990 },
];

function pickItem(page, name) {
  return page.getByRole('checkbox', { name }).click();
}

test('acceptance 4: a later price change leaves the estimate line at 20.00', async ({ page }) => {
  await openSeededEstimate(page, { lines: [] });
  await pressButtons(page, 'From price list', 'Open price list', 'New price item');
  await fillFields(page, { Name: 'Adhesive', 'Default price': '20.00' });
  await pressButtons(page, 'Save');
  await getButton(page, /^Adhesive/).waitFor();
  await pressButtons(page, 'Back');
  await pickItem(page, 'Adhesive');
  await pressButtons(page, 'Add 1 line', 'From price list', 'Edit price list', /^Adhesive/);
  await fillFields(page, { 'Default price': '25.00' });
  await pressButtons(page, 'Save');
  await expect(getButton(page, /^Adhesive/)).toContainText('$25.00');

  await pressButtons(page, 'Back', 'Close');
  await expect(page.getByTestId('estimate-line')).toContainText('1 pcs × $20.00');
});

test('the picker searches without case, accents or word order', async ({ page }) => {
  await openSeededEstimate(page, { priceItems });
  await pressButtons(page, 'From price list');
  await fillFields(page, { 'Search prices': 'SCIENNE plytki' });
  await expect(page.getByRole('checkbox')).toHaveText([/Płytki ścienne/]);
});

test('the picker adds several items with their quantities', async ({ page }) => {
  await openSeededEstimate(page, { lines: [], priceItems });
  await pressButtons(page, 'From price list');
  await pickItem(page, 'Płytki');
  await fillFields(page, { 'Quantity of Płytki ścienne': '12,5' });
  await pickItem(page, 'Adhesive');
  await pressButtons(page, 'One more Adhesive', 'Add 2 lines');
  await expect(page.getByTestId('estimate-line')).toHaveText([
    /12\.5 m² × \$89\.90/,
    /2 pcs × \$20\.00/,
  ]);
});

test('typing a description suggests a price item', async ({ page }) => {
  await openSeededEstimate(page, { priceItems });
  await pressButtons(page, 'Custom');
  await fillFields(page, { Description: 'plyt' });
  await pressButtons(page, /^Płytki ścienne/);
  await expect(getField(page, 'Unit price')).toHaveValue('89.90');
});

test('one tap saves a line to the price list', async ({ page }) => {
  await openSeededEstimate(page);
  await pressButtons(page, /^Lay floor tiles/, 'Save to price list', 'Done', 'From price list');
  await expect(page.getByRole('checkbox')).toHaveText([/Lay floor tiles\$45\.00 \/ h/]);
});

test('saving a line as the 21st price item opens the upgrade screen', async ({ page }) => {
  await openSeededEstimate(page, {
    priceItems: Array.from({ length: 20 }, (_, index) => ({ name: `Item ${index}` })),
  });
  await pressButtons(page, /^Lay floor tiles/, 'Save to price list');
  await expect(page).toHaveURL(/limit=priceItems/);
});

test("a repeat customer's estimate is sent with one typed field besides the title", async ({
  page,
}) => {
  await openSeededEstimate(page, { priceItems, job: { customerPhone: '020 7946 0000' } });
  await pressButtons(page, 'Back', 'New job');
  await fillFields(page, { Title: 'Kitchen', 'Customer name': 'ad' });
  await pressButtons(page, /Ada Stone/, 'Save and add estimate', 'From price list');
  await pickItem(page, 'Adhesive');
  await pickItem(page, 'Płytki');
  const pdf = await downloadPdf(page, 'Add 2 lines', 'Send');
  expect(pdf.text).toMatch(/Ada Stone 020 7946 0000.*Total \$109\.90/);
});
