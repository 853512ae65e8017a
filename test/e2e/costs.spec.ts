import { insertTool } from '@/test/support/toolFixtures';

import { fillFields, getButton, getVisibleText, openTab, pressButtons } from './support/actions';
import { expect, test } from './support/fixtures';
import { startWithData } from './support/seed';

test.use({ timezoneId: 'America/Chicago', serviceWorkers: 'block' });

// In UTC this is already 1 February.
test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-31T23:30:00-06:00' }));

const getTotal = (page) => page.getByTestId('total-cost');
const getRanking = (page) => getButton(page, /\d service record/);

async function insertRankedTools(transaction) {
  await insertTool(transaction, { name: 'Tool A' }, [
    { cost: 30_000 },
    { cost: 70_000, date: '2026-11-01' },
  ]);
  await insertTool(transaction, { name: 'Tool B' }, [
    { cost: 20_000 },
    { cost: 30_000, open: true },
  ]);
}

function readBarWidths(bars) {
  return bars.evaluateAll((elements) => elements.map((element) => element.style.width));
}

test('acceptance 8: Done makes the tool Available, and Costs shows 150.00 for it', async ({
  page,
}) => {
  await startWithData(page, (transaction) =>
    insertTool(transaction, { status: 'in_service' }, [{ cost: 15_000, open: true }]),
  );
  await openTab(page, 'Tools');
  await pressButtons(page, 'Tile saw In service', 'Open service record', 'Done');
  await expect(page.getByTestId('tool-event')).toHaveText(['Back from service']);
  await pressButtons(page, 'Back');
  await expect(getButton(page, 'Tile saw Available')).toBeVisible();

  await openTab(page, 'Costs');
  await expect(getButton(page, 'This month')).toHaveAttribute('aria-pressed', 'true');
  await expect(getRanking(page)).toHaveText([/^Tile saw\$150\.00/]);
});

test('acceptance 9: the tool with 500 ranks above the one with 300, and the total is 800', async ({
  page,
}) => {
  await startWithData(page, insertRankedTools);
  await openTab(page, 'Costs');
  await expect(getRanking(page)).toHaveText([/^Tool B\$500\.00/, /^Tool A\$300\.00/]);
  await expect(getTotal(page)).toHaveText('$800.00');
});

test('a record made at 23:30 on 31 January in Chicago counts in January', async ({ page }) => {
  await startWithData(page, insertTool);
  await openTab(page, 'Tools');
  await pressButtons(page, /Tile saw/, 'Change status', 'In service');
  await fillFields(page, { Cost: '25' });
  await pressButtons(page, 'Save');
  await expect(getButton(page, 'Repair $25.00 Jan 31, 2027 Open')).toBeVisible();

  await pressButtons(page, 'Back');
  await openTab(page, 'Costs');
  await expect(getVisibleText(page, 'Jan 1, 2027 – Jan 31, 2027')).toBeVisible();
  await expect(getTotal(page)).toHaveText('$25.00');
});

test('This month moves on when the tab is reopened after midnight', async ({ page }) => {
  await startWithData(page, insertRankedTools);
  await openTab(page, 'Costs');
  await openTab(page, 'Tools');
  await page.clock.setSystemTime('2027-02-01T07:00:00-06:00');
  await openTab(page, 'Costs');
  await expect(getVisibleText(page, 'Feb 1, 2027 – Feb 28, 2027')).toBeVisible();
  await expect(getVisibleText(page, 'No costs in this period')).toBeVisible();
});

test('the animated bars follow the chosen period', async ({ page }) => {
  await startWithData(page, insertRankedTools);
  await openTab(page, 'Costs');
  const bars = page.getByTestId('animated-bar');
  await expect.poll(() => readBarWidths(bars)).toEqual(['100%', '60%']);

  await pressButtons(page, 'Last 3 months');
  await expect(getVisibleText(page, 'Nov 1, 2026 – Jan 31, 2027')).toBeVisible();
  await expect(getRanking(page)).toHaveText([/^Tool A/, /^Tool B/]);
  await expect.poll(() => readBarWidths(bars)).toEqual(['100%', '50%']);
});

test('the bars are drawn offline, without the animation script', async ({
  page,
  context,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/ERR_INTERNET_DISCONNECTED/);
  await startWithData(page, insertRankedTools);
  await page.getByRole('tab', { name: 'Costs' }).waitFor();
  await context.setOffline(true);
  const scriptFailure = page.waitForEvent(
    'requestfailed',
    (request) => request.resourceType() === 'script',
  );
  await openTab(page, 'Costs');
  await scriptFailure;

  await pressButtons(page, 'Last 3 months');
  await expect.poll(() => readBarWidths(page.getByTestId('bar'))).toEqual(['100%', '50%']);
});

test('a custom period includes both of its days', async ({ page }) => {
  await startWithData(page, insertRankedTools);
  await openTab(page, 'Costs');
  await pressButtons(page, 'Custom');
  await fillFields(page, { From: '2026-11-01', To: '2027-01-04' });
  await expect(getTotal(page)).toHaveText('$1,500.00');
});

test('a custom period that ends before it starts shows an error and no total', async ({ page }) => {
  await startWithData(page, insertRankedTools);
  await openTab(page, 'Costs');
  await pressButtons(page, 'Custom');
  await fillFields(page, { To: '2026-12-31' });
  await expect(page.getByRole('alert')).toHaveText("The end can't be before the start.");
  await expect(getTotal(page)).toHaveCount(0);
});

test("a deleted tool's costs stay, and its bar opens it read-only", async ({ page }) => {
  await startWithData(page, insertRankedTools);
  await openTab(page, 'Costs');
  await pressButtons(page, /Tool B/, 'Delete tool', 'Delete');
  await expect(getButton(page, /Tool B .* Deleted/)).toBeVisible();
  await expect(getTotal(page)).toHaveText('$800.00');

  await pressButtons(page, /Tool B/);
  await expect(getVisibleText(page, '$200.00')).toBeVisible();
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');
});
