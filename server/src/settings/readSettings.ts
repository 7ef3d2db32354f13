import { resolve } from 'node:path';
import { z } from 'zod';
import * as field from './fields';

const MIN_SECRET_LENGTH = 32;
const DEFAULT_PORT = 8443;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;
const PATH_SETTINGS = ['TLS_CERT_FILE', 'TLS_KEY_FILE', 'MEDIA_DIRECTORY', 'PRIVATE_CA_FILE'];

const settingsSchema = z
  .object({
    DATABASE_URL: field.databaseUrl,
    TLS_CERT_FILE: field.text,
    TLS_KEY_FILE: field.text,
    TOKEN_SECRET: field.text.min(
      MIN_SECRET_LENGTH,
      `must be at least ${MIN_SECRET_LENGTH} random characters, such as "openssl rand -hex 32" prints`,
    ),
    MEDIA_DIRECTORY: field.writableDirectory,
    SMTP_URL: field.smtpUrl,
    MAIL_FROM: field.mailbox,
    MODEL_URL: field.httpsUrl,
    MODEL_NAME: field.text,
    MODEL_API_KEY: field.text.optional(),
    PRIVATE_CA_FILE: field.caFileContents.optional(),
    TRUSTED_PROXIES: field.proxyList.default([]),
    HOST: field.text.optional(),
    PORT: field.port.default(DEFAULT_PORT),
    LOG_LEVEL: field.text
      .toLowerCase()
      .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
      .default('info'),
  })
  .transform(({ PRIVATE_CA_FILE: privateCa, ...settings }) => ({ ...settings, privateCa }));

// `docker run --env-file` and Kubernetes ConfigMaps pass an env file's quotes on as part of the value.
function removeEnclosingQuotes(value: string): string {
  return value.replace(/^(["'])(.*)\1$/, '$2');
}

/** Trims and unquotes each value, omits empty values and makes paths absolute. */
function normalizeEnvironment(environment: NodeJS.ProcessEnv): Record<string, string> {
  // npm changes to the workspace directory and stores the caller's directory in INIT_CWD.
  const baseDirectory = environment.INIT_CWD ?? '';
  const normalized: Record<string, string> = {};
  for (const [name, rawValue = ''] of Object.entries(environment)) {
    const value = removeEnclosingQuotes(rawValue.trim());
    if (value === '') continue;
    normalized[name] = PATH_SETTINGS.includes(name) ? resolve(baseDirectory, value) : value;
  }
  return normalized;
}

/** Throws one error that names every missing or invalid setting. It quotes no value: some are secrets. */
export function readSettings(environment: NodeJS.ProcessEnv): z.output<typeof settingsSchema> {
  const { data, error } = settingsSchema.safeParse(normalizeEnvironment(environment));
  if (!error) return data;
  throw new Error(
    error.issues.map(issue => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
  );
}
