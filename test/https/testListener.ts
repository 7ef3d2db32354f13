import { EventEmitter, once } from 'node:events';
import { renameSync, writeFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import { join } from 'node:path';
import { connect, type ConnectionOptions } from 'node:tls';
import { createAuthority, type KeyPair } from '../../dev/tls';
import { createLogger } from '../../server/src/logging/logger';
import type { CertificateFiles } from '../../server/src/tls/certificate';
import { createListener } from '../../server/src/tls/listener';
import { createTempDirectory } from '../support/tempDirectory';
import { ANY_CIPHER } from '../support/untrustedPeers';

export const OLD_TLS = { minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: ANY_CIPHER } as const;
export const CBC_ONLY = { maxVersion: 'TLSv1.2', ciphers: 'ECDHE-ECDSA-AES128-SHA' } as const;

const closes: (() => Promise<void>)[] = [];
afterEach(() => Promise.all(closes.splice(0).map(close => close())));

// The listener polls these files, and must not read one that is partly written.
function writeFileAtomically(filePath: string, contents: string): void {
  writeFileSync(`${filePath}.tmp`, contents);
  renameSync(`${filePath}.tmp`, filePath);
}

export function writeKeyPair(
  { cert, key }: KeyPair,
  directory = createTempDirectory(),
): CertificateFiles {
  const files = { certFile: join(directory, 'cert.pem'), keyFile: join(directory, 'key.pem') };
  writeFileAtomically(files.certFile, cert);
  writeFileAtomically(files.keyFile, key);
  return files;
}

/** What a verifying client with these options agrees on with a loopback server. */
export async function handshake(
  target: { port: number; ca: string },
  options: ConnectionOptions = {},
) {
  const socket = connect({ host: '127.0.0.1', port: target.port, ca: target.ca, ...options });
  try {
    await once(socket, 'secureConnect');
    const served = socket.getPeerX509Certificate()!.toString().trim();
    return {
      protocol: socket.getProtocol(),
      cipher: socket.getCipher().name,
      served,
      ticket: socket.getTLSTicket(),
    };
  } finally {
    socket.destroy();
  }
}

export async function startListener({
  keyType = 'ec' as 'ec' | 'rsa',
  graceMs = 30_000,
  handler = ((_request, response) => response.end('ok')) as RequestListener,
} = {}) {
  const authority = await createAuthority(keyType);
  const first = await authority.issue();
  const folder = createTempDirectory();
  const certificate = { ...writeKeyPair(first, folder), checkEveryMs: 10 };

  const log = new EventEmitter();
  const logger = createLogger('info', { write: line => log.emit('line', line) });
  const logged = (pattern: RegExp) =>
    new Promise(resolve => log.on('line', line => pattern.test(line) && resolve(line)));

  const listener = await createListener(
    { certificate, host: '127.0.0.1', port: 0, logger },
    graceMs,
  );
  closes.push(listener.close);
  return { ...listener, ...authority, port: await listener.listen(handler), first, folder, logged };
}
