import { performance } from 'node:perf_hooks';
import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 2;

/** Calls `processRow` for each of `rowCount` rows, yielding to the event loop every time slice. */
export async function forEachRow(rowCount: number, processRow: (y: number) => void): Promise<void> {
  let sliceStartTime = performance.now();
  for (let y = 0; y < rowCount; y += 1) {
    processRow(y);
    if (performance.now() - sliceStartTime > TIME_SLICE_MS) {
      await setImmediate();
      sliceStartTime = performance.now();
    }
  }
}
