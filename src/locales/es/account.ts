import type { account as english } from '../en/account';

export const account: typeof english = {
  tagline: 'Muestra el plan antes del tratamiento.',
  pitch:
    'Fotos guiadas, zonas anatómicas y una simulación ilustrativa para tus consultas de armonización facial.',
  createAccount: 'Crear cuenta',
  registerIntro: 'Gratis, para profesionales de la salud.',
  signIn: 'Iniciar sesión',
  name: 'Nombre completo',
  email: 'Correo electrónico',
  password: 'Contraseña',
  passwordHint: 'Al menos 8 caracteres.',
  showTyping: 'Mostrar los caracteres',
  hideTyping: 'Ocultar los caracteres',
  profession: 'Profesión',
  professions: {
    dermatologist: 'Dermatólogo/a',
    surgeon: 'Cirujano/a',
    biomedical: 'Biomédico/a',
    dentist: 'Odontólogo/a',
    other: 'Otra',
  },
  consent:
    'Consiento el tratamiento de mis datos personales según los términos de privacidad, conforme a la ley brasileña de protección de datos (LGPD).',
  readTerms: 'Leer los términos de privacidad',
  reset: {
    link: '¿Olvidaste tu contraseña?',
    title: 'Restablecer contraseña',
    intro: 'Te enviaremos un código de 6 dígitos por correo.',
    send: 'Enviar código',
    sent: 'Si {{email}} tiene una cuenta, el código va en camino.',
    code: 'Código',
    newPassword: 'Nueva contraseña',
    confirm: 'Guardar y entrar',
    again: 'Pedir otro código',
  },
  title: 'Cuenta',
  profile: 'Perfil',
  language: 'Idioma',
  systemLanguage: 'Sistema',
  consentedOn: 'Aceptados el {{date}}',
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus pacientes y fotos se borrarán de este dispositivo. Lo ya sincronizado permanece en tu cuenta.',
    drafts_one: 'Se perderá {{count}} sesión en borrador.',
    drafts_other: 'Se perderán {{count}} sesiones en borrador.',
    changes_one: 'Se perderá {{count}} cambio sin sincronizar.',
    changes_other: 'Se perderán {{count}} cambios sin sincronizar.',
  },
  deletion: {
    title: 'Eliminar mi cuenta y mis datos',
    intro:
      'Tu acceso termina de inmediato. Tus pacientes, sesiones y fotos se borran en un plazo de 15 días, y te lo confirmamos por correo.',
    hint: 'Escribe tu contraseña para confirmar. No se puede deshacer.',
    confirm: 'Eliminar todo',
    done: 'Tu cuenta fue eliminada. Te lo confirmaremos por correo.',
  },
};
