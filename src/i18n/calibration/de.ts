import type { en } from './en';

export const de: typeof en = {
  import: 'Datei importieren',
  matchWithoutFile: 'Ohne Datei abgleichen',
  reading: 'Datei wird gelesen',
  empty:
    'Für dB SPL die Kalibrierdatei des Mikrofons importieren oder mit einem Kalibrator oder Schallpegelmesser abgleichen.',
  list: {
    none: 'Keine',
    noneDetail: 'Relative Messwerte in dBFS',
    curveOnly: 'Nur Frequenzgang, dBFS rel.',
    placeholder: 'Empfindlichkeit {{sensitivity}} dB, Platzhalter',
    estimated: 'Empfindlichkeit {{sensitivity}} dB, gesch.',
    typed: 'Empfindlichkeit {{sensitivity}} dB',
    matched: 'Empfindlichkeit {{sensitivity}} dB, abgeglichen',
    noFile: 'Ohne Datei',
    points: '{{pointCount}} Punkte',
  },
  actions: {
    open: 'Aktionen für {{name}}',
    edit: 'Name und Empfindlichkeit ändern',
    match: 'Mit Kalibrator oder Messgerät abgleichen',
    curveOnly: 'Nur Frequenzgang korrigieren',
    removesSensitivity: 'Entfernt die Empfindlichkeit',
    deleteTitle: 'Kalibrierung löschen?',
    deleteMessage: '„{{name}}“ wird samt Empfindlichkeit aus der App entfernt.',
  },
  suspended: {
    title: 'Kalibrierung ausgesetzt',
    message:
      'Sie gehört zu „{{input}}“. Bis dieser Eingang genutzt wird, sind die Messwerte relativ.',
    move: 'Mit „{{input}}“ verwenden',
  },
  preview: {
    label: 'Frequenzgang des Mikrofons, in dB über Hz',
    range: '{{pointCount}} Punkte von {{from}} bis {{to}} Hz.',
    resampled: 'Aus {{rowCount}} Zeilen interpoliert.',
    omitted: 'Ausgelassene Zeilen außerhalb von 1 Hz–30 kHz: {{rowCount}}.',
  },
  form: {
    title: 'Mikrofonkalibrierung',
    name: 'Name',
    nameMissing: 'Namen eingeben.',
    sensitivity: 'Empfindlichkeit (dB SPL bei 0 dBFS)',
    match: 'Abgleichen',
    hint: {
      placeholder:
        'Ein Platzhalter: Die Datei nennt die Empfindlichkeit nicht. Abgleichen oder eigenen Wert eingeben.',
      estimated:
        'An diesem Eingang ungeprüft. Bis zum Abgleich oder einem eigenen Wert steht „gesch.“ an den Messwerten.',
      general:
        'Der Schallpegel bei Vollaussteuerung, meist 90 bis 140 dB. Nicht der Sens Factor aus der Datei.',
    },
  },
  question: {
    title: 'Empfindlichkeit unbekannt',
    message: 'Mit dem Platzhalter können die Pegel um 30 dB abweichen. Wie soll es weitergehen?',
    matchDetail: 'Echte dB SPL in 3 Sekunden',
    curveOnlyDetail: 'Genügt zum Einstellen eines EQ. Bleibt dBFS rel.',
    useValue: 'Diesen Wert verwenden: {{sensitivity}} dB',
    useValueDetail: 'dB SPL mit dem Zusatz „gesch.“',
  },
  match: {
    title: 'Pegel abgleichen',
    input: 'Eingang: {{input}}',
    calibrator: {
      name: 'Kalibrator',
      instruction: 'Den Kalibrator fest auf das Mikrofon setzen und einschalten.',
      level: 'Pegel des Kalibrators',
    },
    meter: {
      name: 'Messgerät',
      instruction:
        'Gleichmäßiges rosa Rauschen abspielen und beide Mikrofone nebeneinander halten.',
      weighting: 'Bewertung des Messgeräts',
      level: 'Anzeige des Messgeräts',
    },
    measure: 'Messen und speichern',
    measuring: 'Messung läuft 3 Sekunden. Ruhig halten.',
    failure: {
      clipped:
        'Der Eingang war übersteuert. Pegel oder Eingangsverstärkung senken und erneut messen.',
      tooQuiet: 'Das Signal war zu leise. Schallquelle und Eingang prüfen und erneut messen.',
      unsteady: 'Der Pegel schwankte. Schall konstant und Mikrofon ruhig halten und erneut messen.',
      noTone:
        'Kein Kalibrierton erkannt. Prüfen, ob der Kalibrator an ist und dicht sitzt, und erneut messen.',
      interrupted: 'Das Eingangssignal wurde unterbrochen. Erneut messen.',
    },
  },
  problem: {
    title: 'Kalibrierdatei nicht erkannt',
    tooLarge: 'Die Datei ist größer als 2 MB. Eine Textdatei mit Zeilen aus Hz und dB wählen.',
    notText: 'Die Datei enthält keinen Text. Eine Textdatei mit Zeilen aus Hz und dB wählen.',
    markup:
      'Die Datei ist eine Webseite, kein Text mit Zeilen aus Hz und dB. Die Textdatei selbst herunterladen.',
    readFailed: 'Die Datei ließ sich nicht öffnen. Auf dieses Gerät kopieren und erneut versuchen.',
    equalizerList:
      'Die Datei ist eine Liste von EQ-Filtern, keine Kurve. Eine Datei mit Zeilen aus Hz und dB wählen.',
    noAudioBand:
      'Die Datei deckt zu wenig des Bereichs von 20 Hz bis 20 kHz ab. Die erste Spalte muss Hz enthalten.',
    levelNotInDb:
      'Der Pegel in Zeile {{lineNumber}} liegt nicht zwischen −200 und 200 dB. Die zweite Spalte muss dB enthalten.',
    tooFewPoints:
      'Zu wenige Punkte: {{pointCount}}. Nötig sind mindestens {{minPointCount}} Zeilen aus Hz und dB, von 1 Hz bis 30 kHz.',
    malformedRow:
      'Zeile {{lineNumber}} ist nicht lesbar. Zwei einfache Zahlen schreiben, etwa 1000 -0,5.',
    ambiguousComma:
      'In Zeile {{lineNumber}} kann ein Komma Spalten oder Dezimalstellen trennen. Die Datei mit Tabulatoren oder Semikolons zwischen den Spalten speichern.',
    ambiguousGrouping:
      'In Zeile {{lineNumber}} kann das Trennzeichen der Frequenz Tausender oder Dezimalstellen meinen. Die Datei ohne Tausendertrennzeichen speichern.',
    notAscending:
      'Die Frequenz in Zeile {{lineNumber}} steigt nicht an. Sie muss in jeder Zeile höher sein als in der vorigen.',
    levelOutOfRange:
      'Der Pegel in Zeile {{lineNumber}} liegt außerhalb des Bereichs von −40 bis 40 dB.',
  },
};
