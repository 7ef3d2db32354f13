import type { Mail } from '../../server/src/mail/Mailer';

export function extractResetCode({ text }: Pick<Mail, 'text'>) {
  const match = text.match(/\d{6,}/);
  if (!match) throw new Error(`No reset code in the message text: ${text}`);
  return match[0];
}
