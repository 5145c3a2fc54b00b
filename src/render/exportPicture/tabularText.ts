import type { Point } from '../geometry';
import type { Painter, TextStyle } from '../painter';

/**
 * Draws `text` so that it ends at `end.x`, with every digit in a cell of the same width, because
 * Skia's `drawText` cannot select a font's tabular digits. Returns the x at which the text starts.
 */
export function drawTabularText(
  painter: Painter,
  text: string,
  end: Point,
  style: Omit<TextStyle, 'align'>,
): number {
  const digitWidth = painter.measureText('0', style);
  const digitStyle: TextStyle = { ...style, align: 'center' };
  let { x } = end;
  for (const part of (text.match(/\d|\D+/g) ?? []).reverse()) {
    if (/\d/.test(part)) {
      x -= digitWidth;
      painter.drawText(part, { x: x + digitWidth / 2, y: end.y }, digitStyle);
    } else {
      x -= painter.measureText(part, style);
      painter.drawText(part, { x, y: end.y }, style);
    }
  }
  return x;
}
