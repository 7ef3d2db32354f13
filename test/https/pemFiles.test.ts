import { createAuthority, type KeyPair } from '../../dev/tls';
import { loadCertificate } from '../../server/src/tls/certificate';
import { writeKeyPair } from './testListener';

let leaf: string;
let issuer: string;
let keyPair: KeyPair;

beforeAll(async () => {
  const authority = await createAuthority();
  const { cert, key } = await authority.issue();
  leaf = `${cert.trim()}\n`;
  issuer = `${authority.ca.trim()}\n`;
  keyPair = { cert: leaf + issuer, key: `${key.trim()}\n` };
});

it.each<[string, (pem: string) => string]>([
  ['CRLF line endings', pem => pem.replaceAll('\n', '\r\n')],
  ['a byte order mark', pem => `\ufeff${pem}`],
  ['trailing spaces', pem => pem.replaceAll('\n', ' \n')],
  ['no final newline', pem => pem.trimEnd()],
  ['no newline between blocks', pem => pem.replaceAll('-\n-', '--')],
  ['the attributes of a PKCS #12 export', pem => `Bag Attributes\n    localKeyID: 01\n${pem}`],
])('loads a chain and a key saved with %s', async (_description, transformPem) => {
  const files = writeKeyPair({ cert: transformPem(keyPair.cert), key: transformPem(keyPair.key) });

  expect(await loadCertificate(files)).toEqual(keyPair);
});

it('loads a key and a chain from one combined file', async () => {
  const { certFile } = writeKeyPair({ cert: keyPair.key + keyPair.cert, key: '' });

  expect(await loadCertificate({ certFile, keyFile: certFile })).toEqual(keyPair);
});

it('reports a chain that starts with the issuer as being in the wrong order', async () => {
  const files = writeKeyPair({ ...keyPair, cert: issuer + leaf });

  await expect(loadCertificate(files)).rejects.toThrow(`${files.certFile} is in the wrong order`);
});

it('rejects a chain with an indented intermediate, which OpenSSL would skip', async () => {
  const files = writeKeyPair({ ...keyPair, cert: leaf + issuer.replace(/^/gm, '  ') });

  await expect(loadCertificate(files)).rejects.toThrow(`${files.certFile} is not a complete`);
});
