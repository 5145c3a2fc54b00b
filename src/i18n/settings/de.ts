import type { en } from './en';

export const de: typeof en = {
  analysis: 'Analyse',
  display: 'Anzeige',
  fftSize: {
    title: 'FFT-Größe',
    binWidth: 'Linienabstand {{binWidth}} Hz bei {{sampleRate}} kHz',
    option: '{{binWidth}} Hz je Linie, Fenster {{duration}} ms',
  },
  window: {
    title: 'Fensterfunktion',
    hann: {
      label: 'Hann',
      detail: 'Passt für die meisten Aufgaben',
    },
    flattop: {
      label: 'Flat-Top',
      detail: 'Exakte Tonpegel, breitere Spitzen',
    },
    blackman: {
      label: 'Blackman',
      detail: 'Zeigt leise Töne neben lauten',
    },
  },
  sixthGrid: {
    title: 'Sechsteloktavbänder',
    centered: {
      label: 'Mitte bei 1 kHz',
      detail: 'Jedes zweite Band passt zu einem EQ-Fader',
    },
    iec: {
      label: 'IEC 61260-1',
      detail: 'Eine Bandgrenze liegt bei 1 kHz, wie in der Norm',
    },
  },
  language: {
    title: 'Sprache',
    system: 'Systemsprache',
  },
  theme: {
    title: 'Design',
    dark: 'Dunkel',
    light: 'Hell',
  },
  tileSize: {
    title: 'Größe der Messwerte',
    m: 'Mittel',
    l: 'Groß',
    xl: 'Sehr groß',
  },
  colorMap: {
    title: 'Farbskala',
    inferno: 'Inferno',
    grey: 'Grau',
  },
  about: {
    title: 'Über die Messungen',
    detail: 'Was die Werte bedeuten und wie sie geprüft werden',
    relative: {
      title: 'Vergleichen: dBFS rel.',
      text: 'Das eingebaute Mikrofon zeigt Unterschiede: vor und nach einer EQ-Änderung, links gegen rechts, welcher Ton dröhnt. Es muss dabei am selben Ort bleiben. Seine Werte sagen nicht, wie laut es ist, und es verfärbt Tiefbass und obere Höhen.',
    },
    absolute: {
      title: 'Absolute Pegel: dB SPL',
      text: 'Pegel in Laborqualität brauchen ein kalibriertes Messmikrofon mit geladener Kalibrierdatei, abgeglichen mit einem Kalibrator oder einem verlässlichen Messgerät. Die App ist kein geeichter Schallpegelmesser.',
    },
  },
  check: {
    title: 'Unabhängige Gegenprobe',
    state: 'Status',
    difference: 'Letzte Abweichung',
    verdict: {
      passed: 'Bestanden',
      failed: 'Nicht bestanden',
      none: 'Kein Ergebnis',
    },
    reason: {
      pending: 'Dazu muss die Analyse einige Sekunden laufen.',
      tooQuiet: 'Das Signal ist für den Vergleich zu leise.',
      lowFrequency:
        'Der Bass ist für diese FFT-Größe zu tief. Eine größere FFT oder die Z-Bewertung hilft.',
    },
    method:
      'Der Pegel wird jede Sekunde zweimal berechnet, aus dem Zeitsignal und aus dem Spektrum. Weichen beide zwei Sekunden in Folge um mehr als {{limit}} dB ab, schlägt die Probe fehl. Sie prüft die Berechnung, nicht das Mikrofon.',
    limits:
      'Kein Ergebnis gibt es unter −100 dBFS sowie bei A- oder C-Bewertung, wenn die FFT-Größe starken Tiefbass nicht auflöst.',
    hasFailed:
      'Die Gegenprobe ist seit dem Öffnen der App fehlgeschlagen. Bitte die App neu starten und wichtige Messungen wiederholen.',
  },
  capture: {
    title: 'Audioeingang',
    device: 'Gerät',
    sampleRate: 'Abtastrate',
    source: 'Quelle oder Modus',
    lostSamples: 'Verlorene Samples seit Reset',
    empty: 'Erscheint nach dem Start der Analyse.',
  },
};
