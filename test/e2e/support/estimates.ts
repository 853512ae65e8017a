import { readFile } from 'node:fs/promises';

import { seedEstimate } from '@/test/support/estimateFixtures';
import { readPdf } from '@/test/support/readPdf';

import { fillFields, getButton, pressButtons, startAsGuest } from './actions';
import { pickFile } from './photos';
import { startWithData } from './seed';

/** From a fresh install to the editor of a new, unsaved estimate. */
export async function startNewEstimate(page, jobFields = {}) {
  await startAsGuest(page);
  await pressButtons(page, 'New job');
  await fillFields(page, { Title: 'Bathroom', 'Customer name': 'Ada Stone', ...jobFields });
  await pressButtons(page, 'Save and add estimate');
}

/** Opens the editor on a stored estimate. See `seedEstimate` for `options`. */
export async function openSeededEstimate(page, options) {
  const seeded = await startWithData(
    page,
    (transaction) => seedEstimate(transaction, options),
    ({ estimate }) => `/estimates/${estimate.id}`,
  );
  await page.getByTestId('total').waitFor();
  return seeded;
}

/** Sets the company logo in Settings, then returns to the current screen. */
export async function chooseLogo(page, pngBytes) {
  const returnUrl = page.url();
  await page.goto('/settings/company');
  await pickFile(page, ['Choose logo'], pngBytes, 'image/png');
  await getButton(page, 'Change logo').waitFor();
  await pressButtons(page, 'Save');
  await page.getByRole('tab', { name: 'Jobs' }).waitFor();
  await page.goto(returnUrl);
}

export async function typeLines(page, lines) {
  await pressButtons(page, 'Custom');
  for (const [index, { type, description, qty, unitPrice }] of lines.entries()) {
    await pressButtons(page, type === 'labor' ? 'Labor' : 'Material');
    await fillFields(page, { Description: description, Quantity: qty, 'Unit price': unitPrice });
    await pressButtons(page, index === lines.length - 1 ? 'Done' : 'Add another');
  }
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Presses the buttons `names` and reads the PDF that the last one downloads. */
export async function downloadPdf(page, ...names) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtons(page, ...names),
  ]);
  const pdf = await readPdf(await readFile(await download.path()));
  return { ...pdf, fileName: download.suggestedFilename() };
}

/** Waits until IndexedDB holds `text`, so that a reload does not race the write. */
export function waitUntilStored(page, text) {
  return page.evaluate(async (expectedText) => {
    const awaitRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('chalkbid-guest'));
    let records = [];
    while (!records.some((record) => record.json.includes(expectedText))) {
      records = await awaitRequest(database.transaction('records').objectStore('records').getAll());
    }
    database.close();
  }, text);
}
