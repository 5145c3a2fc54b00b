import type { en } from './en';

export const fr: typeof en = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  save: 'Enregistrer',
  start: 'Démarrer',
  stop: 'Arrêter',
  resume: 'Reprendre',
  discard: {
    question: 'Abandonner la saisie ?',
    confirm: 'Abandonner',
    keep: 'Continuer',
  },
  field: {
    toggleSign: 'Changer le signe de {{label}}',
    outOfRange: 'Saisissez un nombre de {{min}} à {{max}}.',
  },
  tabs: {
    index: 'Analyseur',
    references: 'Références',
    generator: 'Générateur',
    tools: 'Outils',
    settings: 'Réglages',
  },
  modes: {
    fft: 'FFT',
    oct1: '1/1 oct',
    oct3: '1/3 oct',
    oct6: '1/6 oct',
  },
  readings: {
    level: 'Niveau',
    peak: 'Pic',
    max: 'Max',
    leq: 'Leq',
    note: 'Note',
  },
  estimated: 'est.',
  clipped: 'Écrêté',
  spectrogram: 'Spectrogramme',
  microphone: 'Microphone',
};
