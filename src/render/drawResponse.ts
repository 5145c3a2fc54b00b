import { interpolateDb, type ResponsePoint } from '../measurement/responsePoints';
import { getAxisValue, type Axis } from './axis';
import { drawAxes } from './drawAxes';
import type { Rect } from './geometry';
import type { Painter } from './painter';
import { drawPolyline, fillArea } from './paths';
import { getLevelY, getPlotArea, type PlotFrame } from './scene';

const FREQUENCY_AXIS: Axis = { scale: 'log', min: 10, max: 24000 };
const MIN_LEVEL_LIMIT_DB = 3;
const FILL_OPACITY = 0.18;

/** Draws a microphone's deviation from flat, on a level axis that is symmetric around 0 dB. */
export function drawResponse(
  painter: Painter,
  bounds: Rect,
  points: readonly ResponsePoint[],
): void {
  const area = getPlotArea(bounds);
  const levelsDb = Array.from({ length: area.width + 1 }, (_, column) =>
    interpolateDb(points, getAxisValue(FREQUENCY_AXIS, column / area.width)),
  );
  const limitDb = Math.max(MIN_LEVEL_LIMIT_DB, 1.15 * Math.max(...levelsDb.map(Math.abs)));
  const frame: PlotFrame = {
    area,
    frequencyAxis: FREQUENCY_AXIS,
    levelAxis: { scale: 'lin', min: -limitDb, max: limitDb },
  };
  const line = levelsDb.map((db, column) => ({ x: area.x + column, y: getLevelY(frame, db) }));
  const { accent } = painter.theme;
  drawAxes(painter, frame, null);
  fillArea(painter, line, () => getLevelY(frame, 0), painter.getFillPaint(accent, FILL_OPACITY));
  drawPolyline(painter, line, accent, 2);
}
