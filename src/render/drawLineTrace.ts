import { getTraceColor } from '../theme/theme';
import { computeColumnLevelsDb, getColumnLayout } from './columns';
import type { Point } from './geometry';
import type { Painter } from './painter';
import { drawPolyline, fillArea } from './paths';
import { getLevelY, type PlotFrame, type PlotTrace } from './scene';
import { getToleranceHeight, LINE_WIDTHS, TOLERANCE_OPACITY } from './traceStyles';

function createPoints(frame: PlotFrame, { curve, style }: PlotTrace): Point[] {
  // Drawing costs per segment, and there may be many traces beside the live one.
  const columnWidth = style === 'live' ? 1 : 2;
  const layout = getColumnLayout(curve, frame.frequencyAxis, frame.area.width / columnWidth);
  const levelsDb = computeColumnLevelsDb(curve, layout);
  return Array.from(layout.positions, (position, index) => ({
    x: frame.area.x + position * columnWidth,
    y: getLevelY(frame, levelsDb[index]),
  }));
}

/** Draws a trace whose values are FFT bins or arbitrary points. `isFilled` shades a live one. */
export function drawLineTrace(
  painter: Painter,
  frame: PlotFrame,
  trace: PlotTrace,
  isFilled: boolean,
): void {
  const { area } = frame;
  const color = getTraceColor(painter.theme, trace.color);
  const points = createPoints(frame, trace);
  if (points.length < 2) return;
  if (trace.style === 'tolerance') {
    const height = getToleranceHeight(frame);
    const upperEdge = points.map(({ x, y }) => ({ x, y: y - height / 2 }));
    fillArea(
      painter,
      upperEdge,
      ({ y }) => y + height,
      painter.getFillPaint(color, TOLERANCE_OPACITY),
    );
    return;
  }
  if (trace.style === 'live' && isFilled) {
    painter.drawWithGradient(area, [`${color}70`, `${color}14`], (paint) => {
      // The line covers the fill's edge, whose anti-aliasing would double the cost.
      paint.setAntiAlias(false);
      fillArea(painter, points, ({ y }) => Math.max(y, area.y + area.height), paint);
    });
  }
  drawPolyline(painter, points, color, LINE_WIDTHS[trace.style]);
}
