import { makeAutoObservable, observableRef, runInAction } from 'mobx';

import { SENSITIVITY_RANGE_DB } from '../../formats/calibrationHeader';
import type { MeterInterval } from '../../measurement/meter/intervalQueue';
import type { ResponsePoint } from '../../measurement/responsePoints';
import {
  SteadyReading,
  type KnownLevel,
  type ReadingFailure,
  type ReadingResult,
} from '../../measurement/steadyReading';
import type { AnalysisStore } from '../analysisStore';
import type { MicrophoneStore } from '../microphoneStore';

interface Dependencies {
  microphone: MicrophoneStore;
  analysis: AnalysisStore;
}

type MatchFailure = ReadingFailure | 'interrupted';

interface MatchRun {
  points: readonly ResponsePoint[];
  knownLevel: KnownLevel;
  /** Null while the microphone starts, and after the result. */
  reading: SteadyReading | null;
  resolve(sensitivityDb: number | null): void;
}

/** Measures the sensitivity against a known level. Leaves the microphone as it found it. */
export class LevelMatcher {
  progress = 0;
  failure: MatchFailure | null = null;
  private run: MatchRun | null = null;
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies' | 'run' | 'addInterval'>(this, {
      dependencies: false,
      addInterval: false,
      run: observableRef,
    });
    dependencies.analysis.events.on('gap', () => this.interruptReading());
    dependencies.microphone.events.on('closed', () => this.interruptReading());
  }

  get isMeasuring(): boolean {
    return this.run !== null;
  }

  /** The curve that the engine has to apply during the measurement. */
  get points(): readonly ResponsePoint[] | null {
    return this.run?.points ?? null;
  }

  /** Resolves to null after a cancellation, a failed microphone start, or a `failure`. */
  async measureSensitivity(
    points: readonly ResponsePoint[],
    knownLevel: KnownLevel,
  ): Promise<number | null> {
    if (this.run) return null;
    const { microphone } = this.dependencies;
    const wasMicrophoneActive = microphone.isActive;
    const sensitivityDb = await new Promise<number | null>((resolve) => {
      void this.startRun({ points, knownLevel, reading: null, resolve });
    });
    // A run ends inside an event of the engine, where the engine must not be reconfigured.
    if (!wasMicrophoneActive && microphone.isActive) void microphone.stop();
    runInAction(() => (this.run = null));
    return sensitivityDb;
  }

  /** Also clears `failure`. */
  cancel(): void {
    this.failure = null;
    this.finishRun(null);
  }

  private async startRun(run: MatchRun): Promise<void> {
    const { microphone, analysis } = this.dependencies;
    this.run = run;
    this.progress = 0;
    this.failure = null;
    await microphone.start();
    if (this.run !== run) return;
    if (microphone.status === 'running') {
      run.reading = new SteadyReading(run.knownLevel, analysis.sampleRateHz);
      analysis.events.on('meterInterval', this.addInterval, this);
    } else {
      this.finishRun(null);
    }
  }

  private addInterval(interval: MeterInterval): void {
    const { run } = this;
    if (!run?.reading) return;
    const result = run.reading.addInterval(interval);
    if (result) this.completeReading(result, run.knownLevel);
    else if (run.reading.progress !== this.progress) this.setProgress(run.reading.progress);
  }

  private setProgress(progress: number): void {
    this.progress = progress;
  }

  private completeReading(result: ReadingResult, knownLevel: KnownLevel): void {
    if ('failure' in result) {
      this.failRun(result.failure);
      return;
    }
    const sensitivityDb = Number((knownLevel.levelDb - result.levelDbfs).toFixed(2));
    if (sensitivityDb > SENSITIVITY_RANGE_DB.max) this.failRun('tooQuiet');
    else this.finishRun(sensitivityDb);
  }

  private interruptReading(): void {
    if (this.run?.reading) this.failRun('interrupted');
  }

  private failRun(failure: MatchFailure): void {
    this.failure = failure;
    this.finishRun(null);
  }

  private finishRun(sensitivityDb: number | null): void {
    const { run } = this;
    if (!run) return;
    this.dependencies.analysis.events.off('meterInterval', this.addInterval, this);
    run.reading = null;
    run.resolve(sensitivityDb);
  }
}
