import { computedStruct, makeAutoObservable, observableRef } from 'mobx';

import type { Range } from '../dsp/range';
import { createBands } from '../measurement/bands/bandGrid';
import type { Band } from '../measurement/curve';
import { DEFAULT_SAMPLE_RATE_HZ } from '../measurement/settings';
import {
  isIdentityTransform,
  transformAxis,
  type Axis,
  type AxisLimits,
  type PlotTransform,
} from '../render/axis';
import type { SettingsStore } from './settingsStore';

/** Slightly wider than the audio band, so that a tone at either end is not cut by the frame. */
const FFT_RANGE_HZ: Range = { min: 18, max: 22000 };
const FFT_SPAN_DB = 100;
const BAND_SPAN_DB = 60;
export const LEVEL_LIMITS: AxisLimits = { min: -200, max: 200, minSpan: 6 };
/** Narrowest frequency view: a natural logarithm on the log scale, hertz on the linear one. */
const MIN_FREQUENCY_SPAN = { log: 0.05, lin: 20 };
const FIT_HEADROOM_DB = 8;
const FIT_STEP_DB = 10;

interface Dependencies {
  settings: { values: Pick<SettingsStore['values'], 'mode' | 'sixthGrid' | 'scale'> };
}

/** The axes of a spectrum plot: their defaults for the mode, and the user's zoom and pan. */
export class ViewportStore {
  private readonly dependencies: Dependencies;
  private fittedTopDb = 0;
  private movedFrequencyHz: Range | null = null;
  private movedLevelDb: Range | null = null;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies' | 'movedFrequencyHz' | 'movedLevelDb'>(this, {
      dependencies: false,
      movedFrequencyHz: observableRef,
      movedLevelDb: observableRef,
      frequencyAxis: computedStruct,
      levelAxis: computedStruct,
    });
  }

  /** The bands that label the axis, whatever the input's rate. Null in the FFT view. */
  get bands(): Band[] | null {
    const { mode, sixthGrid } = this.dependencies.settings.values;
    return mode === 'fft' ? null : createBands(mode, sixthGrid, DEFAULT_SAMPLE_RATE_HZ);
  }

  get frequencyAxis(): Axis {
    return {
      ...(this.movedFrequencyHz ?? this.fullRangeHz),
      scale: this.dependencies.settings.values.scale,
    };
  }

  get levelAxis(): Axis {
    const fitted = { min: this.fittedTopDb - this.spanDb, max: this.fittedTopDb };
    return { ...(this.movedLevelDb ?? fitted), scale: 'lin' };
  }

  get isMoved(): boolean {
    return this.movedFrequencyHz !== null || this.movedLevelDb !== null;
  }

  applyTransform({ x, y }: PlotTransform): void {
    const { frequencyAxis, fullRangeHz } = this;
    const minSpan = MIN_FREQUENCY_SPAN[frequencyAxis.scale];
    const rangeHz = transformAxis(frequencyAxis, x, { ...fullRangeHz, minSpan });
    const isFullRange = rangeHz.min === fullRangeHz.min && rangeHz.max === fullRangeHz.max;
    this.movedFrequencyHz = isFullRange ? null : rangeHz;
    if (!isIdentityTransform(y)) this.movedLevelDb = transformAxis(this.levelAxis, y, LEVEL_LIMITS);
  }

  /** Shows `highestDb` too, as far as `primaryDb` stays in the upper two thirds of the plot. */
  fitLevels(primaryDb: number, highestDb: number): void {
    const topDb = Math.min(highestDb, primaryDb + this.spanDb / 3) + FIT_HEADROOM_DB;
    this.fittedTopDb = Math.ceil(topDb / FIT_STEP_DB) * FIT_STEP_DB;
  }

  resetMovement(): void {
    this.movedFrequencyHz = null;
    this.movedLevelDb = null;
  }

  private get spanDb(): number {
    return this.bands ? BAND_SPAN_DB : FFT_SPAN_DB;
  }

  private get fullRangeHz(): Range {
    const { bands } = this;
    return bands ? { min: bands[0].lowerHz, max: bands[bands.length - 1].upperHz } : FFT_RANGE_HZ;
  }
}
