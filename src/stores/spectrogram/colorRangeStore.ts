import { compareShallow, computed, makeAutoObservable, observableStruct, reaction } from 'mobx';

import { clampValue, type Range } from '../../dsp/range';
import { estimateLevelRange } from '../../measurement/spectrogram/levelRange';
import type { LevelScale } from '../../measurement/spectrogram/peaks';
import { getTimeRange } from '../../render/spectrogram/scene';
import type { AxesStore } from './axesStore';
import type { HistoryDependencies, HistoryStore } from './historyStore';

const DEFAULT_RANGE_DBFS: Range = { min: -110, max: -20 };
const LIMITS_DBFS: Range = { min: -160, max: 20 };
const MIN_SPAN_DB = 10;
const FITTED_SPAN_DB: Range = { min: 50, max: 90 };
const FIT_STEP_DB = 5;
const FIT_HEADROOM_DB = 2;
/** Keeps the quietest band's noise distinguishable from black. */
const FIT_FLOOR_MARGIN_DB = 5;

interface Dependencies extends HistoryDependencies {
  history: HistoryStore;
  axes: AxesStore;
}

function roundUpToFitStep(levelDb: number): number {
  return Math.ceil(levelDb / FIT_STEP_DB) * FIT_STEP_DB;
}

function shiftRange({ min, max }: Range, shift: number): Range {
  return { min: min + shift, max: max + shift };
}

/**
 * The levels that the color map spans. An automatic range is fitted after Start, when the weighting
 * or the calibration changes, and when the peak exceeds it. Otherwise it is constant.
 */
export class ColorRangeStore {
  /** Whole decibels in the displayed unit. */
  rangeDb = DEFAULT_RANGE_DBFS;
  isAutomatic = true;
  private readonly dependencies: Dependencies;
  private isFitPending = true;

  constructor(dependencies: Dependencies) {
    const { microphone, analysis } = dependencies;
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      rangeDb: observableStruct,
      levelScale: computed({ equals: compareShallow }),
    });
    microphone.events.on('opened', () => this.requestFit());
    reaction(
      () => analysis.readings.peak,
      (peak) => {
        if (peak && (this.isFitPending || peak.levelDb > this.rangeDb.max)) this.fitRange();
      },
    );
    reaction(
      () => this.levelScale,
      (scale, previous) => {
        this.rangeDb = shiftRange(
          this.rangeDb,
          Math.round(scale.offsetDb) - Math.round(previous.offsetDb),
        );
        this.fitRange();
      },
    );
  }

  get levelScale(): LevelScale {
    const { settings, analysis } = this.dependencies;
    const { points, sensitivityDb } = analysis.calibration;
    return {
      weighting: settings.values.weighting,
      microphoneResponse: points,
      offsetDb: sensitivityDb ?? 0,
    };
  }

  get limitsDb(): Range {
    return shiftRange(LIMITS_DBFS, Math.round(this.levelScale.offsetDb));
  }

  setAutomatic(isAutomatic: boolean): void {
    this.isAutomatic = isAutomatic;
    this.fitRange();
  }

  /** Makes the range manual, and lowers its minimum if the span would be too small. */
  setMaxDb(levelDb: number): void {
    const max = clampValue(levelDb, this.limitsDb.min + MIN_SPAN_DB, this.limitsDb.max);
    this.rangeDb = { min: Math.min(this.rangeDb.min, max - MIN_SPAN_DB), max };
    this.isAutomatic = false;
  }

  /** Makes the range manual, and raises its maximum if the span would be too small. */
  setMinDb(levelDb: number): void {
    const min = clampValue(levelDb, this.limitsDb.min, this.limitsDb.max - MIN_SPAN_DB);
    this.rangeDb = { min, max: Math.max(this.rangeDb.max, min + MIN_SPAN_DB) };
    this.isAutomatic = false;
  }

  /** Fits an automatic range to the visible rows and the current peak. */
  fitRange(): void {
    const { analysis, history, axes } = this.dependencies;
    const { limitsDb, levelScale } = this;
    const recording = history.getRecording();
    if (!this.isAutomatic || !recording) return;
    const levelsDb = estimateLevelRange(
      recording.history,
      getTimeRange(recording, axes.getAgeAxis()),
      levelScale,
    );
    if (!levelsDb) return;

    const highestDb = Math.max(levelsDb.max, analysis.readings.peak?.levelDb ?? -Infinity);
    const max = clampValue(
      roundUpToFitStep(highestDb + FIT_HEADROOM_DB),
      limitsDb.min + FITTED_SPAN_DB.min,
      limitsDb.max,
    );
    const spanDb = clampValue(
      roundUpToFitStep(max - levelsDb.min + FIT_FLOOR_MARGIN_DB),
      FITTED_SPAN_DB.min,
      FITTED_SPAN_DB.max,
    );
    this.rangeDb = { min: Math.max(limitsDb.min, max - spanDb), max };
    this.isFitPending = false;
  }

  private requestFit(): void {
    this.isFitPending = true;
  }
}
