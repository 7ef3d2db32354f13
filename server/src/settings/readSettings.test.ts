import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createAuthority } from '../../../dev/tls';
import { scratchFolder } from '../../../test/support/scratchFolder';
import { readSettings } from './readSettings';

const folder = scratchFolder();
const REQUIRED = {
  DATABASE_URL: 'postgres://clinic:secret@db.example.com/records',
  TLS_CERT_FILE: '/etc/semblante/cert.pem',
  TLS_KEY_FILE: '/etc/semblante/key.pem',
  TOKEN_SECRET: '0123456789abcdef0123456789abcdef',
  MEDIA_FOLDER: folder,
  SMTP_URL: 'smtp://clinic:secret@mail.example.com',
  MAIL_FROM: 'Clínica <no-reply@example.com>',
  MODEL_URL: 'https://model.example.com',
  MODEL_NAME: 'a-model',
};

it('names every missing setting at once', () => {
  const lines = Object.keys(REQUIRED).map(name => `${name} is not set.`);

  expect(() => readSettings({ TOKEN_SECRET: '  ' })).toThrow(new Error(lines.join('\n')));
});

it('trusts no proxy and no private CA unless told', () => {
  expect(readSettings(REQUIRED)).toEqual({
    ...REQUIRED,
    PORT: 8443,
    LOG_LEVEL: 'info',
    TRUSTED_PROXIES: [],
  });
});

it('reads settings as people write them', async () => {
  const { ca } = await createAuthority();
  writeFileSync(join(folder, 'ca.pem'), ca);

  const settings = readSettings({
    ...REQUIRED,
    INIT_CWD: folder,
    PRIVATE_CA_FILE: './ca.pem',
    TLS_CERT_FILE: 'tls/cert.pem',
    PORT: ' 443\r',
    MODEL_API_KEY: '',
    TRUSTED_PROXIES: '192.0.2.5, 198.51.100.0/24 ::1,',
  });

  expect(settings.MODEL_API_KEY).toBeUndefined();
  expect(settings).toMatchObject({
    privateCa: ca,
    TLS_CERT_FILE: join(folder, 'tls/cert.pem'),
    PORT: 443,
    TRUSTED_PROXIES: ['192.0.2.5', '198.51.100.0/24', '::1'],
  });
});

it.each([
  ['DATABASE_URL', 'mysql://clinic:hunter2@db.example.com/records'],
  ['DATABASE_URL', 'postgres://clinic:hunter2@db.example.com:port/records'],
  ['TOKEN_SECRET', 'hunter2'],
  ['MEDIA_FOLDER', join(folder, 'not-mounted')],
  ['MEDIA_FOLDER', __filename],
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
])('refuses %s=%s in one line that quotes no secret', (name, value) => {
  const reading = () => readSettings({ ...REQUIRED, [name]: value });

  expect(reading).toThrow(new RegExp(`^${name} must [^\\n]+$`));
  expect(reading).not.toThrow(/hunter2/);
});
