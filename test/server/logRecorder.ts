import type { JobName } from '../../server/src/jobs/enqueue';
import { createLogger } from '../../server/src/logging/logger';
import { waitUntil } from '../support/waitUntil';

/** Creates the production logger at trace level, writing to memory. */
export function createLogRecorder() {
  let output = '';
  const waitForText = (text: string) => waitUntil(() => expect(output).toContain(text));

  return {
    logger: createLogger('trace', { write: line => (output += line) }),
    getOutput: () => output,
    waitForText,
    waitForJobFailure: (job: JobName) => waitForText(`"job":"${job}"`),
    clearOutput() {
      output = '';
    },
  };
}
