import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createLogger } from '../server/src/logging/logger';
import { ensureDatabase } from './database';
import { launchChromium } from './preview/launchChromium';
import { startPreview } from './preview/startPreview';
import { CHECKOUT } from './preview/viteConfig';
import { createViteMiddleware } from './preview/viteMiddleware';
import { SAMPLE_LOGIN } from './sampleAccount/login';
import { SAMPLE_PATIENTS } from './sampleAccount/patients';
import { seedAccount } from './sampleAccount/seedAccount';
import { readDevSettings } from './settings';
import type { Stack } from './stack';

const CA_FILE = '.dev/ca.pem';

async function ensureSampleAccount(stack: Stack): Promise<void> {
  if (await stack.db('practitioners').where({ email: SAMPLE_LOGIN.email }).first()) return;
  const account = await seedAccount(stack, SAMPLE_LOGIN);
  for (const patient of SAMPLE_PATIENTS) await account.createPatient(patient);
}

async function writeCaCertificate({ ca }: Stack): Promise<void> {
  const caPath = path.join(CHECKOUT, CA_FILE);
  await mkdir(path.dirname(caPath), { recursive: true });
  await writeFile(caPath, ca);
}

async function main(): Promise<void> {
  const settings = readDevSettings();
  await ensureDatabase(settings.databaseUrl);
  const logger = createLogger('warn');
  const stack = await startPreview(createViteMiddleware, { ...settings, logger });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void stack.close().finally(() => process.exit()));
  }
  await Promise.all([ensureSampleAccount(stack), writeCaCertificate(stack)]);

  console.log(`\nSemblante is ready at ${stack.origin}`);
  console.log(`Sample login: ${SAMPLE_LOGIN.email} / ${SAMPLE_LOGIN.password}\n`);
  await launchChromium(stack).catch(({ message }: Error) => {
    console.log(`${message} The server keeps running.`);
    console.log(
      `Another browser will warn about the certificate, because its CA (${CA_FILE}) was generated locally and is in no system trust store.`,
    );
  });
}

main().catch(({ message }: Error) => {
  console.error(message);
  process.exit(1);
});
