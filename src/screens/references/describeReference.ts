import type { Locale } from '../../i18n/locale';
import {
  getMeasurementUnit,
  type Measurement,
  type Reference,
} from '../../storage/referenceFormat';

/** "7 Jan, 14:02 · 1/3 oct · Z". A line breaks only after the date. */
export function describeReference(
  { createdAt, mode, weighting }: Measurement,
  locale: Locale,
): string {
  const settingsText = `${locale.t(`common.modes.${mode}`)} · ${weighting}`.replace(/ /g, '\u00a0');
  return `${locale.formatShortDateTime(new Date(createdAt))} · ${settingsText}`;
}

/** "dB SPL est. · UMIK-1 · 48 kHz". */
export function describeSource(reference: Reference, { t, formatCompact }: Locale): string {
  const { input, isSensitivityEstimated, sampleRateHz } = reference;
  const unit = getMeasurementUnit(reference);
  if (!input) return unit;
  return [
    isSensitivityEstimated ? `${unit} ${t('common.estimated')}` : unit,
    input.name || t('common.microphone'),
    `${formatCompact(sampleRateHz / 1000)}\u00a0kHz`,
  ].join(' · ');
}
