import type { Range } from '../../dsp/range';
import type { WindowLevels } from './levelHistory';

export const LIMIT_RANGE_DB: Range = { min: 30, max: 140 };
/** At this headroom, twice the sound energy reaches the limit. */
export const NEAR_LIMIT_DB = 3;

export interface LimitStatus {
  /** `uncertain`: the LAeq reads under the limit, but clipping makes it a lower bound. */
  state: 'within' | 'near' | 'over' | 'uncertain';
  /** Negative above the limit. */
  headroomDb: number;
}

/** Compares at the displayed resolution of 0.1 dB, so that the state agrees with the figures. */
export function compareWithLimit(
  { laeqDb, isClipped }: Pick<WindowLevels, 'laeqDb' | 'isClipped'>,
  limitDb: number,
): LimitStatus | null {
  if (laeqDb === null) return null;
  const headroomDb = Number((limitDb - Number(laeqDb.toFixed(1))).toFixed(1));
  if (headroomDb < 0) return { state: 'over', headroomDb };
  if (isClipped) return { state: 'uncertain', headroomDb };
  return { state: headroomDb <= NEAR_LIMIT_DB ? 'near' : 'within', headroomDb };
}
