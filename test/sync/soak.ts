// Usage: npm run soak -- <seed count> [first seed]
import { startTestServer } from '@/test/support/testServer';

import { runSimulation } from './simulation';

/** Seeds run interleaved, so that one computes while another waits for PostgreSQL. */
const CONCURRENT_SEED_COUNT = 3;

async function runSoak(seedCount, firstSeed) {
  const server = await startTestServer();
  const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index).values();
  const totals = {};
  let failureCount = 0;

  async function runRemainingSeeds() {
    for (const seed of seeds) {
      try {
        for (const [name, count] of Object.entries(await runSimulation(server, seed))) {
          totals[name] = (totals[name] ?? 0) + count;
        }
      } catch (error) {
        failureCount += 1;
        console.error(`Seed ${seed}: ${error.message}`);
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_SEED_COUNT }, runRemainingSeeds));
  await server.stop();
  console.table(totals);
  console.log(`${seedCount - failureCount} of ${seedCount} seeds passed.`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

const [seedCount = 100, firstSeed = 1] = process.argv.slice(2).map(Number);
if (![seedCount, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
  throw new Error('The seed count and the first seed must be positive integers.');
}
void runSoak(seedCount, firstSeed);
