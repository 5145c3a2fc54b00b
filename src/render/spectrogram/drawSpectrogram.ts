import { SPACING } from '../../theme/theme';
import { drawCursorLabel } from '../drawCursor';
import type { Rect } from '../geometry';
import type { LayerCache } from '../layerCache';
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
import { TileBuffer, type TileUpdate } from './tileBuffer';

/** Time that one frame may spend on rasterizing rows. */
const FRAME_BUDGET_MS = 12;
const CURSOR_RADIUS = 7;

/** `screen` fills in over several frames. An `export` is complete in its first frame. */
export type DrawingTarget = 'screen' | 'export';

/** A layer cache identifies a view, so the screen and a video each keep their own tiles. */
const tileBuffers = new WeakMap<LayerCache, TileBuffer>();

function drawRecording(
  painter: Painter,
  area: Rect,
  { recording, style, ageAxis }: SpectrogramScene & { recording: Recording },
  target: DrawingTarget,
): TileUpdate {
  const { layerCache } = painter.options;
  const existingBuffer = layerCache && tileBuffers.get(layerCache);
  const buffer = existingBuffer ?? new TileBuffer();
  if (layerCache) tileBuffers.set(layerCache, buffer);

  const { history } = recording;
  const timeRange = getTimeRange(recording, ageAxis);
  const samplesPerPoint = (timeRange.max - timeRange.min) / area.height;
  // A power of two, like every hop, so that all rows are equally high. A line is 1 to 2 points.
  const lineSamples = 2 ** Math.ceil(Math.log2(samplesPerPoint));
  const update = buffer.updateTiles(
    { history, style, columnCount: Math.floor(area.width), lineSamples },
    timeRange,
    target === 'export' && !existingBuffer ? Infinity : FRAME_BUDGET_MS,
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
  target: DrawingTarget,
): boolean {
  const { recording, style, ageAxis } = scene;
  const area = getSpectrogramArea(bounds);
  const layout = [area.x, area.y, area.width, area.height];

  drawCachedLayer(painter, 'spectrogram-grid', [...layout, style.frequencyAxis], (layer) =>
    drawFrequencyGrid(layer, area, style.frequencyAxis),
  );
  const update = recording && drawRecording(painter, area, { ...scene, recording }, target);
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
