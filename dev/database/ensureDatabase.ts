import { parse } from 'pg-connection-string';
import { createDatabase, runStatement } from './administer';

const NO_SUCH_DATABASE = '3D000';

/** Creates the database if it is missing. One that exists needs no right to create any. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runStatement(url, 'select 1');
  } catch (error) {
    const { database } = parse(url);
    if ((error as NodeJS.ErrnoException).code !== NO_SUCH_DATABASE || !database) throw error;
    await createDatabase(url, database);
  }
}
