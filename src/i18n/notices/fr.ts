import type { en } from './en';

export const fr: typeof en = {
  storageFull: 'Non enregistré : le stockage est plein. Libérez de l’espace et réessayez.',
  writeFailed:
    'Non enregistré. Vos données précédentes sont intactes. Vérifiez l’espace libre et réessayez.',
  settings: {
    damaged:
      'Vos réglages sont illisibles : les valeurs par défaut s’appliquent. Le fichier reste intact.',
    newerVersion:
      'Vos réglages viennent d’une version plus récente : les valeurs par défaut s’appliquent. Mettez l’app à jour pour les retrouver.',
  },
  unreadable: {
    damaged: 'Éléments endommagés et non affichés : {{itemCount}}. Leurs fichiers restent intacts.',
    newerVersion:
      'Éléments d’une version plus récente : {{itemCount}}. Mettez l’app à jour pour les ouvrir.',
  },
  screenFailed: {
    title: 'Cet écran ne fonctionne plus',
    message: 'Vos données enregistrées sont intactes.',
    action: 'Retour à l’analyseur',
  },
  startupFailed:
    'L’app n’a pas pu démarrer. Fermez-la puis rouvrez-la. Dans un navigateur, utilisez HTTPS ou localhost et autorisez les données du site.',
};
