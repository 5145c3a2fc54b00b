import type { en } from './en';

export const pt: typeof en = {
  beforeStart: 'Toque em Iniciar para acompanhar o som ao longo do tempo.',
  latest: 'Recente',
  seconds: '{{seconds}} s',
  colors: 'Cores',
  automatic: 'Ajustar ao sinal',
  brightest: 'Cor mais clara',
  darkest: 'Cor mais escura',
  summary:
    'Espectrograma de {{minHz}} a {{maxHz}} Hz e de {{oldest}} a {{newest}} s. Cores de {{minDb}} a {{maxDb}} dB.',
};
