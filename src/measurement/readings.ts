/** Powers below −140 dBFS are digital silence and give an empty readout. */
export const SILENCE_POWER = 1e-14;

export interface Note {
  /** Pitch class and octave, such as "B5" or "C#3". */
  name: string;
  /** Deviation from equal temperament, −50…+50. */
  cents: number;
}

export interface Peak {
  frequencyHz: number;
  levelDb: number;
  note: Note | null;
}

export interface CheckResult {
  verdict: 'passed' | 'failed' | 'none';
  /** Why `verdict` is `none`; null otherwise. */
  reason: 'pending' | 'tooQuiet' | 'lowFrequency' | null;
  /** Trace total minus meter total over the latest judged second. */
  differenceDb: number | null;
}

/** Scalar results in the selected weighting and the calibration's unit. Null is an empty readout. */
export interface Readings {
  levelDb: number | null;
  maxDb: number | null;
  leqDb: number | null;
  leqSeconds: number;
  peak: Peak | null;
  isClipped: boolean;
  lostSampleCount: number;
  check: CheckResult;
}

export const EMPTY_READINGS: Readings = {
  levelDb: null,
  maxDb: null,
  leqDb: null,
  leqSeconds: 0,
  peak: null,
  isClipped: false,
  lostSampleCount: 0,
  check: { verdict: 'none', reason: 'pending', differenceDb: null },
};
