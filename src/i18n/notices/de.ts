import type { en } from './en';

export const de: typeof en = {
  storageFull:
    'Nicht gespeichert: Der Speicher ist voll. Bitte Platz schaffen und erneut versuchen.',
  writeFailed:
    'Nicht gespeichert. Die bisherigen Daten sind unverändert. Bitte freien Speicher prüfen und erneut versuchen.',
  settings: {
    damaged:
      'Die Einstellungen sind nicht lesbar, daher gelten die Standardwerte. Die gespeicherte Datei bleibt unverändert.',
    newerVersion:
      'Die Einstellungen stammen aus einer neueren App-Version, daher gelten die Standardwerte. Nach einem Update sind sie wieder da.',
  },
  unreadable: {
    damaged:
      'Beschädigte und nicht angezeigte Einträge: {{itemCount}}. Ihre Dateien bleiben unverändert.',
    newerVersion:
      'Einträge aus einer neueren App-Version: {{itemCount}}. Zum Öffnen bitte die App aktualisieren.',
  },
  screenFailed: {
    title: 'Diese Ansicht funktioniert gerade nicht',
    message: 'Die gespeicherten Daten sind sicher.',
    action: 'Zurück zum Analyzer',
  },
  startupFailed:
    'Die App konnte nicht starten. Bitte schließen und erneut öffnen. Im Browser HTTPS oder localhost verwenden und Websitedaten erlauben.',
};
