import { STATUS_CODES } from 'node:http';
import type { Server } from 'node:https';

const HEADERS = {
  'Strict-Transport-Security': 'max-age=31536000; includeSubDomains',
  'Cache-Control': 'no-store',
  'Content-Length': '0',
  Connection: 'close',
};
const STATUS_OF: Record<string, number> = {
  HPE_HEADER_OVERFLOW: 431,
  ERR_HTTP_REQUEST_TIMEOUT: 408,
};

/** Node answers these before the app sees them, and would leave out HSTS and no-store. */
export function refuseMalformedRequests(server: Server): void {
  server.on('checkExpectation', (_request, response) => response.writeHead(417, HEADERS).end());
  server.on('clientError', ({ code = '' }: NodeJS.ErrnoException, socket) => {
    const status = STATUS_OF[code] ?? 400;
    const headers = Object.entries(HEADERS).map(([name, value]) => `${name}: ${value}\r\n`);
    if (socket.writable)
      socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers.join('')}\r\n`);
    socket.destroy();
  });
}
