import { DENORMAL_GUARD } from '../../dsp/decibels';
import type { Calibration } from '../calibration';
import type { Curve } from '../curve';
import type { SpectrumFrame } from '../frameReader';
import { createBinGains } from '../spectralGain';

/** The fixed spectrum for display: calibrated, unweighted, and averaged over about three frames. */
export class SmoothedSpectrum {
  /** `addFrame` overwrites its powers. */
  readonly curve: Curve;
  private readonly gains: Float32Array;

  constructor({ fftSize, sampleRateHz, powers }: SpectrumFrame, calibration: Calibration) {
    const gain = { weighting: 'Z', microphoneResponse: calibration.points } as const;
    const gains = createBinGains(gain, fftSize, sampleRateHz);
    this.gains = gains;
    this.curve = {
      grid: { kind: 'fft', fftSize, sampleRateHz },
      powers: powers.map((power, bin) => power * gains[bin]),
      offsetDb: calibration.sensitivityDb ?? 0,
    };
  }

  addFrame({ powers }: SpectrumFrame): void {
    const { gains } = this;
    const smoothedPowers = this.curve.powers;
    const binCount = powers.length;
    const guard = DENORMAL_GUARD;
    for (let bin = 0; bin < binCount; bin++) {
      smoothedPowers[bin] = 0.5 * (smoothedPowers[bin] + powers[bin] * gains[bin]) + guard;
    }
  }
}
