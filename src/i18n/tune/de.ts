import type { en } from './en';

export const de: typeof en = {
  steps: {
    measure: 'Messen',
    target: 'Ziel',
    compare: 'Vergleich',
    advice: 'EQ',
    report: 'Bericht',
  },
  side: 'Kanal',
  sides: {
    left: 'Links',
    right: 'Rechts',
    both: 'Beide',
  },
  slots: {
    left: {
      before: 'Links vorher',
      after: 'Links nachher',
    },
    right: {
      before: 'Rechts vorher',
      after: 'Rechts nachher',
    },
    both: {
      before: 'Beide vorher',
      after: 'Beide nachher',
    },
  },
  curves: {
    before: 'Vorher',
    after: 'Nachher',
    predicted: 'Prognose',
  },
  next: 'Weiter: {{name}}',
  increase: '{{label}}: erhöhen',
  decrease: '{{label}}: verringern',
  restoreDefaults: 'Auf Standard zurücksetzen',
  deviationFromTarget: 'Abweichung von der Zielkurve',
  fileRefused: 'Kurvendatei nicht erkannt',
  newJob: {
    action: 'Neuer Auftrag',
    title: 'Diesen Auftrag löschen und neu beginnen?',
    message:
      'EQ-Vorschlag, Kunde und Notizen werden gelöscht. Referenzen, Zielkurven und Firmenname bleiben.',
  },
  measure: {
    empty: 'EQ ausschalten. Ein Tipp misst 3 s Ruhe, dann rosa Rauschen bei bewegtem Mikrofon.',
    start: {
      left: 'Links messen',
      right: 'Rechts messen',
      both: 'Beide messen',
    },
    repeat: 'Erneut',
    measureAgain: 'Erneut messen',
    keep: 'Behalten',
    stage: 'Messung',
    notMeasured: 'Nicht gemessen',
    afterHint:
      'EQ im Prozessor einstellen, dann bei gleicher Lautstärke messen. Der Auftrag bleibt erhalten.',
    fadedByNoise:
      'Blasse Bänder: {{bandCount}}. Sie liegen weniger als 10 dB über dem Ruhepegel und zählen nicht für den EQ.',
    fadedByFile: 'Blasse Bänder: {{bandCount}}. Die Datei deckt sie nicht ab.',
    interrupted: 'Die Messung wurde unterbrochen und nicht gespeichert. Erneut messen.',
    tooQuiet:
      'Kein Band lag 10 dB über dem Ruhepegel, daher wurde nichts gespeichert. Lauter stellen und erneut messen.',
    unsaved: 'Diese Messung ist im Auftrag, aber nicht unter den Referenzen.',
    import: 'Messung importieren',
    useReference: 'Referenz verwenden',
    remove: 'Aus dem Auftrag entfernen',
    removeMessage:
      'Ein EQ-Vorschlag aus dieser Messung wird mit entfernt. Eine gespeicherte Referenz bleibt.',
  },
  warnings: {
    clipped: {
      title: 'Der Eingang war übersteuert',
      message: 'Leiser stellen und erneut messen.',
    },
    samplesLost: {
      title: 'Samples gingen verloren',
      message: 'Andere Apps schließen und erneut messen.',
    },
    unsteady: {
      title: 'Das Rauschen war nicht konstant',
      message: 'Es setzte aus, oder das Mikrofon stieß an. Erneut messen.',
    },
  },
  setup: {
    title: 'Messoptionen',
    duration: 'Mittelungsdauer',
    seconds: '{{value}} s',
    untilStopped: 'Bis Stopp',
    resolution: 'Auflösung',
    sources: {
      phone: 'Vom Telefon',
      external: 'Externe Quelle',
    },
    externalHint:
      'Das Telefon bleibt stumm und wartet auf das Rauschen, etwa vom USB-Stick. Der Generator speichert rosa Rauschen als WAV-Datei.',
    playNoise: 'Rauschen abspielen ({{side}})',
    stopNoise: 'Rauschen stoppen',
  },
  run: {
    quiet: {
      title: 'Bitte Ruhe',
      message: 'Der Ruhepegel wird gemessen. Noch kein Rauschen, keine Musik.',
    },
    waiting: {
      title: 'Rosa Rauschen starten',
      message:
        'Die Mittelung beginnt von selbst. Lief das Rauschen schon: abbrechen, pausieren und neu messen.',
    },
    leadIn: {
      title: 'Gleich geht es los',
      message: 'Das Mikrofon an die Kopfposition des Hörers halten.',
    },
    averaging: {
      title: 'Mikrofon bewegen',
      message: 'In langsamen Schleifen um die Kopfposition, von Ohr zu Ohr.',
    },
    finish: 'Abschließen',
  },
  target: {
    kinds: {
      flat: 'Linear',
      room: 'Raum',
      car: 'Auto',
      file: 'Datei',
    },
    import: 'Andere Zielkurve importieren',
    bassDb: 'Bassanhebung',
    bassHz: 'Eckfrequenz',
    tiltDbPerOctave: 'Neigung ab 1 kHz',
    perOctave: '{{value}} dB/Okt.',
    alignedTo: 'Ausgerichtet an',
    notAligned: 'Die Zielkurve übernimmt den Pegel der ersten Messung.',
    highPass: 'Hochpass',
    lowPass: 'Tiefpass',
    crossoverHint:
      'Eine Linkwitz-Riley-Flanke für ein einzelnes Chassis. Sie formt die Zielkurve und filtert nicht das Rauschen.',
    slope: 'Steilheit in dB pro Oktave',
    off: 'Aus',
    switchOff: 'Ausschalten',
    show: 'Im Analyzer zeigen',
    showDetail: '±3 dB, in den Oktavansichten',
  },
  range: {
    title: 'Bereich',
    from: 'Von',
    to: 'Bis',
    notAscending: 'Das Ende muss über dem Anfang liegen.',
    hint: 'Was die Lautsprecher wiedergeben können. Gilt für Abweichungen, EQ und Bericht.',
    tooFewBands: 'Zu wenige nutzbare Bänder im Bereich. Erweitern oder lauter messen.',
  },
  compare: {
    empty: 'Start drücken, um live zu vergleichen.',
    deviation: 'RMS-Abweichung',
    offset: 'Pegeldifferenz',
    first: 'Kurve',
    second: 'Verglichen mit',
    shapeOnly: 'Die Kurven haben keine gemeinsame Pegelskala. Verglichen wird nur ihr Verlauf.',
  },
  advice: {
    empty: 'Für den Vorschlag fehlt die Vorher-Messung dieses Kanals.',
    equalizer: 'Equalizer',
    kinds: {
      parametric: 'Parametrisch',
      graphic10: '10-Band',
      graphic31: '31-Band',
    },
    filters: 'Filter',
    limits: {
      maxBoostDb: 'Max. Anhebung gesamt',
      maxCutDb: 'Max. Absenkung je Filter',
      maxLevelDropDb: 'Max. Verlust an mittlerem Pegel',
      minQ: 'Min. Güte Q',
      maxQ: 'Max. Güte Q',
    },
    calculate: 'EQ berechnen',
    calculating: 'EQ wird berechnet',
    share: 'Teilen',
    deviation: 'Abweichung',
    channelGain: 'Kanalpegel',
    frequency: 'Frequenz',
    gain: 'Gain',
    noFilters: 'Kein Filter verbessert diesen Bereich.',
    headroom: 'Fehlt dafür der Headroom, alle Kanalpegel um denselben Wert senken.',
    outdated: 'Seit dieser Berechnung hat sich die Messung oder eine Einstellung geändert.',
    uncorrected: 'Ohne Kalibrierdatei enthält der Vorschlag den Frequenzgang des Mikrofons.',
    shapeOnly:
      'Dieser Kanal und die Zielkurve haben keine gemeinsame Pegelskala. Der Kanalpegel gleicht nur die Filter aus.',
  },
  report: {
    title: 'Einmessbericht',
    empty: 'Der Bericht braucht mindestens eine Messung.',
    shop: 'Firma',
    customer: 'Kunde oder Fahrzeug',
    notes: 'Notizen',
    lengthLimit: 'Auf der Seite ist Platz für {{maxLength}} Zeichen.',
    create: 'PDF erstellen',
    creating: 'PDF wird erstellt…',
    date: 'Datum',
    plot: 'Pegel in dB über der Frequenz in Hz',
    method: 'Abweichung',
    methodText:
      'Effektivwert der Differenz zur Zielkurve um ihren Mittelwert, {{range}}. Kleiner ist besser. Blasse Bänder zählen nicht.',
    warning: 'Hinweis',
    imported: 'Importierte Datei, Kalibrierung unbekannt',
    calibration: 'Kalibrierung „{{name}}“',
    corrected: 'Mikrofonfrequenzgang korrigiert',
    uncorrected: 'Mikrofonfrequenzgang nicht korrigiert',
    matched: 'an bekanntem Pegel abgeglichen',
  },
};
