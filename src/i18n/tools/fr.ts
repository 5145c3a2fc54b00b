import type { en } from './en';

export const fr: typeof en = {
  calibration: {
    title: 'Étalonnage',
    detail: 'Charger le fichier d’un micro et lire des dB SPL',
  },
  tune: {
    title: 'Calage',
    detail: 'Mesurer une voiture ou une salle, régler l’EQ, remettre un rapport',
  },
  resonances: {
    title: 'Résonances',
    detail: 'Trouver larsen, modes de salle et ronflette',
  },
  levelMonitor: {
    title: 'Suivi du niveau',
    detail: 'Suivre un LAeq glissant face à votre limite, avec journal',
  },
};
