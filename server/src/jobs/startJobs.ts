import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger as QueueLogger, run, type Runner } from 'graphile-worker';
import { Pool, type PoolConfig } from 'pg';
import type { Dependencies } from '../dependencies';
import { enqueue } from './enqueue';
import { createTasks, JOB_NAMES, SCHEDULE } from './jobs';

const CONCURRENCY = 2;
const RESTART_MS = 1000;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export interface Jobs {
  /** Lets running jobs finish. */
  stop(): Promise<void>;
}

/** Installs the queue's schema, which requests write to, and works through its jobs. */
export async function startJobs(deps: Dependencies, connection: PoolConfig): Promise<Jobs> {
  const { db, logger } = deps;
  const report = (err: unknown): void => logger.warn({ err }, 'The job queue lost its database');
  // The extra connection listens for new jobs.
  const pgPool = new Pool({ ...connection, max: CONCURRENCY + 1 });
  pgPool.on('error', report).on('connect', client => client.on('error', report));

  async function startRunner(): Promise<Runner> {
    const runner = await run({
      pgPool,
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      taskList: createTasks(deps),
      parsedCronItems: SCHEDULE,
      logger: new QueueLogger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
      // Unbatched, a failure to record a job's outcome is an unhandled rejection, which would end
      // the process. Batched, it only stops the runner, and `supervise` starts another.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    // Jobs that were running when a server died stay locked for hours; their work need not wait.
    for (const job of JOB_NAMES) await enqueue(db, job).catch(report);
    return runner;
  }

  const stopping = new AbortController();
  const stopRequested = once(stopping.signal, 'abort');

  async function runToEnd(runner: Runner): Promise<void> {
    const ended = runner.promise.catch(report);
    if (await Promise.race([ended, stopRequested])) await runner.stop().catch(report);
  }

  async function supervise(first: Runner): Promise<void> {
    await runToEnd(first);
    while (!stopping.signal.aborted) {
      await delay(RESTART_MS);
      await startRunner().then(runToEnd, report);
    }
  }

  try {
    const supervised = supervise(await startRunner());
    return {
      async stop() {
        stopping.abort();
        await supervised;
        await pgPool.end();
      },
    };
  } catch (error) {
    await pgPool.end();
    throw error;
  }
}
