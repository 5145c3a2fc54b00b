import { compareShallow, makeAutoObservable, reaction } from 'mobx';

import { findHighestIndex, getFrequencyHz, getLevelDb } from '../measurement/curve';
import { SILENCE_POWER } from '../measurement/readings';
import { getAxisValue } from '../render/axis';
import { drawSpectrum } from '../render/drawSpectrum';
import type { Drawing } from '../render/painter';
import type { LegendItem, PlotTrace, SpectrumScene } from '../render/scene';
import type { AnalysisStore } from './analysisStore';
import type { GeneratorStore } from './generatorStore';
import type { LiveView } from './liveView';
import type { MicrophoneStore } from './microphoneStore';
import type { SettingsStore } from './settingsStore';
import { ViewportStore } from './viewportStore';

/** In the FFT view the cursor snaps to the highest bin within this share of the width. */
const CURSOR_SNAP_FRACTION = 0.02;
/** The generator's fade-in plus most of the default average. */
const GENERATOR_FIT_DELAY_MS = 1500;

export interface LegendEntry extends LegendItem {
  isVisible: boolean;
  toggleVisibility(): void;
}

/** A stored or computed curve that another store adds to the plot. */
export interface Overlay extends LegendEntry, PlotTrace {}

interface Dependencies {
  settings: SettingsStore;
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
  generator: GeneratorStore;
  getOverlays(): readonly Overlay[];
}

/** What the Analyzer's plot shows. */
export class PlotStore implements LiveView {
  readonly drawing: Drawing = (painter, bounds) => drawSpectrum(painter, bounds, this.getScene());
  readonly viewport: ViewportStore;
  cursorHz: number | null = null;
  isFullScreen = false;
  private readonly isTraceVisible = { live: true, hold: true };
  private readonly dependencies: Dependencies;
  private isAutoFitPending = true;
  private isCurveOutOfView = false;

  constructor(dependencies: Dependencies) {
    const { settings, microphone, analysis, generator } = dependencies;
    this.dependencies = dependencies;
    this.viewport = new ViewportStore(dependencies);
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      viewport: false,
      drawing: false,
    });
    microphone.events.on('opened', () => this.requestAutoFit());
    reaction(
      () => generator.isPlaying,
      (isPlaying) => {
        if (isPlaying && this.isCurveOutOfView) this.requestAutoFit();
      },
      { delay: GENERATOR_FIT_DELAY_MS },
    );
    reaction(
      () => [settings.values.mode, analysis.calibration.sensitivityDb],
      () => this.requestAutoFit(),
      { equals: compareShallow },
    );
    reaction(
      () => [analysis.readings, this.legend],
      () => this.updateFit(),
    );
  }

  get legend(): LegendEntry[] {
    return [...this.liveEntries, ...this.overlays];
  }

  get visibleLegend(): LegendItem[] {
    return this.legend.filter((entry) => entry.isVisible);
  }

  get hasContent(): boolean {
    const hasLiveCurve = this.dependencies.analysis.isCurveComplete;
    return (hasLiveCurve ? this.legend : this.overlays).some((entry) => entry.isVisible);
  }

  get canFit(): boolean {
    return this.viewport.isMoved || this.isCurveOutOfView;
  }

  /** Observes every frame; see `AnalysisStore.getCurve`. */
  getScene(): SpectrumScene {
    const { frequencyAxis, levelAxis, bands } = this.viewport;
    return { frequencyAxis, levelAxis, bands, traces: this.getTraces(), cursorHz: this.cursorHz };
  }

  /** Undoes every zoom and pan, and fits the level axis to the visible curves. */
  fitView(): void {
    this.viewport.resetMovement();
    this.requestAutoFit();
  }

  /** Fits the level axis until the live curve is complete, unless the user has moved the axis. */
  requestAutoFit(): void {
    this.isAutoFitPending = true;
    this.updateFit();
  }

  /** Places the cursor at a fraction of the plot's width. A tap on the cursor removes it. */
  toggleCursorAt(fraction: number): void {
    const { frequencyAxis, bands } = this.viewport;
    const min = getAxisValue(frequencyAxis, fraction - CURSOR_SNAP_FRACTION);
    const max = getAxisValue(frequencyAxis, fraction + CURSOR_SNAP_FRACTION);
    const curve = this.getTraces()[0]?.curve;
    const peakIndex = curve && !bands ? findHighestIndex(curve, { min, max }) : null;
    const tappedHz = getAxisValue(frequencyAxis, fraction);
    const band = bands?.find(({ upperHz }) => tappedHz < upperHz);
    const snappedHz =
      peakIndex === null ? (band?.centerHz ?? tappedHz) : getFrequencyHz(curve.grid, peakIndex);
    const isOnCursor = bands
      ? this.cursorHz === snappedHz
      : this.cursorHz !== null && this.cursorHz > min && this.cursorHz < max;
    this.cursorHz = isOnCursor ? null : snappedHz;
  }

  toggleFullScreen(): void {
    this.isFullScreen = !this.isFullScreen;
  }

  private get overlays(): readonly Overlay[] {
    return this.dependencies.getOverlays();
  }

  private get liveEntries(): LegendEntry[] {
    const { settings, microphone } = this.dependencies;
    if (!microphone.captureInfo) return [];
    const styles = settings.values.peakHold ? (['live', 'hold'] as const) : (['live'] as const);
    return styles.map((style) => ({
      id: style,
      label: settings.locale.t(`plot.${style}`),
      color: style === 'live' ? 'accent' : 'text',
      style,
      isVisible: this.isTraceVisible[style],
      toggleVisibility: () => this.toggleTrace(style),
    }));
  }

  private toggleTrace(style: 'live' | 'hold'): void {
    this.isTraceVisible[style] = !this.isTraceVisible[style];
  }

  private getTraces(): PlotTrace[] {
    const liveTraces = this.liveEntries.flatMap((entry) => {
      const curve =
        entry.isVisible &&
        this.dependencies.analysis.getCurve(entry.style === 'hold' ? 'hold' : 'averaged');
      return curve ? [{ ...entry, curve }] : [];
    });
    return [...liveTraces, ...this.overlays.filter((overlay) => overlay.isVisible)];
  }

  /** The highest level of each trace that has a signal in the visible frequency range. */
  private listHighestLevelsDb(traces: readonly PlotTrace[]): number[] {
    return traces.flatMap(({ curve }) => {
      const index = findHighestIndex(curve, this.viewport.frequencyAxis);
      return index === null || curve.powers[index] < SILENCE_POWER
        ? []
        : [getLevelDb(curve, index)];
    });
  }

  private updateFit(): void {
    const traces = this.getTraces();
    const levelsDb = this.listHighestLevelsDb(this.isAutoFitPending ? traces : traces.slice(0, 1));
    if (this.isAutoFitPending && levelsDb.length > 0) {
      this.viewport.fitLevels(levelsDb[0], Math.max(...levelsDb));
      this.isAutoFitPending = !this.dependencies.analysis.isCurveComplete;
    }
    const { min, max } = this.viewport.levelAxis;
    this.isCurveOutOfView = levelsDb.length > 0 && (levelsDb[0] < min || levelsDb[0] > max);
  }
}
