import type { account as english } from '../en/account';

export const account: typeof english = {
  tagline: 'Mostre o plano antes do tratamento.',
  pitch:
    'Fotos guiadas, zonas anatômicas e uma simulação ilustrativa para suas consultas de harmonização facial.',
  createAccount: 'Criar conta',
  registerIntro: 'Gratuita, para profissionais de saúde.',
  signIn: 'Entrar',
  name: 'Nome completo',
  email: 'E-mail',
  password: 'Senha',
  passwordHint: 'Pelo menos 8 caracteres.',
  showTyping: 'Mostrar os caracteres',
  hideTyping: 'Ocultar os caracteres',
  profession: 'Profissão',
  professions: {
    dermatologist: 'Dermatologista',
    surgeon: 'Cirurgião(ã)',
    biomedical: 'Biomédico(a)',
    dentist: 'Dentista',
    other: 'Outra',
  },
  consent:
    'Consinto com o tratamento dos meus dados pessoais conforme os termos de privacidade e a Lei Geral de Proteção de Dados (LGPD).',
  readTerms: 'Ler os termos de privacidade',
  reset: {
    link: 'Esqueceu a senha?',
    title: 'Redefinir senha',
    intro: 'Vamos enviar um código de 6 dígitos por e-mail.',
    send: 'Enviar código',
    sent: 'Se {{email}} tiver uma conta, o código está a caminho.',
    code: 'Código',
    newPassword: 'Nova senha',
    confirm: 'Salvar e entrar',
    again: 'Pedir outro código',
  },
  title: 'Conta',
  profile: 'Perfil',
  language: 'Idioma',
  systemLanguage: 'Sistema',
  consentedOn: 'Aceitos em {{date}}',
  signOut: {
    action: 'Sair',
    title: 'Sair da conta?',
    message:
      'Seus pacientes e fotos serão removidos deste aparelho. O que já foi sincronizado continua na sua conta.',
    drafts_one: '{{count}} sessão em rascunho será perdida.',
    drafts_other: '{{count}} sessões em rascunho serão perdidas.',
    changes_one: '{{count}} alteração não sincronizada será perdida.',
    changes_other: '{{count}} alterações não sincronizadas serão perdidas.',
  },
  deletion: {
    title: 'Excluir minha conta e meus dados',
    intro:
      'Seu acesso termina na hora. Seus pacientes, sessões e fotos são apagados em até 15 dias, e confirmamos por e-mail.',
    hint: 'Digite sua senha para confirmar. Não é possível desfazer.',
    confirm: 'Excluir tudo',
    done: 'Sua conta foi excluída. Vamos confirmar por e-mail.',
  },
};
