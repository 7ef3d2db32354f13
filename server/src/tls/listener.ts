import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import { createServer, type Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { loadCertificate } from './certificate';
import { gracefulClose } from './gracefulClose';
import { refuseMalformedRequests } from './malformedRequests';
import { TLS_POLICY } from './policy';
import { followRenewals, type RenewedFiles } from './renewal';

const HANDSHAKE_MS = 20_000;
// Longer than a load balancer's usual minute, so that it never reuses a connection as we close it.
const KEEP_ALIVE_MS = 65_000;

export interface ListenerOptions {
  certificate: RenewedFiles;
  /** Every interface when left out. */
  host?: string;
  port: number;
  logger: Logger;
}

interface Listener {
  server: Server;
  /** Resolves to the port. */
  listen(handler: RequestListener): Promise<number>;
  close(): Promise<void>;
}

/** The server's only listener. It rejects, before any port is opened, if the certificate is bad. */
export async function createListener(options: ListenerOptions, graceMs: number): Promise<Listener> {
  const certificate = await loadCertificate(options.certificate);
  const server = createServer({
    ...TLS_POLICY,
    ...certificate,
    handshakeTimeout: HANDSHAKE_MS,
    keepAliveTimeout: KEEP_ALIVE_MS,
    // Nothing reads Host, and Node's refusal for the lack of it would go out without HSTS.
    requireHostHeader: false,
  });
  refuseMalformedRequests(server);

  return {
    server,
    async listen(handler) {
      server.on('request', handler).listen(options.port, options.host);
      await once(server, 'listening');
      const stopFollowing = followRenewals(
        server,
        options.certificate,
        certificate,
        options.logger,
      );
      server.once('close', stopFollowing);
      return (server.address() as AddressInfo).port;
    },
    close: gracefulClose(server, graceMs),
  };
}
