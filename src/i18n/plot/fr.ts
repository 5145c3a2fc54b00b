import type { en } from './en';

export const fr: typeof en = {
  live: 'Direct',
  hold: 'Crête',
  curves: 'Courbes',
  fit: 'Ajuster',
  difference: '{{difference}} dB vs {{name}}',
  exitFullScreen: 'Quitter le plein écran',
  beforeStart: 'Appuyez sur Démarrer pour voir ce que vous entendez.',
  noWebGl:
    'Le graphique nécessite WebGL. Activez l’accélération graphique du navigateur, puis rechargez.',
  summary: {
    bands: 'Spectre en {{bandCount}} bandes de {{from}} à {{to}} Hz.',
    line: 'Spectre de {{from}} à {{to}} Hz.',
    highest: '{{name}} : niveau maximal {{level}} dB à {{frequency}} Hz.',
    others: 'Également affiché : {{names}}.',
  },
};
