import type { en } from './en';

export const de: typeof en = {
  intro:
    'Start drücken, um ein Protokoll zu beginnen. Es läuft auch in anderen Ansichten weiter, solange die Analyse läuft.',
  disclaimer: 'Nur zur Orientierung, nicht rechtsverbindlich.',
  window: 'Gleitendes Zeitfenster',
  minutes: '{{minutes}} min',
  coverage: {
    full: 'Ganzes Zeitfenster gemessen',
    partial: '{{measured}} von {{window}} gemessen',
  },
  clipped: 'Eingang übersteuert: Dies sind Mindestwerte.',
  waiting: 'Warten auf ein Signal',
  notMeasured: 'Start drücken, um die Reserve zu sehen',
  headroom: 'dB Reserve',
  excess: 'dB zu laut',
  state: {
    within: 'Eingehalten',
    near: 'Nahe am Grenzwert',
    over: 'Überschritten',
    uncertain: 'Evtl. überschritten',
  },
  limit: {
    title: 'Grenzwert',
    value: 'Grenzwert {{limit}} dB',
    set: 'Grenzwert festlegen',
    setDetail: 'Zeigt die verbleibende Reserve',
    field: 'Höchster LAeq über {{minutes}} min',
    hint: 'Gelb ab {{margin}} dB unter dem Grenzwert, Rot bei Überschreitung.',
    remove: 'Grenzwert entfernen',
  },
  calibrate: {
    title: 'Für einen Grenzwert kalibrieren',
    detail: 'Er braucht verlässliche dB SPL',
    explanation:
      'Ein Grenzwert braucht dB SPL, und ein Platzhalter für die Empfindlichkeit kann um 30 dB abweichen. Mit Kalibrator oder Pegelmesser abgleichen, die Empfindlichkeit eingeben oder eine UMIK-Datei importieren.',
  },
  chart: {
    now: 'jetzt',
    shortTerm: 'Kurzzeit-LAeq',
    empty: 'Pegelverlauf. Nichts gemessen.',
    summary:
      'Pegelverlauf der letzten {{minutes}} min. Gleitender LAeq von {{min}} bis {{max}} {{unit}}, Lücken: {{gapCount}}.',
  },
  finish: {
    action: 'Beenden',
    title: 'Dieses Protokoll beenden?',
    message:
      'Die Analyse stoppt, die gleitenden Werte werden zurückgesetzt. Das Protokoll bleibt unter „Protokolle“. Für eine Pause genügt Stopp.',
    confirm: 'Protokoll beenden',
  },
  logs: {
    title: 'Protokolle',
    fileName: 'Pegelprotokoll',
    empty: 'Noch keine Protokolle. Im Pegelmonitor Start drücken, um eines zu beginnen.',
    reading: 'Wird gelesen…',
    running: 'Protokoll läuft',
    paused: 'Protokoll pausiert',
    active: 'Aktuelles Protokoll',
    measured: '{{duration}} gemessen',
    unreadable: 'Nicht lesbar',
    damaged:
      'Beschädigte Teile dieses Protokolls: {{partCount}}. Sie gelten als Lücken, ihre Dateien bleiben unverändert.',
    newerVersion:
      'Teile dieses Protokolls aus einer neueren App-Version: {{partCount}}. Bis zum Update gelten sie als Lücken.',
    deleteTitle: 'Dieses Protokoll löschen?',
    deleteMessage: 'Das lässt sich nicht rückgängig machen.',
    deleteActive:
      'Dies ist das aktuelle Protokoll. Die Analyse stoppt, die gleitenden Werte werden zurückgesetzt. Das lässt sich nicht rückgängig machen.',
    deleteFailed: 'Das Protokoll ließ sich nicht vollständig löschen. Bitte erneut versuchen.',
  },
  writeFailed:
    'Der Pegelmonitor kann nicht speichern. Speicher freigeben und die App geöffnet lassen: Sie behält die Daten und versucht es weiter.',
  settingsUnreadable:
    'Grenzwert und Zeitfenster des Pegelmonitors sind nicht lesbar. Bitte neu einstellen. Die Protokolle bleiben unverändert.',
};
