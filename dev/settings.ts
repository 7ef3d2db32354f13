import envPaths from 'env-paths';
import { hash } from 'node:crypto';
import path from 'node:path';
import { z } from 'zod';
import { createImageEditsModel } from '../server/src/projections/imageEditsModel';
import * as field from '../server/src/settings/fields';
import { defaultDatabaseUrl } from './database';
import type { StackOptions } from './stack';

const DEFAULT_PORT = 8443;

const listenerSchema = z.object({
  PORT: field.port.default(DEFAULT_PORT),
  HOST: field.text.optional(),
  PRIVATE_CA_FILE: field.caFileContents.optional(),
});

const modelSchema = z.object({
  MODEL_URL: field.httpsUrl,
  MODEL_NAME: field.text,
  MODEL_API_KEY: field.text.optional(),
});

function parseEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const { data, error } = schema.safeParse(process.env);
  if (error) throw new Error(z.prettifyError(error));
  return data;
}

function readModelOptions(ca: string | undefined): Pick<StackOptions, 'model'> {
  if (!process.env.MODEL_URL) return {};
  const { MODEL_URL: url, MODEL_NAME: name, MODEL_API_KEY: apiKey } = parseEnvironment(modelSchema);
  return { model: createImageEditsModel({ url, name, apiKey, ca }) };
}

export function readDevSettings(): StackOptions & { databaseUrl: string } {
  const { PORT: port, HOST: host, PRIVATE_CA_FILE: privateCa } = parseEnvironment(listenerSchema);
  const databaseUrl = defaultDatabaseUrl();
  // Vite and Metro serve files in the checkout, so state is stored outside it, per `databaseUrl`.
  const dataDirectory = envPaths('semblante-dev', { suffix: '' }).data;
  const stateDirectory = path.join(dataDirectory, hash('sha256', databaseUrl).slice(0, 12));
  return {
    port,
    host,
    privateCa,
    databaseUrl,
    stateDirectory,
    ...readModelOptions(privateCa),
  };
}
