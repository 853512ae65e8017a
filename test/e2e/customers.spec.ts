import { fillFields, getButton, getField, getVisibleText, pressButtons } from './support/actions';
import { expect, test } from './support/fixtures';
import { startWithJobs } from './support/jobs';

const LUCJA = {
  customerName: 'Łucja Żółć',
  customerPhone: '+48 600 123 456',
  customerEmail: 'lucja@example.com',
  siteAddress: 'ul. Długa 5\nKraków',
  billingAddress: 'Rynek 1',
  customerTaxId: '676-246-45-86',
};

async function expectFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await expect(getField(page, label)).toHaveValue(value);
  }
}

test.beforeEach(({ page }) =>
  startWithJobs(
    page,
    { ...LUCJA, title: 'Patio', customerEmail: 'old@example.com', stage: 'paid_archived' },
    { ...LUCJA, title: 'Kitchen', notes: 'Key under the mat' },
    {
      title: 'Boiler',
      customerName: 'John Smith',
      customerPhone: '07700 900123',
      siteAddress: '4 Oak Lane',
    },
    { title: 'Tap', customerName: 'John Smith', siteAddress: '19 Mill Road' },
  ),
);

test("one tap on a suggestion fills in the customer's latest details", async ({ page }) => {
  await pressButtons(page, 'New job');
  await fillFields(page, { 'Customer name': 'luc' });
  await pressButtons(page, /^Łucja Żółć/);
  await expectFields(page, {
    'Customer name': LUCJA.customerName,
    Phone: LUCJA.customerPhone,
    'E-mail': LUCJA.customerEmail,
    'Site address': LUCJA.siteAddress,
    'Billing address': LUCJA.billingAddress,
    'Customer tax ID': LUCJA.customerTaxId,
    Notes: '',
  });
});

test('choosing the other customer of one name leaves nothing of the first', async ({ page }) => {
  await pressButtons(page, 'New job');
  await fillFields(page, { 'Customer name': 'smith' });
  await pressButtons(page, /^John Smith 4 Oak Lane/);
  await fillFields(page, { 'Customer name': 'john' });
  await pressButtons(page, /^John Smith 19 Mill Road/);
  await expectFields(page, { Phone: '', 'Site address': '19 Mill Road' });
});

test("editing one job leaves the customer's other job as it was", async ({ page }) => {
  await pressButtons(page, /^Kitchen/, 'Edit job');
  await fillFields(page, { Phone: '700 000 001' });
  await pressButtons(page, 'Save', /^Patio/, 'Edit job');
  await expectFields(page, { Title: 'Patio', Phone: LUCJA.customerPhone });
});

test('a new job for a customer needs only a title', async ({ page }) => {
  await pressButtons(page, /^Boiler/, 'New job for this customer');
  await fillFields(page, { Title: 'Radiators' });
  await pressButtons(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Radiators' })).toBeVisible();
  await expect(getVisibleText(page, '07700 900123')).toBeVisible();
  await expect(getButton(page, /John Smith/)).toHaveText([/^Boiler/]);
});

test('a detail is copied to the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressButtons(page, /^Kitchen/, 'Copy e-mail address');
  await expect(getVisibleText(page, 'Copied the e-mail address')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(LUCJA.customerEmail);
});

test('one search covers customer, title, phone and address', async ({ page }) => {
  const searches = [
    ['lucja', /^Kitchen/],
    ['BOIL', /^Boiler/],
    ['600123456', /^Kitchen/],
    ['mill road', /^Tap/],
  ];
  for (const [query, expectedCard] of searches) {
    await fillFields(page, { 'Search jobs': query });
    await expect(getButton(page, / Quotation /)).toHaveText([expectedCard]);
  }
});

test('a search points to its archived matches', async ({ page }) => {
  await fillFields(page, { 'Search jobs': 'patio' });
  await pressButtons(page, 'Show 1 archived job');
  await expect(getButton(page, /^Patio/)).toBeVisible();
  await expect(getButton(page, 'Archived 1')).toBeInViewport();
});
