import type { en } from './en';

export const pt: typeof en = {
  calibration: {
    title: 'Calibração',
    detail: 'Carregue o arquivo do microfone e leia dB SPL',
  },
  tune: {
    title: 'Alinhamento',
    detail: 'Meça um carro ou uma sala, obtenha o EQ e entregue um relatório',
  },
  resonances: {
    title: 'Ressonâncias',
    detail: 'Encontre microfonia, modos da sala e zumbido',
  },
  levelMonitor: {
    title: 'Monitor de nível',
    detail: 'Acompanhe o LAeq móvel frente ao seu limite, com registro',
  },
};
