import { readCursor } from './cursorReading';
import { drawAxes } from './drawAxes';
import { drawBandTrace } from './drawBandTrace';
import { drawCursorLabel, drawDashedVerticalLine } from './drawCursor';
import { drawLineTrace } from './drawLineTrace';
import type { Rect } from './geometry';
import type { Painter } from './painter';
import { drawCachedLayer } from './pictures';
import {
  getFrequencyX,
  getPlotArea,
  type PlotFrame,
  type PlotTrace,
  type SpectrumScene,
} from './scene';

/** Leaves room for the legend that the screen lays over the top of the plot. */
const CURSOR_LABEL_OFFSET = 42;
const DRAWING_ORDER = ['hold', 'live', 'tolerance', 'line'] as const;

function drawCursor(painter: Painter, frame: PlotFrame, scene: SpectrumScene): void {
  const { area, frequencyAxis } = frame;
  const reading = readCursor(scene, painter.locale);
  if (
    !reading ||
    reading.frequencyHz < frequencyAxis.min ||
    reading.frequencyHz > frequencyAxis.max
  )
    return;
  const x = getFrequencyX(frame, reading.frequencyHz);
  drawDashedVerticalLine(painter, area, x, painter.theme.text);
  const y = area.y + CURSOR_LABEL_OFFSET;
  const labelArea = { ...area, y, height: area.height - CURSOR_LABEL_OFFSET };
  drawCursorLabel(painter, labelArea, { x, y }, reading.lines);
}

/** Draws the axes, traces and cursor. Returns the frame, for anything that is drawn on top. */
export function drawSpectrum(painter: Painter, bounds: Rect, scene: SpectrumScene): PlotFrame {
  const { frequencyAxis, levelAxis, bands } = scene;
  const frame: PlotFrame = { area: getPlotArea(bounds), frequencyAxis, levelAxis };
  const view = [frequencyAxis, levelAxis, bounds.x, bounds.y, bounds.width, bounds.height];
  // The shading costs as much as all lines together, and is only in the way of a comparison.
  const isFilled = !painter.isVideoFrame && scene.traces.every(({ style }) => style !== 'line');

  function drawTrace(target: Painter, trace: PlotTrace): void {
    const { grid } = trace.curve;
    if (grid.kind === 'bands') drawBandTrace(target, frame, trace, grid.bands);
    else drawLineTrace(target, frame, trace, isFilled);
  }

  drawCachedLayer(painter, 'axes', [...view, bands], (layer) => drawAxes(layer, frame, bands));
  painter.drawClipped(frame.area, () => {
    for (const trace of DRAWING_ORDER.flatMap((style) =>
      scene.traces.filter((trace) => trace.style === style),
    )) {
      if (trace.style === 'live' || trace.style === 'hold') {
        drawTrace(painter, trace);
      } else {
        const dependencies = [...view, trace.curve, trace.color, trace.style, trace.fadedBands];
        drawCachedLayer(painter, `trace-${trace.id}`, dependencies, (layer) =>
          drawTrace(layer, trace),
        );
      }
    }
  });
  drawCursor(painter, frame, scene);
  return frame;
}
