import type { en } from './en';

export const de: typeof en = {
  calibration: {
    title: 'Kalibrierung',
    detail: 'Mikrofondatei laden und dB SPL ablesen',
  },
  tune: {
    title: 'Einmessen',
    detail: 'Auto oder Raum messen, EQ-Werte erhalten, Bericht übergeben',
  },
  resonances: {
    title: 'Resonanzen',
    detail: 'Rückkopplungen, Raummoden und Brummen finden',
  },
  levelMonitor: {
    title: 'Pegelmonitor',
    detail: 'Gleitenden LAeq gegen den Grenzwert prüfen, mit Protokoll',
  },
};
