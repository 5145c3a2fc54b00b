import type { en } from './en';

export const pt: typeof en = {
  onboarding: {
    title: 'Veja o que você ouve',
    microphone: 'O analisador precisa do microfone e só o usa enquanto você mede.',
    privacy: 'Tudo fica neste aparelho. Sem conta, sem rede.',
    relative: 'O microfone interno dá leituras relativas; para dB SPL, vá a Recursos › Calibração.',
    continue: 'Continuar',
  },
  mode: {
    title: 'Resolução',
    fft: 'Todas as frequências, em linha',
    oct1: 'Bandas de oitava',
    oct3: 'Terços de oitava, como num equalizador de 31 bandas',
    oct6: 'Sextos de oitava',
  },
  scale: {
    title: 'Escala de frequência',
    log: 'Log',
    lin: 'Lin',
    logDetail: 'Mesma largura por oitava',
    linDetail: 'Mesma largura por hertz',
  },
  weighting: {
    title: 'Ponderação',
    A: 'Como o ouvido em níveis baixos; para limites de ruído',
    C: 'Como o ouvido em níveis altos; mantém quase todo o grave',
    Z: 'Plana; use para ajustar um equalizador',
  },
  averaging: {
    title: 'Média',
    chip: 'Méd {{value}}',
    offChip: 'Direto',
    expSlowChip: 'Lenta',
    off: 'Desligada',
    expSlow: 'Exponencial lenta',
    seconds: '{{seconds}} s',
  },
  reset: 'Zerar',
  view: 'Exibir',
  more: 'Mais',
  input: {
    title: 'Entrada',
    empty: 'Ainda não há entradas. Conecte um microfone, permita o uso e toque em Iniciar.',
  },
  lostSamples: '{{sampleCount}} amostras perdidas',
  denied: {
    title: 'O acesso ao microfone está desativado',
    phone: 'Permita nos ajustes do sistema para medir.',
    browser:
      'Abra as configurações do site ao lado da barra de endereço, permita o microfone e toque em Iniciar.',
    openSettings: 'Abrir ajustes',
  },
  failure: {
    noInput: {
      title: 'Nenhum microfone encontrado',
      message: 'Conecte um e toque em Iniciar. Microfones Bluetooth não servem para medir.',
    },
    inputBusy: {
      title: 'O microfone está ocupado',
      message: 'Encerre a chamada ou feche o app que o usa e toque em Iniciar.',
    },
    unknown: {
      title: 'O microfone não iniciou',
      message: 'Reconecte-o ou escolha outra entrada e toque em Iniciar.',
    },
  },
  paused: {
    title: 'Pausado',
    background: 'O microfone fica desligado enquanto você está em outro app.',
    interrupted: 'Uma chamada, um alarme ou outro app interrompeu o som.',
    inputSilenced: 'O sistema silenciou o microfone.',
    inputLost: 'A entrada foi desconectada ou trocada.',
    systemReset: 'O sistema de áudio reiniciou.',
  },
};
