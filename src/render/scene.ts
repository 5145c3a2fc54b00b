import type { Band, Curve } from '../measurement/curve';
import { getAxisFraction, type Axis } from './axis';
import type { Rect } from './geometry';

/**
 * `live`: bars, or a bold line over a gradient. `hold`: caps, or a light line. `line`: a thin line.
 * `tolerance`: a translucent band of ±3 dB.
 */
type TraceStyle = 'live' | 'hold' | 'line' | 'tolerance';

export interface LegendItem {
  /** Unique within a scene. */
  id: string;
  label: string;
  /** See `getTraceColor`. */
  color: string;
  style: TraceStyle;
}

export interface PlotTrace extends LegendItem {
  /** The drawing of a `line` or `tolerance` is reused for as long as this is the same object. */
  curve: Curve;
  /** One element per band. True fades the band, as one that cannot be trusted. */
  fadedBands?: readonly boolean[];
}

/** A plot of levels over frequency. */
export interface SpectrumScene {
  frequencyAxis: Axis;
  levelAxis: Axis;
  /** The bands whose nominal frequencies label the axis. Null selects round numbers. */
  bands: readonly Band[] | null;
  /** The visible traces. The cursor reads the first, and compares it with the others. */
  traces: readonly PlotTrace[];
  cursorHz: number | null;
}

/** The axes, and the rectangle that they span. */
export interface PlotFrame {
  area: Rect;
  frequencyAxis: Axis;
  levelAxis: Axis;
}

export type LevelFrame = Pick<PlotFrame, 'area' | 'levelAxis'>;

const MARGINS = { left: 34, right: 6, top: 8, bottom: 22 };

/** The part of `bounds` that is left inside the axis labels. */
export function getPlotArea(bounds: Rect): Rect {
  return {
    x: bounds.x + MARGINS.left,
    y: bounds.y + MARGINS.top,
    width: Math.max(1, bounds.width - MARGINS.left - MARGINS.right),
    height: Math.max(1, bounds.height - MARGINS.top - MARGINS.bottom),
  };
}

export function getFrequencyX(
  { area, frequencyAxis }: Pick<PlotFrame, 'area' | 'frequencyAxis'>,
  frequencyHz: number,
): number {
  return area.x + area.width * getAxisFraction(frequencyAxis, frequencyHz);
}

export function getLevelY({ area, levelAxis }: LevelFrame, levelDb: number): number {
  return area.y + (area.height * (levelAxis.max - levelDb)) / (levelAxis.max - levelAxis.min);
}
