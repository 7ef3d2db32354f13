import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chmod, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { keptCertificate, type KeptCertificate } from './keptCertificate';

export interface KeptState {
  certificate: KeptCertificate;
  tokenSecret: string;
  mediaFolder: string;
}

/** What a development server keeps between runs, in a folder that only its user can open. */
export async function keptState(folder: string, extraHosts: string[] = []): Promise<KeptState> {
  const mediaFolder = join(folder, 'media');
  await mkdir(mediaFolder, { recursive: true, mode: 0o700 });
  await chmod(folder, 0o700);

  const secretFile = join(folder, 'token-secret');
  if (!existsSync(secretFile)) {
    await writeFile(secretFile, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return {
    certificate: await keptCertificate(join(folder, 'tls'), extraHosts),
    tokenSecret: await readFile(secretFile, 'utf8'),
    mediaFolder,
  };
}
