import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, sharedFiles } from 'expo-sharing';
import { Dimensions } from 'react-native';

import { sharePdfFile } from '@/device/share';
import { createPdfFile, renderPreviewHtml } from '@/services/pdf';
import { FONTS } from '@/test/support/documentFonts';
import { buildDocument, buildDocumentLine, buildDocumentLines } from '@/test/support/documents';
import { readDocumentHtml } from '@/test/support/readDocumentHtml';

const LOGO = { dataUri: 'data:image/png;base64,AAAA', width: 600, height: 200 };

test('the shared file has its name, text and logo', async () => {
  const lines = [buildDocumentLine({ description: '3/4" pipe <2 m' })];
  await sharePdfFile(await createPdfFile(buildDocument({ lines }), LOGO));

  expect(sharedFiles).toMatchObject([
    { name: 'EST-0007 Ada Stone.pdf', imageUris: [LOGO.dataUri] },
  ]);
  expect(sharedFiles[0].text).toMatch(/Oak & Ash.*3\/4" pipe <2 m.*Total \$360\.00/);
});

test('the share sheet gets the file type and an anchor inside the window', async () => {
  const file = await createPdfFile(buildDocument(), null);
  await expect(sharePdfFile(file)).resolves.toBe('shared');

  const [, options] = shareAsync.mock.calls[0];
  const { width, height } = Dimensions.get('window');
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(options.anchor.x).toBe(width / 2);
  expect(options.anchor.y).toBeLessThan(height);
});

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
])('%s prints at its size and ignores the system font scale', async (paperSize, width, height) => {
  await createPdfFile(buildDocument({ settings: { paperSize } }), null);
  const { html, ...options } = printToFileAsync.mock.calls[0][0];
  expect(options).toEqual({ width, height, textZoom: 100 });
});

test('the printed HTML carries both fonts', async () => {
  await createPdfFile(buildDocument(), null);
  const { html } = printToFileAsync.mock.calls[0][0];
  expect(html.includes(FONTS.regular.dataUri)).toBe(true);
  expect(html.includes(FONTS.semibold.dataUri)).toBe(true);
});

test('the preview has the same pages as the file', async () => {
  const document = buildDocument({ lines: buildDocumentLines(60) });
  await sharePdfFile(await createPdfFile(document, LOGO));
  const preview = readDocumentHtml(await renderPreviewHtml(document, LOGO));
  expect(preview.pages.length).toBeGreaterThan(1);
  expect(preview.pages).toEqual(sharedFiles[0].pages);
});

test('a second file of the same name leaves the first intact', async () => {
  const firstFile = await createPdfFile(buildDocument({ note: 'First version' }), null);
  await createPdfFile(buildDocument({ note: 'Second version' }), null);
  await sharePdfFile(firstFile);
  expect(sharedFiles[0].text).toContain('First version');
});

test('prints run one at a time', async () => {
  const printToFile = printToFileAsync.getMockImplementation();
  const events = [];
  printToFileAsync.mockImplementation(async (options) => {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve));
    events.push('end');
    return printToFile(options);
  });
  await Promise.all([createPdfFile(buildDocument(), null), createPdfFile(buildDocument(), null)]);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a failed print does not block the next', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('Disk full'));
  await expect(createPdfFile(buildDocument(), null)).rejects.toThrow('Disk full');
  await expect(createPdfFile(buildDocument(), null)).resolves.toHaveProperty('uri');
});

test('a failed font load is tried again', async () => {
  jest.doMock('expo-asset', () => ({ Asset }));
  jest.doMock('expo-file-system', () => ({ File }));
  let loadFonts;
  jest.isolateModules(() => ({ loadFonts } = jest.requireActual('@/services/pdf/fonts')));
  jest.spyOn(Asset.prototype, 'downloadAsync').mockRejectedValueOnce(new Error('Disk full'));

  await expect(loadFonts()).rejects.toThrow('Disk full');
  expect((await loadFonts()).metrics.regular.size).toBeGreaterThan(3000);
});
