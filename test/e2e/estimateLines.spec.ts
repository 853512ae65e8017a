import {
  fillFields,
  getButton,
  getField,
  getVisibleText,
  pressButtons,
  selectOption,
} from './support/actions';
import { downloadPdf, openSeededEstimate, typeLines, waitUntilStored } from './support/estimates';
import { expect, test } from './support/fixtures';

const THREE_LINES = ['Strip', 'Level', 'Tile'].map((description) => ({ description }));

async function addSection(page, name) {
  await pressButtons(page, 'Add section');
  await fillFields(page, { 'Section name': name });
  await pressButtons(page, 'Save');
}

function expectLineOrder(page, descriptions) {
  return expect(page.getByTestId('estimate-line')).toHaveText(
    descriptions.map((text) => new RegExp(`^${text}`)),
  );
}

test('sections, an optional line, two tax rates and a deposit agree on screen and in the PDF', async ({
  page,
}) => {
  await openSeededEstimate(page, { lines: [], estimate: { taxPct: 8000 } });
  await addSection(page, 'Demolition');
  await typeLines(page, [
    { type: 'labor', description: 'Strip walls', qty: '10', unitPrice: '100' },
  ]);
  await addSection(page, 'Tiling');
  await pressButtons(page, 'Custom', 'Material', 'More options');
  await fillFields(page, { Description: 'Tiles', 'Unit price': '420', 'Line tax %': '23' });
  await pressButtons(page, 'Add another');
  await fillFields(page, { Description: 'Heated floor', 'Unit price': '300' });
  await page.getByRole('switch', { name: 'Optional line' }).click();
  await pressButtons(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButtons(page, 'More options', 'Percent');
  await fillFields(page, { 'Deposit %': '25' });

  await expect(page.getByTestId('section-subtotal')).toHaveText(['$1,000.00', '$420.00']);
  await expect(page.getByTestId('tax-group')).toHaveText(['$96.60', '$80.00']);
  await expect(page.getByTestId(/^(deposit|balance|total)$/)).toHaveText([
    '$399.15',
    '$1,197.45',
    '$1,596.60',
  ]);
  const { text } = await downloadPdf(page, 'Send');
  for (const expected of [
    'Demolition',
    'Tiling',
    'Heated floor',
    '$96.60',
    '$80.00',
    '$1,596.60',
    '$399.15',
    '$1,197.45',
  ]) {
    expect(text).toContain(expected);
  }
});

test('one tap includes an optional line', async ({ page }) => {
  await openSeededEstimate(page, { lines: [{}, { optional: true }] });
  await pressButtons(page, 'Include in total');
  await expect(page.getByTestId('total')).toHaveText('$720.00');
});

test('a discount amount and tax on materials only change the total', async ({ page }) => {
  await openSeededEstimate(page, {
    lines: [{}, { type: 'material' }],
    estimate: { taxPct: 10_000 },
  });
  await pressButtons(page, 'More options');
  await page.getByRole('switch', { name: 'Tax materials only' }).click();
  await page.getByRole('switch', { name: 'Discount as an amount' }).click();
  await fillFields(page, { 'Discount amount': '20' });
  await expect(page.getByTestId('total')).toHaveText('$735.00');
});

test('Undo restores a deleted line in its position', async ({ page }) => {
  await openSeededEstimate(page, { lines: THREE_LINES });
  await pressButtons(page, 'Actions for Level', 'Delete line');
  await expectLineOrder(page, ['Strip', 'Tile']);
  await pressButtons(page, 'Undo');
  await expectLineOrder(page, ['Strip', 'Level', 'Tile']);
});

test('an Undo toast does not cover the next menu', async ({ page }) => {
  await openSeededEstimate(page, { lines: THREE_LINES });
  await pressButtons(page, 'Actions for Level', 'Delete line');
  await getButton(page, 'Undo').waitFor();
  await pressButtons(page, 'Estimate actions');
  // Shorter than the toast's own visibility time.
  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: 4000 });
});

test('a duplicate appears under its line', async ({ page }) => {
  await openSeededEstimate(page, { lines: THREE_LINES });
  await pressButtons(page, 'Actions for Strip', 'Duplicate line');
  await expectLineOrder(page, ['Strip', 'Strip', 'Level', 'Tile']);
});

test('a button moves a line up', async ({ page }) => {
  await openSeededEstimate(page, { lines: THREE_LINES });
  await pressButtons(page, 'Actions for Tile', 'Reorder lines');
  await page.getByTestId('drag-handle').first().waitFor();
  await pressButtons(page, 'Move up');
  await expect(page.getByTestId('reorder-title')).toHaveText(['Strip', 'Tile', 'Level']);
  await pressButtons(page, 'Move up', 'Done');
  await expectLineOrder(page, ['Tile', 'Strip', 'Level']);
});

test('dragging moves a line down', async ({ page }) => {
  await openSeededEstimate(page, { lines: THREE_LINES });
  await pressButtons(page, 'Actions for Strip', 'Reorder lines');
  const handles = page.getByTestId('drag-handle');
  await handles.first().dragTo(handles.last(), { steps: 20 });
  await pressButtons(page, 'Done');
  await expectLineOrder(page, ['Level', 'Tile', 'Strip']);
});

