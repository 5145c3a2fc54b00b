import type { en } from './en';

export const fr: typeof en = {
  freeze: 'Figer',
  nothingToFreeze: 'Rien à figer pour l’instant',
  saveTitle: 'Enregistrer comme référence',
  saved: 'Référence « {{name}} » enregistrée',
  defaultName: 'Référence {{number}}',
  name: 'Nom',
  invalidName: 'Saisissez un nom de 1 à {{maxLength}} caractères.',
  usage: '{{used}} sur {{limit}}',
  loading: 'Chargement…',
  empty: 'Figez une mesure pour la comparer plus tard.',
  openAnalyzer: 'Ouvrir l’analyseur',
  differentMode: 'mode différent',
  shapeOnly: 'forme seule',
  corrected: 'avec correction micro',
  uncorrected: 'sans correction micro',
  show: 'Afficher {{name}}',
  actions: 'Actions pour {{name}}',
  rename: 'Renommer',
  exportCsv: 'Exporter en CSV',
  delete: {
    title: 'Supprimer « {{name}} » ?',
    message: 'Une référence supprimée ne peut pas être restaurée.',
  },
  limit: {
    title: 'Supprimez d’abord une référence',
    message:
      'Vous pouvez conserver {{limit}} références. La nouvelle mesure attend ici que vous en supprimiez une.',
  },
  color: 'Couleur',
  colors: {
    orange: 'Orange',
    violet: 'Violet',
    blue: 'Bleu',
    pink: 'Rose',
    green: 'Vert',
    yellow: 'Jaune',
    brown: 'Marron',
    grey: 'Gris',
  },
};
