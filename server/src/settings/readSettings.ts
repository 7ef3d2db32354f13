import { resolve } from 'node:path';
import { z } from 'zod';
import * as field from './fields';

const SHORTEST_SECRET = 32;
const DEFAULT_PORT = 8443;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;
const PATHS = ['TLS_CERT_FILE', 'TLS_KEY_FILE', 'MEDIA_FOLDER', 'PRIVATE_CA_FILE'];

const settingsSchema = z
  .object({
    DATABASE_URL: field.databaseUrl,
    TLS_CERT_FILE: field.text,
    TLS_KEY_FILE: field.text,
    TOKEN_SECRET: field.text.min(
      SHORTEST_SECRET,
      `must be at least ${SHORTEST_SECRET} random characters, such as "openssl rand -hex 32" prints`,
    ),
    MEDIA_FOLDER: field.writableFolder,
    SMTP_URL: field.smtpUrl,
    MAIL_FROM: field.mailbox,
    MODEL_URL: field.httpsUrl,
    MODEL_NAME: field.text,
    MODEL_API_KEY: field.text.optional(),
    PRIVATE_CA_FILE: field.caFileContents.optional(),
    TRUSTED_PROXIES: field.proxyList.default([]),
    HOST: field.text.optional(),
    PORT: field.port.default(DEFAULT_PORT),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  })
  .transform(({ PRIVATE_CA_FILE: privateCa, ...settings }) => ({ ...settings, privateCa }));

/** Throws one error that names every missing or bad setting, and quotes none: some are secrets. */
export function readSettings(environment: NodeJS.ProcessEnv): z.output<typeof settingsSchema> {
  // npm runs a workspace's script in that workspace, but a path is meant from where it was typed.
  const typedIn = environment.INIT_CWD ?? '';
  const given = Object.entries(environment)
    .map(([name, value = '']) => [name, value.trim()])
    .filter(([, value]) => value !== '')
    .map(([name, value]) => [name, PATHS.includes(name) ? resolve(typedIn, value) : value]);

  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  throw new Error(
    error.issues.map(issue => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
  );
}
