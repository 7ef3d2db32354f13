import { once } from 'node:events';
import { connect as connectPlain } from 'node:net';
import { text } from 'node:stream/consumers';
import { connect, getCiphers } from 'node:tls';
import { handshake, OLD_TLS, startListener } from './testListener';

it.each(['TLSv1.2', 'TLSv1.3'] as const)('speaks %s', async maxVersion => {
  const { protocol } = await handshake(await startListener(), { maxVersion });

  expect(protocol).toBe(maxVersion);
});

it.each(['TLSv1', 'TLSv1.1'] as const)('refuses %s', async maxVersion => {
  const attempt = handshake(await startListener(), { ...OLD_TLS, maxVersion });

  await expect(attempt).rejects.toMatchObject({ code: 'ERR_SSL_TLSV1_ALERT_PROTOCOL_VERSION' });
});

it.each([
  ['ec', 'ECDSA'],
  ['rsa', 'RSA'],
] as const)(
  'with an %s key, accepts only the forward-secret AEAD ciphers of TLS 1.2',
  async (keyType, signature) => {
    const listener = await startListener({ keyType });
    const offered = getCiphers().filter(name => !name.startsWith('tls_'));
    const accepted: string[] = [];

    for (const name of offered) {
      const ciphers = `${name.toUpperCase()}:@SECLEVEL=0`;
      const agreed = await handshake(listener, { maxVersion: 'TLSv1.2', ciphers }).catch(
        () => null,
      );
      if (agreed) accepted.push(agreed.cipher);
    }

    expect(offered).toEqual(expect.arrayContaining(['aes128-gcm-sha256', 'ecdhe-rsa-aes128-sha']));
    expect(accepted.sort()).toEqual([
      `ECDHE-${signature}-AES128-GCM-SHA256`,
      `ECDHE-${signature}-AES256-GCM-SHA384`,
      `ECDHE-${signature}-CHACHA20-POLY1305`,
    ]);
  },
);

it('gives out no TLS 1.2 ticket, which would outlive the session keys', async () => {
  const { ticket } = await handshake(await startListener(), { maxVersion: 'TLSv1.2' });

  expect(ticket).toBeUndefined();
});

it('hangs up on cleartext without a word, and the app never sees it', async () => {
  const handler = jest.fn();
  const { port } = await startListener({ handler });
  const replied = jest.fn();
  const socket = connectPlain(port, '127.0.0.1')
    .on('data', replied)
    .on('error', () => {});

  socket.write('GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n');
  await new Promise(resolve => socket.on('close', resolve));

  expect(replied).not.toHaveBeenCalled();
  expect(handler).not.toHaveBeenCalled();
});

it.each([
  [400, 'not HTTP at all\r\n\r\n'],
  [417, 'GET / HTTP/1.1\r\nHost: localhost\r\nExpect: a-miracle\r\n\r\n'],
  [431, `GET /?q=${'a'.repeat(17_000)} HTTP/1.1\r\n\r\n`],
])('sends HSTS and no-store even with a %i that the app never sees', async (status, request) => {
  const { port, ca } = await startListener();
  const socket = connect({ host: '127.0.0.1', port, ca });
  await once(socket, 'secureConnect');

  socket.write(request);
  const reply = await text(socket);

  expect(reply).toMatch(`HTTP/1.1 ${status} `);
  expect(reply).toMatch('Strict-Transport-Security: max-age=31536000');
  expect(reply).toMatch('Cache-Control: no-store');
});
