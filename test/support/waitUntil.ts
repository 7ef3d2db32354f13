import { setTimeout as delay } from 'node:timers/promises';

// Below Jest's testTimeout, so that a failure reports the assertion and not a timeout.
const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

/** Polls `assertion` until it stops throwing and returns its result. Rethrows after TIMEOUT_MS. */
export async function waitUntil<Result>(assertion: () => Promise<Result> | Result) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
