import type { en } from './en';

export const fr: typeof en = {
  steps: {
    measure: 'Mesure',
    target: 'Cible',
    compare: 'Comparer',
    advice: 'EQ',
    report: 'Rapport',
  },
  side: 'Canal',
  sides: {
    left: 'Gauche',
    right: 'Droite',
    both: 'Les deux',
  },
  slots: {
    left: {
      before: 'Gauche avant EQ',
      after: 'Gauche après EQ',
    },
    right: {
      before: 'Droite avant EQ',
      after: 'Droite après EQ',
    },
    both: {
      before: 'G+D avant EQ',
      after: 'G+D après EQ',
    },
  },
  curves: {
    before: 'Avant',
    after: 'Après',
    predicted: 'Prévision',
  },
  next: 'Suite : {{name}}',
  increase: '{{label}} : augmenter',
  decrease: '{{label}} : diminuer',
  restoreDefaults: 'Rétablir les valeurs par défaut',
  deviationFromTarget: 'Écart à la cible',
  fileRefused: 'Fichier de courbe non reconnu',
  newJob: {
    action: 'Nouveau calage',
    title: 'Supprimer ce calage et en commencer un autre ?',
    message:
      'Son EQ, son client et ses notes seront supprimés. Vos références, vos courbes cibles et le nom de l’atelier restent.',
  },
  measure: {
    empty:
      'Coupez l’EQ. Un appui mesure 3 s de silence, puis le bruit rose pendant que vous déplacez le micro.',
    start: {
      left: 'Mesurer à gauche',
      right: 'Mesurer à droite',
      both: 'Mesurer les deux',
    },
    repeat: 'Refaire',
    measureAgain: 'Refaire la mesure',
    keep: 'Garder',
    stage: 'Mesure',
    notMeasured: 'Non mesuré',
    afterHint:
      'Saisissez l’EQ dans le processeur, puis mesurez au même volume. Le calage vous attend ici.',
    fadedByNoise:
      'Bandes estompées : {{bandCount}}. À moins de 10 dB du bruit de fond, elles sont ignorées par l’EQ.',
    fadedByFile: 'Bandes estompées : {{bandCount}}. Le fichier ne les couvre pas.',
    interrupted: 'La mesure a été interrompue et rien n’a été enregistré. Recommencez.',
    tooQuiet:
      'Aucune bande n’a dépassé le bruit de fond de 10 dB : rien n’a été enregistré. Montez le volume et recommencez.',
    unsaved: 'Cette mesure est dans le calage, mais pas dans vos références.',
    import: 'Importer une mesure',
    useReference: 'Utiliser une référence',
    remove: 'Retirer du calage',
    removeMessage:
      'L’EQ calculé sur cette mesure est retiré aussi. Une référence enregistrée reste.',
  },
  warnings: {
    clipped: {
      title: 'L’entrée a saturé',
      message: 'Baissez le volume et refaites la mesure.',
    },
    samplesLost: {
      title: 'Des échantillons ont été perdus',
      message: 'Fermez les autres applis et refaites la mesure.',
    },
    unsteady: {
      title: 'Le bruit n’était pas constant',
      message: 'Il s’est coupé, ou le micro a été heurté. Refaites la mesure.',
    },
  },
  setup: {
    title: 'Options de mesure',
    duration: 'Durée de moyennage',
    seconds: '{{value}} s',
    untilStopped: 'Illimitée',
    resolution: 'Résolution',
    sources: {
      phone: 'Du téléphone',
      external: 'Source externe',
    },
    externalHint:
      'Le téléphone reste muet et attend le bruit, d’une clé USB par exemple. Le générateur enregistre le bruit rose en WAV.',
    playNoise: 'Jouer le bruit ({{side}})',
    stopNoise: 'Arrêter le bruit',
  },
  run: {
    quiet: {
      title: 'Silence',
      message: 'Mesure du bruit de fond. Pas encore de bruit rose ni de musique.',
    },
    waiting: {
      title: 'Lancez le bruit rose',
      message:
        'Le moyennage démarre seul. Si le bruit jouait déjà, annulez, mettez-le en pause et recommencez.',
    },
    leadIn: {
      title: 'Préparez-vous',
      message: 'Tenez le micro à la place de la tête de l’auditeur.',
    },
    averaging: {
      title: 'Déplacez le micro',
      message: 'En boucles lentes autour de la tête, d’une oreille à l’autre.',
    },
    finish: 'Arrêter et garder',
  },
  target: {
    kinds: {
      flat: 'Plate',
      room: 'Salle',
      car: 'Voiture',
      file: 'Fichier',
    },
    import: 'Importer une autre cible',
    bassDb: 'Plateau de grave',
    bassHz: 'Fréquence du plateau',
    tiltDbPerOctave: 'Pente après 1 kHz',
    perOctave: '{{value}} dB/oct',
    alignedTo: 'Alignée sur',
    notAligned: 'La cible prend le niveau de la première mesure.',
    highPass: 'Passe-haut',
    lowPass: 'Passe-bas',
    crossoverHint:
      'Une pente Linkwitz-Riley pour un haut-parleur seul. Elle modèle la cible, sans filtrer le bruit.',
    slope: 'Pente en dB par octave',
    off: 'Désactivé',
    switchOff: 'Désactiver',
    show: 'Afficher dans l’analyseur',
    showDetail: '±3 dB, dans les vues par bandes',
  },
  range: {
    title: 'Plage',
    from: 'De',
    to: 'À',
    notAscending: 'La fin doit être supérieure au début.',
    hint: 'Ce que les haut-parleurs peuvent reproduire. Vaut pour les écarts, l’EQ et le rapport.',
    tooFewBands:
      'La plage contient trop peu de bandes utilisables. Élargissez-la ou mesurez plus fort.',
  },
  compare: {
    empty: 'Appuyez sur Démarrer pour comparer en direct.',
    deviation: 'Écart RMS',
    offset: 'Différence de niveau',
    first: 'Courbe',
    second: 'Comparée à',
    shapeOnly: 'Ces courbes n’ont pas la même échelle de niveau : seule leur forme est comparée.',
  },
  advice: {
    empty: 'Il faut d’abord la mesure avant EQ de ce canal.',
    equalizer: 'Égaliseur',
    kinds: {
      parametric: 'Paramétrique',
      graphic10: '10 bandes',
      graphic31: '31 bandes',
    },
    filters: 'Filtres',
    limits: {
      maxBoostDb: 'Boost total max.',
      maxCutDb: 'Atténuation max. par filtre',
      maxLevelDropDb: 'Baisse max. du niveau moyen',
      minQ: 'Q min.',
      maxQ: 'Q max.',
    },
    calculate: 'Calculer l’EQ',
    calculating: 'Calcul de l’EQ',
    share: 'Partager',
    deviation: 'Écart',
    channelGain: 'Gain du canal',
    frequency: 'Fréquence',
    gain: 'Gain',
    noFilters: 'Aucun filtre n’améliore cette plage.',
    headroom: 'Sans marge pour ce gain, baissez tous les canaux de la même valeur.',
    outdated: 'La mesure ou un réglage a changé depuis ce calcul.',
    uncorrected: 'Sans fichier d’étalonnage, l’EQ inclut la réponse propre du micro.',
    shapeOnly:
      'Ce canal et la cible n’ont pas la même échelle de niveau. Le gain du canal ne compense que les filtres.',
  },
  report: {
    title: 'Rapport de calage',
    empty: 'Le rapport demande au moins une mesure.',
    shop: 'Atelier',
    customer: 'Client ou véhicule',
    notes: 'Notes',
    lengthLimit: 'La page peut contenir {{maxLength}} caractères.',
    create: 'Créer le PDF',
    creating: 'Création du PDF…',
    date: 'Date',
    plot: 'Niveau en dB selon la fréquence en Hz',
    method: 'Écart',
    methodText:
      'Valeur RMS de la différence à la cible autour de sa moyenne, {{range}}. Plus elle est basse, mieux c’est. Bandes estompées exclues.',
    warning: 'Attention',
    imported: 'Fichier importé, étalonnage inconnu',
    calibration: 'étalonnage « {{name}} »',
    corrected: 'réponse du micro corrigée',
    uncorrected: 'réponse du micro non corrigée',
    matched: 'ajusté sur un niveau connu',
  },
};
