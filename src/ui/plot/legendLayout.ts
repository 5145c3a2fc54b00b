import { MIN_TOUCH_SIZE } from '../../theme/theme';

/** An entry's swatch and padding. */
const DECORATION_WIDTH = 26;
/** The mean advance of a Latin character in a caption. A Hangul syllable is twice as wide. */
const CHARACTER_WIDTH = 6.2;
const HANGUL_SYLLABLES = /[\uac00-\ud7a3]/g;
/** A longer entry may be truncated, but only to this width. */
export const MIN_LONG_ENTRY_WIDTH = 102;

function estimateEntryWidth(label: string): number {
  const hangulCount = label.match(HANGUL_SYLLABLES)?.length ?? 0;
  return DECORATION_WIDTH + CHARACTER_WIDTH * (label.length + hangulCount);
}

export function isLongLabel(label: string): boolean {
  return estimateEntryWidth(label) > MIN_LONG_ENTRY_WIDTH;
}

function getMinRowWidth(labels: readonly string[]): number {
  return labels.reduce(
    (sum, label) => sum + Math.min(estimateEntryWidth(label), MIN_LONG_ENTRY_WIDTH),
    0,
  );
}

/** How many leading `labels` fit into `width`. Unless all do, one button's width stays free. */
export function countFittingLabels(labels: readonly string[], width: number): number {
  if (getMinRowWidth(labels) <= width) return labels.length;
  return labels.findIndex(
    (_, index) => getMinRowWidth(labels.slice(0, index + 1)) > width - MIN_TOUCH_SIZE,
  );
}
