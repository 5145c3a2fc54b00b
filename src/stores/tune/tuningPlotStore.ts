import { makeAutoObservable, observableRef, reaction } from 'mobx';

import type { Range } from '../../dsp/range';
import {
  getAxisValue,
  isIdentityTransform,
  transformAxis,
  type PlotTransform,
} from '../../render/axis';
import type { Drawing } from '../../render/painter';
import type { PlotTrace } from '../../render/scene';
import { drawTuningScene } from '../../render/tuning/drawTuningScene';
import {
  createTuningScene,
  createTuningTrace,
  type TuningScene,
} from '../../render/tuning/tuningScene';
import { SIXTHS } from '../../tuning/bandLevels';
import type { LegendEntry } from '../plotStore';
import type { SettingsStore } from '../settingsStore';
import { LEVEL_LIMITS } from '../viewportStore';
import { createChannelTraces } from './channelTraces';
import type { ComparisonStore } from './comparisonStore';
import type { JobStore } from './jobStore';
import type { MeasuringStore } from './measuringStore';
import type { TargetStore } from './targetStore';

/** One octave, as a natural logarithm. */
const MIN_FREQUENCY_SPAN = Math.LN2;

interface Dependencies {
  settings: SettingsStore;
  job: JobStore;
  target: TargetStore;
  measuring: MeasuringStore;
  comparison: ComparisonStore;
}

/** What the plot of the Tune screen shows in each step, with its zoom and cursor. */
export class TuningPlotStore {
  readonly drawing: Drawing = (painter, bounds) =>
    drawTuningScene(painter, bounds, this.getScene());
  isFullScreen = false;
  private readonly dependencies: Dependencies;
  private readonly hiddenIds = new Set<string>();
  private cursorHz: number | null = null;
  private movedFrequencyHz: Range | null = null;
  private movedLevelDb: Range | null = null;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies' | 'movedFrequencyHz' | 'movedLevelDb'>(this, {
      dependencies: false,
      drawing: false,
      movedFrequencyHz: observableRef,
      movedLevelDb: observableRef,
    });
    reaction(
      () => [dependencies.job.values.step, dependencies.measuring.isRunning],
      () => this.resetView(),
    );
  }

  get legend(): LegendEntry[] {
    return this.fittedScene.traces.map(({ id, label, color, style }) => ({
      id,
      label,
      color,
      style,
      isVisible: !this.hiddenIds.has(id),
      toggleVisibility: () => this.toggleTrace(id),
    }));
  }

  get isMoved(): boolean {
    return this.movedFrequencyHz !== null;
  }

  getScene(): TuningScene {
    const { frequencyAxis, levelAxis, traces, ...scene } = this.fittedScene;
    return {
      ...scene,
      frequencyAxis: { ...frequencyAxis, ...this.movedFrequencyHz },
      levelAxis: { ...levelAxis, ...this.movedLevelDb },
      traces: traces.filter(({ id }) => !this.hiddenIds.has(id)),
      cursorHz: this.cursorHz,
    };
  }

  applyTransform({ x, y }: PlotTransform): void {
    const { frequencyAxis, levelAxis } = this.getScene();
    const limits = { ...this.fittedScene.frequencyAxis, minSpan: MIN_FREQUENCY_SPAN };
    this.movedFrequencyHz = transformAxis(frequencyAxis, x, limits);
    if (!isIdentityTransform(y)) this.movedLevelDb = transformAxis(levelAxis, y, LEVEL_LIMITS);
  }

  /** Places the cursor at a fraction of the plot's width. A tap on the cursor removes it. */
  toggleCursorAt(fraction: number): void {
    const tappedHz = getAxisValue(this.getScene().frequencyAxis, fraction);
    const snappedHz = SIXTHS.find(({ upperHz }) => tappedHz < upperHz)?.centerHz ?? null;
    this.cursorHz = snappedHz === this.cursorHz ? null : snappedHz;
  }

  toggleFullScreen(): void {
    this.isFullScreen = !this.isFullScreen;
  }

  resetView(): void {
    this.movedFrequencyHz = null;
    this.movedLevelDb = null;
    this.cursorHz = null;
    this.hiddenIds.clear();
  }

  private get fittedScene(): TuningScene {
    const { step, rangeHz } = this.dependencies.job.values;
    return createTuningScene(this.listTraces(), {
      rangeHz: step === 'measure' || step === 'target' ? null : rangeHz,
      isDifference: step === 'compare',
    });
  }

  private listTraces(): PlotTrace[] {
    const { job, measuring, comparison, settings } = this.dependencies;
    if (measuring.status) {
      const item = {
        id: 'live',
        label: settings.locale.t('plot.live'),
        color: 'accent',
        style: 'live',
      } as const;
      return measuring.status.levels ? [createTuningTrace(item, measuring.status.levels)] : [];
    }
    if (job.values.step === 'compare') {
      const { first, second } = comparison.selectedSources;
      const label = `${first.label} − ${second.label}`;
      const item = { id: 'difference', label, color: 'accent', style: 'line' } as const;
      return comparison.result ? [createTuningTrace(item, comparison.result.difference)] : [];
    }
    const resultName = job.values.step === 'advice' ? 'predicted' : 'after';
    const traces = createChannelTraces(this.dependencies, job.selectedChannel, [
      resultName,
      'before',
    ]);
    const hasOnlyTarget = traces.length === 1;
    return hasOnlyTarget && job.values.step !== 'target' ? [] : traces;
  }

  private toggleTrace(id: string): void {
    if (!this.hiddenIds.delete(id)) this.hiddenIds.add(id);
  }
}
