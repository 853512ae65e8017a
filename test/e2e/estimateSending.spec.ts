import { createTransparentPng } from '@/test/support/images';

import {
  fillFields,
  getButton,
  getField,
  getVisibleText,
  pressButtons,
  selectOption,
} from './support/actions';
import {
  chooseLogo,
  downloadPdf,
  openSeededEstimate,
  startNewEstimate,
  typeLines,
  waitUntilStored,
} from './support/estimates';
import { expect, test } from './support/fixtures';

function getPreview(page) {
  return page.frameLocator('iframe[title="PDF preview"]');
}

async function sendEstimate(page) {
  const pdf = await downloadPdf(page, 'Send');
  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  return pdf;
}

/** Runs a fresh install to a sent two-line estimate, and returns the number of taps. */
async function sendFirstEstimate(page) {
  const steps = [
    ['Continue as guest'],
    ['New job', 'Title', 'Bathroom'],
    ['Next', 'Customer name', 'Ada Stone'],
    ['Save and add estimate'],
    ['Custom', 'Description', 'Tiling'],
    ['Next', 'Quantity', '8'],
    ['Next', 'Unit price', '45'],
    ['Add another', 'Description', 'Grout'],
    ['Next', 'Quantity', '3'],
    ['Next', 'Unit price', '12.5'],
    ['Material'],
    ['Done'],
    ['Send', 'Company name', 'Stone Tiling'],
    ['Next', 'Default tax %', '20'],
  ];
  await page.goto('/');
  for (const [control, focusedField, text] of steps) {
    await (control === 'Next' ? page.keyboard.press('Enter') : pressButtons(page, control));
    if (!focusedField) continue;
    await expect(getField(page, focusedField)).toBeFocused();
    await page.keyboard.type(text, { delay: 10 });
  }
  const pdf = await downloadPdf(page, 'Continue');
  expect(pdf.text).toContain('Total $477.00');
  return steps.length + 1;
}

test('a fresh install sends a two-line estimate in at most 16 taps', async ({ page }) => {
  expect(await sendFirstEstimate(page)).toBeLessThanOrEqual(16);
});

test("a guest requests nothing but the app's own files", async ({ page, context, baseURL }) => {
  const urls = [];
  context.on('request', (request) => urls.push(request.url().replace(baseURL, '')));
  await sendFirstEstimate(page);
  const appFile = /^(data:|blob:|\/$|\/_expo\/|\/assets\/|\/[\w-]+\.\w+$)/;
  expect(urls.filter((url) => !appFile.test(url))).toEqual([]);
});

test('acceptance 5: the PDF has the logo, company, customer, every line and the total', async ({
  page,
}) => {
  const lines = [
    { description: 'Oak & Ash' },
    { description: '3/4" pipe <2 m', qty: 3000, unitPrice: 1250 },
  ];
  await openSeededEstimate(page, { lines });
  await chooseLogo(page, await createTransparentPng());

  await pressButtons(page, 'Preview PDF');
  await expect(getPreview(page).locator('image')).toBeVisible();
  await expect(getPreview(page).getByText('3/4" pipe <2 m')).toBeVisible();

  const pdf = await downloadPdf(page, 'Send');
  const [{ width, height, channels, data }] = pdf.pages[0].images;
  const centerOffset = (Math.floor(height / 2) * width + Math.floor(width / 2)) * channels;
  expect(width / height).toBeCloseTo(3, 1);
  expect(data[centerOffset] - data[centerOffset + 2], 'red minus blue').toBeGreaterThan(200);
  for (const text of [
    'Stone Tiling',
    'Ada Stone',
    'Oak & Ash',
    '3/4" pipe <2 m',
    'Total $397.50',
  ]) {
    expect(pdf.text).toContain(text);
  }
});

test('acceptance 6: sharing marks the estimate sent and records when', async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 0, 8, 14, 30));
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => void (window.sharedType = files[0].type);
  });
  await openSeededEstimate(page);
  await pressButtons(page, 'Send');

  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  await expect(page.getByText(/Sent Jan 8, 2027, 2:30\sPM/)).toBeVisible();
  expect(await page.evaluate(() => window.sharedType)).toBe('application/pdf');
});

test('a cancelled share leaves the estimate a draft', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async () => {
      window.wasCancelled = true;
      throw new DOMException('Share canceled', 'AbortError');
    };
  });
  await openSeededEstimate(page);
  await pressButtons(page, 'Send');
  await expect.poll(() => page.evaluate(() => window.wasCancelled)).toBe(true);
  await expect(getButton(page, 'Send')).not.toHaveAttribute('aria-busy', 'true');
  await expect(getVisibleText(page, 'Draft')).toBeVisible();
});

