import type { Knex } from 'knex';
import type { Logger } from 'pino';
import type { Mailer } from './mail/Mailer';
import type { MediaStore } from './media/MediaStore';
import type { ProjectionModel } from './projections/ProjectionModel';
import type { WorkerPool } from './projections/render/workerPool';

/** Everything the server is handed. Only entry points choose the implementations. */
export interface Dependencies {
  db: Knex;
  media: MediaStore;
  mailer: Mailer;
  model: ProjectionModel;
  workerPool: WorkerPool;
  logger: Logger;
  /** Signs access tokens and keys the hashes of reset codes. */
  tokenSecret: string;
  /** The addresses or subnets whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  accessTokenSeconds: number;
  generationMs: number;
}
