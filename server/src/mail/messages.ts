import type { Language } from '@semblante/domain';
import type { Recipient } from '../database/tables';
import type { Mail } from './Mailer';

type Wording = Record<Language, { subject: string; paragraphs: string[] }>;

const GREETINGS: Record<Language, (name: string) => string> = {
  en: name => `Hello ${name},`,
  es: name => `Hola, ${name}:`,
  pt: name => `Olá, ${name}.`,
};

function compose({ name, email, language }: Recipient, wording: Wording): Mail {
  const { subject, paragraphs } = wording[language];
  const text = [GREETINGS[language](name), ...paragraphs, 'Semblante'].join('\n\n');
  return { to: email, subject, text };
}

export const resetCodeMail = (recipient: Recipient, code: string, minutes: number): Mail =>
  compose(recipient, {
    en: {
      subject: 'Your Semblante code',
      paragraphs: [
        'Enter this code in the app to choose a new password:',
        code,
        `It is valid for ${minutes} minutes. If you did not ask for it, ignore this message: your password stays the same.`,
      ],
    },
    es: {
      subject: 'Tu código de Semblante',
      paragraphs: [
        'Escribe este código en la aplicación para elegir una nueva contraseña:',
        code,
        `Es válido durante ${minutes} minutos. Si no lo pediste, ignora este mensaje: tu contraseña no cambiará.`,
      ],
    },
    pt: {
      subject: 'Seu código do Semblante',
      paragraphs: [
        'Digite este código no aplicativo para escolher uma nova senha:',
        code,
        `Ele vale por ${minutes} minutos. Se você não fez este pedido, ignore esta mensagem: sua senha continua a mesma.`,
      ],
    },
  });

export const accountDeletedMail = (recipient: Recipient): Mail =>
  compose(recipient, {
    en: {
      subject: 'Your Semblante account has been deleted',
      paragraphs: [
        'As you asked, we have deleted your account with all of its patients, sessions and images.',
        'We keep only the dates of your request and of its completion, without your name or email address.',
      ],
    },
    es: {
      subject: 'Tu cuenta de Semblante se ha eliminado',
      paragraphs: [
        'Tal como lo pediste, eliminamos tu cuenta con todos sus pacientes, sesiones e imágenes.',
        'Solo conservamos las fechas de la solicitud y de su cumplimiento, sin tu nombre ni tu correo electrónico.',
      ],
    },
    pt: {
      subject: 'Sua conta do Semblante foi excluída',
      paragraphs: [
        'Conforme você pediu, excluímos sua conta com todos os pacientes, sessões e imagens.',
        'Guardamos apenas as datas do pedido e da conclusão, sem o seu nome nem o seu e-mail.',
      ],
    },
  });