test('a failed PDF gives a clear error, and sending works on the next try', async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/Failed to load resource/);
  await page.route('**/*.ttf', (route) =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
  );
  await openSeededEstimate(page);
  await pressButtons(page, 'Send');
  await expect(page.getByText(/The PDF couldn't be made/)).toBeVisible();
  await pressButtons(page, 'OK');
  await expect(getVisibleText(page, 'Draft')).toBeVisible();

  await page.unrouteAll();
  expect((await sendEstimate(page)).text).toContain('Total $360.00');
});

test('Undo after sending returns the estimate to draft', async ({ page }) => {
  await openSeededEstimate(page);
  await sendEstimate(page);
  await pressButtons(page, 'Undo');
  await expect(getVisibleText(page, 'Draft')).toBeVisible();
});

test('editing a sent estimate warns and returns it to draft', async ({ page }) => {
  await openSeededEstimate(page);
  await sendEstimate(page);
  await fillFields(page, { 'Discount %': '5' });
  await expect(page.getByText('Changed since it was sent, so it is a draft again.')).toBeVisible();
  await expect(getVisibleText(page, 'Draft')).toBeVisible();
});

test('a revision prints Rev 2, and the original can be shared again unchanged', async ({
  page,
}) => {
  await openSeededEstimate(page);
  const original = await sendEstimate(page);
  await fillFields(page, { 'Discount %': '10' });
  expect((await sendEstimate(page)).text).toMatch(/EST-0001.{0,3}Rev 2.*Total \$324\.00/);
  expect((await downloadPdf(page, 'Original', 'Share again')).text).toBe(original.text);
});

test("the first company set-up changes the draft's currency but not its typed tax rate", async ({
  page,
}) => {
  await startNewEstimate(page);
  await typeLines(page, [{ type: 'labor', description: 'Tiling', qty: '1', unitPrice: '100' }]);
  await fillFields(page, { 'Tax %': '8' });
  await pressButtons(page, 'Send');
  await fillFields(page, { 'Company name': 'Stone Tiling', 'Default tax %': '23' });
  await selectOption(page, 'Currency', 'EUR · Euro');
  await expect(page.getByTestId('setup-total')).toHaveText('€108.00');
  expect((await downloadPdf(page, 'Continue')).text).toContain('Total €108.00');
});

test('an estimate without lines cannot be previewed', async ({ page }) => {
  await openSeededEstimate(page, { lines: [] });
  await pressButtons(page, 'Preview PDF');
  await expect(page.getByRole('dialog', { name: 'Add a line first' })).toBeVisible();
});

test('Send asks about a half-typed line, and a discarded one is not printed', async ({ page }) => {
  await openSeededEstimate(page);
  await pressButtons(page, 'Custom');
  await fillFields(page, { Description: 'Skirting' });
  const pdf = await downloadPdf(page, 'Close', 'Send', 'Discard line');
  expect(pdf.text).not.toContain('Skirting');
});

test('Send points to an invalid number, also after a reload', async ({ page }) => {
  await openSeededEstimate(page);
  await getField(page, 'Discount %').pressSequentially('101');
  await waitUntilStored(page, '"101"');
  await page.reload();
  await pressButtons(page, 'Send');
  await expect(getField(page, 'Discount %')).toBeFocused();
  await expect(page.getByText('Enter a number from 0 to 100.')).toBeVisible();
});

test('document settings, the note and the terms reach the PDF', async ({ page }) => {
  const { estimate } = await openSeededEstimate(page, { job: { notes: 'Pays late' } });
  await page.goto('/settings/documents');
  await selectOption(page, 'Title', 'Quote');
  await selectOption(page, 'Paper size', 'A4');
  await fillFields(page, { Terms: 'Half on acceptance.' });
  await pressButtons(page, 'Save');
  await page.getByRole('tab', { name: 'Jobs' }).waitFor();
  await page.goto(`/estimates/${estimate.id}`);
  await pressButtons(page, 'Note, dates and terms');
  await fillFields(page, { 'Note to the customer': 'Thank you for asking us.' });

  const pdf = await downloadPdf(page, 'Save', 'Send');
  expect(Math.round(pdf.pages[0].width)).toBe(595);
  expect(pdf.text).toMatch(/Quote.*Thank you for asking us\..*Half on acceptance\./);
});

test("the preview copies the customer's e-mail address", async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSeededEstimate(page, { job: { customerEmail: 'ada@example.com' } });
  await pressButtons(page, 'Preview PDF', "Copy customer's e-mail address");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('ada@example.com');
});
