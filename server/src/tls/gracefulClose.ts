import type { ServerResponse } from 'node:http';
import type { Server } from 'node:https';
import type { Duplex } from 'node:stream';

/**
 * Returns a close that takes no new connection and waits for the requests in flight, for `graceMs`
 * at most. The server's own would also wait for peers that connected and never spoke.
 */
export function gracefulClose(server: Server, graceMs: number): () => Promise<void> {
  const sockets = new Set<Duplex>();
  const inFlight = new Set<ServerResponse>();
  let closing = false;

  const hangUp = (): void => sockets.forEach(socket => socket.destroy());
  const hangUpIfDone = (): void => {
    if (closing && inFlight.size === 0) hangUp();
  };
  const makeLast = (response: ServerResponse): void => {
    if (!response.headersSent) response.setHeader('Connection', 'close');
  };

  server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  server.prependListener('request', (_request, response) => {
    if (closing) makeLast(response);
    inFlight.add(response);
    response.once('close', () => {
      inFlight.delete(response);
      hangUpIfDone();
    });
  });

  return async () => {
    closing = true;
    const closed = new Promise(resolve => server.close(resolve));
    const patience = setTimeout(hangUp, graceMs);
    inFlight.forEach(makeLast);
    hangUpIfDone();
    await closed;
    clearTimeout(patience);
  };
}
