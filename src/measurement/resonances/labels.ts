import { createBands } from '../bands/bandGrid';
import { DEFAULT_SAMPLE_RATE_HZ } from '../settings';

const FADER_BANDS = createBands('oct3', 'centered', DEFAULT_SAMPLE_RATE_HZ);
const MAINS_FREQUENCIES_HZ = [50, 60];
const MAX_HUM_ORDER = 3;
const MAX_HARMONIC_ORDER = 12;
/** A multiple may be off by the sum of these, which covers the drift of the mains. */
const MULTIPLE_TOLERANCE_HZ = 0.5;
const MULTIPLE_TOLERANCE_FRACTION = 0.002;

export interface Harmonic {
  fundamentalHz: number;
  /** 2 is the octave. */
  order: number;
}

/** The integer n ≤ `maxOrder` for which `frequencyHz` is n · `fundamentalHz`, or 0. */
function getOrder(frequencyHz: number, fundamentalHz: number, maxOrder: number): number {
  const order = Math.round(frequencyHz / fundamentalHz);
  const toleranceHz = MULTIPLE_TOLERANCE_HZ + MULTIPLE_TOLERANCE_FRACTION * frequencyHz;
  const isMultiple = Math.abs(frequencyHz - order * fundamentalHz) <= toleranceHz;
  return isMultiple && order <= maxOrder ? order : 0;
}

/** The nominal frequency of the nearest fader of a 31-band equalizer. */
export function findFaderHz(frequencyHz: number): number {
  const band = FADER_BANDS.find(({ upperHz }) => frequencyHz < upperHz);
  return (band ?? FADER_BANDS[FADER_BANDS.length - 1]).nominalHz;
}

/** 50 or 60 if `frequencyHz` could be mains hum, otherwise null. */
export function findMainsHz(frequencyHz: number): number | null {
  return MAINS_FREQUENCIES_HZ.find((hz) => getOrder(frequencyHz, hz, MAX_HUM_ORDER) > 0) ?? null;
}

/** Relates `frequencyHz` to the lowest of `candidatesHz` of which it is a harmonic. */
export function findHarmonic(
  frequencyHz: number,
  candidatesHz: readonly number[],
): Harmonic | null {
  const fundamentalsHz = candidatesHz.filter(
    (hz) => hz < frequencyHz && getOrder(frequencyHz, hz, MAX_HARMONIC_ORDER) > 1,
  );
  if (fundamentalsHz.length === 0) return null;
  const fundamentalHz = Math.min(...fundamentalsHz);
  return { fundamentalHz, order: Math.round(frequencyHz / fundamentalHz) };
}
