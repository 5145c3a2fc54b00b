import type { en } from './en';

export const fr: typeof en = {
  analysis: 'Analyse',
  display: 'Affichage',
  fftSize: {
    title: 'Taille de FFT',
    binWidth: 'Raies de {{binWidth}} Hz à {{sampleRate}} kHz',
    option: '{{binWidth}} Hz par raie, fenêtre de {{duration}} ms',
  },
  window: {
    title: 'Fenêtre',
    hann: {
      label: 'Hann',
      detail: 'Convient à la plupart des mesures',
    },
    flattop: {
      label: 'Flat-top',
      detail: 'Niveaux exacts, pics plus larges',
    },
    blackman: {
      label: 'Blackman',
      detail: 'Montre les sons faibles près des forts',
    },
  },
  sixthGrid: {
    title: 'Sixièmes d’octave',
    centered: {
      label: 'Centrés sur 1 kHz',
      detail: 'Une bande sur deux correspond à un curseur d’égaliseur',
    },
    iec: {
      label: 'IEC 61260-1',
      detail: 'Une limite de bande à 1 kHz, comme dans la norme',
    },
  },
  language: {
    title: 'Langue',
    system: 'Langue du système',
  },
  theme: {
    title: 'Thème',
    dark: 'Sombre',
    light: 'Clair',
  },
  tileSize: {
    title: 'Taille des valeurs',
    m: 'Moyenne',
    l: 'Grande',
    xl: 'Très grande',
  },
  colorMap: {
    title: 'Palette de couleurs',
    inferno: 'Inferno',
    grey: 'Gris',
  },
  about: {
    title: 'À propos des mesures',
    detail: 'Le sens des valeurs et leur contrôle',
    relative: {
      title: 'Comparer : dBFS rel.',
      text: 'Le micro intégré montre ce qui change : avant et après un réglage d’égaliseur, gauche contre droite, la note qui résonne. Laissez-le au même endroit. Ses valeurs ne donnent pas le niveau sonore réel, et il colore l’extrême grave et l’extrême aigu.',
    },
    absolute: {
      title: 'Niveaux absolus : dB SPL',
      text: 'Des niveaux de laboratoire exigent un micro de mesure calibré et son fichier. Ajustez-le sur un calibreur ou un sonomètre fiable. L’application n’est pas un sonomètre homologué.',
    },
  },
  check: {
    title: 'Contrôle indépendant',
    state: 'État',
    difference: 'Dernier écart',
    verdict: {
      passed: 'Réussi',
      failed: 'Échec',
      none: 'Sans verdict',
    },
    reason: {
      pending: 'Lancez l’analyse pendant quelques secondes.',
      tooQuiet: 'Le signal est trop faible pour comparer.',
      lowFrequency:
        'Le grave est trop bas pour cette taille de FFT. Augmentez-la ou passez en pondération Z.',
    },
    method:
      'Chaque seconde, le niveau est calculé deux fois : sur la forme d’onde et sur le spectre. Le contrôle échoue si l’écart dépasse {{limit}} dB deux secondes de suite. Il vérifie le calcul, pas le micro.',
    limits:
      'Il ne rend pas de verdict sous −100 dBFS, ni en pondération A ou C quand la taille de FFT ne résout pas un grave puissant.',
    hasFailed:
      'Le contrôle a échoué depuis l’ouverture de l’application. Relancez-la et refaites les mesures importantes.',
  },
  capture: {
    title: 'Entrée audio',
    device: 'Appareil',
    sampleRate: 'Échantillonnage',
    source: 'Source ou mode',
    lostSamples: 'Échantillons perdus depuis la remise à zéro',
    empty: 'S’affiche une fois l’analyse lancée.',
  },
};
