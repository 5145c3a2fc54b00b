import type { SampleHistory } from '../../dsp/sampleHistory';
import { SILENCE_POWER } from '../readings';
import { WEIGHTING_INDEX } from '../weighting';
import { IntervalQueue } from './intervalQueue';
import { PEAK_C_INDEX, WeightingFilter } from './weightingFilter';

const SETTLING_SECONDS = 0.3;
/** A full-scale sine has a mean square of 1/2 and is 0 dBFS. */
const SINE_SCALE = 2;
/** Covers the longest wait for a frame of the fixed spectrum. */
const QUEUE_SECONDS = 1.5;

/** Filters the input and reduces it to one `MeterInterval` per millisecond, before calibration. */
export class Detector {
  readonly filter: WeightingFilter;
  readonly queue: IntervalQueue;
  isClipped = false;
  private readonly history: SampleHistory;
  readonly intervalSamples: number;
  private readonly settlingSamples: number;
  private filledSamples = 0;

  constructor(sampleRateHz: number, history: SampleHistory, squaredHistory: SampleHistory) {
    const intervalSamples = Math.round(sampleRateHz / 1000);
    const intervalsPerSecond = sampleRateHz / intervalSamples;
    this.history = history;
    this.filter = new WeightingFilter(sampleRateHz, history, squaredHistory);
    this.queue = new IntervalQueue(Math.ceil(QUEUE_SECONDS * intervalsPerSecond), intervalSamples);
    this.intervalSamples = intervalSamples;
    this.settlingSamples = Math.round(SETTLING_SECONDS * intervalsPerSecond) * intervalSamples;
  }

  /** Starts a run: the next 0.3 s are not counted, while the filters settle. */
  startRun(): void {
    this.history.validFromIndex = this.history.endIndex + this.settlingSamples;
    this.filledSamples = 0;
    this.filter.clearState();
    this.filter.squares.fill(0);
    this.queue.reset();
  }

  /** Processes `samples[startOffset…endOffset)`. Returns the number of non-finite samples dropped. */
  process(samples: Float32Array, startOffset: number, endOffset: number): number {
    let droppedCount = 0;
    let offset = startOffset;
    while (offset < endOffset) {
      const count = Math.min(endOffset - offset, this.intervalSamples - this.filledSamples);
      const processedCount = this.filter.process(samples, offset, count);
      this.filledSamples += processedCount;
      offset += processedCount;
      if (processedCount < count) {
        droppedCount++;
        offset++;
      }
      if (this.filter.isClipped) this.isClipped = true;
      if (this.filledSamples === this.intervalSamples) this.finishInterval();
    }
    return droppedCount;
  }

  private finishInterval(): void {
    const { filter, history } = this;
    if (history.endIndex > history.validFromIndex) this.enqueueInterval();
    if (filter.squares[WEIGHTING_INDEX.Z] < SILENCE_POWER) filter.flushDecayedState();
    filter.squares.fill(0);
    filter.isClipped = false;
    this.filledSamples = 0;
  }

  private enqueueInterval(): void {
    const { squares } = this.filter;
    const meanScale = SINE_SCALE / this.intervalSamples;
    const interval = this.queue.pushInterval();
    for (let index = 0; index < PEAK_C_INDEX; index++)
      interval.powers[index] = squares[index] * meanScale;
    interval.powers[PEAK_C_INDEX] = squares[PEAK_C_INDEX] * SINE_SCALE;
    interval.endIndex = this.history.endIndex;
    interval.isClipped = this.filter.isClipped;
  }
}
