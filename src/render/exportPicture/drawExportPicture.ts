import type { Readings } from '../../measurement/readings';
import { SPACING } from '../../theme/theme';
import type { Rect } from '../geometry';
import type { Drawing, Painter } from '../painter';
import { drawCachedLayer } from '../pictures';
import type { LegendItem } from '../scene';
import { drawBadges, drawCaption, type Conditions } from './drawConditions';
import { drawReadings, getReadingsHeight, type ReadingsRow } from './drawReadings';
import { drawLegend, layOutLegend } from './legend';

/** In points: 720p at a pixel ratio of 2, and 1080p at 3. */
export const PICTURE_SIZES = {
  portrait: { width: 360, height: 640 },
  landscape: { width: 640, height: 360 },
} as const;
export type PictureOrientation = keyof typeof PICTURE_SIZES;

const MARGIN = 10;
const LINE_HEIGHT = 20;
const MAX_LEGEND_HEIGHT_SHARE = 0.22;

const PORTRAIT_ROWS: readonly ReadingsRow[] = [
  {
    fontSize: 42,
    tiles: [
      { id: 'level', endFraction: 0.48 },
      { id: 'peak', endFraction: 1 },
    ],
  },
  {
    fontSize: 23,
    tiles: [
      { id: 'max', endFraction: 0.29 },
      { id: 'leq', endFraction: 0.62 },
      { id: 'note', endFraction: 1 },
    ],
  },
];
const LANDSCAPE_ROWS: readonly ReadingsRow[] = [
  {
    fontSize: 27,
    tiles: [
      { id: 'level', endFraction: 0.175 },
      { id: 'peak', endFraction: 0.37 },
      { id: 'note', endFraction: 0.61 },
      { id: 'max', endFraction: 0.805 },
      { id: 'leq', endFraction: 1 },
    ],
  },
];

interface PictureContent extends Conditions {
  drawing: Drawing;
  legend: readonly LegendItem[];
  readings: Readings;
}

/**
 * Surrounds a live view's drawing with its readings, conditions and legend, for an image or a video
 * frame. The caption is the last line in portrait, and shares the first line in landscape.
 */
export function drawExportPicture(painter: Painter, bounds: Rect, content: PictureContent): void {
  const { readings, inputName, date } = content;
  const isLandscape = bounds.width > bounds.height;
  const rows = isLandscape ? LANDSCAPE_ROWS : PORTRAIT_ROWS;
  const x = bounds.x + MARGIN;
  const width = bounds.width - 2 * MARGIN;
  const bottomY = bounds.y + bounds.height - MARGIN;

  const badgeLine = { x, y: bounds.y + MARGIN, width, height: LINE_HEIGHT };
  const captionLine = isLandscape
    ? { ...badgeLine, x: x + width / 2, width: width / 2 }
    : { ...badgeLine, y: bottomY - LINE_HEIGHT };
  const readingsY = badgeLine.y + LINE_HEIGHT + MARGIN;
  const readingsArea = { x, y: readingsY, width, height: getReadingsHeight(rows) };
  const maxLegendSize = { width, height: MAX_LEGEND_HEIGHT_SHARE * bounds.height };
  const legend = layOutLegend(painter, content.legend, maxLegendSize);
  const legendY = (isLandscape ? bottomY : captionLine.y - SPACING.xs) - legend.height;
  const viewY = readingsY + readingsArea.height;
  const viewWidth = bounds.width - SPACING.xs;
  const viewBounds = { x: bounds.x, y: viewY, width: viewWidth, height: legendY - viewY };

  painter.drawClipped(viewBounds, () => content.drawing(painter, viewBounds));
  drawLegend(painter, { x, y: legendY }, legend);
  drawBadges(painter, badgeLine, content);
  const layoutKey = [bounds.x, bounds.y, bounds.width, bounds.height];
  drawCachedLayer(painter, 'picture-readings', [...layoutKey, readings], (layer) =>
    drawReadings(layer, readingsArea, rows, readings),
  );
  const epochSeconds = Math.floor(date.getTime() / 1000);
  drawCachedLayer(painter, 'picture-caption', [...layoutKey, inputName, epochSeconds], (layer) =>
    drawCaption(layer, captionLine, content),
  );
}
