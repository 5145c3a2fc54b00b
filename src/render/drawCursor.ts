import { clampValue } from '../dsp/range';
import { getTraceColor, RADIUS, SPACING } from '../theme/theme';
import type { CursorLine } from './cursorReading';
import type { Point, Rect } from './geometry';
import type { Painter, TextStyle } from './painter';

const LINE_HEIGHT = 19;
const DASH_LENGTH = 4;

export function drawDashedVerticalLine(
  painter: Painter,
  area: Rect,
  x: number,
  color: string,
): void {
  const paint = painter.getFillPaint(color);
  for (let y = area.y; y + DASH_LENGTH <= area.y + area.height; y += 2 * DASH_LENGTH) {
    painter.canvas.drawRect({ x: x - 0.5, y, width: 1, height: DASH_LENGTH }, paint);
  }
}

/** Draws as many `lines` as fit into `area`, in a box next to `anchor`. */
export function drawCursorLabel(
  painter: Painter,
  area: Rect,
  anchor: Point,
  lines: readonly CursorLine[],
): void {
  const maxLineCount = Math.max(1, Math.floor((area.height - SPACING.sm) / LINE_HEIGHT));
  const rows = lines.slice(0, maxLineCount).map((line) => {
    const style: TextStyle = {
      size: 13,
      isBold: true,
      color: getTraceColor(painter.theme, line.color),
    };
    return { style, text: painter.truncateText(line.text, area.width - 2 * SPACING.sm, style) };
  });
  const textWidth = Math.max(...rows.map(({ text, style }) => painter.measureText(text, style)));
  // Rounding to steps keeps the box's width constant while its digits change.
  const width = Math.min(area.width, Math.ceil(textWidth / SPACING.lg + 1) * SPACING.lg);
  const height = rows.length * LINE_HEIGHT + SPACING.sm;
  const isOnLeftHalf = anchor.x < area.x + area.width / 2;
  const preferredX = isOnLeftHalf ? anchor.x + SPACING.sm : anchor.x - SPACING.sm - width;
  const x = clampValue(preferredX, area.x, area.x + area.width - width);
  const y = clampValue(anchor.y, area.y, area.y + area.height - height);

  painter.fillRoundedRect({ x, y, width, height }, RADIUS.sm, painter.theme.raised, 0.94);
  rows.forEach(({ text, style }, index) => {
    painter.drawText(
      text,
      { x: x + SPACING.sm, y: y + SPACING.xs + (index + 0.5) * LINE_HEIGHT },
      style,
    );
  });
}
