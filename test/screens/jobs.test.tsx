import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Dimensions, Linking, Platform } from 'react-native';

import { selectRows } from '@/store/selectors';
import { buildEstimate, buildJob, buildLine } from '@/test/support/factories';
import {
  chooseMenuItem,
  fillFields,
  getOpenStore,
  pickDay,
  pressButtons,
  restartApp,
  startAsGuest,
} from '@/test/support/phoneApp';
import { setTimeZoneForSuite } from '@/test/support/timeZone';
import { insertTool } from '@/test/support/toolFixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function setWindowSize(width, height) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

function listRows(table) {
  return selectRows(getOpenStore().state.getState(), table);
}

/** Opens the detail of a job with `fields`, after `seed(transaction, job)` has added its children. */
async function startOnJob(fields = {}, seed = async () => {}) {
  await startAsGuest(async (transaction) =>
    seed(transaction, await transaction.insertRow('jobs', buildJob(fields))),
  );
  await pressButtons(/^Bathroom renovation/);
}

async function insertAssignedTools(transaction, job) {
  await insertTool(transaction, { name: 'Drill', status: 'assigned', jobId: job.id });
  await insertTool(transaction, { name: 'Mixer', status: 'assigned', jobId: job.id });
}

function expectStage(text) {
  expect(screen.getByRole('progressbar', { name: 'Stage' })).toHaveAccessibilityValue({ text });
}

beforeEach(() => setWindowSize(390, 844));

describe('the form', () => {
  beforeEach(async () => {
    await startAsGuest();
    await pressButtons('New job');
  });

  test('Save shows the new job as a quotation', async () => {
    await fillFields({ Title: 'Boiler', 'Customer name': 'Ada Stone' });
    await pressButtons('Save');
    expect(screen.getByRole('heading', { name: 'Boiler' })).toBeOnTheScreen();
    expectStage('Quotation');
  });

  test('each invalid field gets its reason, and nothing is saved', async () => {
    await fillFields({ 'E-mail': 'ada@' });
    await pickDay('Start date', '2027-03-02');
    await pickDay('Planned end date', '2027-03-01');
    await pressButtons('Save');
    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Enter a title for the job.',
      "Enter the customer's name.",
      'Enter an e-mail address like name@example.com.',
      "The planned end date can't be before the start date.",
    ]);
    expect(listRows('jobs')).toEqual([]);
  });

  test('a half-typed job survives a restart', async () => {
    await fillFields({ Title: 'Boil' });
    await restartApp();
    await pressButtons('New job');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boil');
  });
});

describe.each(['America/Los_Angeles', 'Europe/Warsaw', 'Pacific/Auckland'])('in %s', (timeZone) => {
  setTimeZoneForSuite(timeZone);

  test('a start date is unchanged after saving again', async () => {
    await startOnJob();
    await pressButtons('Edit job');
    await pickDay('Start date', '2027-03-01');
    await pressButtons('Save', 'Edit job');
    await pickDay('Start date');
    await pressButtons('Save');
    expect(listRows('jobs')).toMatchObject([{ startDate: '2027-03-01' }]);
    expect(screen.getByText('Mar 1, 2027')).toBeOnTheScreen();
  });
});

describe('stages', () => {
  test('the list regroups after two moves', async () => {
    await startOnJob();
    await pressButtons('Move to next stage', 'Move to next stage', 'Back');
    expect(screen.getByRole('heading', { name: 'In progress (1)' })).toBeOnTheScreen();
  });

  test('the menu sets an earlier stage', async () => {
    await startOnJob({ stage: 'completed' });
    await chooseMenuItem('Set stage', 'Planned');
    expectStage('Planned');
  });

  test('a job closed as not won is not called paid', async () => {
    await startOnJob();
    await chooseMenuItem('Job menu', 'Close as not won');
    expectStage('Not won');
    expect(screen.queryByText(/paid/i)).toBeNull();
  });

  test.each([
    ['Return', 'available'],
    ['Keep assigned', 'assigned'],
  ])('"%s" on archiving leaves the tools %s', async (answer, status) => {
    await startOnJob({ stage: 'completed' }, insertAssignedTools);
    await pressButtons('Move to next stage');
    expect(screen.getByText('Return 2 tools to Available?')).toBeOnTheScreen();
    await pressButtons(answer);
    expect(listRows('tools')).toMatchObject([{ status }, { status }]);
  });

  test('Undo brings an archived job back', async () => {
    await startOnJob({ stage: 'completed' });
    await pressButtons('Move to next stage', 'Undo');
    expectStage('Completed');
  });
});

describe('contacting the customer', () => {
  const CUSTOMER = {
    customerPhone: '+48 600 123 456',
    customerEmail: 'ada@example.com',
    siteAddress: 'Oak & Ash #4\nLeeds',
  };
  const MAPS_URL = Platform.select({ ios: 'maps://', android: 'geo:0,0' });

  test.each([
    ['Call', 'tel:+48600123456'],
    ['Text', 'sms:+48600123456'],
    ['E-mail', 'mailto:ada@example.com'],
    ['Map', `${MAPS_URL}?q=Oak%20%26%20Ash%20%234%2C%20Leeds`],
  ])('%s opens %s', async (buttonName, url) => {
    await startOnJob(CUSTOMER);
    await pressButtons(buttonName);
    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  });

  test('a missing app is explained', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
    await startOnJob(CUSTOMER);
    await pressButtons('Map');
    expect(screen.getByText(/No maps app could be opened/)).toBeOnTheScreen();
  });

  test('a detail is copied as typed', async () => {
    await startOnJob(CUSTOMER);
    await pressButtons('Copy site address');
    expect(setStringAsync).toHaveBeenLastCalledWith(CUSTOMER.siteAddress);
  });
});

test('deleting says what goes with the job, and returns to the list', async () => {
  await startOnJob({}, async (transaction, job) => {
    const estimate = await transaction.insertRow('estimates', buildEstimate(job.id));
    await transaction.insertRow('estimateLines', buildLine(estimate.id));
    await insertAssignedTools(transaction, job);
  });
  await chooseMenuItem('Job menu', 'Delete job');
  expect(
    screen.getByText(/its 1 estimate and customer details\. 2 tools will return/),
  ).toBeOnTheScreen();
  await pressButtons('Delete');
  expect(screen.getByText('No jobs yet')).toBeOnTheScreen();
});

test.each([
  ['phone', 390, 844],
  ['tablet', 820, 1180],
])(
  'on a %s, Back from the estimate of a new job shows that job',
  async (_device, width, height) => {
    setWindowSize(width, height);
    await startAsGuest();
    await pressButtons('New job');
    await fillFields({ Title: 'Boiler', 'Customer name': 'Ada Stone' });
    await pressButtons('Save and add estimate');
    expect(await screen.findByRole('button', { name: 'Preview PDF' })).toBeOnTheScreen();
    await pressButtons('Back');
    expect(screen.getByRole('heading', { name: 'Boiler' })).toBeOnTheScreen();
  },
);

test('a tablet shows the list beside the job', async () => {
  setWindowSize(820, 1180);
  await startOnJob();
  await pressButtons('Move to next stage');
  expectStage('Planned');
  expect(screen.getByRole('heading', { name: 'Planned (1)' })).toBeOnTheScreen();
});
