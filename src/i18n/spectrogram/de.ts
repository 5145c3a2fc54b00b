import type { en } from './en';

export const de: typeof en = {
  beforeStart: 'Start drücken und den Klang im Zeitverlauf sehen.',
  latest: 'Aktuell',
  seconds: '{{seconds}} s',
  colors: 'Farben',
  automatic: 'An das Signal anpassen',
  brightest: 'Hellste Farbe',
  darkest: 'Dunkelste Farbe',
  summary:
    'Spektrogramm von {{minHz}} bis {{maxHz}} Hz und von {{oldest}} bis {{newest}} s. Farben von {{minDb}} bis {{maxDb}} dB.',
};
