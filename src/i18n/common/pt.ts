import type { en } from './en';

export const pt: typeof en = {
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  delete: 'Excluir',
  save: 'Salvar',
  start: 'Iniciar',
  stop: 'Parar',
  resume: 'Retomar',
  discard: {
    question: 'Descartar o que você digitou?',
    confirm: 'Descartar',
    keep: 'Continuar editando',
  },
  field: {
    toggleSign: 'Trocar o sinal de {{label}}',
    outOfRange: 'Digite um número de {{min}} a {{max}}.',
  },
  tabs: {
    index: 'Analisador',
    references: 'Referências',
    generator: 'Gerador',
    tools: 'Recursos',
    settings: 'Ajustes',
  },
  modes: {
    fft: 'FFT',
    oct1: '1/1 oit',
    oct3: '1/3 oit',
    oct6: '1/6 oit',
  },
  readings: {
    level: 'Nível',
    peak: 'Pico',
    max: 'Máx',
    leq: 'Leq',
    note: 'Nota',
  },
  estimated: 'est.',
  clipped: 'Clip',
  spectrogram: 'Espectrograma',
  microphone: 'Microfone',
};
