import type { SkPaint } from '@shopify/react-native-skia';
import { area } from 'd3-shape';

import type { Point } from './geometry';
import type { Painter } from './painter';

/** Skia's PointMode.Polygon. Only its types can be imported below ui/. */
const POINT_MODE_POLYGON = 2;

/** Draws each segment on its own. Skia strokes a wide, jagged path about ten times slower. */
export function drawPolyline(
  painter: Painter,
  points: Point[],
  color: string,
  width: number,
): void {
  // Native Skia throws for an empty array, which CanvasKit accepts.
  if (points.length === 0) return;
  painter.canvas.drawPoints(POINT_MODE_POLYGON, points, painter.getStrokePaint(color, width));
}

/** Fills between `points` and a lower edge that `getBottomY` gives for each of them. */
export function fillArea(
  painter: Painter,
  points: Point[],
  getBottomY: (point: Point) => number,
  paint: SkPaint,
): void {
  const builder = painter.skia.PathBuilder.Make();
  // The linear curves of d3-shape call only these three methods of their context.
  const context: Pick<CanvasRenderingContext2D, 'moveTo' | 'lineTo' | 'closePath'> = {
    moveTo: (x, y) => builder.moveTo(x, y),
    lineTo: (x, y) => builder.lineTo(x, y),
    closePath: () => builder.close(),
  };
  area<Point>(
    ({ x }) => x,
    getBottomY,
    ({ y }) => y,
  ).context(context as CanvasRenderingContext2D)(points);
  const path = builder.detach();
  painter.canvas.drawPath(path, paint);
  path.dispose();
  builder.dispose();
}
