import { readFile } from 'node:fs/promises';

import { buildDocument } from '@/test/support/documents';
import { loadPdfEngine } from '@/test/support/pdfEngine';
import { readPdf } from '@/test/support/readPdf';

import { expect, test } from './support/fixtures';

/** Desktop Chromium on Linux has no share sheet. This one rejects with `errorName`, if given. */
function installShareSheet(page, errorName) {
  return page.evaluate((name) => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      if (name) throw new DOMException('Share failed', name);
      window.sharedFile = { name: file.name, type: file.type };
    };
  }, errorName);
}

function shareEstimate(page) {
  return page.evaluate(
    async (document) => pdfEngine.sharePdfFile(await pdfEngine.createPdfFile(document, null)),
    buildDocument(),
  );
}

test.beforeEach(({ page }) => loadPdfEngine(page));

test('the share sheet gets the named PDF', async ({ page }) => {
  await installShareSheet(page);
  expect(await shareEstimate(page)).toBe('shared');
  expect(await page.evaluate(() => window.sharedFile)).toEqual({
    name: 'EST-0007 Ada Stone.pdf',
    type: 'application/pdf',
  });
});

test('closing the share sheet is a cancellation', async ({ page }) => {
  await installShareSheet(page, 'AbortError');
  expect(await shareEstimate(page)).toBe('cancelled');
});

test('a failed share is an error', async ({ page }) => {
  await installShareSheet(page, 'DataError');
  await expect(shareEstimate(page)).rejects.toThrow('Share failed');
});

test('without a share sheet the file is downloaded', async ({ page }) => {
  await page.evaluate(() => delete Navigator.prototype.canShare);
  const [download, result] = await Promise.all([
    page.waitForEvent('download'),
    shareEstimate(page),
  ]);
  expect(result).toBe('shared');
  expect((await readPdf(await readFile(await download.path()))).text).toContain('Total $360.00');
});

test("after the tap's activation has expired the file is downloaded", async ({ page }) => {
  await installShareSheet(page, 'NotAllowedError');
  const [download, result] = await Promise.all([
    page.waitForEvent('download'),
    shareEstimate(page),
  ]);
  expect(result).toBe('shared');
  expect(download.suggestedFilename()).toBe('EST-0007 Ada Stone.pdf');
});
