import type { en } from './en';

export const fr: typeof en = {
  import: 'Importer un fichier',
  matchWithoutFile: 'Ajuster sans fichier',
  reading: 'Lecture du fichier',
  empty:
    'Pour lire des dB SPL, importez le fichier d’étalonnage du micro, ou ajustez le niveau sur un calibreur ou un sonomètre.',
  list: {
    none: 'Aucun',
    noneDetail: 'Mesures relatives, en dBFS',
    curveOnly: 'Courbe seule, dBFS rel.',
    placeholder: 'Sensibilité {{sensitivity}} dB, provisoire',
    estimated: 'Sensibilité {{sensitivity}} dB, est.',
    typed: 'Sensibilité {{sensitivity}} dB',
    matched: 'Sensibilité {{sensitivity}} dB, ajustée',
    noFile: 'Sans fichier',
    points: '{{pointCount}} points',
  },
  actions: {
    open: 'Actions pour {{name}}',
    edit: 'Modifier le nom et la sensibilité',
    match: 'Ajuster sur un calibreur ou un sonomètre',
    curveOnly: 'Corriger seulement la courbe',
    removesSensitivity: 'Supprime la sensibilité',
    deleteTitle: 'Supprimer cet étalonnage ?',
    deleteMessage: '« {{name}} » et sa sensibilité seront supprimés de l’app.',
  },
  suspended: {
    title: 'Étalonnage suspendu',
    message:
      'Il est lié à « {{input}} ». Tant que cette entrée n’est pas utilisée, les mesures sont relatives.',
    move: 'L’utiliser avec « {{input}} »',
  },
  preview: {
    label: 'Réponse en fréquence du micro, en dB selon les Hz',
    range: '{{pointCount}} points de {{from}} à {{to}} Hz.',
    resampled: 'Interpolés à partir de {{rowCount}} lignes.',
    omitted: 'Lignes ignorées hors de 1 Hz–30 kHz : {{rowCount}}.',
  },
  form: {
    title: 'Étalonnage du micro',
    name: 'Nom',
    nameMissing: 'Saisissez un nom.',
    sensitivity: 'Sensibilité (dB SPL à 0 dBFS)',
    match: 'Ajuster',
    hint: {
      placeholder:
        'Valeur provisoire : ce fichier ne donne pas la sensibilité. Ajustez-la ou saisissez la vôtre.',
      estimated:
        'Non vérifiée sur cette entrée. Les mesures portent « est. » jusqu’à un ajustement ou une saisie.',
      general:
        'Le niveau sonore à pleine échelle, en général 90 à 140 dB. Ce n’est pas le Sens Factor du fichier.',
    },
  },
  question: {
    title: 'Sensibilité inconnue',
    message: 'Avec la valeur provisoire, l’erreur peut atteindre 30 dB. Comment continuer ?',
    matchDetail: 'De vrais dB SPL, en 3 secondes',
    curveOnlyDetail: 'Suffit pour régler un égaliseur. Reste en dBFS rel.',
    useValue: 'Utiliser cette valeur, {{sensitivity}} dB',
    useValueDetail: 'dB SPL, avec la mention « est. »',
  },
  match: {
    title: 'Ajuster le niveau',
    input: 'Entrée : {{input}}',
    calibrator: {
      name: 'Calibreur',
      instruction: 'Emboîtez bien le calibreur sur le micro et allumez-le.',
      level: 'Niveau du calibreur',
    },
    meter: {
      name: 'Sonomètre',
      instruction: 'Diffusez un bruit rose stable et placez les deux micros côte à côte.',
      weighting: 'Pondération du sonomètre',
      level: 'Valeur lue sur le sonomètre',
    },
    measure: 'Mesurer et enregistrer',
    measuring: 'Mesure pendant 3 secondes. Ne bougez pas.',
    failure: {
      clipped: 'L’entrée a saturé. Baissez le niveau ou le gain d’entrée, puis recommencez.',
      tooQuiet: 'Le signal était trop faible. Vérifiez la source et l’entrée, puis recommencez.',
      unsteady:
        'Le niveau n’était pas stable. Gardez le son constant et le micro immobile, puis recommencez.',
      noTone:
        'Aucun son de calibreur détecté. Vérifiez qu’il est allumé et bien emboîté, puis recommencez.',
      interrupted: 'L’entrée audio a été interrompue. Recommencez.',
    },
  },
  problem: {
    title: 'Fichier d’étalonnage non reconnu',
    tooLarge:
      'Le fichier dépasse 2 Mo. Choisissez un fichier texte avec des lignes de Hz et de dB.',
    notText:
      'Ce fichier n’est pas du texte. Choisissez un fichier texte avec des lignes de Hz et de dB.',
    markup:
      'Ce fichier est une page web, pas des lignes de Hz et de dB. Téléchargez le fichier texte lui-même.',
    readFailed: 'Impossible d’ouvrir le fichier. Copiez-le sur cet appareil et réessayez.',
    equalizerList:
      'Ce fichier est une liste de filtres d’EQ, pas une courbe. Choisissez un fichier avec des lignes de Hz et de dB.',
    noAudioBand:
      'Le fichier couvre trop peu de la plage de 20 Hz à 20 kHz. Sa première colonne doit être en Hz.',
    levelNotInDb:
      'Le niveau de la ligne {{lineNumber}} n’est pas compris entre −200 et 200 dB. La deuxième colonne doit être en dB.',
    tooFewPoints:
      'Trop peu de points : {{pointCount}}. Il faut au moins {{minPointCount}} lignes de Hz et de dB, de 1 Hz à 30 kHz.',
    malformedRow:
      'La ligne {{lineNumber}} est illisible. Écrivez deux nombres simples, comme 1000 -0,5.',
    ambiguousComma:
      'À la ligne {{lineNumber}}, une virgule peut séparer des colonnes ou des décimales. Séparez les colonnes par des tabulations ou des points-virgules.',
    ambiguousGrouping:
      'À la ligne {{lineNumber}}, le séparateur de la fréquence peut marquer des milliers ou des décimales. Enregistrez le fichier sans séparateur de milliers.',
    notAscending:
      'La fréquence de la ligne {{lineNumber}} n’est pas croissante. Elle doit dépasser celle de la ligne précédente.',
    levelOutOfRange: 'Le niveau de la ligne {{lineNumber}} sort de la plage de −40 à 40 dB.',
  },
};
