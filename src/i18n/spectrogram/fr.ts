import type { en } from './en';

export const fr: typeof en = {
  beforeStart: 'Appuyez sur Démarrer pour suivre le son dans le temps.',
  latest: 'Récent',
  seconds: '{{seconds}} s',
  colors: 'Couleurs',
  automatic: 'Ajuster au signal',
  brightest: 'Couleur la plus claire',
  darkest: 'Couleur la plus sombre',
  summary:
    'Spectrogramme de {{minHz}} à {{maxHz}} Hz et de {{oldest}} à {{newest}} s. Couleurs de {{minDb}} à {{maxDb}} dB.',
};
