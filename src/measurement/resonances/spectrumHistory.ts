import type { SpectrumFrame } from '../frameReader';

const HISTORY_SECONDS = 7.5;

/** The latest consecutive spectra and their sum. Age 0 is the newest frame. */
export class SpectrumHistory {
  readonly binWidthHz: number;
  readonly hopSeconds: number;
  readonly capacity: number;
  /** Per bin, over all stored frames. A Float32 running sum turns negative after a 70 dB drop. */
  readonly powerSums: Float64Array;
  frameCount = 0;
  private readonly frames: Float32Array[];
  private newestIndex = 0;

  constructor({ fftSize, hopSamples, sampleRateHz, powers }: SpectrumFrame) {
    this.binWidthHz = sampleRateHz / fftSize;
    this.hopSeconds = hopSamples / sampleRateHz;
    this.capacity = Math.round(HISTORY_SECONDS / this.hopSeconds);
    this.powerSums = new Float64Array(powers.length);
    this.frames = Array.from({ length: this.capacity }, () => new Float32Array(powers.length));
  }

  addFrame(powers: Float32Array): void {
    this.newestIndex = (this.newestIndex + 1) % this.capacity;
    this.frameCount = Math.min(this.frameCount + 1, this.capacity);
    const { powerSums } = this;
    const replacedPowers = this.frames[this.newestIndex];
    const binCount = powers.length;
    for (let bin = 0; bin < binCount; bin++) powerSums[bin] += powers[bin] - replacedPowers[bin];
    replacedPowers.set(powers);
  }

  getPowers(age: number): Float32Array {
    return this.frames[(this.newestIndex - age + this.capacity) % this.capacity];
  }

  /** The sum of `bin` over the ages from `startAge` up to, but excluding, `endAge`. */
  sumPowers(bin: number, startAge: number, endAge: number): number {
    const { frames, capacity, newestIndex } = this;
    let sum = 0;
    for (let age = startAge; age < endAge; age++) {
      sum += frames[(newestIndex - age + capacity) % capacity][bin];
    }
    return sum;
  }

  /** The mean of `bin` and its two neighbors in one frame. */
  getLobePower(bin: number, age: number): number {
    const powers = this.getPowers(age);
    return (powers[bin - 1] + powers[bin] + powers[bin + 1]) / 3;
  }

  /** The mean lobe power of the two newest frames. */
  getRecentPower(bin: number): number {
    return (this.getLobePower(bin, 0) + this.getLobePower(bin, 1)) / 2;
  }
}
