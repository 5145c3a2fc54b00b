import type { en } from './en';

export const de: typeof en = {
  now: 'Klingt gerade',
  latest: 'Zuletzt gehört',
  frequency: 'Frequenz',
  fader: 'EQ-Regler',
  heardNow: 'jetzt',
  heardAgo: 'vor {{duration}}',
  hum: 'Evtl. {{frequency}}-Hz-Brummen',
  harmonic: 'Wohl Oberton: {{order}} × {{frequency}} Hz',
  height: 'Bis zu {{height}} dB über der Umgebung',
  occurrences: '{{occurrenceCount}}× gehört',
  empty: {
    stopped:
      'Start drücken. Rückkopplungen, Raummoden und Brummen bleiben hier stehen, bis die Liste geleert wird.',
    listening:
      'Noch klingt nichts. Gain langsam erhöhen oder mit Rosa Rauschen nach Raummoden suchen.',
  },
  clear: {
    action: 'Leeren',
    title: 'Liste leeren?',
    message: 'Was noch klingt, erscheint erneut.',
  },
  tone: {
    hint: 'Diese Frequenz abspielen, um den Raum abzugehen oder ein Klappern zu finden.',
  },
};
