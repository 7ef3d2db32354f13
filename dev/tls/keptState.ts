import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chmod, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { keptCertificate, type KeptCertificate } from './keptCertificate';

export interface KeptState {
  certificate: KeptCertificate;
  tokenSecret: string;
  mediaDirectory: string;
}

/** What a development server keeps between runs, in a directory that only its user can open. */
export async function keptState(directory: string, extraHosts: string[] = []): Promise<KeptState> {
  const mediaDirectory = join(directory, 'media');
  await mkdir(mediaDirectory, { recursive: true, mode: 0o700 });
  await chmod(directory, 0o700);

  const secretFile = join(directory, 'token-secret');
  if (!existsSync(secretFile)) {
    await writeFile(secretFile, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return {
    certificate: await keptCertificate(join(directory, 'tls'), extraHosts),
    tokenSecret: await readFile(secretFile, 'utf8'),
    mediaDirectory,
  };
}
