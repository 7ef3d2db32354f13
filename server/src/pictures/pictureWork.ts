import { performance } from 'node:perf_hooks';
import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

const JOBS_AT_ONCE = 2;
const SLICE_MS = 1;

/**
 * Queues a piece of picture work. sharp shares Node's four pool threads with token checks, bcrypt
 * and files, so it gets two of them; that also bounds the memory of decoding. Jobs must not nest.
 */
export const inTurn = pLimit(JOBS_AT_ONCE);

let lastPause = 0;

/** Visits rows `from` up to `to`, pausing now and then so that other requests are served. */
export async function eachRow(from: number, to: number, visit: (y: number) => void): Promise<void> {
  for (let y = from; y < to; y += 1) {
    visit(y);
    if (performance.now() - lastPause > SLICE_MS) {
      await setImmediate();
      lastPause = performance.now();
    }
  }
}
