import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createAuthority } from '../../../dev/tls';
import { createTempDirectory } from '../../../test/support/tempDirectory';
import { readSettings } from './readSettings';

const directory = createTempDirectory();
const REQUIRED = {
  DATABASE_URL: 'postgres://clinic:secret@db.example.com/records',
  TLS_CERT_FILE: '/etc/semblante/cert.pem',
  TLS_KEY_FILE: '/etc/semblante/key.pem',
  TOKEN_SECRET: '0123456789abcdef0123456789abcdef',
  MEDIA_DIRECTORY: directory,
  SMTP_URL: 'smtp://clinic:secret@mail.example.com',
  MAIL_FROM: 'Clínica <no-reply@example.com>',
  MODEL_URL: 'https://model.example.com',
  MODEL_NAME: 'a-model',
};

it('names every missing setting at once', () => {
  const lines = Object.keys(REQUIRED).map(name => `${name} is not set.`);

  expect(() => readSettings({ TOKEN_SECRET: '  ' })).toThrow(new Error(lines.join('\n')));
});

it('defaults to no trusted proxy and no private CA', () => {
  expect(readSettings(REQUIRED)).toEqual({
    ...REQUIRED,
    PORT: 8443,
    LOG_LEVEL: 'info',
    TRUSTED_PROXIES: [],
  });
});

it.each([
  ['PORT', ' 443\r', 443],
  ['PORT', '"443"', 443],
  ['MODEL_API_KEY', '', undefined],
  ['MODEL_API_KEY', '""', undefined],
  ['MODEL_API_KEY', "'key-1'", 'key-1'],
  ['MODEL_URL', 'HTTPS://model.example.com/', 'HTTPS://model.example.com/'],
  ['SMTP_URL', 'SMTPS://mail.example.com/', 'SMTPS://mail.example.com/'],
  ['DATABASE_URL', 'POSTGRES://db.example.com/records', 'POSTGRES://db.example.com/records'],
  ['DATABASE_URL', 'postgres://db.example.com/records/', 'postgres://db.example.com/records'],
  ['DATABASE_URL', 'postgres:///records/?host=/run/pg/', 'postgres:///records?host=/run/pg/'],
  ['MAIL_FROM', '"Clínica <a@example.com>"', 'Clínica <a@example.com>'],
  ['MAIL_FROM', '"Sá, Clínica" <a@example.com>', '"Sá, Clínica" <a@example.com>'],
  ['LOG_LEVEL', 'WARN', 'warn'],
  ['TRUSTED_PROXIES', '192.0.2.5, 198.51.100.0/24 ::1,', ['192.0.2.5', '198.51.100.0/24', '::1']],
] as const)('reads %s=%j as %j', (name, value, expected) => {
  const settings = readSettings({ ...REQUIRED, [name]: value });

  expect(settings[name]).toEqual(expected);
});

it('resolves a relative path against the directory where npm was run', () => {
  const settings = readSettings({
    ...REQUIRED,
    INIT_CWD: directory,
    TLS_CERT_FILE: 'tls/cert.pem',
  });

  expect(settings.TLS_CERT_FILE).toBe(join(directory, 'tls/cert.pem'));
});

describe('PRIVATE_CA_FILE', () => {
  const environment = { ...REQUIRED, PRIVATE_CA_FILE: join(directory, 'ca.pem') };
  let bundle: string;

  beforeAll(async () => {
    const [first, second] = await Promise.all([createAuthority(), createAuthority()]);
    bundle = `${first.ca}\n${second.ca}\n`;
  });

  it('yields every certificate of a bundle saved with a BOM and CRLF', () => {
    writeFileSync(environment.PRIVATE_CA_FILE, `\ufeff${bundle.replaceAll('\n', '\r\n')}`);

    expect(readSettings(environment).privateCa).toBe(bundle);
  });

  it('is rejected when its last certificate is truncated', () => {
    writeFileSync(environment.PRIVATE_CA_FILE, bundle.slice(0, -100));

    expect(() => readSettings(environment)).toThrow(/^PRIVATE_CA_FILE must .* complete/);
  });
});

it.each([
  ['DATABASE_URL', 'mysql://clinic:hunter2@db.example.com/records'],
  ['DATABASE_URL', 'postgres://clinic:hunter2@db.example.com:port/records'],
  ['DATABASE_URL', 'postgres://clinic:12/hunter2@db.example.com/records'],
  ['DATABASE_URL', 'postgres://clinic:12#hunter2@db.example.com/records'],
  ['TOKEN_SECRET', 'hunter2'],
  ['MEDIA_DIRECTORY', join(directory, 'not-mounted')],
  ['MEDIA_DIRECTORY', __filename],
  ['SMTP_URL', 'mail.example.com:587'],
  ['SMTP_URL', 'smtp://clinic:hunter2@mail.example.com?ignoreTLS=true'],
  ['SMTP_URL', 'smtp://clinic:hunter2%@mail.example.com'],
  ['SMTP_URL', 'smtp://clinic:25/hunter2@mail.example.com'],
  ['MAIL_FROM', 'Semblante'],
  ['MODEL_URL', 'http://model.example.com'],
  ['MODEL_URL', 'http://localhost:8000'],
  ['PRIVATE_CA_FILE', __filename],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'loud'],
])('rejects %s=%s with a one-line message that contains no secret', (name, value) => {
  const readInvalidSettings = () => readSettings({ ...REQUIRED, [name]: value });

  expect(readInvalidSettings).toThrow(new RegExp(`^${name} must [^\\n]+$`));
  expect(readInvalidSettings).not.toThrow(/hunter2/);
});
