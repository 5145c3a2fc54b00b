import { createAtom, makeAutoObservable, reaction } from 'mobx';

import { findHighestIndex, getLevelDb } from '../../measurement/curve';
import type { SpectrumFrame } from '../../measurement/frameReader';
import { SILENCE_POWER } from '../../measurement/readings';
import { SmoothedSpectrum } from '../../measurement/resonances/smoothedSpectrum';
import type { SpectrumScene } from '../../render/scene';
import type { AnalysisStore } from '../analysisStore';
import type { MicrophoneStore } from '../microphoneStore';
import type { SettingsStore } from '../settingsStore';
import { ViewportStore } from '../viewportStore';

const VIEW_SETTINGS = { mode: 'fft', scale: 'log', sixthGrid: 'centered' } as const;
/** Keeps the curve below the markers' labels, and leaves a ring some range to grow into. */
const FIT_HEADROOM_DB = 20;

interface Dependencies {
  settings: SettingsStore;
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
}

/** The live spectrum of the Resonances screen, and its axes. */
export class SpectrumStore {
  readonly viewport = new ViewportStore({ settings: { values: VIEW_SETTINGS } });
  private readonly dependencies: Dependencies;
  private readonly frameAtom = createAtom('fixedSpectrum');
  private spectrum: SmoothedSpectrum | null = null;
  private isFitPending = true;

  constructor(dependencies: Dependencies) {
    const { microphone, analysis } = dependencies;
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies' | 'frameAtom' | 'spectrum'>(this, {
      dependencies: false,
      viewport: false,
      frameAtom: false,
      spectrum: false,
    });
    microphone.events.on('opened', () => this.discardSpectrum());
    reaction(
      () => analysis.calibration,
      () => this.discardSpectrum(),
    );
  }

  get canFit(): boolean {
    if (this.viewport.isMoved) return true;
    const { highestDb } = this;
    const { min, max } = this.viewport.levelAxis;
    return highestDb !== null && (highestDb < min || highestDb > max);
  }

  /** Observes every frame, so call it from drawings and not while rendering React. */
  getScene(): SpectrumScene {
    this.frameAtom.reportObserved();
    const { frequencyAxis, levelAxis } = this.viewport;
    const label = this.dependencies.settings.locale.t('plot.live');
    const curve = this.spectrum?.curve;
    return {
      frequencyAxis,
      levelAxis,
      bands: null,
      traces: curve ? [{ id: 'live', label, color: 'accent', style: 'live', curve }] : [],
      cursorHz: null,
    };
  }

  addFrame(frame: SpectrumFrame): void {
    this.spectrum ??= new SmoothedSpectrum(frame, this.dependencies.analysis.calibration);
    this.spectrum.addFrame(frame);
    this.frameAtom.reportChanged();
    if (this.isFitPending) this.fitLevels();
  }

  fitView(): void {
    this.viewport.resetMovement();
    this.fitLevels();
  }

  /** The highest level in the visible frequency range. Null in silence. */
  private get highestDb(): number | null {
    this.frameAtom.reportObserved();
    if (!this.spectrum) return null;
    const { curve } = this.spectrum;
    const index = findHighestIndex(curve, this.viewport.frequencyAxis);
    return index === null || curve.powers[index] < SILENCE_POWER ? null : getLevelDb(curve, index);
  }

  private fitLevels(): void {
    const { highestDb } = this;
    this.isFitPending = highestDb === null;
    if (highestDb !== null) this.viewport.fitLevels(highestDb, highestDb + FIT_HEADROOM_DB);
  }

  private discardSpectrum(): void {
    this.spectrum = null;
    this.isFitPending = true;
    this.frameAtom.reportChanged();
  }
}
