import type { PlotTransform } from '../../render/axis';
import type { Point } from '../../render/geometry';

export interface PlotHandlers {
  onTransform(transform: PlotTransform): void;
  /** `fractions` lie inside the plot area, with y upward. */
  onTap?(fractions: Point): void;
  onDoubleTap?(): void;
}
