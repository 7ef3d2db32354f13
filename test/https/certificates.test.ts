import { rmSync } from 'node:fs';
import { generate } from 'selfsigned';
import { createAuthority, type Authority, type KeyPair } from '../../dev/tls';
import { loadCertificate } from '../../server/src/tls/certificate';
import { CBC_ONLY, handshake, OLD_TLS, startListener, writeKeyPair } from './testListener';

const altered =
  (change: (pair: KeyPair, ca: string) => Partial<KeyPair>) => async (authority: Authority) => {
    const pair = await authority.issue();
    return { ...pair, ...change(pair, authority.ca) };
  };

const FAULTS: [string, (authority: Authority) => Promise<KeyPair>, RegExp][] = [
  ['has expired', ca => ca.issue({ validFromDay: -9, validToDay: -1 }), /cert\.pem expired on \w+/],
  ['is not valid yet', ca => ca.issue({ validFromDay: 1 }), /cert\.pem is not valid until/],
  [
    'belongs to another key',
    async ca => ({ cert: (await ca.issue()).cert, key: (await ca.issue()).key }),
    /cert\.pem does not match the key .*key\.pem/,
  ],
  [
    'has a weak key',
    () =>
      generate(undefined, { keySize: 1024, algorithm: 'sha256' }).then(made => ({
        cert: made.cert,
        key: made.private,
      })),
    /fewer than 2048 bits/,
  ],
  ['is empty', altered(() => ({ cert: '' })), /cert\.pem is not .* certificate in PEM/],
  [
    'has half a chain',
    altered(({ cert }, ca) => ({ cert: `${cert}\n${ca.slice(0, 200)}` })),
    /cert\.pem is not a complete/,
  ],
  [
    'has no key in its key file',
    altered(({ cert }) => ({ key: cert })),
    /key\.pem is not .* key in PEM/,
  ],
];

describe('at start', () => {
  it.each(FAULTS)(
    'a certificate that %s is refused for that reason',
    async (_fault, make, reason) => {
      const files = writeKeyPair(await make(await createAuthority()));

      await expect(loadCertificate(files)).rejects.toThrow(reason);
    },
  );

  it.each(['certFile', 'keyFile'] as const)('a missing %s is named', async missing => {
    const files = writeKeyPair(await (await createAuthority()).issue());
    rmSync(files[missing]);

    await expect(loadCertificate(files)).rejects.toThrow(`${files[missing]} is missing`);
  });
});

describe('while running', () => {
  it('a renewed certificate is served, under the same policy', async () => {
    const listener = await startListener();
    const renewed = await listener.issue();

    writeKeyPair(renewed, listener.folder);
    await listener.logged(/renewed/);

    expect((await handshake(listener)).served).toBe(renewed.cert);
    await expect(handshake(listener, OLD_TLS)).rejects.toThrow(/alert protocol version/);
    await expect(handshake(listener, CBC_ONLY)).rejects.toThrow(/alert handshake failure/);
  });

  it.each(FAULTS)(
    'a renewal that %s is logged, and the old one serves until a good one comes',
    async (_fault, make, reason) => {
      const listener = await startListener();
      const good = await listener.issue();

      writeKeyPair(await make(listener), listener.folder);
      await listener.logged(reason);
      expect((await handshake(listener)).served).toBe(listener.first.cert);

      writeKeyPair(good, listener.folder);
      await listener.logged(/renewed/);
      expect((await handshake(listener)).served).toBe(good.cert);
    },
  );
});
