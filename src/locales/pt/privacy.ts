import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Termos de privacidade',
  version: 'Versão {{version}}',
  sections: {
    yours: {
      title: 'Seus dados',
      text: 'O Semblante guarda seu nome, e-mail, profissão, idioma, um hash da sua senha e o momento do seu consentimento. Eles servem apenas para manter sua conta e enviar e-mails sobre ela.',
    },
    patients: {
      title: 'Os dados dos seus pacientes',
      text: 'Rostos e informações de saúde são dados sensíveis segundo a LGPD. Você decide o que é registrado e obtém o consentimento de imagem de cada paciente, ou do responsável por um menor, antes de qualquer foto. Nenhuma outra conta vê seus pacientes.',
    },
    photos: {
      title: 'Quando as fotos saem do celular',
      text: 'Os rostos são detectados no celular. A foto frontal vai para o servidor quando você gera uma simulação, e as cinco quando você salva uma sessão. Os cadastros dos pacientes são sincronizados com o servidor. Tudo trafega por HTTPS.',
    },
    others: {
      title: 'Outras empresas',
      text: 'Relatórios de falhas vão para a Bugsnag, sem nomes nem imagens de pacientes. O detector de rostos, o ML Kit do Google, envia ao Google métricas de uso e desempenho, sem imagens. Ambas podem tratá-los fora do Brasil.',
    },
    simulations: {
      title: 'Simulações',
      text: 'Uma simulação ilustra um plano e não promete resultado. Ela é para o paciente, não para propaganda ou publicação.',
    },
    rights: {
      title: 'Seus direitos',
      text: 'Você pode ver e corrigir seus dados em Conta e revogar seu consentimento excluindo a conta. Os dados são apagados em até 15 dias. As imagens de um paciente ou de uma sessão excluídos são apagadas em até 24 horas.',
    },
    records: {
      title: 'Prontuário',
      text: 'A Lei 13.787/2018 determina a guarda de prontuários, incluindo imagens, por 20 anos. O Semblante não é o prontuário oficial: mantenha o seu.',
    },
  },
};
