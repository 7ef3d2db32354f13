import type { RequestListener } from 'node:http';
import type { Server } from 'node:https';
import { LIMITS } from '@semblante/domain';
import type { Express } from 'express';
import type { Knex } from 'knex';
import { createApp } from './app';
import { connectDatabase, connectionOptions } from './database/connection';
import { migrate } from './database/migrate';
import type { Dependencies } from './dependencies';
import { startJobs } from './jobs/startJobs';
import { createWorkerPool } from './projections/render/workerPool';
import { createListener, type ListenerOptions } from './tls/listener';

const DEFAULTS = { accessTokenSeconds: 15 * 60, generationMs: LIMITS.generationMs };
// The slowest request is a generation, whose picture must still be stored when the model is done.
const GRACE_BEYOND_GENERATION_MS = 15_000;

type Defaulted = keyof typeof DEFAULTS;

export interface ServerOptions
  extends
    ListenerOptions,
    Omit<Dependencies, 'db' | 'workerPool' | Defaulted>,
    Partial<Pick<Dependencies, Defaulted>> {
  databaseUrl: string;
  privateCa?: string;
  /** Puts another handler before the API, on the same listener. */
  front?(server: Server, api: Express): RequestListener | Promise<RequestListener>;
}

export interface RunningServer {
  port: number;
  db: Knex;
  /** Finishes the requests and jobs in flight, then lets go of the port and the database. */
  close(): Promise<void>;
}

/** Knex's own lock is a table, which two servers on a new database would both try to create. */
function oneProcessAtATime(db: Knex, work: () => Promise<void>): Promise<void> {
  return db.transaction(async lock => {
    await lock.raw("select pg_advisory_xact_lock(hashtext('semblante start'))");
    await work();
  });
}

function databaseUnusable(cause: NodeJS.ErrnoException): never {
  throw new Error(`The database at DATABASE_URL cannot be used: ${cause.message || cause.code}`, {
    cause,
  });
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, privateCa, certificate, host, port, front, ...given } = options;
  const services = { ...DEFAULTS, ...given };
  const listener = await createListener(
    options,
    services.generationMs + GRACE_BEYOND_GENERATION_MS,
  );
  const connection = connectionOptions(databaseUrl, privateCa);
  const db = connectDatabase(connection, services.logger);
  const workerPool = createWorkerPool();
  const dependencies = { ...services, db, workerPool };
  let jobs: Awaited<ReturnType<typeof startJobs>> | undefined;
  let closed: Promise<void> | undefined;

  async function close(): Promise<void> {
    await listener.close();
    await workerPool.close();
    await jobs?.stop();
    await db.destroy();
  }

  try {
    await db.raw('select 1').catch(databaseUnusable);
    await oneProcessAtATime(db, async () => {
      await migrate(db);
      jobs = await startJobs(dependencies, connection);
    });
    const api = createApp(dependencies);
    const handler = front ? await front(listener.server, api) : api;
    return { port: await listener.listen(handler), db, close: () => (closed ??= close()) };
  } catch (error) {
    await close();
    throw error;
  }
}
