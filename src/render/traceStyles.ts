import { getLevelY, type PlotFrame } from './scene';

const TOLERANCE_DB = 3;

export const LINE_WIDTHS = { live: 2, hold: 0.75, line: 1.5 };
export const TOLERANCE_OPACITY = 0.2;

export function getToleranceHeight(frame: PlotFrame): number {
  return getLevelY(frame, -TOLERANCE_DB) - getLevelY(frame, TOLERANCE_DB);
}