test('a custom unit is offered for the next line', async ({ page }) => {
  await openSeededEstimate(page, { lines: [] });
  await pressButtons(page, 'Custom');
  await selectOption(page, 'Unit', 'Other…');
  await fillFields(page, { Unit: 'mb', Description: 'Skirting', 'Unit price': '9' });
  await pressButtons(page, 'Add another');
  await expect(page.getByRole('combobox', { name: 'Unit' })).toHaveValue('h');
  await expect(page.getByRole('option', { name: 'mb' })).toBeAttached();
});

test('a measurement writes whole boxes and can be reopened', async ({ page }) => {
  await openSeededEstimate(page, { lines: [] });
  await pressButtons(page, 'Custom', 'Measure', 'Metres');
  await fillFields(page, {
    Length: '3,2',
    Width: '2.5',
    'Waste %': '10',
    'Pack size (m²)': '1.44',
  });
  await expect(getVisibleText(page, '8.8 m²')).toBeVisible();
  await pressButtons(page, 'Use 7 packs');
  await fillFields(page, { Description: 'Floor tiles', 'Unit price': '30' });
  await pressButtons(page, 'Done', /^Floor tiles.*7 box × \$30\.00/, 'Measure');
  await expect(getField(page, 'Length')).toHaveValue('3,2');
});

test('measuring in another unit asks for a new price', async ({ page }) => {
  await openSeededEstimate(page, { lines: [{ unit: 'm²' }] });
  await pressButtons(page, /^Lay floor tiles/, 'Measure', 'Metres');
  await fillFields(page, { Length: '3.2', Width: '2.5', 'Pack size (m²)': '1.44' });
  await pressButtons(page, 'Use 6 packs');
  await expect(getField(page, 'Unit price')).toHaveValue('');
  await expect(page.getByText('Enter the price per box.')).toBeVisible();
});

test('a half-typed measurement survives a reload', async ({ page }) => {
  await openSeededEstimate(page);
  await pressButtons(page, 'Custom', 'Measure');
  await fillFields(page, { Length: '12.25' });
  await waitUntilStored(page, '"12.25"');
  await page.reload();
  await pressButtons(page, 'Measure');
  await expect(getField(page, 'Length')).toHaveValue('12.25');
});

test('switching a discount to an amount keeps the total', async ({ page }) => {
  await openSeededEstimate(page, { estimate: { discountPct: 10_000 } });
  await pressButtons(page, 'More options');
  await page.getByRole('switch', { name: 'Discount as an amount' }).click();
  await expect(getField(page, 'Discount amount')).toHaveValue('36.00');
});

test('pressing the selected kind of deposit again keeps its value', async ({ page }) => {
  await openSeededEstimate(page, { estimate: { depositPct: 30_000 } });
  expect((await downloadPdf(page, 'More options', 'Percent', 'Send')).text).toContain(
    'Deposit 30%',
  );
});

test("a Polish PDF translates the app's own units and keeps the user's", async ({ page }) => {
  await openSeededEstimate(page, {
    company: { documentLanguage: 'pl' },
    lines: [{ unit: 'pcs' }, { unit: 'mb' }],
  });
  expect((await downloadPdf(page, 'Send')).text).toMatch(/8 szt\..*8 mb/);
});

test('tapping the total of a 200-line estimate scrolls to the tax field', async ({ page }) => {
  await openSeededEstimate(page, { lines: Array.from({ length: 200 }, () => ({})) });
  await pressButtons(page, /^Total/);
  await expect(page.getByTestId('estimate-line').last()).toBeInViewport();
  await expect(getField(page, 'Tax %')).toBeInViewport();
});

test('accepting an estimate offers to move its job to Planned', async ({ page }) => {
  await openSeededEstimate(page);
  await pressButtons(page, 'Estimate actions', 'Mark as accepted', 'Move to Planned', 'Back');
  await expect(getButton(page, 'Planned 1')).toBeVisible();
});

test('the list filters by status and searches by number', async ({ page }) => {
  await openSeededEstimate(page);
  await pressButtons(page, 'Estimate actions', 'Duplicate');
  await page.getByRole('heading', { name: 'EST-0002' }).waitFor();
  await pressButtons(page, 'Estimate actions', 'Mark as rejected');
  await getVisibleText(page, 'Rejected').waitFor();
  await page.goto('/estimates');

  await pressButtons(page, 'Rejected 1');
  await expect(getButton(page, /^EST-/)).toHaveText([/EST-0002/]);
  await pressButtons(page, 'All 2');
  await fillFields(page, { 'Search estimates': 'stone 0001' });
  await expect(getButton(page, /^EST-/)).toHaveText([/EST-0001/]);
});

test('numbering continues from the prefix and number set in Settings', async ({ page }) => {
  await openSeededEstimate(page);
  await page.goto('/settings/numbers');
  await fillFields(page, { Prefix: 'Q', 'Next number': '412' });
  await pressButtons(page, 'Save', 'Continue', /Bathroom renovation/, 'New estimate');
  await fillFields(page, { 'Tax %': '20' });
  await expect(page.getByRole('heading', { name: 'Q0412' })).toBeVisible();
});
