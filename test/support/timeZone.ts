import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`. Only a write to the real one resets Node's time zone.
const realEnvironment = runInThisContext('process.env');

/** Runs the tests of the enclosing `describe` block in the IANA zone `timeZone`. */
export function setTimeZoneForSuite(timeZone) {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeAll(() => {
    realEnvironment.TZ = timeZone;
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });
  afterAll(() => {
    realEnvironment.TZ = originalTimeZone;
  });
}
