import type { SMTPServerOptions } from 'smtp-server';
import { createAuthority, type Authority } from '../../dev/tls';
import { createSmtpMailer } from '../../server/src/mail/smtpMailer';
import { startWiretap } from '../support/loopback';
import { UNTRUSTED_PEERS } from '../support/untrustedPeers';
import { startMailServer } from './peers';

const MAIL = { to: 'dra@example.com', subject: 'Your code', text: 'It is 481516.' };
const SECRETS = /AUTH PLAIN \w|dra@example|481516/;

let authority: Authority;
beforeAll(async () => {
  authority = await createAuthority();
});

async function sendTo(options: SMTPServerOptions, { scheme = 'smtp', query = '' } = {}) {
  const { port, received } = await startMailServer(options);
  const wire = await startWiretap(port);
  const url = `${scheme}://clinic%40example.com:p%40ss%2Fword@127.0.0.1:${wire.port}${query}`;
  const mailer = createSmtpMailer({ url, from: 'no-reply@example.com', privateCa: authority.ca });
  const error = await mailer.send(MAIL).catch(reason => reason);
  return { error, received, wire: wire.seen() };
}

it.each(['smtp', 'smtps'])('delivers over %s with nothing readable on the wire', async scheme => {
  const server = { ...(await authority.issue()), secure: scheme === 'smtps' };

  const { error, received, wire } = await sendTo(server, { scheme });

  expect(error).toBeUndefined();
  expect(received).toEqual([
    'clinic@example.com p@ss/word',
    MAIL.to,
    expect.stringMatching('481516'),
  ]);
  expect(wire).not.toMatch(SECRETS);
});

it.each(['', '?requireTLS=false&ignoreTLS=true'])(
  'sends nothing to a server with no STARTTLS %s',
  async query => {
    const { error, received, wire } = await sendTo({ disabledCommands: ['STARTTLS'] }, { query });

    expect(error).toMatchObject({ code: 'ETLS' });
    expect(received).toEqual([]);
    expect(wire).not.toMatch(SECRETS);
  },
);

it.each(UNTRUSTED_PEERS)('sends nothing to a server with %s', async (_fault, tls) => {
  const { error, received, wire } = await sendTo(await tls(authority));

  expect(error).toBeDefined();
  expect(received).toEqual([]);
  expect(wire).toMatch('Ready to start TLS');
  expect(wire).not.toMatch(SECRETS);
});
