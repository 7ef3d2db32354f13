import { mkdtemp, rm } from 'node:fs/promises';
import { isIPv6 } from 'node:net';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Knex } from 'knex';
import { createLogger } from '../server/src/logging/logger';
import { createSmtpMailer } from '../server/src/mail/smtpMailer';
import { createDirectoryMediaStore } from '../server/src/media/directoryMediaStore';
import { startServer, type ServerOptions } from '../server/src/startServer';
import { createScratchDatabase } from './database';
import { startInbox, type Inbox } from './mail';
import { createRetoucher } from './retoucher';
import { keptState } from './tls';

const EVERY_INTERFACE = ['0.0.0.0', '::'];
const SENDER = 'Semblante <no-reply@example.com>';

export interface StackOptions extends Partial<ServerOptions> {
  /** Keeps the certificate, the token secret and the pictures between runs. */
  stateDirectory?: string;
}

export interface Stack {
  origin: string;
  ca: string;
  spkiHash: string;
  db: Knex;
  databaseUrl: string;
  stateDirectory: string;
  mediaDirectory: string;
  inbox: Inbox;
  retoucher: ReturnType<typeof createRetoucher>;
  close(): Promise<void>;
}

/** The names by which another device reaches a server bound to `host`. */
function namesOf(host: string | undefined): string[] {
  if (!host) return [];
  if (!EVERY_INTERFACE.includes(host)) return [host];
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

/**
 * The real server, with a local inbox and the retoucher handed in. What it is not given (database,
 * directory, port) it makes, and removes on close.
 */
export async function startStack({
  stateDirectory,
  ...options
}: StackOptions = {}): Promise<Stack> {
  const undo: (() => Promise<unknown>)[] = [];
  async function close(): Promise<void> {
    for (const step of undo.splice(0).reverse()) await step();
  }
  async function createTempDirectory(): Promise<string> {
    const directory = await mkdtemp(join(tmpdir(), 'semblante-'));
    undo.push(() => rm(directory, { recursive: true, force: true }));
    return directory;
  }
  async function scratchDatabase(): Promise<string> {
    const { url, drop } = await createScratchDatabase();
    undo.push(drop);
    return url;
  }

  try {
    stateDirectory ??= await createTempDirectory();
    const databaseUrl = options.databaseUrl ?? (await scratchDatabase());
    const names = namesOf(options.host);
    const { certificate, tokenSecret, mediaDirectory } = await keptState(stateDirectory, names);
    const { ca, spkiHash } = certificate;
    const retoucher = createRetoucher();
    const inbox = await startInbox(certificate);
    undo.push(inbox.close);

    const { port, db, ...server } = await startServer({
      certificate,
      tokenSecret,
      trustedProxies: [],
      logger: createLogger('silent'),
      media: createDirectoryMediaStore(mediaDirectory),
      mailer: createSmtpMailer({ url: inbox.url, from: SENDER, privateCa: ca }),
      model: retoucher,
      ...options,
      databaseUrl,
      host: options.host || '127.0.0.1',
      port: options.port ?? 0,
    });
    undo.push(server.close);

    const [name = 'localhost'] = names;
    const origin = `https://${isIPv6(name) ? `[${name}]` : name}:${port}`;
    return {
      origin,
      ca,
      spkiHash,
      db,
      databaseUrl,
      stateDirectory,
      mediaDirectory,
      inbox,
      retoucher,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
