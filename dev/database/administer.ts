import { Client, escapeIdentifier } from 'pg';
import { connectionOptions } from '../../server/src/database/connection';
import { siblingUrl } from './address';

const NO_SERVER = ['ECONNREFUSED', 'ENOENT', 'ENOTFOUND'];
const LOGIN_REFUSED = ['28000', '28P01'];
const NOT_ALLOWED = '42501';

function adviceFor({ code = '', message }: NodeJS.ErrnoException, client: Client): string | null {
  const { host, port, user } = client;
  if (NO_SERVER.includes(code)) {
    return `PostgreSQL is not running at ${host}:${port}. Start it, or set DATABASE_URL to a server that is.`;
  }
  // pg itself refuses, without a code, when the server wants a password and there is none.
  if (LOGIN_REFUSED.includes(code) || message.startsWith('SASL')) {
    return `PostgreSQL refused the login of "${user}". Run "sudo -u postgres createuser --createdb ${user}", or set DATABASE_URL with a user and password.`;
  }
  if (code === NOT_ALLOWED) {
    return `"${user}" may not create databases. As a PostgreSQL superuser, run: ALTER ROLE "${user}" CREATEDB;`;
  }
  return null;
}

/** Runs one statement. A fault in the developer's setup is thrown as one line saying what to do. */
export async function runStatement(url: string, sql: string): Promise<void> {
  const client = new Client(connectionOptions(url));
  try {
    await client.connect();
    await client.query(sql);
  } catch (cause) {
    const advice = adviceFor(cause as NodeJS.ErrnoException, client);
    throw advice ? new Error(advice, { cause }) : cause;
  } finally {
    await client.end();
  }
}

/** Runs a statement on the server at `url`, from outside the database that it names. */
export const administer = (url: string, sql: string): Promise<void> =>
  runStatement(siblingUrl(url, 'postgres'), sql);

export const createDatabase = (url: string, name: string): Promise<void> =>
  administer(url, `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`);
