const MIN_TOLERANCE_HZ = 4;
/** 17 cents. */
const TONE_TOLERANCE_FRACTION = 0.01;
/** Half the bandwidth at Q 10. In the treble, only narrower modes are detected. */
const MODE_TOLERANCE_FRACTION = 0.05;
const MAX_MODE_TOLERANCE_HZ = 25;

/** The evidence of one frame for one resonance. */
export interface Detection {
  /** A `tone` is a sinusoid. A `mode` is a narrow band in which noise is amplified. */
  kind: 'tone' | 'mode';
  frequencyHz: number;
  /** Power relative to the surroundings. */
  heightRatio: number;
  /** The resonance has ended once `SpectrumHistory.getRecentPower` falls below this. */
  releasePower: number;
  /** How far back the evidence reaches. */
  evidenceSeconds: number;
}

/** The distance within which another frequency is the same resonance. */
export function getToleranceHz(kind: Detection['kind'], frequencyHz: number): number {
  const toneToleranceHz = Math.max(MIN_TOLERANCE_HZ, TONE_TOLERANCE_FRACTION * frequencyHz);
  const modeToleranceHz = Math.min(MAX_MODE_TOLERANCE_HZ, MODE_TOLERANCE_FRACTION * frequencyHz);
  return kind === 'tone' ? toneToleranceHz : Math.max(toneToleranceHz, modeToleranceHz);
}
