import type { en } from './en';

export const pt: typeof en = {
  calibration: {
    title: 'Calibração',
    detail: 'Carregue o arquivo do microfone e leia dB SPL',
  },
};
