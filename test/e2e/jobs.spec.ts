import { buildJob } from '@/test/support/factories';

import { fillFields, getButton, getField, pressButtons, startAsGuest } from './support/actions';
import { expect, test } from './support/fixtures';
import { startWithData } from './support/seed';

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

function startWithJobs(page, ...jobs) {
  return startWithData(page, (transaction) =>
    transaction.insertRows(
      'jobs',
      jobs.map((job) => buildJob(job)),
    ),
  );
}

async function expectStage(page, label) {
  await expect(page.getByRole('progressbar', { name: 'Stage' })).toHaveAttribute(
    'aria-valuetext',
    label,
  );
}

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
  await page.reload();
  await expect(getField(page, 'Title')).toHaveValue('Bathro');
  await expect(getField(page, 'E-mail')).toHaveValue('ada@');
});

test('a double tap on "Move to next stage" moves two stages', async ({ page }) => {
  await startWithJobs(page, { title: 'Bathroom' });
  await pressButtons(page, /^Bathroom/);
  await getHeading(page, 'Bathroom').waitFor();
  await getButton(page, 'Move to next stage').dblclick();
  await expectStage(page, 'In progress');
});
