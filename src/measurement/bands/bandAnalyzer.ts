import type { Band, FrequencyGrid, LiveCurveKind } from '../curve';
import type { FirstFrame } from '../frameReader';
import type { Averaging, BandMode, SixthGrid } from '../settings';
import { getPowerGain, type SpectralGain } from '../spectralGain';
import { createBands } from './bandGrid';
import { StageBands } from './stageBands';
import { STAGE_FFT_SIZE, type Stage, type StageBank } from './stageBank';

/** Width from which a band made of Hann bins stays inside the class 1 mask of IEC 61260-1. */
const MIN_BINS_PER_BAND: Record<BandMode, number> = { oct1: 13, oct3: 4, oct6: 4 };

export interface BandOptions {
  mode: BandMode;
  sixthGrid: SixthGrid;
  averaging: Averaging;
  gain: SpectralGain;
  firstFrame: FirstFrame;
}

/** The fastest stage that resolves `band`, or else the slowest. */
function selectStage(stages: readonly Stage[], band: Band, mode: BandMode): Stage {
  const maxBinWidthHz = (band.upperHz - band.lowerHz) / MIN_BINS_PER_BAND[mode];
  const stage = stages.find(({ sampleRateHz }) => sampleRateHz / STAGE_FFT_SIZE <= maxBinWidthHz);
  return stage ?? stages[stages.length - 1];
}

/** Fractional-octave band powers. A band is zero until its stage has a full window. */
export class BandAnalyzer {
  readonly grid: FrequencyGrid;
  private readonly powers: Record<LiveCurveKind, Float32Array>;
  private readonly groups: StageBands[];

  constructor(bank: StageBank, { mode, sixthGrid, averaging, gain, firstFrame }: BandOptions) {
    const bands = createBands(mode, sixthGrid, bank.stages[0].sampleRateHz);
    const bandStages = bands.map((band) => selectStage(bank.stages, band, mode));
    const current = new Float32Array(bands.length);
    const averaged = new Float32Array(bands.length);
    const hold = new Float32Array(bands.length);
    this.grid = { kind: 'bands', bands };
    this.powers = { current, averaged, hold };
    this.groups = [...new Set(bandStages)].map((stage) => {
      const startIndex = bandStages.indexOf(stage);
      const endIndex = bandStages.lastIndexOf(stage) + 1;
      return new StageBands(stage, {
        bands: bands.slice(startIndex, endIndex),
        averaging,
        firstFrame,
        getBinGain: (hz) => getPowerGain(gain, hz) / bank.getPassbandGain(stage, hz),
        output: {
          current: current.subarray(startIndex, endIndex),
          averaged: averaged.subarray(startIndex, endIndex),
          hold: hold.subarray(startIndex, endIndex),
        },
      });
    });
    this.process();
  }

  /** True once every band has been measured. */
  get isComplete(): boolean {
    return this.groups.every((group) => group.hasData);
  }

  /** Consumes the samples that reached the stages since the previous call. */
  process(): void {
    for (let index = 0; index < this.groups.length; index++) this.groups[index].process();
  }

  getPowers(kind: LiveCurveKind): Float32Array {
    return this.powers[kind];
  }

  clearAverage(): void {
    for (const group of this.groups) group.clearAverage();
  }

  clearHold(): void {
    this.powers.hold.set(this.powers.averaged);
  }
}
