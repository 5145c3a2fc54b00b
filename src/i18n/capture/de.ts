import type { en } from './en';

export const de: typeof en = {
  title: 'Aufnahme',
  latest: 'Letzte Aufnahme',
  recording: 'Aufnahme {{time}}',
  stopRecording: 'Aufnahme beenden',
  photo: {
    title: 'Foto',
    description: 'Foto der Analyse',
    failed: 'Das Foto konnte nicht gespeichert werden. Bitte erneut versuchen.',
    deleteQuestion: 'Dieses Foto löschen?',
  },
  video: {
    title: 'Video',
    detail: 'Mit Ton, bis zu 10 Minuten',
    description: 'Video der Analyse',
    failed:
      'Die Aufnahme ist fehlgeschlagen, es wurde kein Video gespeichert. Bitte erneut versuchen.',
    deleteQuestion: 'Dieses Video löschen?',
  },
  notices: {
    noSpace:
      'Zu wenig Speicher: Benötigt werden {{megabytes}} MB. Bitte Platz schaffen und erneut versuchen.',
    timeLimit:
      'Die Aufnahme endete nach der Höchstdauer von 10 Minuten. Das Video liegt unter „Aufnahme“.',
    endedEarly: 'Die Aufnahme wurde unterbrochen. Der aufgenommene Teil liegt unter „Aufnahme“.',
    shareFailed: 'Die Datei konnte nicht exportiert werden. Bitte erneut versuchen.',
  },
  review: {
    title: 'Aufnahme ansehen',
    empty: 'Noch keine Aufnahme. Für ein Foto oder Video zurückgehen und auf „Aufnahme“ tippen.',
    interrupted: 'Die Aufnahme endete, weil die App unterbrochen oder verlassen wurde.',
    unreadable:
      'Diese Datei lässt sich hier nicht anzeigen. Bitte in einer anderen App öffnen oder neu aufnehmen.',
    saveToPhotos: 'In Fotos speichern',
    shareSheet: 'Teilen',
    download: 'Herunterladen',
    others: 'Weitere Aufnahmen in der App',
    notSaved: 'Bleibt bis zum Speichern oder Löschen',
  },
  status: {
    unsaved: 'Noch nicht in Fotos.',
    saving: 'Wird in Fotos gespeichert…',
    saved: 'In Fotos gespeichert',
    denied:
      'Nicht gespeichert: Die App darf nichts zu Fotos hinzufügen. Stattdessen teilen oder den Zugriff in den Einstellungen erlauben.',
    storageFull:
      'Nicht in Fotos gespeichert: Der Speicher ist voll. Bitte Platz schaffen und erneut versuchen.',
    failed:
      'Das Speichern in Fotos ist fehlgeschlagen. Bitte erneut versuchen oder die Aufnahme teilen.',
    notDownloaded: 'Bisher nur in diesem Browser. Zum Behalten herunterladen.',
    downloaded: 'Download gestartet. Die nächste Aufnahme ersetzt die Kopie in der App.',
  },
  delete: {
    onlyCopy: 'Falls die Aufnahme nicht geteilt wurde, ist dies die einzige Kopie.',
    photoLibrary: 'Die Kopie in Fotos bleibt erhalten.',
    downloads: 'Eine heruntergeladene Kopie bleibt erhalten.',
  },
};
