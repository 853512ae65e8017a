import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { seedEstimate } from '@/test/support/estimateFixtures';
import { printToFileAsync } from '@/test/support/fakes/expo-print';
import { sharedFiles } from '@/test/support/fakes/expo-sharing';
import { setWriteError } from '@/test/support/fakes/expo-sqlite';
import {
  chooseMenuItem,
  fillFields,
  openTab,
  pressButtons,
  restartApp,
  runAndFlush,
  selectOption,
  startAsGuest,
} from '@/test/support/phoneApp';
import { readDocumentHtml } from '@/test/support/readDocumentHtml';

async function openFirstEstimate() {
  await openTab('Estimates');
  await pressButtons(/EST-0001/);
}

async function openSeededEstimate(options) {
  await startAsGuest((transaction) => seedEstimate(transaction, options));
  await openFirstEstimate();
}

test('a guest creates a job, prices it and shares the PDF', async () => {
  await startAsGuest();
  await pressButtons('New job');
  await fillFields({ Title: 'Bathroom', 'Customer name': 'Ada Stone' });
  await pressButtons('Save and add estimate', 'Custom');
  await fillFields({ Description: 'Oak & Ash', Quantity: '8', 'Unit price': '45' });
  await pressButtons('Add another', 'Material');
  await fillFields({ Description: '3/4" pipe <2 m', Quantity: '3', 'Unit price': '12,50' });
  await pressButtons('Done');
  await fillFields({ 'Discount %': '10', 'Tax %': '20' });
  expect(screen.getByTestId('total')).toHaveTextContent('$429.30');

  await pressButtons('Send');
  await fillFields({ 'Company name': 'Stone Tiling' });
  await selectOption('Currency', 'EUR');
  await pressButtons('Continue');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(sharedFiles[0].text).toMatch(/Ada Stone.*Oak & Ash.*3\/4" pipe <2 m.*Total €429\.30/);
});

test('a preview shows the pages without scripts, and sends nothing', async () => {
  await openSeededEstimate();
  await pressButtons('Preview PDF');
  const { source, javaScriptEnabled } = (await screen.findByLabelText('PDF preview')).props;
  expect(readDocumentHtml(source.html).text).toContain('Total $360.00');
  expect(javaScriptEnabled).toBe(false);

  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  await pressButtons('Back');
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('a failed print shows an error and leaves the draft', async () => {
  await openSeededEstimate();
  printToFileAsync.mockRejectedValueOnce(new Error('ERR_PRINT'));
  await pressButtons('Send');
  expect(await screen.findByText(/The PDF couldn't be made/)).toBeOnTheScreen();
  await pressButtons('OK');
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('a failed write on "Add another" keeps the typed line', async () => {
  await openSeededEstimate();
  await pressButtons('Custom');
  await fillFields({ Description: 'Grout', 'Unit price': '12.50' });
  setWriteError(new Error('database or disk is full'));
  await pressButtons('Add another');
  setWriteError(null);
  await pressButtons('OK');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Grout');
});

test('a half-typed line survives a restart', async () => {
  await openSeededEstimate();
  await pressButtons('Custom');
  await fillFields({ Description: 'Strip old ti' });
  await restartApp();
  await openFirstEstimate();
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Strip old ti');
});

test('a measurement in feet and inches sets the quantity', async () => {
  await openSeededEstimate();
  await pressButtons('Custom', 'Measure', 'Length');
  await fillFields({ Length: '12’ 7”' });
  await pressButtons('Use quantity');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12.583');
});

test('a price item made from the editor can be picked', async () => {
  await openSeededEstimate();
  await pressButtons('From price list', 'Open price list', 'New price item');
  await fillFields({ Name: 'Adhesive', 'Default price': '20' });
  await pressButtons('Save', 'Back');
  await runAndFlush(() => fireEvent.press(screen.getByRole('checkbox')));
  await pressButtons('Add 1 line');
  expect(screen.getByTestId('total')).toHaveTextContent('$380.00');
});

test('dragging a line reorders it', async () => {
  await openSeededEstimate({ lines: [{ description: 'Strip' }, { description: 'Tile' }] });
  await chooseMenuItem('Actions for Strip', 'Reorder lines');
  await screen.findAllByTestId('drag-handle');
  const positions = [0, 0, 60, 60].map((translationY) => ({ translationY }));
  await runAndFlush(() => fireGestureHandler(getByGestureTestId('drag-0'), positions));
  expect(screen.getAllByTestId('reorder-title')[0]).toHaveTextContent('Tile');
});

test('document settings change the language of the shared PDF', async () => {
  await startAsGuest((transaction) => seedEstimate(transaction));
  await openTab('Settings');
  await pressButtons('Documents');
  await selectOption('Language', 'de');
  await pressButtons('Save');
  await openFirstEstimate();
  await pressButtons('Send');
  await screen.findByText('Sent');
  expect(sharedFiles[0].text).toContain('360,00');
});
