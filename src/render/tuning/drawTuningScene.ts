import type { Range } from '../../dsp/range';
import { getLevelDb } from '../../measurement/curve';
import { getTraceColor } from '../../theme/theme';
import { drawSpectrum } from '../drawSpectrum';
import type { Rect } from '../geometry';
import type { Painter } from '../painter';
import { getFrequencyX, getLevelY, getPlotArea, type PlotFrame, type PlotTrace } from '../scene';
import type { TuningScene } from './tuningScene';

const SHADE_OPACITY = 0.7;
const DIFFERENCE_FILL_OPACITY = 0.3;
const ZERO_LINE_WIDTH = 1;

function shadeOutsideRange(painter: Painter, frame: PlotFrame, rangeHz: Range): void {
  const { area } = frame;
  const leftX = getFrequencyX(frame, rangeHz.min);
  const rightX = getFrequencyX(frame, rangeHz.max);
  const rects = [
    { ...area, width: Math.max(0, leftX - area.x) },
    { ...area, x: rightX, width: Math.max(0, area.x + area.width - rightX) },
  ];
  for (const rect of rects) painter.fillRect(rect, painter.theme.raised, SHADE_OPACITY);
}

function fillToZero(
  painter: Painter,
  frame: PlotFrame,
  { curve, color, fadedBands }: PlotTrace,
): void {
  if (curve.grid.kind !== 'bands') return;
  const zeroY = getLevelY(frame, 0);
  curve.grid.bands.forEach((band, index) => {
    if (fadedBands?.[index]) return;
    // Whole points, because anti-aliased edges would leave a seam between neighbors.
    const x = Math.round(getFrequencyX(frame, band.lowerHz));
    const width = Math.round(getFrequencyX(frame, band.upperHz)) - x;
    const y = getLevelY(frame, getLevelDb(curve, index));
    const rect = { x, y: Math.min(y, zeroY), width, height: Math.abs(y - zeroY) };
    painter.fillRect(rect, getTraceColor(painter.theme, color), DIFFERENCE_FILL_OPACITY);
  });
}

/** The plot of the Tune screen and of its report. */
export function drawTuningScene(painter: Painter, bounds: Rect, scene: TuningScene): void {
  const { frequencyAxis, levelAxis, rangeHz } = scene;
  const frame = { area: getPlotArea(bounds), frequencyAxis, levelAxis };
  painter.drawClipped(frame.area, () => {
    if (rangeHz) shadeOutsideRange(painter, frame, rangeHz);
    if (!scene.isDifference) return;
    for (const trace of scene.traces) fillToZero(painter, frame, trace);
    // Directly above the 0 dB grid line, which is drawn later and would cover it.
    const y = Math.floor(getLevelY(frame, 0)) - ZERO_LINE_WIDTH;
    painter.fillRect({ ...frame.area, y, height: ZERO_LINE_WIDTH }, painter.theme.muted);
  });
  drawSpectrum(painter, bounds, scene);
}
