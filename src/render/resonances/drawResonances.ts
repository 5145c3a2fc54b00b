import { clampValue } from '../../dsp/range';
import type { Resonance } from '../../measurement/resonances/resonanceList';
import { RADIUS, SPACING } from '../../theme/theme';
import { drawSpectrum } from '../drawSpectrum';
import type { Rect } from '../geometry';
import type { Painter } from '../painter';
import { getFrequencyX, type PlotFrame, type SpectrumScene } from '../scene';

const LABEL_FONT = { size: 13, isBold: true };
const LABEL_HEIGHT = 20;
const LABEL_GAP = 2;
const LABEL_ROW_INDICES = [0, 1];

type Marker = Pick<Resonance, 'frequencyHz' | 'isSounding'>;

export interface ResonanceScene extends SpectrumScene {
  /** In order of priority: where labels would collide, the later marker has none. */
  markers: readonly Marker[];
}

function doLabelsCollide(first: Rect, second: Rect): boolean {
  return (
    first.y === second.y &&
    first.x < second.x + second.width + LABEL_GAP &&
    second.x < first.x + first.width + LABEL_GAP
  );
}

function drawMarkerLine(painter: Painter, frame: PlotFrame, marker: Marker): void {
  const { y, height } = frame.area;
  const width = marker.isSounding ? 2 : 1;
  const x = getFrequencyX(frame, marker.frequencyHz) - width / 2;
  const color = marker.isSounding ? painter.theme.warning : painter.theme.muted;
  painter.fillRect({ x, y, width, height }, color, 0.6);
}

function drawMarkerLabels(painter: Painter, frame: PlotFrame, markers: readonly Marker[]): void {
  const { theme, locale } = painter;
  const { area } = frame;
  const usedRects: Rect[] = [];
  for (const { frequencyHz, isSounding } of markers) {
    const text = locale.formatFrequency(frequencyHz);
    const width = painter.measureText(text, LABEL_FONT) + SPACING.md;
    const centeredX = getFrequencyX(frame, frequencyHz) - width / 2;
    const x = clampValue(centeredX, area.x, area.x + area.width - width);
    const rect = LABEL_ROW_INDICES.map((rowIndex) => ({
      x,
      y: area.y + rowIndex * (LABEL_HEIGHT + LABEL_GAP),
      width,
      height: LABEL_HEIGHT,
    })).find((candidate) => !usedRects.some((used) => doLabelsCollide(used, candidate)));
    if (!rect) continue;
    usedRects.push(rect);
    painter.fillRoundedRect(rect, RADIUS.sm, isSounding ? theme.warning : theme.raised);
    painter.drawText(
      text,
      { x: x + SPACING.md / 2, y: rect.y + LABEL_HEIGHT / 2 },
      { ...LABEL_FONT, color: isSounding ? theme.onAccent : theme.text },
    );
  }
}

/** Draws the spectrum with a labelled line at each resonance. */
export function drawResonances(painter: Painter, bounds: Rect, scene: ResonanceScene): void {
  const frame = drawSpectrum(painter, bounds, scene);
  const { min, max } = scene.frequencyAxis;
  const markers = scene.markers.filter(
    ({ frequencyHz }) => frequencyHz >= min && frequencyHz <= max,
  );
  for (const marker of markers) drawMarkerLine(painter, frame, marker);
  drawMarkerLabels(painter, frame, markers);
}
