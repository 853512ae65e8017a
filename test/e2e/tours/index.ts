// Together the tours open every screen, sheet and dialog. Add each new one to a tour.
import { getCameraLaunchOptions } from '@/test/support/chromium';

import { FAILED_REQUEST, test } from '../support/accounts';
import { pressButtons } from '../support/actions';
import { expect } from '../support/fixtures';
import { ACCOUNT_TOURS } from './accountTours';
import { GUEST_TOURS } from './guestTours';

const QUIET_PERIOD_MS = 120;

function waitForStableDom(quietPeriodMs) {
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, quietPeriodMs);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, quietPeriodMs);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
}

/** Waits for loading indicators, running actions and transitions to end. */
export async function waitUntilIdle(page) {
  const busyButtons = page.getByRole('button').and(page.locator('[aria-busy=true]'));
  await expect(busyButtons.or(page.getByRole('progressbar', { name: 'Loading' }))).toHaveCount(0);
  await page.evaluate(waitForStableDom, QUIET_PERIOD_MS);
}

/** Defines one test for each tour, which calls `inspectState(page, stateName)` in every state. */
export function defineTourTests(title, inspectState) {
  test.use({ launchOptions: getCameraLaunchOptions() });
  for (const [tourName, runTour] of Object.entries({ ...GUEST_TOURS, ...ACCOUNT_TOURS })) {
    test(`${tourName}: ${title}`, async ({
      page,
      server,
      startOwnServer,
      expectedConsoleErrors,
    }) => {
      if (tourName === 'full account') expectedConsoleErrors.push(FAILED_REQUEST);
      const visitState = async (stateName, ...buttonNames) => {
        await pressButtons(page, ...buttonNames);
        await waitUntilIdle(page);
        await inspectState(page, stateName);
      };
      await runTour({ page, server, startOwnServer, visitState });
    });
  }
}
