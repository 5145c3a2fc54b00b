import type { SpectrumFrame } from '../frameReader';
import { SILENCE_POWER } from '../readings';
import type { ResponsePoint } from '../responsePoints';
import { createBinGains, type SpectralGain } from '../spectralGain';
import { WEIGHTING_INDEX } from '../weighting';
import type { MeterInterval } from './intervalQueue';
import { PEAK_C_INDEX } from './weightingFilter';

/**
 * Applies a microphone's response to the time-domain meter as one gain per weighting:
 * corrected over uncorrected weighted power of the fixed spectrum.
 */
export class ResponseCorrection {
  /** Power gains by WEIGHTING_INDEX. A silent frame keeps the previous gains. */
  private readonly gains = new Float64Array(3).fill(1);
  private readonly corrections: Float32Array;
  private readonly weightsA: Float32Array;
  private readonly weightsC: Float32Array;

  constructor(microphoneResponse: readonly ResponsePoint[], frame: SpectrumFrame) {
    const createGains = (gain: SpectralGain): Float32Array =>
      createBinGains(gain, frame.fftSize, frame.sampleRateHz);
    this.corrections = createGains({ weighting: 'Z', microphoneResponse });
    this.weightsA = createGains({ weighting: 'A', microphoneResponse: [] });
    this.weightsC = createGains({ weighting: 'C', microphoneResponse: [] });
  }

  updateGains(powers: Float32Array): void {
    const { corrections, weightsA, weightsC } = this;
    const binCount = powers.length;
    let totalA = 0;
    let totalC = 0;
    let totalZ = 0;
    let correctedA = 0;
    let correctedC = 0;
    let correctedZ = 0;
    for (let bin = 0; bin < binCount; bin++) {
      const correction = corrections[bin];
      const powerZ = powers[bin];
      const powerA = powerZ * weightsA[bin];
      const powerC = powerZ * weightsC[bin];
      totalA += powerA;
      totalC += powerC;
      totalZ += powerZ;
      correctedA += powerA * correction;
      correctedC += powerC * correction;
      correctedZ += powerZ * correction;
    }
    if (totalZ < SILENCE_POWER) return;
    this.gains[WEIGHTING_INDEX.A] = correctedA / totalA;
    this.gains[WEIGHTING_INDEX.C] = correctedC / totalC;
    this.gains[WEIGHTING_INDEX.Z] = correctedZ / totalZ;
  }

  correctInterval({ powers }: MeterInterval): void {
    const { gains } = this;
    for (let index = 0; index < PEAK_C_INDEX; index++) powers[index] *= gains[index];
    powers[PEAK_C_INDEX] *= gains[WEIGHTING_INDEX.C];
  }
}
