import assert from 'node:assert/strict';
import { accessSync, constants, readFileSync, statSync } from 'node:fs';
import { parse } from 'pg-connection-string';
import { z } from 'zod';
import { parseCertificates } from '../tls/parseCertificates';

export const text = z.string('is not set');

/** Reports `message` when `parseValue` throws. The thrown error is dropped: it may quote a secret. */
function createParsedSchema(
  parseValue: (value: string) => string,
  message: string,
): z.ZodType<string, string> {
  return text.transform((value, context) => {
    try {
      return parseValue(value);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

function parseDatabaseUrl(value: string): string {
  assert.match(value, /^postgres(ql)?:\/\/[^#]*$/i);
  // The driver would read a trailing slash as part of the database name.
  const url = value.replace(/^([^?]*\w)\/+(?=\?|$)/, '$1');
  // An unencoded "/" in the password moves the host into the database name.
  assert.doesNotMatch(parse(url).database ?? '', /@/);
  return url;
}

function parseSmtpUrl(url: string): string {
  assert.match(url, /^smtps?:\/\/[^/?#]+\/?$/i);
  const { username, password } = new URL(url);
  assert.doesNotThrow(() => decodeURIComponent(`${username}:${password}`));
  return url;
}

function requireWritableDirectory(path: string): string {
  assert.ok(statSync(path).isDirectory());
  accessSync(path, constants.W_OK);
  return path;
}

function readCaBundle(path: string): string {
  const certificates = parseCertificates(readFileSync(path, 'utf8'));
  return certificates.map(certificate => certificate.toString()).join('');
}

export const databaseUrl = createParsedSchema(
  parseDatabaseUrl,
  'must be a postgres:// URL with percent-encoded credentials, and any file that it names must be readable',
);

export const smtpUrl = createParsedSchema(
  parseSmtpUrl,
  'must be an smtp:// or smtps:// URL with percent-encoded credentials and no query',
);

export const httpsUrl = text.pipe(
  z.url({ protocol: /^https$/, error: 'must be an https:// address: faces are sent to it' }),
);

export const mailbox = text.regex(
  /^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
  'must be a mail address, such as "Semblante <no-reply@example.com>"',
);

export const port = text
  .refine(digits => /^\d+$/.test(digits) && Number(digits) <= 65_535, 'must be a port number')
  .transform(Number);

export const writableDirectory = createParsedSchema(
  requireWritableDirectory,
  'must be an existing directory that the server can write to',
);

export const caFileContents = createParsedSchema(
  readCaBundle,
  'must be a readable file of complete certificates in PEM format',
);

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export const proxyList = text
  .transform(list => list.split(/[\s,]+/).filter(Boolean))
  .refine(
    proxies => proxies.every(one => addressOrRange.safeParse(one).success && !one.endsWith('/0')),
    'must list the addresses or ranges of your own proxies, such as "10.0.0.5, 10.1.0.0/16"',
  );
