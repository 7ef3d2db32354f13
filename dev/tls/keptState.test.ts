import { X509Certificate } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createTempDirectory } from '../../test/support/tempDirectory';
import { createAuthority } from './authority';
import { keptState } from './keptState';

it('keeps the certificate and the token secret between runs, and shares none between folders', async () => {
  const folder = createTempDirectory();
  const first = await keptState(folder);
  const other = await keptState(createTempDirectory());

  expect(await keptState(folder)).toEqual(first);
  expect(other.tokenSecret).not.toBe(first.tokenSecret);
  expect(other.certificate.spkiHash).not.toBe(first.certificate.spkiHash);
});

it("writes the leaf's key alone, for its owner's eyes only", async () => {
  const folder = join(createTempDirectory(), 'state');
  const { keyFile } = (await keptState(folder)).certificate;

  const written = readdirSync(dirname(keyFile)).map(name => join(dirname(keyFile), name));

  expect(written.filter(file => readFileSync(file, 'utf8').includes('PRIVATE KEY'))).toEqual([
    keyFile,
  ]);
  expect([folder, keyFile].map(path => statSync(path).mode & 0o077)).toEqual([0, 0]);
});

it('makes a new certificate for a new host, and keeps it for runs without that host', async () => {
  const folder = createTempDirectory();
  const before = await keptState(folder);

  const after = await keptState(folder, ['192.0.2.7', 'desk.local']);

  const leaf = new X509Certificate(after.certificate.cert);
  expect(leaf.subjectAltName).toMatch(/DNS:localhost.*IP Address:192\.0\.2\.7, DNS:desk\.local/);
  expect(leaf.verify(new X509Certificate(after.certificate.ca).publicKey)).toBe(true);
  expect(after.tokenSecret).toBe(before.tokenSecret);
  expect(await keptState(folder)).toEqual(after);
});

it('replaces a certificate that has expired', async () => {
  const folder = createTempDirectory();
  const expired = await (await createAuthority()).issue({ validFromDay: -9, validToDay: -1 });
  writeFileSync((await keptState(folder)).certificate.certFile, expired.cert);

  const { certificate } = await keptState(folder);

  expect(Date.parse(new X509Certificate(certificate.cert).validTo)).toBeGreaterThan(Date.now());
});
