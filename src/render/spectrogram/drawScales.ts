import { scaleLinear } from 'd3-scale';

import { RADIUS, SPACING } from '../../theme/theme';
import type { Axis } from '../axis';
import { drawFrequencyLabels, getAxisTextStyle } from '../drawAxes';
import type { Rect } from '../geometry';
import type { Painter, TextStyle } from '../painter';
import { listColors } from './colorMaps';
import { getAgeY, type RowStyle } from './scene';

/** Keeps a label's contrast above 4.5 over any color of a map, in both themes. */
const BACKDROP_OPACITY = 0.8;
const LABEL_HEIGHT = 16;
const TIME_TICK_SPACING = 110;
const MIN_TIME_TICK_COUNT = 4;
const KEY = { width: 36, maxHeight: 180, barWidth: 10, colorCount: 16 };

function getLabelStyle(painter: Painter): TextStyle {
  return { ...getAxisTextStyle(painter), color: painter.theme.text };
}

/** The frequency labels under `area`, and grid lines that show wherever there is no data. */
export function drawFrequencyGrid(painter: Painter, area: Rect, frequencyAxis: Axis): void {
  const { theme } = painter;
  for (const x of drawFrequencyLabels(painter, { area, frequencyAxis }, null)) {
    const line = { ...area, x: Math.floor(x), width: 1 };
    painter.fillRect(line, theme.grid);
    painter.fillRect({ ...line, y: area.y + area.height, height: SPACING.xs }, theme.muted);
  }
}

/** Labels such as "−2 s", inside the left edge of `area`. */
export function drawTimeLabels(painter: Painter, area: Rect, ageAxis: Axis): void {
  const { t, formatCompact } = painter.locale;
  const style = getLabelStyle(painter);
  const tickCount = Math.max(MIN_TIME_TICK_COUNT, area.height / TIME_TICK_SPACING);
  for (const ageSeconds of scaleLinear().domain([ageAxis.min, ageAxis.max]).ticks(tickCount)) {
    const top = getAgeY(area, ageAxis, ageSeconds) - LABEL_HEIGHT / 2;
    if (top < area.y || top + LABEL_HEIGHT > area.y + area.height) continue;
    const label = t('spectrogram.seconds', { seconds: formatCompact(-ageSeconds) });
    const width = painter.measureText(label, style) + SPACING.sm;
    const backdrop = { x: area.x + SPACING.xs, y: top, width, height: LABEL_HEIGHT };
    painter.fillRoundedRect(backdrop, SPACING.xs, painter.theme.background, BACKDROP_OPACITY);
    painter.drawText(label, { x: area.x + SPACING.sm, y: top + LABEL_HEIGHT / 2 }, style);
  }
}

/** The color map with the levels of its ends, inside the top right corner of `area`. */
export function drawColorKey(
  painter: Painter,
  area: Rect,
  { colorRangeDb, colorMap }: RowStyle,
): void {
  const { formatCompact } = painter.locale;
  const backdrop = {
    x: area.x + area.width - KEY.width - SPACING.xs,
    y: area.y + SPACING.sm,
    width: KEY.width,
    height: Math.min(KEY.maxHeight, area.height - 2 * SPACING.sm),
  };
  const x = backdrop.x + KEY.width / 2;
  const top = backdrop.y + LABEL_HEIGHT + SPACING.sm;
  const bottom = Math.max(top, backdrop.y + backdrop.height - 2 * LABEL_HEIGHT - SPACING.xs);
  const bar = { x: x - KEY.barWidth / 2, y: top, width: KEY.barWidth, height: bottom - top };
  const style: TextStyle = { ...getLabelStyle(painter), align: 'center' };

  painter.fillRoundedRect(backdrop, RADIUS.sm, painter.theme.background, BACKDROP_OPACITY);
  painter.drawWithGradient(bar, listColors(colorMap, KEY.colorCount).reverse(), (paint) =>
    painter.canvas.drawRRect({ rect: bar, rx: SPACING.xs, ry: SPACING.xs }, paint),
  );
  painter.drawText(formatCompact(colorRangeDb.max), { x, y: top - style.size }, style);
  painter.drawText(formatCompact(colorRangeDb.min), { x, y: bottom + style.size }, style);
  painter.drawText('dB', { x, y: bottom + 1.5 * LABEL_HEIGHT }, style);
}
