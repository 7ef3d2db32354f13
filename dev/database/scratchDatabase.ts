import { randomBytes } from 'node:crypto';
import { defaultDatabaseUrl, siblingUrl } from './address';
import { administer, createDatabase } from './administer';

interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database on the same server as the development one, which it never touches. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `semblante_scratch_${randomBytes(8).toString('hex')}`;
  const url = siblingUrl(defaultDatabaseUrl(), name);
  await createDatabase(url, name);
  return { url, drop: () => administer(url, `drop database if exists ${name} with (force)`) };
}
