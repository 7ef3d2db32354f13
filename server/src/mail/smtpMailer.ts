import { urlToHttpOptions } from 'node:url';
import { createTransport } from 'nodemailer';
import { outboundTls } from '../tls/policy';
import type { Mailer } from './Mailer';

const SILENCE_MS = 30_000;

interface SmtpSettings {
  /** `smtp://` for STARTTLS, `smtps://` for TLS from the first byte. It may hold a login. */
  url: string;
  from: string;
  privateCa?: string;
}

/** Neither the login nor a message is sent until the mail server has proved who it is. */
export function createSmtpMailer({ url, from, privateCa }: SmtpSettings): Mailer {
  // Taken apart here, because nodemailer would let the address's query overrule the TLS settings.
  const address = new URL(url);
  const [user, pass] = [address.username, address.password].map(decodeURIComponent);
  const transport = createTransport({
    host: urlToHttpOptions(address).hostname ?? undefined,
    port: Number(address.port) || undefined,
    secure: address.protocol === 'smtps:' || address.port === '465',
    requireTLS: true,
    tls: outboundTls(privateCa),
    auth: user ? { user, pass } : undefined,
    connectionTimeout: SILENCE_MS,
    socketTimeout: SILENCE_MS,
  });

  return {
    async send({ to, subject, text }) {
      // As an object, the address is one recipient whatever it holds.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
