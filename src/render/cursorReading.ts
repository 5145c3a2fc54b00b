import type { Locale } from '../i18n/locale';
import {
  findIndexAt,
  getFrequencyHz,
  getLevelDb,
  type Curve,
  type FrequencyGrid,
} from '../measurement/curve';
import { FLOOR_DB } from '../dsp/decibels';
import { getNote } from '../measurement/note';
import type { SpectrumScene } from './scene';

export interface CursorLine {
  text: string;
  /** See `getTraceColor`. */
  color: string;
}

export interface CursorReading {
  /** The center of the bin or band under the cursor. */
  frequencyHz: number;
  lines: CursorLine[];
}

/** A band's nominal frequency, or the exact one of a bin or a point. */
export function formatGridFrequency(grid: FrequencyGrid, index: number, locale: Locale): string {
  if (grid.kind === 'bands') return locale.formatCompact(grid.bands[index].nominalHz);
  return locale.formatFrequency(getFrequencyHz(grid, index));
}

function findLevelDb(curve: Curve, frequencyHz: number): number | null {
  const index = findIndexAt(curve, frequencyHz);
  if (index === null) return null;
  const levelDb = getLevelDb(curve, index);
  return levelDb > FLOOR_DB + curve.offsetDb ? levelDb : null;
}

/** Frequency, level and note of the first trace, then its difference from each of the others. */
export function readCursor(
  { cursorHz, traces }: SpectrumScene,
  locale: Locale,
): CursorReading | null {
  if (cursorHz === null || traces.length === 0) return null;
  const [{ curve }, ...otherTraces] = traces;
  const index = findIndexAt(curve, cursorHz);
  if (index === null) return null;
  const frequencyHz = getFrequencyHz(curve.grid, index);
  const levelDb = findLevelDb(curve, frequencyHz);
  const note = getNote(frequencyHz);
  const frequencyText = formatGridFrequency(curve.grid, index, locale);
  const parts = [`${frequencyText} Hz`, `${locale.formatNumber(levelDb, 1)} dB`];
  if (note) parts.push(locale.formatNote(note));

  const differences = otherTraces.flatMap((trace) => {
    const otherDb = findLevelDb(trace.curve, frequencyHz);
    if (levelDb === null || otherDb === null) return [];
    const difference = locale.formatSigned(levelDb - otherDb, 1);
    return [
      { text: locale.t('plot.difference', { difference, name: trace.label }), color: trace.color },
    ];
  });
  return { frequencyHz, lines: [{ text: parts.join(' · '), color: 'text' }, ...differences] };
}
