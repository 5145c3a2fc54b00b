import type { en } from './en';

export const fr: typeof en = {
  intro:
    'Appuyez sur Démarrer pour ouvrir un journal. Il continue sur les autres écrans tant que l’analyse tourne.',
  disclaimer: 'À titre indicatif, sans valeur légale.',
  window: 'Fenêtre glissante',
  minutes: '{{minutes}} min',
  coverage: {
    full: 'Fenêtre entièrement mesurée',
    partial: 'Mesuré : {{measured}} sur {{window}}',
  },
  clipped: 'Entrée écrêtée : ce sont des minimums.',
  waiting: 'En attente de signal',
  notMeasured: 'Appuyez sur Démarrer pour voir la marge',
  headroom: 'dB de marge',
  excess: 'dB de trop',
  state: {
    within: 'Sous la limite',
    near: 'Limite proche',
    over: 'Limite dépassée',
    uncertain: 'Dépassement possible',
  },
  limit: {
    title: 'Limite',
    value: 'Limite {{limit}} dB',
    set: 'Définir une limite',
    setDetail: 'Pour voir la marge restante',
    field: 'LAeq maximal sur {{minutes}} min',
    hint: 'Orange à partir de {{margin}} dB sous la limite, rouge au-delà de celle-ci.',
    remove: 'Retirer la limite',
  },
  calibrate: {
    title: 'Étalonner pour utiliser une limite',
    detail: 'Il faut des dB SPL fiables',
    explanation:
      'Une limite exige des dB SPL, et une sensibilité provisoire peut être fausse de 30 dB. Ajustez sur un calibreur ou un sonomètre, saisissez la sensibilité ou importez un fichier UMIK.',
  },
  chart: {
    now: 'maint.',
    shortTerm: 'LAeq court',
    empty: 'Historique du niveau. Aucune mesure.',
    summary:
      'Historique des {{minutes}} dernières minutes. LAeq glissant de {{min}} à {{max}} {{unit}}, interruptions : {{gapCount}}.',
  },
  finish: {
    action: 'Terminer',
    title: 'Terminer ce journal ?',
    message:
      'L’analyse s’arrête et les valeurs glissantes sont effacées. Le journal reste dans Journaux. Pour une pause, utilisez plutôt Arrêter.',
    confirm: 'Terminer le journal',
  },
  logs: {
    title: 'Journaux',
    fileName: 'Journal de niveau',
    empty: 'Aucun journal. Appuyez sur Démarrer dans Suivi du niveau pour en ouvrir un.',
    reading: 'Lecture…',
    running: 'Journal en cours',
    paused: 'Journal en pause',
    active: 'Journal en cours',
    measured: 'Mesuré : {{duration}}',
    unreadable: 'Illisible',
    damaged:
      'Parties endommagées de ce journal : {{partCount}}. Elles comptent comme des interruptions, et leurs fichiers sont conservés.',
    newerVersion:
      'Parties de ce journal issues d’une version plus récente : {{partCount}}. Elles comptent comme des interruptions jusqu’à la mise à jour de l’app.',
    deleteTitle: 'Supprimer ce journal ?',
    deleteMessage: 'Cette action est définitive.',
    deleteActive:
      'C’est le journal en cours. L’analyse s’arrête et les valeurs glissantes sont effacées. Cette action est définitive.',
    deleteFailed: 'Le journal n’a pas pu être entièrement supprimé. Réessayez.',
  },
  writeFailed:
    'Le suivi du niveau ne peut pas enregistrer. Libérez de l’espace sans quitter l’app : elle garde les données et réessaie.',
  settingsUnreadable:
    'La limite et la fenêtre du suivi du niveau sont illisibles. Réglez-les de nouveau. Vos journaux sont intacts.',
};
