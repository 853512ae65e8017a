import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { getChromiumLaunchOptions } from '@/test/support/chromium';
import { startTestServer } from '@/test/support/testServer';

export { expect };

/** Every test gets the exported dev entry, served by the real server on its own database. */
export const test = baseTest.extend({
  launchOptions: [getChromiumLaunchOptions(), { scope: 'worker' }],
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
    async ({}, provide) => {
      const server = await startTestServer({ config: { webDirectory: path.resolve('dev/dist') } });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.baseUrl),

  /** A console error or warning fails the test, unless the test pushes a pattern that matches it. */
  expectedConsoleErrors: [
    async ({ context }, provide) => {
      const patterns = [];
      const messages = collectConsoleErrors(context);
      await provide(patterns);
      const unexpected = messages.filter((text) => !patterns.some((pattern) => pattern.test(text)));
      expect(unexpected, 'undeclared console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export function collectConsoleErrors(context) {
  const messages = [];
  context.on('weberror', (webError) => messages.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) messages.push(message.text());
  });
  return messages;
}
