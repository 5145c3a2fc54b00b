import type { Locale } from '../i18n/locale';
import type { Readings } from '../measurement/readings';

export type ReadoutId = 'level' | 'peak' | 'max' | 'leq' | 'note';

export interface Readout {
  label: string;
  value: string;
  unit: string;
}

/** The texts of the five tiles, for the screen and for exported pictures. */
export function formatReadouts(readings: Readings, locale: Locale): Record<ReadoutId, Readout> {
  const { t, formatNumber } = locale;
  const { peak } = readings;
  const leqLabel = `${t('common.readings.leq')} · ${locale.formatDuration(readings.leqSeconds)}`;
  return {
    level: {
      label: t('common.readings.level'),
      value: formatNumber(readings.levelDb, 1),
      unit: 'dB',
    },
    peak: {
      label: t('common.readings.peak'),
      value: locale.formatFrequency(peak?.frequencyHz ?? null),
      unit: 'Hz',
    },
    max: { label: t('common.readings.max'), value: formatNumber(readings.maxDb, 1), unit: 'dB' },
    leq: { label: leqLabel, value: formatNumber(readings.leqDb, 1), unit: 'dB' },
    note: {
      label: t('common.readings.note'),
      value: locale.formatNote(peak?.note ?? null),
      unit: '',
    },
  };
}
