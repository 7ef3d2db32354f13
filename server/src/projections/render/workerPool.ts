import { Piscina } from 'piscina';
import { IMAGE_CONCURRENCY } from '../../pictures/imageQueue';
import type { ComposeResult, ComposeTask } from './composeProjection';

export interface WorkerPool {
  preloadWorker(): Promise<void>;
  composeProjection(task: ComposeTask): Promise<ComposeResult>;
  close(): Promise<void>;
}

/** Keeps the per-pixel loops off the event loop. Threads start on demand and then stay running. */
export function createWorkerPool(): WorkerPool {
  const pool = new Piscina({
    filename: require.resolve('./composeProjection'),
    name: 'composeProjection',
    // Worker threads do not inherit the main thread's TypeScript loader.
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: 0,
    maxThreads: IMAGE_CONCURRENCY,
    idleTimeout: Infinity,
    // The default blocks an idle worker's event loop, which delays freeing sharp's buffers.
    atomics: 'disabled',
  });
  return {
    preloadWorker: () => pool.run(null, { name: 'preloadWorker' }),
    composeProjection: task => pool.run(task),
    close: () => pool.close(),
  };
}
