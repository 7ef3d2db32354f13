import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer, type Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createScratchDatabase } from '../../../dev/database';
import { startInbox } from '../../../dev/mail';
import { keptState, type KeyPair } from '../../../dev/tls';
import { connectDatabase, connectionOptions } from '../../../server/src/database/connection';
import { createLogger } from '../../../server/src/logging/logger';
import { getProductionSettings, spawnServer } from '../../support/serverProcess';

/** Starts a mock `/v1/images/edits` server that calls `onRequest` and returns the input image. */
async function startMockModel({ cert, key }: KeyPair, onRequest: () => void): Promise<Server> {
  async function echoImage(request: IncomingMessage, response: ServerResponse) {
    const headers = { 'Content-Type': String(request.headers['content-type']) };
    const form = await new Response(await buffer(request), { headers }).formData();
    const image = Buffer.from(await (form.get('image') as Blob).arrayBuffer());
    onRequest();
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify({ data: [{ b64_json: image.toString('base64') }] }));
  }

  const server = createServer({ cert, key }, echoImage).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/** Creates the database, media directory, SMTP server and model that server processes share. */
export async function createDeployment() {
  const stateDirectory = await mkdtemp(join(tmpdir(), 'semblante-test-'));
  const { certificate, mediaFolder } = await keptState(stateDirectory);
  const database = await createScratchDatabase();
  const db = connectDatabase(connectionOptions(database.url), createLogger('silent'));
  const inbox = await startInbox(certificate);
  const onModelRequest = jest.fn();
  const model = await startMockModel(certificate, onModelRequest);
  const settings = await getProductionSettings({
    stateFolder: stateDirectory,
    databaseUrl: database.url,
    origin: `https://127.0.0.1:${(model.address() as AddressInfo).port}`,
    mediaFolder,
    inbox,
  });
  const processes: ReturnType<typeof spawnServer>[] = [];

  /** Starts the production entry point in a child process and waits until it listens. */
  async function startProcess() {
    const server = spawnServer(settings);
    processes.push(server);
    return { ...server, db, ca: certificate.ca, origin: await server.ready };
  }

  async function close() {
    for (const server of processes) {
      server.child.kill('SIGKILL');
      await server.exited;
    }
    model.close();
    await inbox.close();
    await db.destroy();
    await database.drop();
    await rm(stateDirectory, { recursive: true });
  }

  return { db, mediaFolder, inbox, onModelRequest, startProcess, close };
}
export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type ServerProcess = Awaited<ReturnType<Deployment['startProcess']>>;
