import type { en } from './en';

export const de: typeof en = {
  title: 'Export',
  spectrum: 'Spektrum',
  working: 'Datei wird erstellt…',
  picture: {
    title: 'PNG dieser Ansicht',
    detail: 'Mit Messwerten, Legende und Datum',
  },
  averaged: {
    title: 'CSV der gemittelten Daten',
    detail: 'Die Kurve, die der Analyzer zeigt',
    fileSuffix: 'gemittelt',
  },
  current: {
    title: 'CSV der Momentanwerte',
    detail: 'Ohne Mittelung',
    fileSuffix: 'momentan',
  },
  references: 'CSV einer Referenz',
  problem: {
    notStarted: 'Es gibt noch keine Messung. Start drücken und einige Sekunden messen.',
    incomplete: 'Die Kurve ist noch nicht vollständig. Bitte gleich noch einmal versuchen.',
    silent:
      'Der Eingang liefert nur Stille. Bitte prüfen, ob das Mikrofon angeschlossen und nicht stummgeschaltet ist.',
    allHidden: 'Alle Kurven sind ausgeblendet. Zum Einblenden eine in der Legende antippen.',
  },
};
