import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Términos de privacidad',
  version: 'Versión {{version}}',
  sections: {
    yours: {
      title: 'Tus datos',
      text: 'Semblante guarda tu nombre, correo, profesión, idioma, un hash de tu contraseña y el momento de tu consentimiento. Solo se usan para mantener tu cuenta y escribirte sobre ella.',
    },
    patients: {
      title: 'Los datos de tus pacientes',
      text: 'Los rostros y la información de salud son datos sensibles según la LGPD. Tú decides qué se registra y obtienes el consentimiento de imagen de cada paciente, o de su tutor si es menor, antes de cualquier foto. Ninguna otra cuenta puede ver a tus pacientes.',
    },
    photos: {
      title: 'Cuándo salen las fotos del teléfono',
      text: 'Los rostros se detectan en el teléfono. La foto frontal va al servidor cuando generas una simulación, y las cinco cuando guardas una sesión. Las fichas de los pacientes se sincronizan con el servidor. Todo viaja por HTTPS.',
    },
    others: {
      title: 'Otras empresas',
      text: 'Los informes de fallos van a Bugsnag, sin nombres ni imágenes de pacientes. El detector de rostros, ML Kit de Google, envía a Google métricas de uso y rendimiento, sin imágenes. Ambas pueden tratarlos fuera de Brasil.',
    },
    simulations: {
      title: 'Simulaciones',
      text: 'Una simulación ilustra un plan y no promete ningún resultado. Es para el paciente, no para publicidad ni publicación.',
    },
    rights: {
      title: 'Tus derechos',
      text: 'Puedes ver y corregir tus datos en Cuenta, y retirar tu consentimiento eliminando la cuenta. Tus datos se borran en un plazo de 15 días. Las imágenes de un paciente o una sesión eliminados se borran en un plazo de 24 horas.',
    },
    records: {
      title: 'Historia clínica',
      text: 'La Ley brasileña 13.787/2018 exige conservar la historia clínica, con sus imágenes, durante 20 años. Semblante no es el registro oficial: conserva el tuyo.',
    },
  },
};
