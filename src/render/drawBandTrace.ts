import { clampValue } from '../dsp/range';
import { getLevelDb, type Band } from '../measurement/curve';
import { getTraceColor } from '../theme/theme';
import type { Painter } from './painter';
import { getFrequencyX, getLevelY, type PlotFrame, type PlotTrace } from './scene';
import { getToleranceHeight, LINE_WIDTHS, TOLERANCE_OPACITY } from './traceStyles';

const BAR_RADIUS = 2;
const CAP_HEIGHT = 2;
const CAP_OPACITY = 0.8;
const FADED_OPACITY = 0.4;

/** The top edge of one band. */
interface Step {
  x: number;
  y: number;
  width: number;
  /** Reduced for a band that Nyquist cuts, or that the trace marks as faded. */
  opacity: number;
}

function createSteps(frame: PlotFrame, trace: PlotTrace, bands: readonly Band[]): Step[] {
  return bands.map((band, index) => {
    const x = getFrequencyX(frame, band.lowerHz);
    return {
      x,
      y: getLevelY(frame, getLevelDb(trace.curve, index)),
      width: getFrequencyX(frame, band.upperHz) - x,
      opacity: band.isPartial || trace.fadedBands?.[index] ? FADED_OPACITY : 1,
    };
  });
}

/** Leaves a gap between neighboring bars. */
function narrowStep(step: Step): Step {
  const gap = clampValue(step.width * 0.12, 0, 3);
  return { ...step, x: step.x + gap / 2, width: step.width - gap };
}

/** The sides lie on whole pixels, so that they need no anti-aliasing. */
function drawSolidBars(painter: Painter, { area }: PlotFrame, steps: Step[], color: string): void {
  const pixelRatio = painter.options.videoPixelRatio ?? 1;
  const snapToPixel = (x: number): number => Math.round(x * pixelRatio) / pixelRatio;
  for (const { x, y, width, opacity } of steps.map(narrowStep)) {
    const left = snapToPixel(x);
    const right = Math.max(snapToPixel(x + width), left + 1 / pixelRatio);
    const height = Math.max(0, area.y + area.height - y);
    painter.fillRect({ x: left, y, width: right - left, height }, color, opacity);
  }
}

function drawBars(painter: Painter, frame: PlotFrame, steps: Step[], color: string): void {
  if (painter.isVideoFrame) return drawSolidBars(painter, frame, steps, color);
  const { area } = frame;
  // The lower corners lie outside the clip.
  const bottomY = area.y + area.height + BAR_RADIUS;
  painter.drawWithGradient(area, [color, `${color}38`], (paint) => {
    for (const { x, y, width, opacity } of steps.map(narrowStep)) {
      if (y >= bottomY) continue;
      paint.setAlphaf(opacity);
      const rect = { x, y, width, height: bottomY - y };
      painter.canvas.drawRRect({ rect, rx: BAR_RADIUS, ry: BAR_RADIUS }, paint);
    }
  });
}

function drawCaps(painter: Painter, _: PlotFrame, steps: Step[], color: string): void {
  for (const { x, y, width, opacity } of steps.map(narrowStep)) {
    painter.fillRect(
      { x, y: y - CAP_HEIGHT / 2, width, height: CAP_HEIGHT },
      color,
      CAP_OPACITY * opacity,
    );
  }
}

function drawStepLine(painter: Painter, _: PlotFrame, steps: Step[], color: string): void {
  const thickness = LINE_WIDTHS.line;
  steps.forEach(({ x, y, width, opacity }, index) => {
    const previousY = steps[Math.max(0, index - 1)].y;
    const paint = painter.getFillPaint(color, opacity);
    const riserY = Math.min(y, previousY) - thickness / 2;
    const riserHeight = Math.abs(y - previousY) + thickness;
    painter.canvas.drawRect(
      { x: x - thickness / 2, y: riserY, width: thickness, height: riserHeight },
      paint,
    );
    painter.canvas.drawRect({ x, y: y - thickness / 2, width, height: thickness }, paint);
  });
}

function drawTolerance(painter: Painter, frame: PlotFrame, steps: Step[], color: string): void {
  const height = getToleranceHeight(frame);
  for (const { x, y, width } of steps) {
    // Whole points, because anti-aliased edges would leave a seam between neighbors.
    const left = Math.round(x);
    painter.fillRect(
      { x: left, y: y - height / 2, width: Math.round(x + width) - left, height },
      color,
      TOLERANCE_OPACITY,
    );
  }
}

const DRAW_BY_STYLE = {
  live: drawBars,
  hold: drawCaps,
  line: drawStepLine,
  tolerance: drawTolerance,
};

export function drawBandTrace(
  painter: Painter,
  frame: PlotFrame,
  trace: PlotTrace,
  bands: readonly Band[],
): void {
  const color = getTraceColor(painter.theme, trace.color);
  DRAW_BY_STYLE[trace.style](painter, frame, createSteps(frame, trace, bands), color);
}
