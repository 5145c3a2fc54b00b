import { getNoiseBandwidthBins } from '../../dsp/windows';
import type { Band, LiveCurveKind } from '../curve';
import { FrameReader, type FirstFrame } from '../frameReader';
import { getBandFrameSamples, PowerAverage } from '../powerAverage';
import type { Averaging } from '../settings';
import { STAGE_FFT_SIZE, type Stage } from './stageBank';

export interface StageBandsOptions {
  bands: readonly Band[];
  averaging: Averaging;
  firstFrame: FirstFrame;
  getBinGain(frequencyHz: number): number;
  /** One element per band, updated with every frame. */
  output: Record<LiveCurveKind, Float32Array>;
}

/** A band's power is Σ weights[i] · powers[i], over views of the bins that it touches. */
interface BandBins {
  powers: Float32Array;
  weights: Float32Array;
  binCount: number;
}

function createBandBins(
  band: Band,
  reader: FrameReader,
  getBinGain: (frequencyHz: number) => number,
): BandBins {
  const binWidthHz = reader.sampleRateHz / reader.fftSize;
  const lowerEdge = band.lowerHz / binWidthHz;
  const upperEdge = Math.min(band.upperHz / binWidthHz, reader.fftSize / 2);
  const firstBin = Math.round(lowerEdge);
  const powers = reader.powers.subarray(firstBin, Math.round(upperEdge) + 1);
  const noiseBandwidthBins = getNoiseBandwidthBins('hann');
  const weights = powers.map((_, index) => {
    // Bin k covers k ± ½, and is split across an edge in proportion to the overlap.
    const bin = firstBin + index;
    const share = Math.min(upperEdge, bin + 0.5) - Math.max(lowerEdge, bin - 0.5);
    return (share * getBinGain(bin * binWidthHz)) / noiseBandwidthBins;
  });
  return { powers, weights, binCount: powers.length };
}

/** Measures, averages and holds the bands that share one stage. */
export class StageBands {
  private readonly reader: FrameReader;
  private readonly average: PowerAverage;
  private readonly bandBins: BandBins[];
  private readonly output: StageBandsOptions['output'];

  constructor(stage: Stage, options: StageBandsOptions) {
    const { hopSamples, sampleRateHz, decimation } = stage;
    this.output = options.output;
    this.reader = new FrameReader(stage.history, {
      windowName: 'hann',
      fftSize: STAGE_FFT_SIZE,
      hopSamples,
      sampleRateHz,
      firstFrame: options.firstFrame,
    });
    this.average = new PowerAverage({
      averaging: options.averaging,
      valueCount: options.bands.length,
      hopSeconds: hopSamples / sampleRateHz,
      framesPerUnit: getBandFrameSamples(sampleRateHz * decimation) / (hopSamples * decimation),
    });
    this.bandBins = options.bands.map((band) =>
      createBandBins(band, this.reader, options.getBinGain),
    );
  }

  get hasData(): boolean {
    return this.average.weight > 0;
  }

  process(): void {
    while (this.reader.readNextFrame()) {
      this.sumBins();
      this.average.addFrame(this.output.current);
      this.updateAveragedAndHold();
    }
  }

  clearAverage(): void {
    this.average.reset();
    this.output.current.fill(0);
    this.output.averaged.fill(0);
  }

  private sumBins(): void {
    const { bandBins } = this;
    const { current } = this.output;
    for (let bandIndex = 0; bandIndex < bandBins.length; bandIndex++) {
      const { powers, weights, binCount } = bandBins[bandIndex];
      let sum = 0;
      for (let index = 0; index < binCount; index++) sum += powers[index] * weights[index];
      current[bandIndex] = sum;
    }
  }

  private updateAveragedAndHold(): void {
    const { sums, weight } = this.average;
    const { averaged, hold } = this.output;
    const bandCount = this.bandBins.length;
    for (let index = 0; index < bandCount; index++) {
      const power = sums[index] / weight;
      averaged[index] = power;
      if (power > hold[index]) hold[index] = power;
    }
  }
}
