import { screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildJob } from '@/test/support/factories';
import {
  chooseMenuItem,
  fillFields,
  openTab,
  pickDay,
  pressButtons,
  restartApp,
  startAsGuest,
} from '@/test/support/phoneApp';
import { insertNumberedTools, insertTool } from '@/test/support/toolFixtures';

function getHistory() {
  return screen.queryAllByTestId('tool-event').map((entry) => entry.props.children);
}

async function openSaw() {
  await openTab('Tools');
  await pressButtons(/Tile saw/);
}

async function startOnSaw(toolOverrides, recordOverrides) {
  await startAsGuest(async (transaction) => {
    await transaction.insertRow('jobs', buildJob({ title: 'Bathroom' }));
    await insertTool(transaction, toolOverrides, recordOverrides);
  });
  await openSaw();
}

test('a new tool opens with its details', async () => {
  await startAsGuest();
  await openTab('Tools');
  await pressButtons('New tool');
  await fillFields({ Name: 'Tile saw', 'Purchase price': '249,5' });
  await pickDay('Purchase date', '2025-03-01');
  await pressButtons('Save');
  expect(await screen.findByText('$249.50')).toBeOnTheScreen();
  expect(screen.getByText('Mar 1, 2025')).toBeOnTheScreen();
});

test('Borrowed asks for a name until it gets one', async () => {
  await startOnSaw();
  await chooseMenuItem('Change status', 'Borrowed');
  await pressButtons('Save');
  expect(screen.getByText("Enter the borrower's name.")).toBeOnTheScreen();

  await fillFields({ 'Borrower name': 'Sam' });
  await pressButtons('Save');
  expect(getHistory()).toEqual(['Borrowed by Sam']);
});

test('Assigned asks for a job', async () => {
  await startOnSaw();
  await chooseMenuItem('Change status', 'Assigned');
  await pressButtons(/Bathroom/);
  expect(getHistory()).toEqual(['Assigned to Bathroom']);
});

test('In service opens a record that Save keeps open and Done closes', async () => {
  await startOnSaw();
  await chooseMenuItem('Change status', 'In service');
  await pressButtons('Save');
  expect(getHistory()).toEqual(['Sent for service']);

  await pressButtons('Open service record');
  await fillFields({ Cost: '150' });
  await pressButtons('Done');
  expect(getHistory()).toEqual(['Back from service', 'Sent for service']);
  expect(screen.getByText('$150.00')).toBeOnTheScreen();
});

test('an old repair is logged as closed, and the tool stays borrowed', async () => {
  await startOnSaw({ status: 'borrowed', borrowerName: 'Sam' });
  await pressButtons('Add service record');
  await pickDay('Date', '2025-03-01');
  await pressButtons('Save');
  expect(screen.getByRole('button', { name: /Mar 1, 2025/ })).not.toHaveTextContent(/Open/);
  expect(screen.getByText('Borrowed')).toBeOnTheScreen();
});

test('a half-typed record survives a restart', async () => {
  await startOnSaw();
  await pressButtons('Add service record');
  await fillFields({ Description: 'New pump' });
  await restartApp();
  await openSaw();
  await pressButtons('Add service record');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('New pump');
});

test('deleting an edited record asks once and returns to the tool', async () => {
  await startOnSaw({}, [{ description: 'New pump' }]);
  await pressButtons(/New pump/);
  await fillFields({ Cost: '1' });
  await pressButtons('Delete service record', 'Delete');
  expect(screen.getByRole('button', { name: 'Change status' })).toBeOnTheScreen();
  expect(screen.queryByText('New pump')).toBeNull();
});

test('a long list of records starts with five and shows more on request', async () => {
  await startOnSaw({}, Array(7).fill({ description: 'New pump' }));
  expect(screen.getAllByText('New pump')).toHaveLength(5);
  await pressButtons('Show earlier records');
  expect(screen.getAllByText('New pump')).toHaveLength(7);
});

test('Assign tool finds a tool among many by its serial number', async () => {
  await startAsGuest(async (transaction) => {
    await transaction.insertRow('jobs', buildJob({ title: 'Bathroom' }));
    await insertNumberedTools(transaction, 40);
    await insertTool(transaction, { serial: 'TS-42' });
  });
  await pressButtons(/Bathroom/, 'Assign tool');
  await fillFields({ 'Search tools': 'ts-42' });
  await pressButtons(/Tile saw/);
  expect(screen.getByRole('button', { name: /Tile saw/ })).toHaveTextContent(/Assigned/);
});

test('Costs resizes its bars when the custom period changes', async () => {
  await startAsGuest(async (transaction) => {
    await insertTool(transaction, { name: 'Drill' }, [{ date: '2025-01-31', cost: 2500 }]);
    await insertTool(transaction, { name: 'Mixer' }, [
      { date: '2025-01-01', cost: 4000 },
      { date: '2025-02-01', cost: 6000 },
    ]);
  });
  const getBarWidths = () =>
    screen.getAllByTestId('animated-bar').map((bar) => getAnimatedStyle(bar).width);
  await openTab('Costs');
  await pressButtons('Custom');
  await pickDay('From', '2025-01-01');
  await waitFor(() => expect(getBarWidths()).toEqual(['100%', '25%']));

  await pickDay('To', '2025-01-31');
  await waitFor(() => expect(getBarWidths()).toEqual(['100%', '62.5%']));
});
