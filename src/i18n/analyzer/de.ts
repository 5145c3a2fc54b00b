import type { en } from './en';

export const de: typeof en = {
  onboarding: {
    title: 'Sehen, was zu hören ist',
    microphone: 'Der Analyzer braucht das Mikrofon und nutzt es nur während der Messung.',
    privacy: 'Alles bleibt auf diesem Gerät. Kein Konto, kein Netz.',
    relative:
      'Das eingebaute Mikrofon liefert relative Werte; dB SPL gibt es unter Tools › Kalibrierung.',
    continue: 'Weiter',
  },
  mode: {
    title: 'Auflösung',
    fft: 'Alle Frequenzen als Linie',
    oct1: 'Oktavbänder',
    oct3: 'Terzbänder, wie am 31-Band-Equalizer',
    oct6: 'Sechsteloktavbänder',
  },
  scale: {
    title: 'Frequenzachse',
    log: 'Log',
    lin: 'Lin',
    logDetail: 'Gleiche Breite je Oktave',
    linDetail: 'Gleiche Breite je Hertz',
  },
  weighting: {
    title: 'Bewertung',
    A: 'Wie das Gehör bei kleinen Pegeln; für Lärmgrenzwerte',
    C: 'Wie das Gehör bei hohen Pegeln; behält fast den ganzen Bass',
    Z: 'Linear; zum Einstellen eines Equalizers',
  },
  averaging: {
    title: 'Mittelung',
    chip: 'Ø {{value}}',
    offChip: 'Ø aus',
    expSlowChip: 'Slow',
    off: 'Aus',
    expSlow: 'Exponentiell langsam',
    seconds: '{{seconds}} s',
  },
  reset: 'Reset',
  view: 'Ansicht',
  more: 'Mehr',
  input: {
    title: 'Eingang',
    empty: 'Noch kein Eingang gefunden. Mikrofon anschließen, Zugriff erlauben und Start drücken.',
  },
  lostSamples: '{{sampleCount}} Samples verloren',
  denied: {
    title: 'Kein Zugriff auf das Mikrofon',
    phone: 'Zum Messen bitte in den Systemeinstellungen erlauben.',
    browser:
      'In den Website-Einstellungen neben der Adressleiste das Mikrofon erlauben, dann Start drücken.',
    openSettings: 'Einstellungen öffnen',
  },
  failure: {
    noInput: {
      title: 'Kein Mikrofon gefunden',
      message:
        'Mikrofon anschließen und Start drücken. Bluetooth-Mikrofone eignen sich nicht zum Messen.',
    },
    inputBusy: {
      title: 'Das Mikrofon ist belegt',
      message: 'Anruf beenden oder die andere App schließen, dann Start drücken.',
    },
    unknown: {
      title: 'Das Mikrofon ist nicht gestartet',
      message: 'Neu anschließen oder anderen Eingang wählen, dann Start drücken.',
    },
  },
  paused: {
    title: 'Pausiert',
    background: 'In einer anderen App bleibt das Mikrofon aus.',
    interrupted: 'Ein Anruf, ein Wecker oder eine andere App hat unterbrochen.',
    inputSilenced: 'Das System hat das Mikrofon stummgeschaltet.',
    inputLost: 'Der Eingang wurde getrennt oder gewechselt.',
    systemReset: 'Das Audiosystem wurde neu gestartet.',
  },
};
