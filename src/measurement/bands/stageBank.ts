import { decimateHistory, DECIMATOR_TAP_COUNT, getDecimatorPowerGain } from '../../dsp/decimator';
import { SampleHistory } from '../../dsp/sampleHistory';
import { getRateMultiple } from '../settings';

export const STAGE_FFT_SIZE = 1024;
/** The longest hop in input samples at 48 kHz, which updates the slowest bars 23 times a second. */
const MAX_INPUT_HOP = 2048;

/** The input at one of the band analysis's sample rates. */
export interface Stage {
  history: SampleHistory;
  sampleRateHz: number;
  /** Input samples per sample of this stage. */
  decimation: number;
  hopSamples: number;
}

/**
 * The input at fs, fs/4, fs/16 and fs/64. Above 48 kHz one more stage brings the lowest rate back
 * to that of 48 kHz. It runs in every mode, so that a change of mode shows all bands at once.
 */
export class StageBank {
  readonly stages: readonly Stage[];

  constructor(sampleRateHz: number, input: SampleHistory) {
    const rateMultiple = getRateMultiple(sampleRateHz);
    const decimations = [1, 4, 16, 64, ...(rateMultiple > 1 ? [64 * rateMultiple] : [])];
    this.stages = decimations.map((decimation) => ({
      history:
        decimation === 1
          ? input
          : new SampleHistory(input.retainedCount / decimation + STAGE_FFT_SIZE),
      sampleRateHz: sampleRateHz / decimation,
      decimation,
      hopSamples: Math.min(STAGE_FFT_SIZE / 4, (MAX_INPUT_HOP * rateMultiple) / decimation),
    }));
  }

  process(): void {
    const { stages } = this;
    for (let index = 1; index < stages.length; index++) {
      const input = stages[index - 1].history;
      const output = stages[index].history;
      const factor = stages[index].decimation / stages[index - 1].decimation;
      output.validFromIndex = Math.ceil((input.validFromIndex + DECIMATOR_TAP_COUNT) / factor);
      decimateHistory(input, output, factor);
    }
  }

  /** Power gain of the low-passes between the input and `stage`. */
  getPassbandGain(stage: Stage, frequencyHz: number): number {
    return this.stages
      .slice(0, this.stages.indexOf(stage))
      .reduce((gain, input) => gain * getDecimatorPowerGain(frequencyHz / input.sampleRateHz), 1);
  }
}
