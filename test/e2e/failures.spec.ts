import {
  fillFields,
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressButtons,
} from './support/actions';
import { openSeededEstimate } from './support/estimates';
import { expect, test } from './support/fixtures';

const RENDER_ERROR = 'Injected render error';
const FAILURE_TITLE = "This screen couldn't be shown";

/** Makes formatting an amount throw while `window.isFormattingBroken` is set. */
function installFormattingFault(message) {
  const descriptor = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
  Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
    get() {
      if (window.isFormattingBroken) throw new Error(message);
      return descriptor.get.call(this);
    },
  });
}

function setFormattingBroken(page, isBroken) {
  return page.evaluate((value) => (window.isFormattingBroken = value), isBroken);
}

/** Calls `method` of the guest's object store and returns its result. */
function callObjectStore(page, method, ...args) {
  return page.evaluate(
    (call) =>
      new Promise((resolve) => {
        indexedDB.open('chalkbid-guest').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('records', 'readwrite');
          const request = transaction.objectStore('records')[call.method](...call.args);
          transaction.oncomplete = () => resolve(request.result);
        };
      }),
    { method, args },
  );
}

test.describe('a screen that throws', () => {
  test.beforeEach(async ({ page, expectedConsoleErrors }) => {
    expectedConsoleErrors.push(new RegExp(RENDER_ERROR));
    await page.addInitScript(installFormattingFault, RENDER_ERROR);
    await openSeededEstimate(page);
  });

  test('says so, and Try again restores the half-typed line', async ({ page }) => {
    await pressButtons(page, 'Custom');
    await fillFields(page, { Description: 'Grout' });
    await setFormattingBroken(page, true);
    await fillFields(page, { 'Unit price': '12.5' });
    await expect(getVisibleText(page, FAILURE_TITLE)).toBeVisible();
    await expect(page.getByText(RENDER_ERROR)).toHaveCount(0);

    await setFormattingBroken(page, false);
    await pressButtons(page, 'Try again');
    await expect(getField(page, 'Description')).toHaveValue('Grout');
    await expect(getField(page, 'Unit price')).toHaveValue('12.5');
    await pressButtons(page, 'Done');
    await expect(page.getByTestId('total')).toHaveText('$372.50');
  });

  test('leaves the other tabs usable', async ({ page }) => {
    await pressButtons(page, 'Back');
    await openTab(page, 'Tools');
    await setFormattingBroken(page, true);
    await openTab(page, 'Estimates');
    await expect(getVisibleText(page, FAILURE_TITLE)).toBeVisible();
    await openTab(page, 'Tools');
    await expect(getButton(page, 'New tool')).toBeVisible();
  });
});

test('a store in a newer format asks for an update and is left unchanged', async ({ page }) => {
  const versionKey = 'localValues/formatVersion';
  await openSeededEstimate(page);
  const versionRecord = await callObjectStore(page, 'get', versionKey);
  await callObjectStore(page, 'put', { ...versionRecord, json: '999' }, versionKey);
  const recordsBefore = await callObjectStore(page, 'getAll');

  await page.reload();
  await expect(page.getByText('saved by a newer Chalkbid. Update the app')).toBeVisible();
  expect(await callObjectStore(page, 'getAll')).toEqual(recordsBefore);

  await callObjectStore(page, 'put', versionRecord, versionKey);
  await pressButtons(page, 'Try again');
  await expect(page.getByTestId('total')).toHaveText('$360.00');
});
