import { makeAutoObservable, observableRef, observableStruct } from 'mobx';

import type { Range } from '../../dsp/range';
import { HISTORY_SECONDS, SPECTROGRAM_RANGE_HZ } from '../../measurement/spectrogram/history';
import {
  isIdentityTransform,
  transformAxis,
  type Axis,
  type AxisLimits,
  type AxisTransform,
  type PlotTransform,
} from '../../render/axis';
import type { MicrophoneStore } from '../microphoneStore';
import type { HistoryStore } from './historyStore';

const FULL_FREQUENCY_AXIS: Axis = { ...SPECTROGRAM_RANGE_HZ, scale: 'log' };
const FREQUENCY_LIMITS: AxisLimits = { ...SPECTROGRAM_RANGE_HZ, minSpan: 0.05 };
const DEFAULT_AGE_AXIS: Axis = { min: 0, max: 10, scale: 'lin' };
const AGE_LIMITS: AxisLimits = { min: 0, max: HISTORY_SECONDS, minSpan: 0.5 };
/** A view keeps scrolling until it is moved this share of its height into the past. */
const MAX_SCROLLING_OFFSET = 0.1;

interface Dependencies {
  microphone: MicrophoneStore;
  history: HistoryStore;
}

/** The spectrogram's frequency and time axes, with the user's zoom and pan. */
export class AxesStore {
  frequencyAxis = FULL_FREQUENCY_AXIS;
  private readonly dependencies: Dependencies;
  private movedAgeSeconds: Range | null = null;
  /** The live time at which `movedAgeSeconds` applied. Null while the view scrolls. */
  private anchorSeconds: number | null = null;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies' | 'movedAgeSeconds'>(this, {
      dependencies: false,
      frequencyAxis: observableStruct,
      movedAgeSeconds: observableRef,
    });
  }

  get isMoved(): boolean {
    const { min, max } = this.frequencyAxis;
    return (
      this.movedAgeSeconds !== null || min > FREQUENCY_LIMITS.min || max < FREQUENCY_LIMITS.max
    );
  }

  /** True while the view stays on past rows instead of scrolling. */
  get isAnchored(): boolean {
    return this.anchorSeconds !== null;
  }

  /** Observes every block while the view is anchored, because its rows then keep aging. */
  getAgeAxis(): Axis {
    if (!this.movedAgeSeconds) return DEFAULT_AGE_AXIS;
    const { min, max } = this.movedAgeSeconds;
    const elapsedSeconds =
      this.anchorSeconds === null
        ? 0
        : this.dependencies.history.getLiveSeconds() - this.anchorSeconds;
    const shift = Math.min(elapsedSeconds, HISTORY_SECONDS - max);
    return { min: min + shift, max: max + shift, scale: 'lin' };
  }

  applyTransform({ x, y }: PlotTransform): void {
    if (!isIdentityTransform(x)) {
      this.frequencyAxis = {
        ...transformAxis(this.frequencyAxis, x, FREQUENCY_LIMITS),
        scale: 'log',
      };
    }
    if (!isIdentityTransform(y)) this.transformAgeAxis(y);
  }

  /** Keeps the zoom of both axes. */
  returnToLive(): void {
    const { movedAgeSeconds } = this;
    this.movedAgeSeconds = movedAgeSeconds && {
      min: 0,
      max: movedAgeSeconds.max - movedAgeSeconds.min,
    };
    this.anchorSeconds = null;
  }

  resetMovement(): void {
    this.frequencyAxis = FULL_FREQUENCY_AXIS;
    this.movedAgeSeconds = null;
    this.anchorSeconds = null;
  }

  private transformAgeAxis(transform: AxisTransform): void {
    const { microphone, history } = this.dependencies;
    // A pinch on a scrolling view zooms around the newest row, so that the view stays live.
    const isLiveZoom = microphone.isActive && !this.isAnchored && transform.zoom !== 1;
    const { min, max } = transformAxis(
      this.getAgeAxis(),
      isLiveZoom ? { ...transform, from: 0, to: 0 } : transform,
      AGE_LIMITS,
    );
    this.movedAgeSeconds = { min, max };
    this.anchorSeconds = min > MAX_SCROLLING_OFFSET * (max - min) ? history.getLiveSeconds() : null;
  }
}
