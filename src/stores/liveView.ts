import type { Drawing } from '../render/painter';
import type { LegendItem } from '../render/scene';

export type LiveViewName = 'analyzer' | 'spectrogram';

/** A live picture that can be shown, exported, photographed and recorded. */
export interface LiveView {
  /** Draws the current state with its axes, without readings or a legend. */
  readonly drawing: Drawing;
  readonly visibleLegend: readonly LegendItem[];
  /** False while there is nothing worth exporting. */
  readonly hasContent: boolean;
}
