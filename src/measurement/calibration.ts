import type { ResponsePoint } from './responsePoints';

/** dB SPL = dBFS + sensitivityDb − response(f). */
export interface Calibration {
  /** The microphone's frequency response. Empty means flat. */
  points: readonly ResponsePoint[];
  /** dB SPL at 0 dBFS. Null keeps the readings relative. */
  sensitivityDb: number | null;
  /** True when `sensitivityDb` is a prefilled value that the user has not matched or typed. */
  isEstimated?: boolean;
}

export const NO_CALIBRATION: Calibration = { points: [], sensitivityDb: null };

export type LevelUnit = 'dB SPL' | 'dBFS rel.';

export function getLevelUnit(sensitivityDb: number | null): LevelUnit {
  return sensitivityDb === null ? 'dBFS rel.' : 'dB SPL';
}
