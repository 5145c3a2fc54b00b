import type { en } from './en';

export const de: typeof en = {
  live: 'Live',
  hold: 'Hold',
  curves: 'Kurven',
  fit: 'Einpassen',
  difference: '{{difference}} dB zu {{name}}',
  exitFullScreen: 'Vollbild beenden',
  beforeStart: 'Start drücken und sehen, was zu hören ist.',
  noWebGl:
    'Das Diagramm braucht WebGL. Bitte die Grafikbeschleunigung im Browser einschalten und neu laden.',
  summary: {
    bands: 'Spektrum in {{bandCount}} Bändern von {{from}} bis {{to}} Hz.',
    line: 'Spektrum von {{from}} bis {{to}} Hz.',
    highest: '{{name}}: höchster Pegel {{level}} dB bei {{frequency}} Hz.',
    others: 'Außerdem zu sehen: {{names}}.',
  },
};
