import type { en } from './en';

export const de: typeof en = {
  calibration: {
    title: 'Kalibrierung',
    detail: 'Mikrofondatei laden und dB SPL ablesen',
  },
};
