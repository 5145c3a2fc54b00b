import type { en } from './en';

export const de: typeof en = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  save: 'Speichern',
  start: 'Start',
  stop: 'Stopp',
  resume: 'Weiter',
  discard: {
    question: 'Eingabe verwerfen?',
    confirm: 'Verwerfen',
    keep: 'Weiter bearbeiten',
  },
  field: {
    toggleSign: 'Vorzeichen von {{label}} wechseln',
    outOfRange: 'Zahl von {{min}} bis {{max}} eingeben.',
  },
  tabs: {
    index: 'Analyzer',
    references: 'Referenzen',
    generator: 'Generator',
    tools: 'Tools',
    settings: 'Optionen',
  },
  modes: {
    fft: 'FFT',
    oct1: '1/1 Okt',
    oct3: '1/3 Okt',
    oct6: '1/6 Okt',
  },
  readings: {
    level: 'Pegel',
    peak: 'Spitze',
    max: 'Max',
    leq: 'Leq',
    note: 'Note',
  },
  estimated: 'gesch.',
  clipped: 'Clip',
  spectrogram: 'Spektrogramm',
  microphone: 'Mikrofon',
};
