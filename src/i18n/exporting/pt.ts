import type { en } from './en';

export const pt: typeof en = {
  title: 'Exportar',
  spectrum: 'Espectro',
  working: 'Preparando o arquivo…',
  picture: {
    title: 'PNG desta tela',
    detail: 'Com leituras, legenda e data',
  },
  averaged: {
    title: 'CSV dos dados médios',
    detail: 'A curva que o analisador mostra',
    fileSuffix: 'média',
  },
  current: {
    title: 'CSV do quadro atual',
    detail: 'Sem média',
    fileSuffix: 'quadro',
  },
  references: 'CSV de uma referência',
  problem: {
    notStarted: 'Ainda não há medição. Toque em Iniciar e meça por alguns segundos.',
    incomplete: 'A curva ainda não está completa. Tente de novo em instantes.',
    silent:
      'A entrada só fornece silêncio. Verifique se o microfone está conectado e não está mudo.',
    allHidden: 'Todas as curvas estão ocultas. Toque em uma na legenda para mostrá-la.',
  },
};
