import { createHash, X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { createAuthority, DAY_MS, LOOPBACK_NAMES, type KeyPair } from './authority';

export interface KeptCertificate extends KeyPair {
  caFile: string;
  certFile: string;
  keyFile: string;
  ca: string;
  /** What Chromium pins to trust this one key and no other. */
  spkiHash: string;
}

function spkiHash(cert: string): string {
  const spki = new X509Certificate(cert).publicKey.export({ type: 'spki', format: 'der' });
  return createHash('sha256').update(spki).digest('base64');
}

function stillServes(cert: string, hosts: string[]): boolean {
  const leaf = new X509Certificate(cert);
  return (
    Date.parse(leaf.validTo) > Date.now() + DAY_MS &&
    hosts.every(host => (isIP(host) ? leaf.checkIP(host) : leaf.checkHost(host)))
  );
}

/**
 * The certificate in `folder`, made anew when it is missing, about to expire or lacks a host.
 * The CA's key is never written, so a phone that trusts this CA trusts nothing else by it.
 */
export async function keptCertificate(
  folder: string,
  extraHosts: string[] = [],
): Promise<KeptCertificate> {
  const hosts = [...new Set([...LOOPBACK_NAMES, ...extraHosts])];
  const files = {
    caFile: join(folder, 'ca.pem'),
    certFile: join(folder, 'cert.pem'),
    keyFile: join(folder, 'key.pem'),
  };
  const read = (file: string): Promise<string> => readFile(file, 'utf8');

  const usable =
    Object.values(files).every(existsSync) && stillServes(await read(files.certFile), hosts);
  if (!usable) {
    const authority = await createAuthority();
    const { cert, key } = await authority.issue({ hosts });
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(files.caFile, authority.ca);
    await writeFile(files.keyFile, key, { mode: 0o600 });
    await writeFile(files.certFile, cert);
  }
  const [ca, cert, key] = await Promise.all(
    [files.caFile, files.certFile, files.keyFile].map(read),
  );
  return { ...files, ca, cert, key, spkiHash: spkiHash(cert) };
}
