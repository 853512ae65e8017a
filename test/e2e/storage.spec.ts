import { listFixtureReleases, readFixtureJson } from '@/test/storage/fixtureFiles';
import { importDatabase } from '@/test/storage/indexedDbDump';

import { FAILED_REQUEST, getJobCard } from './support/accounts';
import { getButton, getField, openTab } from './support/actions';
import { downloadPdf } from './support/estimates';
import { expect, test } from './support/fixtures';

for (const release of listFixtureReleases()) {
  test(`the app shows the work that ${release} stored in a browser`, async ({
    page,
    expectedConsoleErrors,
  }) => {
    expectedConsoleErrors.push(FAILED_REQUEST);
    await page.route('**/sync', (route) => route.abort());
    const fixture = readFixtureJson(release, 'indexeddb/browser.json');
    await page.goto('/app-icon.png');
    await page.evaluate((items) => void Object.assign(localStorage, items), fixture.localStorage);
    for (const database of fixture.databases) await page.evaluate(importDatabase, database);

    await page.goto('/tools/edit');
    await expect(getField(page, 'Name')).toHaveValue('Laser le');
    await page.goto('/');
    await expect(getJobCard(page, 'Porch')).toContainText('Pending');
    await openTab(page, 'Estimates');
    await expect(getButton(page, /^EST-0002/)).toContainText('Accepted');
    const pdf = await downloadPdf(page, /^EST-0001/, 'Original', 'Share again');
    expect(pdf.text).toContain('Glazura Łukasz Żak');
    expect(pdf.pages[0].images).toHaveLength(1);
  });
}
