import { scaleLinear } from 'd3-scale';

import type { Band } from '../measurement/curve';
import { createFrequencyTicks } from './frequencyTicks';
import type { Painter, TextStyle } from './painter';
import { getLevelY, type LevelFrame, type PlotFrame } from './scene';

const LEVEL_TICK_SPACING = 40;
const MAX_LEVEL_TICK_COUNT = 8;

export function getAxisTextStyle(painter: Painter): TextStyle {
  return { size: 11, color: painter.theme.muted };
}

/** Draws the labels under `frame.area`, and returns the x of each tick. */
export function drawFrequencyLabels(
  painter: Painter,
  { area, frequencyAxis }: Pick<PlotFrame, 'area' | 'frequencyAxis'>,
  bands: readonly Band[] | null,
): number[] {
  const style = getAxisTextStyle(painter);
  const ticks = createFrequencyTicks({
    axis: frequencyAxis,
    bands,
    width: area.width,
    formatLabel: painter.locale.formatNominalFrequency,
    measureLabel: (label) => painter.measureText(label, style),
  });
  for (const { label, labelStart } of ticks) {
    painter.drawText(label, { x: area.x + labelStart, y: area.y + area.height + 12 }, style);
  }
  return ticks.map((tick) => area.x + tick.position);
}

export function drawAxes(painter: Painter, frame: PlotFrame, bands: readonly Band[] | null): void {
  for (const x of drawFrequencyLabels(painter, frame, bands)) {
    painter.fillRect({ ...frame.area, x: Math.floor(x), width: 1 }, painter.theme.grid);
  }
  drawLevelGrid(painter, frame);
}

export function drawLevelGrid(painter: Painter, frame: LevelFrame): void {
  const { area, levelAxis } = frame;
  const { theme, locale } = painter;
  const style: TextStyle = { ...getAxisTextStyle(painter), align: 'right' };
  const tickCount = Math.min(MAX_LEVEL_TICK_COUNT, Math.ceil(area.height / LEVEL_TICK_SPACING));
  for (const levelDb of scaleLinear().domain([levelAxis.min, levelAxis.max]).ticks(tickCount)) {
    const y = getLevelY(frame, levelDb);
    painter.fillRect({ ...area, y: Math.floor(y), height: 1 }, theme.grid);
    painter.drawText(locale.formatCompact(levelDb), { x: area.x - 5, y }, style);
  }
}
