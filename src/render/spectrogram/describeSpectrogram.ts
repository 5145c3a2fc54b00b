import type { Locale } from '../../i18n/locale';
import { getNote } from '../../measurement/note';
import { getPointLevelDb } from '../../measurement/spectrogram/peaks';
import { getAgeSeconds, type SpectrogramScene } from './scene';

/** "500.0 Hz · B4 +21¢" and "−20.0 dB · −1.25 s". Empty without a cursor. */
export function formatCursorLines(
  { recording, cursor, style }: SpectrogramScene,
  locale: Locale,
): string[] {
  if (!recording || !cursor) return [];
  const note = getNote(cursor.frequencyHz);
  const frequency = `${locale.formatFrequency(cursor.frequencyHz)} Hz`;
  const level = `${locale.formatNumber(getPointLevelDb(cursor, style.levelScale), 1)} dB`;
  const seconds = locale.formatNumber(-getAgeSeconds(recording, cursor.time), 2);
  return [
    note ? `${frequency} · ${locale.formatNote(note)}` : frequency,
    `${level} · ${locale.t('spectrogram.seconds', { seconds })}`,
  ];
}

/** The scene in words, for screen readers. */
export function describeSpectrogram(scene: SpectrogramScene, locale: Locale): string {
  const { frequencyAxis, colorRangeDb } = scene.style;
  const summary = locale.t('spectrogram.summary', {
    minHz: Math.round(frequencyAxis.min),
    maxHz: Math.round(frequencyAxis.max),
    oldest: locale.formatNumber(-scene.ageAxis.max, 1),
    newest: locale.formatNumber(-scene.ageAxis.min, 1),
    minDb: locale.formatCompact(colorRangeDb.min),
    maxDb: locale.formatCompact(colorRangeDb.max),
  });
  const cursorLines = formatCursorLines(scene, locale);
  return cursorLines.length > 0 ? `${summary} ${cursorLines.join(' · ')}.` : summary;
}
