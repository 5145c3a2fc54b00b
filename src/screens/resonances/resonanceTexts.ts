import type { Locale } from '../../i18n/locale';
import { getNote } from '../../measurement/note';
import { findFaderHz, findMainsHz } from '../../measurement/resonances/labels';
import type { Resonance } from '../../measurement/resonances/resonanceList';

interface RowTexts {
  frequency: string;
  note: string;
  fader: string;
  statistics: string;
  cause: string | null;
  /** The whole row in words, for screen readers. */
  description: string;
}

export function formatFader({ frequencyHz }: Resonance, locale: Locale): string {
  return locale.formatNominalFrequency(findFaderHz(frequencyHz));
}

/** "2500 Hz · D#7 +8¢". */
export function formatPitch(frequencyHz: number, locale: Locale): string {
  return `${locale.formatFrequency(frequencyHz)} Hz · ${locale.formatNote(getNote(frequencyHz))}`;
}

/** Names hum or a harmonic. Null for any other resonance. */
function formatCause({ frequencyHz, harmonic }: Resonance, locale: Locale): string | null {
  const mainsHz = findMainsHz(frequencyHz);
  if (mainsHz !== null) return locale.t('resonances.hum', { frequency: mainsHz });
  if (!harmonic) return null;
  const frequency = locale.formatFrequency(harmonic.fundamentalHz);
  return locale.t('resonances.harmonic', { order: harmonic.order, frequency });
}

function formatLastHeard(resonance: Resonance, epochMs: number, locale: Locale): string {
  if (resonance.isSounding) return locale.t('resonances.heardNow');
  const elapsedSeconds = Math.max(0, epochMs - resonance.lastHeardEpochMs) / 1000;
  return locale.t('resonances.heardAgo', { duration: locale.formatDuration(elapsedSeconds) });
}

export function formatRowTexts(resonance: Resonance, epochMs: number, locale: Locale): RowTexts {
  const { t } = locale;
  const { frequencyHz, heightDb, occurrenceCount } = resonance;
  const fader = formatFader(resonance, locale);
  const height = locale.formatNumber(heightDb, 0);
  const lastHeard = formatLastHeard(resonance, epochMs, locale);
  const cause = formatCause(resonance, locale);
  const descriptionParts = [
    formatPitch(frequencyHz, locale),
    `${t('resonances.fader')} ${fader}`,
    t('resonances.height', { height }),
    t('resonances.occurrences', { occurrenceCount }),
    lastHeard,
    cause,
  ];
  return {
    frequency: locale.formatFrequency(frequencyHz),
    note: locale.formatNote(getNote(frequencyHz)),
    fader,
    statistics: `+${height} dB · ${occurrenceCount}× · ${lastHeard}`,
    cause,
    description: descriptionParts.filter((part) => part !== null).join(', '),
  };
}
