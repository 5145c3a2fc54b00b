import type { en } from './en';

export const pt: typeof en = {
  live: 'Ao vivo',
  hold: 'Reter',
  curves: 'Curvas',
  fit: 'Ajustar',
  difference: '{{difference}} dB vs {{name}}',
  exitFullScreen: 'Sair da tela cheia',
  beforeStart: 'Toque em Iniciar para ver o que você ouve.',
  noWebGl: 'O gráfico precisa de WebGL. Ative a aceleração gráfica do navegador e recarregue.',
  summary: {
    bands: 'Espectro em {{bandCount}} bandas de {{from}} a {{to}} Hz.',
    line: 'Espectro de {{from}} a {{to}} Hz.',
    highest: '{{name}}: nível mais alto de {{level}} dB em {{frequency}} Hz.',
    others: 'Também exibido: {{names}}.',
  },
};
