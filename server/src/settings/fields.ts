import { X509Certificate } from 'node:crypto';
import { accessSync, constants, readFileSync, statSync } from 'node:fs';
import { parse } from 'pg-connection-string';
import { z } from 'zod';

export const text = z.string('is not set');

/** A check that also fails when trying it throws. */
const works =
  (attempt: (value: string) => unknown) =>
  (value: string): boolean => {
    try {
      return attempt(value) !== false;
    } catch {
      return false;
    }
  };

export const databaseUrl = text.refine(
  works(url => /^postgres(ql)?:\/\//.test(url) && parse(url)),
  'must be a postgres:// address, and any file that it names must be readable',
);

export const smtpUrl = text.refine(
  works(url => {
    const { username, password } = new URL(url);
    decodeURIComponent(`${username}:${password}`);
    return /^smtps?:\/\/[^/?#]+\/?$/i.test(url);
  }),
  'must be an smtp:// or smtps:// address with no query, and its login percent-encoded',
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

export const writableFolder = text.refine(
  works(path => statSync(path).isDirectory() && accessSync(path, constants.W_OK)),
  'must be a folder that exists and that the server can write to',
);

export const caFileContents = text
  .refine(
    works(path => new X509Certificate(readFileSync(path, 'utf8'))),
    'must be a readable file of certificates in PEM form',
  )
  .transform(path => readFileSync(path, 'utf8'));

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export const proxyList = text
  .transform(list => list.split(/[\s,]+/).filter(Boolean))
  .refine(
    proxies => proxies.every(one => addressOrRange.safeParse(one).success && !one.endsWith('/0')),
    'must list the addresses or ranges of your own proxies, such as "10.0.0.5, 10.1.0.0/16"',
  );
