import axe from 'axe-core';

import { expect, test } from './support/fixtures';
import { defineTourTests, waitUntilIdle } from './tours';

async function listSeriousViolations(options) {
  const { violations } = await window.axe.run({
    ...options,
    iframes: false,
    resultTypes: ['violations'],
  });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Lists text and controls that cross a side of the viewport, outside horizontal scroll views. */
function listOverflowingContent() {
  const isInHorizontalScrollView = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScrollView(element.parentElement));
  return [...document.querySelectorAll('[dir], [role], input, select, textarea, iframe')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isOverflowing = left < -1 || right > window.innerWidth + 1;
      return isOverflowing && !isInHorizontalScrollView(element.parentElement);
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

test.use({ viewport: { width: 320, height: 568 } });
test.beforeEach(({ page }) => page.addInitScript(`if (window === window.top) { ${axe.source} }`));

defineTourTests('no serious axe violation and no overflow at 320 px', async (page, stateName) => {
  expect.soft(await page.evaluate(listOverflowingContent), `${stateName}, overflow`).toEqual([]);
  expect.soft(await page.evaluate(listSeriousViolations), `${stateName}, light`).toEqual([]);

  // The color scheme changes nothing but colors.
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitUntilIdle(page);
  const darkViolations = await page.evaluate(listSeriousViolations, {
    runOnly: ['color-contrast'],
  });
  expect.soft(darkViolations, `${stateName}, dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
});
