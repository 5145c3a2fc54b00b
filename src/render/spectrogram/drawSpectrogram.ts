import { SPACING } from '../../theme/theme';
import { drawCursorLabel } from '../drawCursor';
import type { Rect } from '../geometry';
import type { Painter } from '../painter';
import { drawCachedLayer } from '../pictures';
import { getFrequencyX } from '../scene';
import { formatCursorLines } from './describeSpectrogram';
import { drawColorKey, drawFrequencyGrid, drawTimeLabels } from './drawScales';
import { drawTiles } from './drawTiles';
import {
  getAgeSeconds,
  getAgeY,
  getSpectrogramArea,
  getTimeRange,
  type Recording,
  type SpectrogramScene,
} from './scene';
import type { TileBuffer, TileUpdate } from './tileBuffer';

const CURSOR_RADIUS = 7;

function drawRecording(
  painter: Painter,
  area: Rect,
  { recording, style, ageAxis }: SpectrogramScene & { recording: Recording },
  tileBuffer: TileBuffer,
): TileUpdate {
  const { history } = recording;
  const timeRange = getTimeRange(recording, ageAxis);
  const samplesPerPoint = (timeRange.max - timeRange.min) / area.height;
  // A power of two, like every hop, so that all rows are equally high. A line is 1 to 2 points.
  const lineSamples = 2 ** Math.ceil(Math.log2(samplesPerPoint));
  const update = tileBuffer.updateTiles(
    { history, style, columnCount: Math.floor(area.width), lineSamples },
    timeRange,
  );
  const frame = { area, frequencyAxis: style.frequencyAxis, timeRange };
  painter.drawClipped(area, () => drawTiles(painter, frame, update.tileSet));
  return update;
}

function drawCursor(painter: Painter, area: Rect, scene: SpectrogramScene): void {
  const { recording, cursor, style, ageAxis } = scene;
  if (!recording || !cursor) return;
  const x = getFrequencyX({ area, frequencyAxis: style.frequencyAxis }, cursor.frequencyHz);
  const y = getAgeY(area, ageAxis, getAgeSeconds(recording, cursor.time));
  const isVisible =
    x >= area.x && x <= area.x + area.width && y >= area.y && y <= area.y + area.height;
  if (!isVisible) return;

  const { canvas, theme } = painter;
  // An outlined ring is visible on every color, and leaves the marked pixel uncovered.
  canvas.drawCircle(x, y, CURSOR_RADIUS, painter.getStrokePaint(theme.background, 4));
  canvas.drawCircle(x, y, CURSOR_RADIUS, painter.getStrokePaint(theme.text, 2));
  const lines = formatCursorLines(scene, painter.locale).map((text) => ({ text, color: 'text' }));
  drawCursorLabel(painter, area, { x, y: y + SPACING.sm }, lines);
}

/** Returns false when rows remain to be rasterized, so that another frame is needed. */
export function drawSpectrogram(
  painter: Painter,
  bounds: Rect,
  scene: SpectrogramScene,
  tileBuffer: TileBuffer,
): boolean {
  const { recording, style, ageAxis } = scene;
  const area = getSpectrogramArea(bounds);
  const layout = [area.x, area.y, area.width, area.height];

  drawCachedLayer(painter, 'spectrogram-grid', [...layout, style.frequencyAxis], (layer) =>
    drawFrequencyGrid(layer, area, style.frequencyAxis),
  );
  const update = recording && drawRecording(painter, area, { ...scene, recording }, tileBuffer);
  drawCachedLayer(painter, 'spectrogram-times', [...layout, ageAxis.min, ageAxis.max], (layer) =>
    drawTimeLabels(layer, area, ageAxis),
  );
  // The key describes the tiles on display, which may be a few frames behind the scene.
  const keyStyle = update?.tileSet.style ?? style;
  drawCachedLayer(
    painter,
    'spectrogram-key',
    [...layout, keyStyle.colorRangeDb, keyStyle.colorMap],
    (layer) => drawColorKey(layer, area, keyStyle),
  );
  drawCursor(painter, area, scene);
  return update?.isComplete ?? true;
}
