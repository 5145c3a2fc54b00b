import { action, computed, createAtom, makeObservable, observableRef, reaction } from 'mobx';

import { clampValue, type Range } from '../dsp/range';
import { findStrongestPoint, type SpectrogramPoint } from '../measurement/spectrogram/peaks';
import { getAxisValue, type Axis } from '../render/axis';
import type { Point } from '../render/geometry';
import type { Drawing } from '../render/painter';
import type { LegendItem } from '../render/scene';
import { drawSpectrogram } from '../render/spectrogram/drawSpectrogram';
import { getTimeRange, type RowStyle, type SpectrogramScene } from '../render/spectrogram/scene';
import { getExportTileBuffer, TileBuffer } from '../render/spectrogram/tileBuffer';
import type { LiveView } from './liveView';
import { AxesStore } from './spectrogram/axesStore';
import { ColorRangeStore } from './spectrogram/colorRangeStore';
import { HistoryStore, type HistoryDependencies } from './spectrogram/historyStore';

/** The cursor snaps to the strongest component within this share of each axis. */
const CURSOR_SNAP_FRACTION = 0.025;

function getSnapRange(axis: Axis, fraction: number): Range {
  return {
    min: getAxisValue(axis, Math.max(0, fraction - CURSOR_SNAP_FRACTION)),
    max: getAxisValue(axis, Math.min(1, fraction + CURSOR_SNAP_FRACTION)),
  };
}

function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** What the spectrogram shows. */
export class SpectrogramStore implements LiveView {
  /** For images and video. */
  readonly drawing: Drawing = (painter, bounds) => {
    painter.isDrawingComplete = drawSpectrogram(
      painter,
      bounds,
      this.getScene(),
      getExportTileBuffer(painter.options.layerCache),
    );
  };
  /** Keeps to a time budget, and has its reaction run again until the picture is complete. */
  readonly screenDrawing: Drawing = (painter, bounds) => {
    this.redrawAtom.reportObserved();
    const isComplete = drawSpectrogram(painter, bounds, this.getScene(), this.screenTiles);
    // Deferred, because a reaction subscribes to the atom only when its run has ended.
    if (!isComplete) queueMicrotask(() => this.redrawAtom.reportChanged());
  };
  readonly visibleLegend: readonly LegendItem[] = [];
  readonly axes: AxesStore;
  readonly colorRange: ColorRangeStore;
  private readonly history: HistoryStore;
  private readonly dependencies: HistoryDependencies;
  private screenTiles = new TileBuffer();
  private readonly redrawAtom = createAtom('spectrogram redraw');
  private cursor: SpectrogramPoint | null = null;

  constructor(dependencies: HistoryDependencies) {
    const history = new HistoryStore(dependencies);
    const axes = new AxesStore({ ...dependencies, history });
    this.dependencies = dependencies;
    this.history = history;
    this.axes = axes;
    this.colorRange = new ColorRangeStore({ ...dependencies, history, axes });
    makeObservable<this, 'cursor' | 'style'>(this, {
      fitView: action,
      toggleCursorAt: action,
      cursor: observableRef,
      // Tiles are reused while its identity lasts, and video frames are drawn outside reactions.
      style: computed({ keepAlive: true }),
    });
    reaction(
      () => history.recorder,
      () => {
        this.cursor = null;
        // The old tiles would keep the previous history in memory.
        this.screenTiles = new TileBuffer();
        axes.returnToLive();
      },
    );
    dependencies.microphone.events.on('opened', () => axes.returnToLive());
  }

  get hasContent(): boolean {
    return this.history.hasRows;
  }

  /** Observes every block. */
  getScene(): SpectrogramScene {
    const { history, style, axes, cursor } = this;
    return { recording: history.getRecording(), style, ageAxis: axes.getAgeAxis(), cursor };
  }

  /** Undoes every zoom and pan, and fits an automatic color range. */
  fitView(): void {
    this.axes.resetMovement();
    this.colorRange.fitRange();
  }

  /** `fractions` of the axes have y upward. A tap on the cursor, or where no data is, removes it. */
  toggleCursorAt(fractions: Point): void {
    const { recording, style, ageAxis, cursor } = this.getScene();
    if (!recording) return;
    const rangeHz = getSnapRange(style.frequencyAxis, fractions.x);
    const timeRange = getTimeRange(recording, getSnapRange(ageAxis, fractions.y));
    const isOnCursor =
      cursor && isInRange(cursor.frequencyHz, rangeHz) && isInRange(cursor.time, timeRange);
    const point = isOnCursor ? null : findStrongestPoint(recording.history, timeRange, rangeHz);
    // The center of a row at the edge of the view may lie outside it.
    this.cursor = point && { ...point, time: clampValue(point.time, timeRange.min, timeRange.max) };
  }

  private get style(): RowStyle {
    return {
      frequencyAxis: this.axes.frequencyAxis,
      levelScale: this.colorRange.levelScale,
      colorRangeDb: this.colorRange.rangeDb,
      colorMap: this.dependencies.settings.values.colorMap,
    };
  }
}
