import type { en } from './en';

export const fr: typeof en = {
  signal: 'Signal',
  waveforms: {
    pink: 'Rose',
    white: 'Blanc',
    sine: 'Sinus',
    sweep: 'Sweep',
  },
  signalNames: {
    pink: 'Bruit rose',
    white: 'Bruit blanc',
    sine: 'Sinus {{frequency}} Hz',
    sweep: 'Sweep',
  },
  presets: 'Fréquences courantes',
  sweepLaw: 'Type de sweep',
  laws: {
    log: 'Logarithmique',
    lin: 'Linéaire',
  },
  side: 'Canal',
  sides: {
    left: 'Gauche',
    right: 'Droite',
    both: 'Les deux',
    inverted: 'Inversé',
  },
  sideCodes: {
    left: 'G',
    right: 'D',
    both: 'G+D',
    inverted: 'G−D',
  },
  invertedHint:
    'Les deux canaux, le droit inversé. Des enceintes bien câblées perdent alors du grave.',
  fields: {
    frequencyHz: 'Fréquence',
    sweepSeconds: 'Durée',
    levelDbfs: 'Niveau',
    lowCutHz: 'Fréquence la plus basse',
    highCutHz: 'Fréquence la plus haute',
  },
  noiseLimit: 'Le bruit est limité à {{level}} pour ne jamais écrêter.',
  cuts: {
    title: 'Plage de fréquences',
    low: 'Coupe-bas',
    lowDetail: 'Protège un tweeter',
    high: 'Coupe-haut',
  },
  play: 'Lire',
  playing: 'En cours',
  preparing: 'Préparation du signal',
  stop: 'Arrêter le générateur',
  warnings: {
    highLevel: 'Ce niveau peut abîmer les enceintes et l’audition.',
    belowLowCut: 'Le coupe-bas ne s’applique pas au sinus. Ce son est en dessous.',
    bluetooth:
      'La sortie est en Bluetooth. Sa latence et son codec faussent les résultats ; un câble ou un fichier WAV est plus précis.',
  },
  wav: {
    title: 'Pour une clé USB',
    save: 'Enregistrer en WAV',
    saving: 'Enregistrement…',
    hint: 'Cinq minutes avec les réglages ci-dessus, en stéréo 16 bits. Environ 58 Mo.',
  },
  notices: {
    outputChanged:
      'Le générateur s’est arrêté car la sortie a changé. Vérifiez le volume, puis relancez-le.',
    playFailed:
      'Le générateur n’a pas pu démarrer. Terminez tout appel, vérifiez la sortie et réessayez.',
  },
};
