import { designHighPass, getBiquadPowerGain, type Biquad } from '../../dsp/biquad';
import { convertPowerToDb } from '../../dsp/decibels';
import { solveLeastSquares } from '../../dsp/leastSquares';
import { POLES_HZ, REFERENCE_FREQUENCY_HZ } from '../weighting';

const DC_BLOCKER_HZ = 10;
const FIT_POINT_COUNT = 32;
const MAX_ROOT_RADIUS = 0.9;

/** Five biquads in series. Z is the output of the second, C of the fourth, A of the fifth. */
export interface WeightingDesign {
  dcBlocker1: Biquad;
  dcBlocker2: Biquad;
  bassC: Biquad;
  treble: Biquad;
  bassA: Biquad;
}

function createLowPassFromRoots([zero1, zero2, pole1, pole2]: Float64Array): Biquad {
  return {
    gain: ((1 - pole1) * (1 - pole2)) / ((1 - zero1) * (1 - zero2)),
    b1: -(zero1 + zero2),
    b2: zero1 * zero2,
    a1: -(pole1 + pole2),
    a2: pole1 * pole2,
  };
}

/**
 * Fits the magnitude of the double pole at f4, whose bilinear transform is 6 dB low at 16 kHz.
 * Bounded real roots keep the filter stable. Points above the audio band have a low weight.
 */
function fitTrebleFilter(sampleRateHz: number): Biquad {
  const frequenciesHz = Float64Array.from(
    { length: FIT_POINT_COUNT },
    (_, index) => (0.46 * sampleRateHz * (index + 1)) / FIT_POINT_COUNT,
  );
  const initialParameters = [-0.5, -0.1, -0.3, 0.3];
  const { parameters } = solveLeastSquares({
    initialParameters,
    bounds: initialParameters.map(() => ({ min: -MAX_ROOT_RADIUS, max: MAX_ROOT_RADIUS })),
    maxIterationCount: 40,
    computeResiduals(roots) {
      const biquad = createLowPassFromRoots(roots);
      return frequenciesHz.map((frequencyHz) => {
        const analogGain = (1 + (frequencyHz / POLES_HZ.f4) ** 2) ** -2;
        const ratio = getBiquadPowerGain(biquad, frequencyHz, sampleRateHz) / analogGain;
        return convertPowerToDb(ratio) * (frequencyHz < 20400 ? 1 : 0.05);
      });
    },
  });
  return createLowPassFromRoots(parameters);
}

export function designWeighting(sampleRateHz: number): WeightingDesign {
  const getReferenceAmplitude = (biquad: Biquad): number =>
    Math.sqrt(getBiquadPowerGain(biquad, REFERENCE_FREQUENCY_HZ, sampleRateHz));
  const { f1, f2, f3 } = POLES_HZ;
  const bassC = designHighPass(f1, 0.5, sampleRateHz);
  const treble = fitTrebleFilter(sampleRateHz);
  const bassA = designHighPass(Math.sqrt(f2 * f3), Math.sqrt(f2 * f3) / (f2 + f3), sampleRateHz);
  for (const biquad of [bassC, treble, bassA]) biquad.gain /= getReferenceAmplitude(biquad);
  return {
    // The two sections of a 4-pole Butterworth filter.
    dcBlocker1: designHighPass(DC_BLOCKER_HZ, 0.5 / Math.cos(Math.PI / 8), sampleRateHz),
    dcBlocker2: designHighPass(DC_BLOCKER_HZ, 0.5 / Math.sin(Math.PI / 8), sampleRateHz),
    bassC,
    treble,
    bassA,
  };
}
