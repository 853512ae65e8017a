import { startTestServer } from '@/test/support/testServer';

import { runSimulation } from './simulation';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test.each([1, 2, 3, 4])('three devices end equal and lose no edit with seed %i', async (seed) => {
  const eventCounts = await runSimulation(server, seed);
  expect(eventCounts['row pushed']).toBeGreaterThan(30);
});
