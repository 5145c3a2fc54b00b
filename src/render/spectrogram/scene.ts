import type { Range } from '../../dsp/range';
import type { SpectrogramHistory } from '../../measurement/spectrogram/history';
import type { LevelScale, SpectrogramPoint } from '../../measurement/spectrogram/peaks';
import { getAxisFraction, type Axis } from '../axis';
import type { Rect } from '../geometry';
import type { ColorMapName } from './colorMaps';

const FREQUENCY_LABELS_HEIGHT = 22;
/** The outermost frequency labels overhang the area. */
const SIDE_MARGIN = 6;

/** What determines the pixels of a row. A change of any member creates a new object. */
export interface RowStyle {
  frequencyAxis: Axis;
  levelScale: LevelScale;
  /** The levels of the darkest and the brightest color. */
  colorRangeDb: Range;
  colorMap: ColorMapName;
}

export interface Recording {
  readonly history: SpectrogramHistory;
  /** The time, in samples, whose age is zero. */
  readonly liveTime: number;
}

export interface SpectrogramScene {
  /** Null before the first Start. */
  recording: Recording | null;
  style: RowStyle;
  /** Seconds before the live time. `min` is at the bottom edge. */
  ageAxis: Axis;
  cursor: SpectrogramPoint | null;
}

/** The part of `bounds` above the frequency labels. */
export function getSpectrogramArea(bounds: Rect): Rect {
  return {
    x: bounds.x + SIDE_MARGIN,
    y: bounds.y,
    width: Math.max(1, bounds.width - 2 * SIDE_MARGIN),
    height: Math.max(1, bounds.height - FREQUENCY_LABELS_HEIGHT),
  };
}

export function getAgeSeconds({ history, liveTime }: Recording, time: number): number {
  return (liveTime - time) / history.sampleRateHz;
}

export function getTimeRange({ history, liveTime }: Recording, ageSeconds: Range): Range {
  return {
    min: liveTime - ageSeconds.max * history.sampleRateHz,
    max: liveTime - ageSeconds.min * history.sampleRateHz,
  };
}

export function getAgeY(area: Rect, ageAxis: Axis, ageSeconds: number): number {
  return area.y + area.height * (1 - getAxisFraction(ageAxis, ageSeconds));
}
