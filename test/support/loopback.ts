import { once } from 'node:events';
import { createServer as httpServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { createServer as httpsServer } from 'node:https';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import type { SecureContextOptions } from 'node:tls';

const stops: (() => void)[] = [];
afterEach(() => stops.splice(0).forEach(stop => stop()));

/** Listens on a free loopback port until the present test ends. */
export async function listenForTest(server: Server) {
  const sockets: Socket[] = [];
  server.on('connection', socket => sockets.push(socket.on('error', () => {})));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  stops.push(() => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  });
  return { port: (server.address() as AddressInfo).port, sockets };
}

interface RecordedRequest extends Pick<IncomingMessage, 'method' | 'url' | 'headers'> {
  body: Buffer;
}
export type Answer = (response: ServerResponse, request: RecordedRequest) => unknown;

export const answer =
  (status: number, type: string, body: string | Buffer): Answer =>
  response =>
    Object.assign(response, { statusCode: status }).setHeader('Content-Type', type).end(body);

export const json = (status: number, body: unknown) =>
  answer(status, 'application/json', JSON.stringify(body));

export const redirect =
  (status: number, to: string): Answer =>
  response =>
    response.writeHead(status, { Location: to }).end();

/** A web server that keeps every request it gets. With no certificate it speaks cleartext. */
export async function startEndpoint(tls: SecureContextOptions | null, reply = json(200, {})) {
  const received: RecordedRequest[] = [];
  const server = tls ? httpsServer(tls) : httpServer();
  server.on('request', (request, response) => {
    const { method, url, headers } = request;
    const record = { method, url, headers, body: Buffer.alloc(0) };
    received.push(record);
    request.on('data', chunk => (record.body = Buffer.concat([record.body, chunk])));
    request.on('end', () => reply(response, record));
  });
  const { port, sockets } = await listenForTest(server);
  return {
    origin: `${tls ? 'https' : 'http'}://127.0.0.1:${port}`,
    port,
    received,
    sockets,
    server,
  };
}

/** Relays to a loopback port and keeps every byte, as someone on the same Wi-Fi would. */
export async function startWiretap(toPort: number) {
  let seen = '';
  const { port } = await listenForTest(
    createServer(near => {
      const far = connect(toPort, '127.0.0.1').on('error', () => near.destroy());
      near.on('close', () => far.destroy());
      near.pipe(far).pipe(near);
      for (const side of [near, far]) side.on('data', bytes => (seen += bytes.toString('latin1')));
    }),
  );
  return { port, seen: () => seen };
}
