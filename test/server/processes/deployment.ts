import { createScratchDatabase } from '../../../dev/database';
import { startInbox } from '../../../dev/mail';
import { keptState } from '../../../dev/tls';
import { connectDatabase, connectionOptions } from '../../../server/src/database/connection';
import { createLogger } from '../../../server/src/logging/logger';
import { encodeModelResponse, startMockModelServer } from '../../support/mockModelServer';
import { createTempDirectory } from '../../support/tempDirectory';
import { getProductionSettings, spawnServer } from '../../support/serverProcess';

/** Creates the database, media directory, SMTP server and model that server processes share. */
export async function createDeployment() {
  const stateDirectory = createTempDirectory();
  const { certificate, mediaDirectory } = await keptState(stateDirectory);
  const database = await createScratchDatabase();
  const db = connectDatabase(connectionOptions(database.url), createLogger('silent'));
  const inbox = await startInbox(certificate);
  // The model returns its input image.
  const onModelRequest = jest.fn(encodeModelResponse);
  const model = await startMockModelServer(certificate, onModelRequest);
  const settings = await getProductionSettings({
    stateDirectory,
    databaseUrl: database.url,
    origin: model.url,
    mediaDirectory,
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
  }

  return { db, mediaDirectory, inbox, onModelRequest, startProcess, close };
}
export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type ServerProcess = Awaited<ReturnType<Deployment['startProcess']>>;
