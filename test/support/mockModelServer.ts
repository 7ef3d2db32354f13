import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { KeyPair } from '../../dev/tls';

interface MockModelServer {
  url: string;
  close(): void;
}

/** Returns the PNG part of a multipart body: from its signature to the next boundary. */
async function readInputImage(request: IncomingMessage): Promise<Buffer> {
  const body = await buffer(request);
  const boundary = body.toString('latin1', 0, body.indexOf('\r\n'));
  const startIndex = body.indexOf('\x89PNG', 0, 'latin1');
  return body.subarray(startIndex, body.indexOf(`\r\n${boundary}`, startIndex));
}

export function encodeModelResponse(image: Buffer): Buffer {
  return Buffer.from(JSON.stringify({ data: [{ b64_json: image.toString('base64') }] }));
}

/** Serves `/v1/images/edits` over TLS on a loopback port. */
export async function startMockModelServer(
  { cert, key }: KeyPair,
  createResponseBody: (inputImage: Buffer) => Buffer | Promise<Buffer>,
): Promise<MockModelServer> {
  const server = createServer({ cert, key }, async (request, response) => {
    const body = await createResponseBody(await readInputImage(request));
    response.setHeader('Content-Type', 'application/json').end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address() as AddressInfo;
  return { url: `https://127.0.0.1:${port}`, close: () => server.close() };
}
