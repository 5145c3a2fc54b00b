import { drawLevelGrid, getAxisTextStyle } from '../drawAxes';
import type { Point, Rect } from '../geometry';
import type { Painter } from '../painter';
import { drawPolyline, fillArea } from '../paths';
import { getLevelY, getPlotArea, type LevelFrame } from '../scene';
import { fitLevelAxis, splitAtGaps, type ColumnRun, type HistoryScene } from './scene';

const TICK_STEPS_MINUTES = [1, 2, 5, 10, 15, 30, 60];
const MIN_TICK_SPACING = 64;
export const FILL_OPACITY = 0.25;
const LINE_WIDTH = 3;
const LIMIT_DASH = { length: 8, period: 13, width: 2 };

function drawTimeGrid(painter: Painter, area: Rect, spanMinutes: number): void {
  const { t, formatCompact } = painter.locale;
  const minuteWidth = area.width / spanMinutes;
  const stepMinutes =
    TICK_STEPS_MINUTES.find((step) => step * minuteWidth >= MIN_TICK_SPACING) ?? spanMinutes;
  for (let ageMinutes = 0; ageMinutes <= spanMinutes; ageMinutes += stepMinutes) {
    const x = area.x + area.width - ageMinutes * minuteWidth;
    const isNow = ageMinutes === 0;
    painter.fillRect({ ...area, x: Math.floor(x), width: 1 }, painter.theme.grid);
    painter.drawText(
      isNow
        ? t('levelMonitor.chart.now')
        : t('levelMonitor.minutes', { minutes: formatCompact(-ageMinutes) }),
      { x, y: area.y + area.height + 14 },
      { ...getAxisTextStyle(painter), align: isNow ? 'right' : 'center' },
    );
  }
}

function drawRun(painter: Painter, frame: LevelFrame, run: ColumnRun, columnWidth: number): void {
  const { area } = frame;
  const { accent } = painter.theme;
  const getPoint = (offset: number, levelDb: number): Point => ({
    x: area.x + (run.startIndex + offset) * columnWidth,
    y: getLevelY(frame, levelDb),
  });
  const steps = run.columns.flatMap(({ laeqDb }, offset) => [
    getPoint(offset, laeqDb),
    getPoint(offset + 1, laeqDb),
  ]);
  const line = [
    getPoint(0, run.columns[0].rollingLaeqDb),
    ...run.columns.map(({ rollingLaeqDb }, offset) => getPoint(offset + 1, rollingLaeqDb)),
  ];
  fillArea(painter, steps, () => area.y + area.height, painter.getFillPaint(accent, FILL_OPACITY));
  drawPolyline(painter, line, accent, LINE_WIDTH);
}

function drawLimit(painter: Painter, frame: LevelFrame, limitDb: number): void {
  const { area } = frame;
  const y = getLevelY(frame, limitDb) - LIMIT_DASH.width / 2;
  for (let x = area.x; x < area.x + area.width; x += LIMIT_DASH.period) {
    painter.fillRect(
      { x, y, width: LIMIT_DASH.length, height: LIMIT_DASH.width },
      painter.theme.alert,
    );
  }
}

/** Draws each column's own LAeq as an area, the rolling LAeq as a line, and the limit dashed. */
export function drawHistory(painter: Painter, bounds: Rect, scene: HistoryScene): void {
  const area = getPlotArea(bounds);
  const frame: LevelFrame = { area, levelAxis: fitLevelAxis(scene) };
  drawTimeGrid(painter, area, scene.spanSeconds / 60);
  drawLevelGrid(painter, frame);
  painter.drawClipped(area, () => {
    for (const run of splitAtGaps(scene)) {
      drawRun(painter, frame, run, area.width / scene.columns.length);
    }
    if (scene.limitDb !== null) drawLimit(painter, frame, scene.limitDb);
  });
}
