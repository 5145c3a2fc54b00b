import type { en } from './en';

export const pt: typeof en = {
  analysis: 'Análise',
  display: 'Exibição',
  fftSize: {
    title: 'Tamanho da FFT',
    binWidth: 'Linhas de {{binWidth}} Hz a {{sampleRate}} kHz',
    option: '{{binWidth}} Hz por linha, janela de {{duration}} ms',
  },
  window: {
    title: 'Janela',
    hann: {
      label: 'Hann',
      detail: 'Serve para a maioria das medições',
    },
    flattop: {
      label: 'Flat-top',
      detail: 'Níveis exatos, picos mais largos',
    },
    blackman: {
      label: 'Blackman',
      detail: 'Mostra tons fracos ao lado de fortes',
    },
  },
  sixthGrid: {
    title: 'Sextos de oitava',
    centered: {
      label: 'Centro em 1 kHz',
      detail: 'Uma a cada duas bandas coincide com um fader do equalizador',
    },
    iec: {
      label: 'IEC 61260-1',
      detail: 'Um limite de banda em 1 kHz, como na norma',
    },
  },
  language: {
    title: 'Idioma',
    system: 'Idioma do sistema',
  },
  theme: {
    title: 'Tema',
    dark: 'Escuro',
    light: 'Claro',
  },
  tileSize: {
    title: 'Tamanho das leituras',
    m: 'Médio',
    l: 'Grande',
    xl: 'Muito grande',
  },
  colorMap: {
    title: 'Mapa de cores',
    inferno: 'Inferno',
    grey: 'Cinza',
  },
  about: {
    title: 'Sobre as medições',
    detail: 'O que os números significam e como são verificados',
    relative: {
      title: 'Comparar: dBFS rel.',
      text: 'O microfone embutido mostra o que mudou: antes e depois de um ajuste de EQ, esquerda contra direita, qual nota ressoa. Mantenha-o no mesmo lugar. Os números não indicam o volume real, e ele altera os subgraves e os agudos extremos.',
    },
    absolute: {
      title: 'Níveis absolutos: dB SPL',
      text: 'Níveis de laboratório exigem um microfone de medição calibrado, com o arquivo carregado. Ajuste-o com um calibrador ou um medidor confiável. O app não é um sonômetro certificado.',
    },
  },
  check: {
    title: 'Verificação independente',
    state: 'Estado',
    difference: 'Última diferença',
    verdict: {
      passed: 'Aprovada',
      failed: 'Reprovada',
      none: 'Sem resultado',
    },
    reason: {
      pending: 'Execute a análise por alguns segundos.',
      tooQuiet: 'O sinal está fraco demais para comparar.',
      lowFrequency:
        'O grave é baixo demais para este tamanho de FFT. Aumente-o ou use a ponderação Z.',
    },
    method:
      'A cada segundo, o nível é calculado duas vezes: pela forma de onda e pelo espectro. A verificação falha se a diferença passar de {{limit}} dB por dois segundos seguidos. Ela testa o cálculo, não o microfone.',
    limits:
      'Não há resultado abaixo de −100 dBFS, nem com ponderação A ou C quando o tamanho da FFT não resolve um grave forte.',
    hasFailed:
      'A verificação falhou desde que o app foi aberto. Reinicie-o e repita as medições importantes.',
  },
  capture: {
    title: 'Entrada de áudio',
    device: 'Dispositivo',
    sampleRate: 'Taxa de amostragem',
    source: 'Fonte ou modo',
    lostSamples: 'Amostras perdidas desde que zerou',
    empty: 'Aparece depois que a análise é iniciada.',
  },
};
