// The output of `npm run build`, served by the real server.
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { startTestServer } from '@/test/support/testServer';

import { pressButtons, startAsGuest } from './support/actions';
import { downloadPdf, openSeededEstimate } from './support/estimates';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend({
  webDirectory: async ({ browserName }, provide, testInfo) => {
    const directory = testInfo.outputPath(browserName);
    await cp('dist', directory, { recursive: true, filter: (source) => !source.endsWith('.hbc') });
    await provide(directory);
  },
  baseURL: async ({ webDirectory }, provide) => {
    const server = await startTestServer({ config: { webDirectory } });
    await provide(server.baseUrl);
    await server.stop();
  },
});

async function readBundles(directory) {
  const fileNames = await readdir(directory);
  const contents = fileNames.map((fileName) => readFile(path.join(directory, fileName), 'latin1'));
  return (await Promise.all(contents)).join();
}

function waitForServiceWorker(page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null))
    .toBe(true);
}

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle holds the app and no stand-in`, async () => {
    const markers = ['Continue as guest', 'local_pro_yearly'];
    const findMarkers = (code) => markers.filter((marker) => code.includes(marker));
    expect(findMarkers(await readBundles('dev/dist/_expo/static/js/web'))).toEqual(markers);
    expect(findMarkers(await readBundles(`dist/_expo/static/js/${platform}`))).toEqual([
      markers[0],
    ]);
  });
}

test('the scripts before the first screen are under 450 KB gzipped', async () => {
  const html = await readFile('dist/index.html', 'utf8');
  const scriptPaths = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, url]) => `dist${url}`);
  const scripts = await Promise.all(scriptPaths.map((scriptPath) => readFile(scriptPath)));
  expect(scripts).not.toHaveLength(0);
  expect(gzipSync(Buffer.concat(scripts)).length).toBeLessThan(450_000);
});

test('the app reloads and makes a PDF with no network', async ({ page, context }) => {
  await openSeededEstimate(page);
  await waitForServiceWorker(page);
  const devtools = await context.newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.reload();
  expect((await downloadPdf(page, 'Send')).text).toContain('Total $360.00');
});

test('the app picks up a new release', async ({ page, webDirectory }) => {
  await startAsGuest(page);
  await waitForServiceWorker(page);
  const replaceInFile = async (fileName, pattern, replacement) => {
    const filePath = path.join(webDirectory, fileName);
    await writeFile(filePath, (await readFile(filePath, 'utf8')).replace(pattern, replacement));
  };
  await replaceInFile('index.html', '<title>Chalkbid', '<title>Chalkbid 2');
  await replaceInFile('service-worker.js', /"index\.html",revision:"/, '$&2');

  await page.reload();
  await pressButtons(page, 'Reload');
  await expect(page).toHaveTitle('Chalkbid 2');
});

test('the app asks the browser to keep its storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.wasPersistRequested = true);
  });
  await startAsGuest(page);
  expect(await page.evaluate(() => window.wasPersistRequested)).toBe(true);
});
