import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil<T>(
  getValue: () => T | Promise<T>,
  timeoutMs = 30_000,
): Promise<NonNullable<T>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(20);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${getValue}`);
}
