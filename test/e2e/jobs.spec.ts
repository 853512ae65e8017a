import { buildEstimate, buildJob, buildLine } from '@/test/support/factories';

import {
  fillFields,
  getButton,
  getField,
  getVisibleText,
  pressButtons,
  startAsGuest,
} from './support/actions';
import { waitUntilStored } from './support/estimates';
import { expect, test } from './support/fixtures';
import { expectStage, startWithJobs } from './support/jobs';
import { startWithData } from './support/seed';

const FIVE_ACTIVE_JOBS = [1, 2, 3, 4, 5].map((number) => ({ title: `Job ${number}` }));

test('acceptance 2: moving a job on twice puts it in progress and regroups the list', async ({
  page,
}) => {
  await startAsGuest(page);
  await pressButtons(page, 'New job');
  await fillFields(page, { Title: 'Bathroom', 'Customer name': 'Ada Stone' });
  await pressButtons(page, 'Save');
  await expectStage(page, 'Quotation');

  await pressButtons(page, 'Move to next stage', 'Move to next stage');
  await expectStage(page, 'In progress');

  await pressButtons(page, 'Back');
  await expect(page.getByRole('heading')).toHaveText(['Jobs', 'In progress (1)']);
});

test('a half-typed job survives a reload', async ({ page }) => {
  await startAsGuest(page);
  await pressButtons(page, 'New job');
  await fillFields(page, { Title: 'Bathro', 'E-mail': 'ada@' });
  await waitUntilStored(page, 'ada@');
  await page.reload();
  await expect(getField(page, 'Title')).toHaveValue('Bathro');
  await expect(getField(page, 'E-mail')).toHaveValue('ada@');
});

test('a double tap on "Move to next stage" moves two stages', async ({ page }) => {
  await startWithJobs(page, { title: 'Bathroom' });
  await pressButtons(page, /^Bathroom/);
  await getButton(page, 'Move to next stage').dblclick();
  await expectStage(page, 'In progress');
});

test('a double tap does not mark a job in progress as paid', async ({ page }) => {
  await startWithJobs(page, { title: 'Bathroom', stage: 'in_progress' });
  await pressButtons(page, /^Bathroom/, 'Move to next stage');
  await expectStage(page, 'Completed');
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await pressButtons(page, 'Back');
  await expect(getButton(page, 'Completed 1')).toBeVisible();
});

test('a restored job form can be started again', async ({ page }) => {
  await startAsGuest(page);
  await pressButtons(page, 'New job');
  await fillFields(page, { Notes: 'Dog in the yard' });
  await waitUntilStored(page, 'Dog in the yard');
  await page.reload();
  await pressButtons(page, 'Start again');
  await expect(getField(page, 'Notes')).toHaveValue('');
});

test('a postcode is found without its space', async ({ page }) => {
  await startWithJobs(
    page,
    { title: 'Bathroom', siteAddress: 'Leeds LS1 4AB' },
    { title: 'Patio' },
  );
  await fillFields(page, { 'Search jobs': 'ls14ab' });
  await expect(getButton(page, /^(Bathroom|Patio)/)).toHaveText([/^Bathroom/]);
});

test('a double tap on a card does not press the button that opens under it', async ({ page }) => {
  await startWithJobs(page, { title: 'Bathroom', siteAddress: '4 Oak Lane' });
  await pressButtons(page, /^Bathroom/);
  const buttonBox = await getButton(page, 'Move to next stage').boundingBox();
  await pressButtons(page, 'Back');
  await getButton(page, /^Bathroom/).click();

  await page.mouse.move(buttonBox.x + 20, buttonBox.y + 20);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await pressButtons(page, 'Move to next stage', 'Back');
  await expect(page.getByRole('heading')).toHaveText(['Jobs', 'Planned (1)']);
});

test('the form starts in Title, and Next moves through the customer fields', async ({ page }) => {
  await startAsGuest(page);
  await pressButtons(page, 'New job');
  for (const label of ['Title', 'Customer name', 'Phone', 'E-mail']) {
    await expect(getField(page, label)).toBeFocused();
    await page.keyboard.press('Enter');
  }
  await expect(getField(page, 'Site address')).toBeFocused();
});

const BACK_ACTIONS = {
  'the Back button': (page) => pressButtons(page, 'Back'),
  "the browser's Back": (page) => page.goBack(),
};

for (const [actionName, goBack] of Object.entries(BACK_ACTIONS)) {
  test(`after "Save and add estimate", ${actionName} leads to the job and then the list`, async ({
    page,
  }) => {
    await startAsGuest(page);
    await pressButtons(page, 'New job');
    await fillFields(page, { Title: 'Bathroom', 'Customer name': 'Ada Stone' });
    await pressButtons(page, 'Save and add estimate');
    await expect(getButton(page, 'Preview PDF')).toBeVisible();
    await goBack(page);
    await expectStage(page, 'Quotation');
    await goBack(page);
    await expect(getButton(page, 'Active 1')).toBeVisible();
  });
}

