import { convertDbToPower, convertPowerToDb } from '../dsp/decibels';
import type { SampleHistory } from '../dsp/sampleHistory';
import { getNoiseBandwidthBins, getWindow } from '../dsp/windows';
import type { SpectrumFrame } from './frameReader';
import { EMPTY_READINGS, type CheckResult } from './readings';
import type { EngineSettings } from './settings';
import { createBinGains } from './spectralGain';

export const CHECK_LIMIT_DB = 0.5;
const MIN_POWER = convertDbToPower(-100);
const MAX_LOW_BIN_SHARE = 0.05;
const SECONDS_TO_FAIL = 2;

const METER_SUM = 0;
const TRACE_SUM = 1;
const LOW_BIN_SUM = 2;

function sumProducts(values: Float32Array, offset: number, weights: Float32Array): number {
  const count = weights.length;
  let sum = 0;
  for (let index = 0; index < count; index++) sum += values[offset + index] * weights[index];
  return sum;
}

/**
 * The independent check: the meter's squared samples, tapered with the squared window, against the
 * total weighted power of the trace, summed over each second. Both sides precede calibration, and
 * they share no scale constant and no weighting table.
 */
export class LevelCheck {
  readonly result: CheckResult = { ...EMPTY_READINGS.check };
  private readonly squaredHistory: SampleHistory;
  /** Earlier squared samples may have another weighting. */
  private readonly startIndex: number;
  private readonly sampleWeights: Float32Array;
  private readonly meterScale: number;
  private readonly binWeights: Float32Array;
  private readonly traceScale: number;
  /** Weights of the bins in which the weighting is too steep for the FFT to resolve. */
  private readonly lowBinWeights: Float32Array;
  private readonly sums = new Float64Array(3);
  private frameCount = 0;
  private failedSecondCount = 0;

  constructor(
    squaredHistory: SampleHistory,
    sampleRateHz: number,
    {
      fftSize,
      window: windowName,
      weighting,
    }: Pick<EngineSettings, 'fftSize' | 'window' | 'weighting'>,
  ) {
    this.squaredHistory = squaredHistory;
    this.startIndex = squaredHistory.endIndex;

    const taper = getWindow(windowName, fftSize).slice();
    this.meterScale = 2 / sumProducts(taper, 0, taper);
    for (let index = 0; index < fftSize; index++) taper[index] *= taper[index];
    this.sampleWeights = taper;

    this.binWeights = createBinGains({ weighting, microphoneResponse: [] }, fftSize, sampleRateHz);
    // The DC and Nyquist bins have no mirror image in the two-sided spectrum.
    this.binWeights[0] /= 2;
    this.binWeights[fftSize / 2] /= 2;
    this.traceScale = 1 / getNoiseBandwidthBins(windowName);
    const lowBinCount = windowName === 'flattop' ? 12 : 8;
    this.lowBinWeights = this.binWeights.subarray(0, weighting === 'Z' ? 0 : lowBinCount);
  }

  addFrame({ endIndex, fftSize, hopSamples, sampleRateHz, powers }: SpectrumFrame): void {
    if (endIndex - fftSize < this.startIndex) return;
    const { squaredHistory, sums } = this;
    const offset = squaredHistory.getOffset(endIndex - fftSize);
    sums[METER_SUM] +=
      this.meterScale * sumProducts(squaredHistory.samples, offset, this.sampleWeights);
    sums[TRACE_SUM] += this.traceScale * sumProducts(powers, 0, this.binWeights);
    sums[LOW_BIN_SUM] += this.traceScale * sumProducts(powers, 0, this.lowBinWeights);
    this.frameCount++;
    if (this.frameCount * hopSamples < sampleRateHz) return;
    this.evaluateSecond();
    sums.fill(0);
    this.frameCount = 0;
  }

  private evaluateSecond(): void {
    const { result, sums } = this;
    result.reason = this.findReasonForNoVerdict();
    if (result.reason) {
      result.verdict = 'none';
      this.failedSecondCount = 0;
      return;
    }
    result.differenceDb = convertPowerToDb(sums[TRACE_SUM]) - convertPowerToDb(sums[METER_SUM]);
    const isWithinLimit = Math.abs(result.differenceDb) <= CHECK_LIMIT_DB;
    this.failedSecondCount = isWithinLimit ? 0 : this.failedSecondCount + 1;
    if (isWithinLimit) result.verdict = 'passed';
    else if (this.failedSecondCount >= SECONDS_TO_FAIL) result.verdict = 'failed';
    else if (result.verdict === 'none') result.reason = 'pending';
  }

  private findReasonForNoVerdict(): CheckResult['reason'] {
    const { sums } = this;
    if (Math.max(sums[METER_SUM], sums[TRACE_SUM]) < MIN_POWER * this.frameCount) return 'tooQuiet';
    return sums[LOW_BIN_SUM] > MAX_LOW_BIN_SHARE * sums[TRACE_SUM] ? 'lowFrequency' : null;
  }
}
