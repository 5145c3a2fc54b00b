import type { Weighting } from './settings';

/** Pole frequencies f1…f4 of IEC 61672-1. */
export const POLES_HZ = { f1: 20.598997, f2: 107.65265, f3: 737.86223, f4: 12194.217 } as const;

/** All weightings are 0 dB at this frequency. */
export const REFERENCE_FREQUENCY_HZ = 1000;

/** Position of each weighting in arrays that hold one value per weighting. */
export const WEIGHTING_INDEX = { A: 0, C: 1, Z: 2 } as const satisfies Record<Weighting, number>;

const F1_SQUARED = POLES_HZ.f1 ** 2;
const F2_SQUARED = POLES_HZ.f2 ** 2;
const F3_SQUARED = POLES_HZ.f3 ** 2;
const F4_SQUARED = POLES_HZ.f4 ** 2;

function getUnnormalizedGain(weighting: 'A' | 'C', frequencyHz: number): number {
  const squared = frequencyHz * frequencyHz;
  const amplitudeC = (F4_SQUARED * squared) / ((squared + F1_SQUARED) * (squared + F4_SQUARED));
  const gainC = amplitudeC * amplitudeC;
  if (weighting === 'C') return gainC;
  return (gainC * squared * squared) / ((squared + F2_SQUARED) * (squared + F3_SQUARED));
}

const REFERENCE_GAINS = {
  A: getUnnormalizedGain('A', REFERENCE_FREQUENCY_HZ),
  C: getUnnormalizedGain('C', REFERENCE_FREQUENCY_HZ),
};

/** Power gain of the analog weighting network. */
export function getWeightingGain(weighting: Weighting, frequencyHz: number): number {
  if (weighting === 'Z') return 1;
  return getUnnormalizedGain(weighting, frequencyHz) / REFERENCE_GAINS[weighting];
}
