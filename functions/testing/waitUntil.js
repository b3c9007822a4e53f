import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 45_000;

/** Polls `getValue` until it returns a truthy value, and returns it. */
export async function waitUntil(getValue) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met: timeoutMs=${TIMEOUT_MS}, condition=${getValue}`);
}
