import type { Server } from 'node:https';
import type { Logger } from 'pino';
import { loadCertificate, type Certificate, type CertificateFiles } from './certificate';
import { TLS_POLICY } from './policy';

const CHECK_EVERY_MS = 5_000;

export interface RenewedFiles extends CertificateFiles {
  checkEveryMs?: number;
}

/**
 * Serves a renewed certificate once both its files are sound; returns the undo. It polls, because
 * certbot and Kubernetes renew by swapping links, which a watcher on the file would miss.
 */
export function followRenewals(
  server: Server,
  files: RenewedFiles,
  first: Certificate,
  logger: Logger,
): () => void {
  let served = first;
  let lastFault = '';

  async function check(): Promise<void> {
    const found = await loadCertificate(files);
    lastFault = '';
    if (found.cert === served.cert) return;
    // This call resets every option that it is not given.
    server.setSecureContext({ ...TLS_POLICY, ...found });
    served = found;
    logger.info('Now serving the renewed TLS certificate.');
  }

  function report({ message }: Error): void {
    if (message !== lastFault) logger.error(`${message} The one loaded earlier stays in use.`);
    lastFault = message;
  }

  const timer = setInterval(() => check().catch(report), files.checkEveryMs ?? CHECK_EVERY_MS);
  return () => clearInterval(timer);
}
