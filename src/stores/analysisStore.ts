import {
  createAtom,
  makeObservable,
  action,
  computed,
  observable,
  observableRef,
  reaction,
} from 'mobx';

import type { StageBank } from '../measurement/bands/stageBank';
import {
  getLevelUnit,
  NO_CALIBRATION,
  type Calibration,
  type LevelUnit,
} from '../measurement/calibration';
import type { Curve, LiveCurveKind } from '../measurement/curve';
import { Engine } from '../measurement/engine';
import { EngineEvents } from '../measurement/engineEvents';
import { EMPTY_READINGS, type Readings } from '../measurement/readings';
import { DEFAULT_SAMPLE_RATE_HZ, type EngineSettings } from '../measurement/settings';
import { isSameDevice, type AudioDevice, type CaptureInfo } from '../platform/audio';
import type { MicrophoneStore } from './microphoneStore';
import type { SettingsStore } from './settingsStore';

const READINGS_PER_SECOND = 5;
/** Share of real time above which the engine is overloaded. */
const MAX_ENGINE_LOAD = 0.5;

interface Dependencies {
  settings: SettingsStore;
  microphone: MicrophoneStore;
}

/** Feeds the microphone into the engine and publishes its results. */
export class AnalysisStore {
  /** Replaced five times a second while running. */
  readings: Readings = EMPTY_READINGS;
  /** True once every bin or band has been measured, so that the curve can be saved or exported. */
  isCurveComplete = false;
  /** Latched when the independent check fails, until the app restarts. */
  hasCheckFailed = false;
  calibration: Calibration = NO_CALIBRATION;
  /** The events of whichever engine is current, so a subscription survives a change of input. */
  readonly events = new EngineEvents();
  private readonly dependencies: Dependencies;
  private readonly frameAtom = createAtom('frame');
  private engine: Engine | null = null;
  private engineInput: AudioDevice | null = null;
  private samplesSinceReadings = 0;
  private processingMsSinceReadings = 0;

  constructor(dependencies: Dependencies) {
    const { settings, microphone } = dependencies;
    this.dependencies = dependencies;
    makeObservable<this, 'publishResults'>(this, {
      readings: observableRef,
      isCurveComplete: observable,
      hasCheckFailed: observable,
      calibration: observableRef,
      unit: computed,
      sampleRateHz: computed,
      setCalibration: action,
      publishResults: action,
    });
    microphone.events.on('opened', (info) => this.startRun(info));
    microphone.events.on('samples', (samples) => this.processSamples(samples));
    microphone.events.on('gap', (sampleCount) => this.engine?.reportGap(sampleCount));
    microphone.events.on('closed', () => this.finishRun());
    reaction(
      () => settings.engineSettings,
      (engineSettings) => this.applySettings(engineSettings),
    );
    reaction(
      () => microphone.captureInfo,
      (info) => {
        if (!info) this.discardEngine();
      },
    );
  }

  get unit(): LevelUnit {
    return getLevelUnit(this.calibration.sensitivityDb);
  }

  get sampleRateHz(): number {
    return this.dependencies.microphone.captureInfo?.sampleRateHz ?? DEFAULT_SAMPLE_RATE_HZ;
  }

  /** See `Engine.stageBank`. Null before the first Start; replaced when the input changes. */
  get stageBank(): StageBank | null {
    return this.engine?.stageBank ?? null;
  }

  /**
   * See `Engine.getCurve`. Null before the first Start. A reaction that calls this runs again
   * after every block, so call it from drawings and event handlers, never while rendering React.
   */
  getCurve(kind: LiveCurveKind): Curve | null {
    this.frameAtom.reportObserved();
    return this.engine?.getCurve(kind) ?? null;
  }

  setCalibration(calibration: Calibration): void {
    this.calibration = calibration;
    this.engine?.setCalibration(calibration);
    this.publishResults();
  }

  /** Clears Max, Leq, the hold, the clip flag and the lost samples. */
  reset(): void {
    this.engine?.reset();
    this.publishResults();
  }

  private startRun({ input, sampleRateHz }: CaptureInfo): void {
    const isSameInput = this.engineInput !== null && isSameDevice(this.engineInput, input);
    if (isSameInput && this.engine?.sampleRateHz === sampleRateHz) {
      this.engine.startRun();
    } else {
      this.engine = new Engine(
        sampleRateHz,
        this.dependencies.settings.engineSettings,
        this.events,
      );
      this.engine.setCalibration(this.calibration);
      this.engineInput = input;
    }
    this.publishResults();
  }

  private finishRun(): void {
    this.engine?.finishRun();
    this.publishResults();
  }

  private discardEngine(): void {
    this.engine = null;
    this.publishResults();
  }

  private applySettings(engineSettings: EngineSettings): void {
    this.engine?.applySettings(engineSettings);
    this.publishResults();
  }

  private processSamples(samples: Float32Array): void {
    const { engine } = this;
    if (!engine) return;
    const startMs = Date.now();
    engine.process(samples);
    this.processingMsSinceReadings += Date.now() - startMs;
    this.frameAtom.reportChanged();
    this.samplesSinceReadings += samples.length;
    const audioMs = (1000 * this.samplesSinceReadings) / engine.sampleRateHz;
    if (audioMs < 1000 / READINGS_PER_SECOND) return;
    engine.isOverloaded = this.processingMsSinceReadings > MAX_ENGINE_LOAD * audioMs;
    this.publishResults();
  }

  private publishResults(): void {
    this.samplesSinceReadings = 0;
    this.processingMsSinceReadings = 0;
    this.readings = this.engine?.getReadings() ?? EMPTY_READINGS;
    this.isCurveComplete = this.engine?.isCurveComplete ?? false;
    this.frameAtom.reportChanged();
    const { verdict, differenceDb } = this.readings.check;
    if (verdict === 'failed' && !this.hasCheckFailed) {
      this.hasCheckFailed = true;
      console.warn(`LEVEL_CHECK_FAILED: differenceDb=${differenceDb}`);
    }
  }
}
