import { clampValue } from '../../dsp/range';
import { getTraceColor } from '../../theme/theme';
import type { Point, Size } from '../geometry';
import type { Painter, TextStyle } from '../painter';
import type { LegendItem } from '../scene';

const FONT_SIZE = 12;
const MIN_FONT_SIZE = 8;
const ROW_HEIGHT = 18;
const SWATCH_SIZE: Size = { width: 14, height: 3 };
const LABEL_OFFSET = SWATCH_SIZE.width + 5;
const ENTRY_GAP = 14;
/** Reserved at the end of the last row for the number of entries that do not fit. */
const OVERFLOW_WIDTH = 40;

/** Relative to the legend's top left corner. */
interface PositionedEntry extends Point {
  text: string;
  style: TextStyle;
  /** Null for the number of entries that do not fit. */
  color: string | null;
}

interface LegendLayout {
  entries: PositionedEntry[];
  height: number;
}

/** A long label shrinks before it is truncated, because its end says how the curve was measured. */
function getLabelStyle(painter: Painter, label: string, maxWidth: number): TextStyle {
  const scale = maxWidth / painter.measureText(label, { size: FONT_SIZE });
  const size = clampValue(Math.floor(scale * FONT_SIZE), MIN_FONT_SIZE, FONT_SIZE);
  return { size, color: painter.theme.text };
}

/** Wraps `items` into rows. Those that exceed `maxSize` are counted in a last entry, "+12". */
export function layOutLegend(
  painter: Painter,
  items: readonly LegendItem[],
  maxSize: Size,
): LegendLayout {
  const maxTextWidth = maxSize.width - LABEL_OFFSET;
  const entries: PositionedEntry[] = [];
  let x = 0;
  let y = 0;
  const isLastRow = (): boolean => y + 2 * ROW_HEIGHT > maxSize.height;
  for (const { label, color } of items) {
    const style = getLabelStyle(painter, label, maxTextWidth);
    const text = painter.truncateText(label, maxTextWidth, style);
    const width = LABEL_OFFSET + painter.measureText(text, style);
    if (x + width > maxSize.width && !isLastRow()) {
      x = 0;
      y += ROW_HEIGHT;
    }
    if (x + width > maxSize.width - OVERFLOW_WIDTH && isLastRow()) {
      entries.push({ x, y, text: `+${items.length - entries.length}`, style, color: null });
      break;
    }
    entries.push({ x, y, text, style, color });
    x += width + ENTRY_GAP;
  }
  return { entries, height: entries.length > 0 ? y + ROW_HEIGHT : 0 };
}

export function drawLegend(painter: Painter, origin: Point, layout: LegendLayout): void {
  for (const { text, style, color, ...offset } of layout.entries) {
    const x = origin.x + offset.x;
    const y = origin.y + offset.y + ROW_HEIGHT / 2;
    if (color) {
      const swatch = { x, y: y - SWATCH_SIZE.height / 2, ...SWATCH_SIZE };
      painter.fillRoundedRect(swatch, SWATCH_SIZE.height / 2, getTraceColor(painter.theme, color));
    }
    painter.drawText(text, { x: color ? x + LABEL_OFFSET : x, y }, style);
  }
}
