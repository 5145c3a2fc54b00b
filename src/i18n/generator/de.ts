import type { en } from './en';

export const de: typeof en = {
  signal: 'Signal',
  waveforms: {
    pink: 'Rosa',
    white: 'Weiß',
    sine: 'Sinus',
    sweep: 'Sweep',
  },
  signalNames: {
    pink: 'Rosa Rauschen',
    white: 'Weißes Rauschen',
    sine: 'Sinus {{frequency}} Hz',
    sweep: 'Sweep',
  },
  presets: 'Übliche Frequenzen',
  sweepLaw: 'Sweep-Verlauf',
  laws: {
    log: 'Logarithmisch',
    lin: 'Linear',
  },
  side: 'Kanal',
  sides: {
    left: 'Links',
    right: 'Rechts',
    both: 'Beide',
    inverted: 'Verpolt',
  },
  sideCodes: {
    left: 'L',
    right: 'R',
    both: 'L+R',
    inverted: 'L−R',
  },
  invertedHint:
    'Beide Kanäle, der rechte invertiert. Richtig gepolte Lautsprecher verlieren jetzt Bass.',
  fields: {
    frequencyHz: 'Frequenz',
    sweepSeconds: 'Dauer',
    levelDbfs: 'Pegel',
    lowCutHz: 'Untere Grenzfrequenz',
    highCutHz: 'Obere Grenzfrequenz',
  },
  noiseLimit: 'Rauschen endet bei {{level}}, damit es nie übersteuert.',
  cuts: {
    title: 'Frequenzbereich',
    low: 'Hochpass',
    lowDetail: 'Schützt Hochtöner',
    high: 'Tiefpass',
  },
  play: 'Start',
  playing: 'Läuft',
  preparing: 'Signal wird berechnet',
  stop: 'Generator stoppen',
  warnings: {
    highLevel: 'Dieser Pegel kann Lautsprecher und Gehör schädigen.',
    belowLowCut: 'Der Hochpass gilt nicht für den Sinus. Dieser Ton liegt darunter.',
    bluetooth:
      'Die Ausgabe läuft über Bluetooth. Latenz und Codec verfälschen die Messung; ein Kabel oder eine WAV-Datei ist genauer.',
  },
  wav: {
    title: 'Für einen USB-Stick',
    save: 'Als WAV speichern',
    saving: 'Wird gespeichert…',
    hint: 'Fünf Minuten mit den Einstellungen oben, 16 Bit Stereo. Etwa 58 MB.',
  },
  notices: {
    outputChanged:
      'Der Generator wurde gestoppt, weil sich der Ausgang geändert hat. Lautstärke prüfen und erneut starten.',
    playFailed:
      'Der Generator konnte nicht starten. Anruf beenden, Ausgang prüfen und erneut versuchen.',
  },
};
