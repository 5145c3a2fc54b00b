import type { en } from './en';

export const fr: typeof en = {
  title: 'Exporter',
  spectrum: 'Spectre',
  working: 'Préparation du fichier…',
  picture: {
    title: 'PNG de cette vue',
    detail: 'Avec mesures, légende et date',
  },
  averaged: {
    title: 'CSV des données moyennées',
    detail: 'La courbe affichée par l’analyseur',
    fileSuffix: 'moyenne',
  },
  current: {
    title: 'CSV de la trame actuelle',
    detail: 'Sans moyennage',
    fileSuffix: 'trame',
  },
  references: 'CSV d’une référence',
  problem: {
    notStarted: 'Il n’y a pas encore de mesure. Appuyez sur Démarrer et mesurez quelques secondes.',
    incomplete: 'La courbe n’est pas encore complète. Réessayez dans un instant.',
    silent:
      'L’entrée ne fournit que du silence. Vérifiez que le micro est branché et n’est pas coupé.',
    allHidden: 'Toutes les courbes sont masquées. Touchez-en une dans la légende pour l’afficher.',
  },
};
