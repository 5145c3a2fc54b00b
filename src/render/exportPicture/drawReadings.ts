import type { Readings } from '../../measurement/readings';
import type { Point, Rect } from '../geometry';
import type { Painter } from '../painter';
import { formatReadouts, type Readout, type ReadoutId } from '../readouts';
import { drawTabularText } from './tabularText';

const LABEL_SIZE = 12;
const LABEL_HEIGHT = 16;
const UNIT_GAP = 3;
const ROW_GAP = 8;
/** Distance from the center of a digit to its baseline, as a share of the font size. */
const BASELINE_SHARE = 0.355;

export interface ReadingsRow {
  fontSize: number;
  /** `endFraction` is the position of the tile's right edge, as a fraction of the row's width. */
  tiles: readonly { id: ReadoutId; endFraction: number }[];
}

export function getReadingsHeight(rows: readonly ReadingsRow[]): number {
  return rows.reduce((sum, { fontSize }) => sum + LABEL_HEIGHT + fontSize + ROW_GAP, 0);
}

/** Right-aligned, so that the unit and the decimal separator are fixed when the value gains a digit. */
function drawTile(painter: Painter, readout: Readout, topRight: Point, fontSize: number): void {
  const { x, y } = topRight;
  const labelStyle = { size: LABEL_SIZE, color: painter.theme.muted };
  const valueStyle = { size: fontSize, color: painter.theme.text, isBold: true };
  const valueY = y + LABEL_HEIGHT + fontSize / 2;
  const unitY = valueY + BASELINE_SHARE * (fontSize - LABEL_SIZE);
  const valueEndX = drawTabularText(painter, readout.unit, { x, y: unitY }, labelStyle) - UNIT_GAP;
  drawTabularText(painter, readout.label, { x: valueEndX, y: y + LABEL_SIZE / 2 }, labelStyle);
  drawTabularText(painter, readout.value, { x: valueEndX, y: valueY }, valueStyle);
}

export function drawReadings(
  painter: Painter,
  area: Rect,
  rows: readonly ReadingsRow[],
  readings: Readings,
): void {
  const readouts = formatReadouts(readings, painter.locale);
  rows.forEach(({ fontSize, tiles }, rowIndex) => {
    const y = area.y + getReadingsHeight(rows.slice(0, rowIndex));
    for (const { id, endFraction } of tiles) {
      drawTile(painter, readouts[id], { x: area.x + endFraction * area.width, y }, fontSize);
    }
  });
}
