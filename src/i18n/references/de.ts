import type { en } from './en';

export const de: typeof en = {
  freeze: 'Einfrieren',
  nothingToFreeze: 'Noch nichts zum Einfrieren',
  saveTitle: 'Als Referenz speichern',
  saved: '„{{name}}“ gespeichert',
  defaultName: 'Referenz {{number}}',
  name: 'Name',
  invalidName: 'Der Name muss 1 bis {{maxLength}} Zeichen lang sein.',
  usage: '{{used}} von {{limit}}',
  loading: 'Lädt…',
  empty: 'Eine Messung einfrieren, um später zu vergleichen.',
  openAnalyzer: 'Analyzer öffnen',
  differentMode: 'anderer Modus',
  shapeOnly: 'nur Verlauf',
  corrected: 'mit Mikrofonkorrektur',
  uncorrected: 'ohne Mikrofonkorrektur',
  show: '{{name}} anzeigen',
  actions: 'Aktionen für {{name}}',
  rename: 'Umbenennen',
  exportCsv: 'CSV exportieren',
  delete: {
    title: '„{{name}}“ löschen?',
    message: 'Eine gelöschte Referenz lässt sich nicht wiederherstellen.',
  },
  limit: {
    title: 'Zuerst eine Referenz löschen',
    message:
      'Es ist Platz für {{limit}} Referenzen. Die neue Messung wartet hier, bis eine gelöscht ist.',
  },
  color: 'Farbe',
  colors: {
    orange: 'Orange',
    violet: 'Violett',
    blue: 'Blau',
    pink: 'Rosa',
    green: 'Grün',
    yellow: 'Gelb',
    brown: 'Braun',
    grey: 'Grau',
  },
};
