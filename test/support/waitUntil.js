import { setTimeout as waitForDelay } from 'node:timers/promises';

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, { timeoutMs = 30_000, intervalMs = 50 } = {}) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await waitForDelay(intervalMs);
  }
  throw new Error(`condition was not met within ${timeoutMs} ms: ${getValue}`);
}
