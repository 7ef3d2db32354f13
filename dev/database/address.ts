import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
// Not `URL`, which refuses PostgreSQL's form with a user and no host.
const UP_TO_DATABASE_NAME = /^([^/]*\/\/[^/?]*)[^?]*/;

/** DATABASE_URL, or `semblante_dev` on the local server, as the user who runs this. */
export function defaultDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const user = encodeURIComponent(userInfo().username);
  const socketFolder = SOCKET_FOLDERS.find(folder =>
    existsSync(path.join(folder, '.s.PGSQL.5432')),
  );
  return `postgresql://${user}@localhost/semblante_dev${socketFolder ? `?host=${socketFolder}` : ''}`;
}

/** The address of another database on the same server. */
export const siblingUrl = (url: string, database: string): string =>
  url.replace(UP_TO_DATABASE_NAME, `$1/${database}`);
