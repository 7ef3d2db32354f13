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

async function readInputImage(request: IncomingMessage): Promise<Buffer> {
  const headers = { 'Content-Type': String(request.headers['content-type']) };
  const body = new Uint8Array(await buffer(request));
  const form = await new Response(body, { headers }).formData();
  const image = form.get('image') as Blob;
  return Buffer.from(await image.arrayBuffer());
}

/** Serves `/v1/images/edits` over TLS on a loopback port, responding with `editImage(input)`. */
export async function startMockModelServer(
  { cert, key }: KeyPair,
  editImage: (input: Buffer) => Promise<Buffer>,
): Promise<MockModelServer> {
  const server = createServer({ cert, key }, async (request, response) => {
    const output = await editImage(await readInputImage(request));
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify({ data: [{ b64_json: output.toString('base64') }] }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address() as AddressInfo;
  return { url: `https://127.0.0.1:${port}`, close: () => server.close() };
}
