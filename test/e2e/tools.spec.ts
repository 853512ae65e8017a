import { buildJob } from '@/test/support/factories';
import { insertNumberedTools, insertTool } from '@/test/support/toolFixtures';

import {
  fillFields,
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressButtons,
  startAsGuest,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { startWithData } from './support/seed';

const getHistory = (page) => page.getByTestId('tool-event');

async function openSaw(page) {
  await openTab(page, 'Tools');
  await pressButtons(page, /Tile saw/);
}

async function lendTool(page, borrowerName) {
  await pressButtons(page, 'Change status', 'Borrowed');
  await fillFields(page, { 'Borrower name': borrowerName });
  await pressButtons(page, 'Save');
}

/** Ends on the job's detail screen. */
async function startWithAssignedSaw(page) {
  await startWithData(page, async (transaction) => {
    await transaction.insertRow('jobs', buildJob({ title: 'Bathroom' }));
    await insertTool(transaction);
  });
  await pressButtons(page, /Bathroom/, 'Assign tool', /Tile saw/);
  await expect(getButton(page, /Tile saw Assigned/)).toBeVisible();
}

test('acceptance 7: a tool lent to Sam is listed as Borrowed, with the event in its history', async ({
  page,
}) => {
  await startWithData(page, insertTool);
  await openSaw(page);
  await lendTool(page, 'Sam');
  await pressButtons(page, 'Back', 'Available 0');
  await expect(getButton(page, /Tile saw/)).toHaveCount(0);

  await pressButtons(page, 'Borrowed 1', 'Tile saw Borrowed Sam');
  await expect(getHistory(page)).toHaveText(['Borrowed by Sam']);
});

test('acceptance 10: New tool at ten tools opens the upgrade screen and creates nothing', async ({
  page,
}) => {
  await startWithData(page, (transaction) => insertNumberedTools(transaction, 10));
  await openTab(page, 'Tools');
  await pressButtons(page, 'New tool');
  await expect(page).toHaveURL(/upgrade\?limit=tools/);
  await expect(page.getByText(/10 tools/).first()).toBeVisible();

  await pressButtons(page, 'Back');
  await expect(getButton(page, 'All 10')).toBeVisible();
});

test('a new tool keeps its details through a reload', async ({ page }) => {
  await startAsGuest(page);
  await openTab(page, 'Tools');
  await pressButtons(page, 'New tool');
  await fillFields(page, {
    Name: 'Tile saw',
    'Serial number': 'TS-42',
    'Purchase date': '2025-03-01',
    'Purchase price': '1 249,50',
  });
  await pressButtons(page, 'Save');
  await expect(getButton(page, 'Change status')).toBeVisible();

  await page.reload();
  for (const text of ['Tile saw', 'Available', 'TS-42', 'Mar 1, 2025', '$1,249.50']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('an invalid edit shows each error and keeps the typed text', async ({ page }) => {
  await startWithData(page, insertTool);
  await openSaw(page);
  await pressButtons(page, 'Edit tool');
  await fillFields(page, { Name: ' ', 'Purchase price': '10000000' });
  await pressButtons(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name for the tool.',
    /9.?999.?999\.99/,
  ]);
  await expect(getField(page, 'Purchase price')).toHaveValue('10000000');
});

test('history lists the newest event first, and a return names the borrower', async ({ page }) => {
  await startWithData(page, insertTool);
  await openSaw(page);
  await lendTool(page, 'Sam');
  await pressButtons(page, 'Change status', 'Available');
  await lendTool(page, 'Alex');
  await expect(getHistory(page)).toHaveText([
    'Borrowed by Alex',
    'Returned by Sam',
    'Borrowed by Sam',
  ]);
});

test('a borrowed tool cannot be deleted', async ({ page }) => {
  await startWithData(page, (transaction) =>
    insertTool(transaction, { status: 'borrowed', borrowerName: 'Sam' }),
  );
  await openSaw(page);
  await pressButtons(page, 'Delete tool');
  await expect(page.getByRole('dialog')).toContainText('It is borrowed by Sam.');
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['OK']);
});

test('Assign tool offers available tools only', async ({ page }) => {
  await startWithData(page, async (transaction) => {
    await transaction.insertRow('jobs', buildJob({ title: 'Bathroom' }));
    const kitchen = await transaction.insertRow('jobs', buildJob({ title: 'Kitchen' }));
    await insertTool(transaction);
    await insertTool(transaction, { name: 'Drill', status: 'assigned', jobId: kitchen.id });
    await insertTool(transaction, { name: 'Laser', status: 'borrowed', borrowerName: 'Sam' });
    await insertTool(transaction, { name: 'Mixer', status: 'in_service' });
  });
  await pressButtons(page, /Bathroom/, 'Assign tool');
  await expect(getButton(page, /Tile saw|Drill|Laser|Mixer/)).toHaveText([/Tile saw/]);
});

test('archiving a job returns its tools when the user agrees', async ({ page }) => {
  await startWithAssignedSaw(page);
  await pressButtons(page, 'Set stage', 'Paid and archived');
  await expect(getVisibleText(page, 'Return 1 tool to Available?')).toBeVisible();
  await pressButtons(page, 'Return', 'Back');

  await openSaw(page);
  await expect(getHistory(page)).toHaveText(['Returned from Bathroom', 'Assigned to Bathroom']);
});

test('archiving a job leaves its tools assigned when the user declines', async ({ page }) => {
  await startWithAssignedSaw(page);
  await pressButtons(page, 'Set stage', 'Paid and archived', 'Keep assigned', 'Back');
  await openTab(page, 'Tools');
  await expect(getButton(page, 'Tile saw Assigned Bathroom')).toBeVisible();
});

test('deleting a job releases its tools, and their history still names it', async ({ page }) => {
  await startWithAssignedSaw(page);
  await pressButtons(page, 'Job menu', 'Delete job', 'Delete');

  await openTab(page, 'Tools');
  await pressButtons(page, 'Tile saw Available');
  await expect(getHistory(page)).toHaveText(['Returned from Bathroom', 'Assigned to Bathroom']);
});
