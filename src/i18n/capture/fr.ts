import type { en } from './en';

export const fr: typeof en = {
  title: 'Capture',
  latest: 'Dernière capture',
  recording: 'Vidéo {{time}}',
  stopRecording: 'Arrêter l’enregistrement',
  photo: {
    title: 'Photo',
    description: 'Photo de l’analyse',
    failed: 'La photo n’a pas pu être enregistrée. Réessayez.',
    deleteQuestion: 'Supprimer cette photo ?',
  },
  video: {
    title: 'Vidéo',
    detail: 'Avec le son, 10 minutes au plus',
    description: 'Vidéo de l’analyse',
    failed: 'L’enregistrement a échoué et aucune vidéo n’a été conservée. Réessayez.',
    deleteQuestion: 'Supprimer cette vidéo ?',
  },
  notices: {
    noSpace: 'Espace insuffisant : il faut {{megabytes}} Mo. Libérez de l’espace et réessayez.',
    timeLimit: 'L’enregistrement a atteint la limite de 10 minutes. Retrouvez-le sous Capture.',
    endedEarly: 'L’enregistrement a été interrompu. Retrouvez la partie enregistrée sous Capture.',
    shareFailed: 'Le fichier n’a pas pu être exporté. Réessayez.',
  },
  review: {
    title: 'Aperçu de la capture',
    empty:
      'Aucune capture. Revenez en arrière et touchez Capture pour prendre une photo ou une vidéo.',
    interrupted: 'L’enregistrement s’est arrêté, car l’app a été interrompue ou quittée.',
    unreadable:
      'Ce fichier ne peut pas être affiché ici. Essayez une autre app ou refaites la capture.',
    saveToPhotos: 'Enregistrer dans Photos',
    shareSheet: 'Partager',
    download: 'Télécharger',
    others: 'Autres captures dans l’app',
    notSaved: 'Conservée jusqu’à son enregistrement ou sa suppression',
  },
  status: {
    unsaved: 'Pas encore dans Photos.',
    saving: 'Enregistrement dans Photos…',
    saved: 'Enregistrée dans Photos',
    denied:
      'Non enregistrée : l’app n’a pas accès à Photos. Partagez-la ou autorisez l’accès dans les réglages.',
    storageFull:
      'Non enregistrée dans Photos : le stockage est plein. Libérez de l’espace et réessayez.',
    failed: 'L’enregistrement dans Photos a échoué. Réessayez ou partagez la capture.',
    notDownloaded: 'Pour l’instant dans ce navigateur seulement. Téléchargez-la pour la garder.',
    downloaded: 'Téléchargement lancé. La prochaine capture remplacera la copie de l’app.',
  },
  delete: {
    onlyCopy: 'Si vous ne l’avez pas partagée, c’est la seule copie.',
    photoLibrary: 'La copie dans Photos est conservée.',
    downloads: 'Une copie téléchargée est conservée.',
  },
};
