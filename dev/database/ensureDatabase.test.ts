import { createServer } from 'node:net';
import { listenForTest } from '../../test/support/loopback';
import { createTempDirectory } from '../../test/support/tempDirectory';
import { runStatement } from './administer';
import { ensureDatabase } from './ensureDatabase';
import { createScratchDatabase } from './scratchDatabase';

function encodeErrorResponse(sqlState: string): Buffer {
  const fields = Buffer.from(`SFATAL\0C${sqlState}\0Mmock error\0\0`);
  const length = Buffer.alloc(4);
  length.writeInt32BE(length.byteLength + fields.byteLength);
  return Buffer.concat([Buffer.from('E'), length, fields]);
}

/** Starts a mock PostgreSQL server that responds with the error `sqlState`, and returns its URL. */
async function startFailingServer(sqlState: string): Promise<string> {
  const server = createServer(socket => {
    socket.once('data', () => socket.end(encodeErrorResponse(sqlState)));
  });
  const { port } = await listenForTest(server);
  return `postgres://marina@127.0.0.1:${port}/records`;
}

it('creates a missing database', async () => {
  const { url, drop } = await createScratchDatabase();
  await drop();

  await ensureDatabase(url);

  await expect(runStatement(url, 'select 1').finally(drop)).resolves.toBeUndefined();
});

it('rejects with instructions to start PostgreSQL when no server is running', async () => {
  const emptyDirectory = createTempDirectory();

  await expect(ensureDatabase(`postgres:///records?host=${emptyDirectory}`)).rejects.toThrow(
    /^PostgreSQL is not running at .*\. Start it, or set DATABASE_URL.*$/,
  );
});

it.each([
  ['the role does not exist', '28000', 'createuser --createdb marina'],
  ['the password is wrong', '28P01', 'set DATABASE_URL with a user and password'],
  ['the role lacks a privilege', '42501', 'ALTER ROLE "marina" CREATEDB;'],
])(
  'rejects with the required command or setting when %s',
  async (_description, sqlState, expectedAdvice) => {
    const url = await startFailingServer(sqlState);

    await expect(ensureDatabase(url)).rejects.toThrow(expectedAdvice);
  },
);
