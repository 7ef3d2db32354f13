import { writeFileSync } from 'node:fs';
import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { Client, type ClientConfig } from 'pg';
import { createScratchDatabase } from '../../dev/database';
import { createAuthority, type Authority } from '../../dev/tls';
import { connectDatabase, connectionOptions } from '../../server/src/database/connection';
import { createLogger } from '../../server/src/logging/logger';
import { startWiretap } from '../support/loopback';
import { createTempDirectory } from '../support/tempDirectory';
import { UNTRUSTED_PEERS } from '../support/untrustedPeers';
import { startDatabaseFront } from './peers';

const REMOTE = 'postgres://clinic:secret@db.example.com/records';
const WAYS_TO_ASK_FOR_LESS = [
  '',
  '?sslmode=disable',
  '?sslmode=allow',
  '?sslmode=no-verify',
  '?ssl=0',
  '?uselibpqcompat=true&sslmode=require',
  `?connectionString=${encodeURIComponent(`${REMOTE}?sslmode=disable`)}`,
];

let authority: Authority;
beforeAll(async () => {
  const { ca, issue } = await createAuthority();
  authority = { ca, issue: order => issue({ hosts: ['db.example.com'], ...order }) };
});

/** Queries as if the database were remote, while its socket in fact goes to a loopback port. */
async function queryThrough(port: number, connection: ClientConfig, sql = 'select 1 as one') {
  class LoopbackSocket extends Socket {
    connect() {
      return super.connect(port, '127.0.0.1');
    }
  }
  const db = connectDatabase(
    { ...connection, stream: () => new LoopbackSocket() },
    createLogger('silent'),
  );
  return (await db.raw(sql).finally(() => db.destroy())).rows;
}

describe.each(WAYS_TO_ASK_FOR_LESS)('a remote database, at an address ending in "%s",', query => {
  it('hears nothing if it has no TLS', async () => {
    const { port, received } = await startDatabaseFront(null);

    await expect(queryThrough(port, connectionOptions(REMOTE + query))).rejects.toThrow(
      /does not support SSL/,
    );
    expect(received).toEqual([]);
  });

  it('hears nothing if its certificate cannot be verified', async () => {
    const { port, received } = await startDatabaseFront(await authority.issue());

    await expect(queryThrough(port, connectionOptions(REMOTE + query))).rejects.toThrow(
      /unable to verify/,
    );
    expect(received).toEqual([]);
  });
});

it.each(UNTRUSTED_PEERS)('a remote database with %s hears nothing', async (_fault, tls) => {
  const { port, received } = await startDatabaseFront(await tls(authority));

  await expect(queryThrough(port, connectionOptions(REMOTE, authority.ca))).rejects.toThrow(
    /certificate|protocol version/,
  );
  expect(received).toEqual([]);
});

it.each(['the private CA', 'sslrootcert'])(
  'a remote database vouched for by %s answers, unreadably, with dates as text',
  async trust => {
    const scratch = await createScratchDatabase();
    const { host, port, user, password, database } = new Client(connectionOptions(scratch.url));
    const real = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
    const wire = await startWiretap((await startDatabaseFront(await authority.issue(), real)).port);
    const caFile = join(createTempDirectory(), 'ca.pem');
    writeFileSync(caFile, authority.ca);
    const remote =
      trust === 'sslrootcert'
        ? connectionOptions(`${REMOTE}?sslrootcert=${caFile}`)
        : connectionOptions(REMOTE, authority.ca);
    const sql = "select 'Ana Souza' as name, date '1985-03-10' as born";

    const rows = await queryThrough(
      wire.port,
      { ...remote, user, password, database },
      sql,
    ).finally(scratch.drop);

    expect(rows).toEqual([{ name: 'Ana Souza', born: '1985-03-10' }]);
    expect(wire.seen()).not.toMatch(/Souza|semblante_scratch/);
  },
);

it.each([
  ['postgres://localhost/records', false],
  ['postgres://127.0.0.1:5433/records', false],
  ['postgres://[::1]/records', false],
  ['postgres:///records?host=/var/run/postgresql', false],
  ['postgres://localhost/records?sslmode=verify-full', true],
  ['postgres://localhost/records?host=db.example.com', true],
  ['postgres://localhost.example.com/records', true],
  ['postgres://127.0.0.1.example.com/records', true],
  ['postgres://192.0.2.7/records', true],
])('%s needs TLS: %s', (url, needed) => {
  expect(Boolean(connectionOptions(url).ssl)).toBe(needed);
});

describe('with an address that names no host or user', () => {
  afterEach(() => jest.restoreAllMocks());

  it("judges libpq's host, ignores its sslmode, and needs no $USER", () => {
    jest.replaceProperty(process, 'env', { PGHOST: 'db.example.com', PGSSLMODE: 'disable' });

    const { host, user, ssl } = new Client(connectionOptions('postgres:///records'));

    expect({ host, user, ssl }).toMatchObject({
      host: 'db.example.com',
      user: userInfo().username,
      ssl: { rejectUnauthorized: true },
    });
  });
});
