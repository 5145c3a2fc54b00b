import type { en } from './en';

export const fr: typeof en = {
  calibration: {
    title: 'Étalonnage',
    detail: 'Charger le fichier d’un micro et lire des dB SPL',
  },
};
