import type { en } from './en';

export const fr: typeof en = {
  onboarding: {
    title: 'Voyez ce que vous entendez',
    microphone: 'L’analyseur a besoin du microphone et ne l’utilise que pendant la mesure.',
    privacy: 'Tout reste sur cet appareil. Sans compte ni réseau.',
    relative:
      'Le micro intégré donne des valeurs relatives ; pour des dB SPL, allez dans Outils › Étalonnage.',
    continue: 'Continuer',
  },
  mode: {
    title: 'Résolution',
    fft: 'Toutes les fréquences, en courbe',
    oct1: 'Bandes d’octave',
    oct3: 'Tiers d’octave, comme un égaliseur 31 bandes',
    oct6: 'Sixièmes d’octave',
  },
  scale: {
    title: 'Échelle des fréquences',
    log: 'Log',
    lin: 'Lin',
    logDetail: 'Même largeur par octave',
    linDetail: 'Même largeur par hertz',
  },
  weighting: {
    title: 'Pondération',
    A: 'Comme l’oreille à bas niveau ; pour les limites de bruit',
    C: 'Comme l’oreille à fort niveau ; garde presque tout le grave',
    Z: 'Linéaire ; pour régler un égaliseur',
  },
  averaging: {
    title: 'Moyennage',
    chip: 'Moy {{value}}',
    offChip: 'Brut',
    expSlowChip: 'Lent',
    off: 'Désactivé',
    expSlow: 'Exponentiel lent',
    seconds: '{{seconds}} s',
  },
  reset: 'RAZ',
  view: 'Vue',
  more: 'Plus',
  input: {
    title: 'Entrée',
    empty: 'Aucune entrée pour l’instant. Branchez un micro, autorisez-le et appuyez sur Démarrer.',
  },
  lostSamples: '{{sampleCount}} échantillons perdus',
  denied: {
    title: 'Accès au microphone refusé',
    phone: 'Autorisez-le dans les réglages du système pour mesurer.',
    browser:
      'Ouvrez les paramètres du site près de la barre d’adresse, autorisez le micro, puis appuyez sur Démarrer.',
    openSettings: 'Ouvrir les réglages',
  },
  failure: {
    noInput: {
      title: 'Aucun microphone trouvé',
      message:
        'Branchez-en un et appuyez sur Démarrer. Un micro Bluetooth ne permet pas de mesurer.',
    },
    inputBusy: {
      title: 'Le microphone est occupé',
      message: 'Terminez l’appel ou fermez l’app qui l’utilise, puis appuyez sur Démarrer.',
    },
    unknown: {
      title: 'Le microphone n’a pas démarré',
      message: 'Rebranchez-le ou choisissez une autre entrée, puis appuyez sur Démarrer.',
    },
  },
  paused: {
    title: 'En pause',
    background: 'Le micro est coupé quand vous êtes dans une autre app.',
    interrupted: 'Un appel, une alarme ou une autre app a interrompu le son.',
    inputSilenced: 'Le système a coupé le microphone.',
    inputLost: 'L’entrée a été débranchée ou changée.',
    systemReset: 'Le système audio a redémarré.',
  },
};