test('a double tap on Save makes one job', async ({ page }) => {
  await startAsGuest(page);
  await pressButtons(page, 'New job');
  await fillFields(page, { Title: 'Bathroom', 'Customer name': 'Ada Stone' });
  await getButton(page, 'Save').dblclick();
  await expectStage(page, 'Quotation');
  await pressButtons(page, 'Back');
  await expect(getButton(page, 'Active 1')).toBeVisible();
});

test('archived jobs are listed under their filter only, paid apart from not won', async ({
  page,
}) => {
  await startWithJobs(
    page,
    { stage: 'planned' },
    { stage: 'paid_archived' },
    { stage: 'paid_archived', notWon: true },
  );
  await expect(page.getByRole('heading')).toHaveText(['Jobs', 'Planned (1)']);
  await pressButtons(page, 'Archived 2');
  await expect(page.getByRole('heading')).toHaveText([
    'Jobs',
    'Paid and archived (1)',
    'Not won (1)',
  ]);
});

test('a card shows the customer, value, place and dates', async ({ page }) => {
  await startWithData(page, async (transaction) => {
    const fields = {
      siteAddress: '4 Oak Lane\nYork',
      startDate: '2099-03-02',
      endDate: '2099-03-06',
    };
    const job = await transaction.insertRow('jobs', buildJob(fields));
    const estimate = await transaction.insertRow('estimates', buildEstimate(job.id));
    await transaction.insertRow('estimateLines', buildLine(estimate.id));
  });
  await expect(getButton(page, /^Bathroom/)).toHaveAccessibleName(
    'Bathroom renovation Quotation Ada Stone $360.00 4 Oak Lane, York Mar 2, 2099 – Mar 6, 2099',
  );
});

test('a card marks a job that is past its planned end', async ({ page }) => {
  await startWithJobs(page, { stage: 'in_progress', endDate: '2020-03-06' });
  await expect(getButton(page, /^Bathroom/)).toContainText('Overdue · due Mar 6, 2020');
});

test('"New job" at the free limit opens the upgrade screen', async ({ page }) => {
  await startWithJobs(page, ...FIVE_ACTIVE_JOBS);
  await pressButtons(page, 'New job');
  await expect(page).toHaveURL(/limit=jobs/);
});

test('un-archiving at the free limit opens the upgrade screen and saves nothing', async ({
  page,
}) => {
  await startWithJobs(page, ...FIVE_ACTIVE_JOBS, { title: 'Patio', stage: 'paid_archived' });
  await pressButtons(page, 'Archived 1', /^Patio/, 'Set stage', 'Completed');
  await expect(page).toHaveURL(/limit=jobs/);
  await pressButtons(page, 'Back');
  await expectStage(page, 'Paid and archived');
});

for (const timezoneId of ['America/Los_Angeles', 'Europe/Warsaw', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a start date is unchanged after saving again', async ({ page }) => {
      await startAsGuest(page);
      await pressButtons(page, 'New job');
      await fillFields(page, {
        Title: 'Bathroom',
        'Customer name': 'Ada',
        'Start date': '2027-03-01',
      });
      await pressButtons(page, 'Save', 'Edit job');
      await expect(getField(page, 'Start date')).toHaveValue('2027-03-01');
      await fillFields(page, { Title: 'Bathroom floor' });
      await pressButtons(page, 'Save');
      await expect(page.getByRole('heading', { name: 'Bathroom floor' })).toBeVisible();
      await expect(getVisibleText(page, 'Mar 1, 2027')).toBeVisible();
    });
  });
}

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test("the browser's Back from a new job's estimate shows the job", async ({ page }) => {
    await startAsGuest(page);
    await pressButtons(page, 'New job');
    await fillFields(page, { Title: 'Boiler', 'Customer name': 'Sam Reed' });
    await pressButtons(page, 'Save and add estimate');
    await expect(page).toHaveURL(/estimates/);
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Boiler' })).toBeVisible();
  });

  test('a saved job opens beside the list', async ({ page }) => {
    await startWithJobs(page, { title: 'Patio' });
    await pressButtons(page, /^Patio/, 'New job');
    await fillFields(page, { Title: 'Boiler', 'Customer name': 'Sam Reed' });
    await pressButtons(page, 'Save');
    await expect(page.getByRole('heading', { name: 'Boiler' })).toBeInViewport();
    await expect(getButton(page, /^Patio/)).toBeInViewport();
  });
});
