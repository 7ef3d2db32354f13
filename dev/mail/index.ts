import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { KeyPair } from '../tls';

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export interface Inbox {
  url: string;
  /** Oldest first. */
  messages: ReceivedMail[];
  /** The oldest message to this address that no earlier call returned, waiting for it if need be. */
  next(to: string): Promise<ReceivedMail>;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that takes mail only after STARTTLS, and passes none on. */
export async function startInbox({ cert, key }: KeyPair): Promise<Inbox> {
  const messages: ReceivedMail[] = [];
  const unread = new Set<ReceivedMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const smtp = new SMTPServer({
    cert,
    key,
    minVersion: 'TLSv1.2',
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_from, { secure }, done) => done(secure ? null : new Error('STARTTLS first')),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text, receivedAt: new Date().toISOString() };
          messages.push(mail);
          unread.add(mail);
        }
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A sender that hangs up is no fault of the inbox's.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    async next(to) {
      for (;;) {
        const mail = [...unread].find(candidate => candidate.to === to);
        if (mail && unread.delete(mail)) return mail;
        await once(arrivals, 'mail');
      }
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
