import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Stack } from '../../dev/stack';
import { keptState } from '../../dev/tls';

const children: ChildProcess[] = [];
afterAll(() => children.forEach(child => child.kill('SIGKILL')));

/** Returns the environment for a process that shares the database, media, keys and inbox of `stack`. */
export async function getProductionSettings(
  stack: Pick<Stack, 'stateDirectory' | 'databaseUrl' | 'mediaDirectory' | 'inbox' | 'origin'>,
) {
  const { certificate, tokenSecret } = await keptState(stack.stateDirectory);
  return {
    DATABASE_URL: stack.databaseUrl,
    TLS_CERT_FILE: certificate.certFile,
    TLS_KEY_FILE: certificate.keyFile,
    PRIVATE_CA_FILE: certificate.caFile,
    TOKEN_SECRET: tokenSecret,
    MEDIA_DIRECTORY: stack.mediaDirectory,
    SMTP_URL: stack.inbox.url,
    MAIL_FROM: 'Semblante <no-reply@example.com>',
    // Tests that generate must serve a model at `origin` or override MODEL_URL.
    MODEL_URL: stack.origin,
    MODEL_NAME: 'test-model',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** Runs the production entry as `npm start -w server` does. It is killed when the test file ends. */
export function spawnServer(settings: Record<string, string>) {
  const inherited = Object.entries(process.env).filter(([name]) =>
    /^(PG|PATH$|HOME$|TMP)/.test(name),
  );
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: join(__dirname, '../../server'),
    env: { ...Object.fromEntries(inherited), ...settings },
  });
  children.push(child);

  let output = '';
  const streams = [child.stdout, child.stderr];
  streams.forEach(stream => stream.on('data', text => (output += text)));
  const exited = once(child, 'close').then(([code]) => code as number | null);

  const printed = (pattern: RegExp) =>
    new Promise<RegExpExecArray>((resolve, reject) => {
      const look = () => {
        const match = pattern.exec(output);
        if (match) resolve(match);
      };
      look();
      streams.forEach(stream => stream.on('data', look));
      exited.then(() => reject(new Error(`The server stopped before ${pattern}:\n${output}`)));
    });

  const ready = printed(/"port":(\d+),"msg":"Listening/).then(
    ([, port]) => `https://localhost:${port}`,
  );
  // A test of a refused start never waits for this.
  ready.catch(() => {});
  return { child, ready, exited, printed, output: () => output };
}
