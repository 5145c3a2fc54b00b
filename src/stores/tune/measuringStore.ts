import { makeAutoObservable, observableRef, reaction } from 'mobx';

import { createBands } from '../../measurement/bands/bandGrid';
import type { MeterInterval } from '../../measurement/meter/intervalQueue';
import { TimedAverage, type TimedPhase } from '../../measurement/timedAverage';
import type { Platform } from '../../platform/platform';
import type { Slot } from '../../storage/tuningJobFormat';
import type { BandLevels } from '../../tuning/bandLevels';
import type { CalibrationStore } from '../calibrationStore';
import type { GeneratorStore } from '../generatorStore';
import { getLiveConditions, type LiveSource } from '../references/liveMeasurement';
import type { JobStore } from './jobStore';
import type { NoisePlayer } from './noisePlayer';
import { createLevelFields, type RecordStore } from './recordStore';

const STATUS_INTERVAL_SECONDS = 0.2;
/** Two windows of the lowest bands. */
const MIN_AVERAGING_SECONDS = 3;

interface Dependencies extends LiveSource {
  platform: Platform;
  calibrations: CalibrationStore;
  generator: GeneratorStore;
  job: JobStore;
  records: RecordStore;
  noise: NoisePlayer;
}

interface Run {
  slot: Slot;
  wasMicrophoneActive: boolean;
  /** Null while the microphone starts. */
  average: TimedAverage | null;
}

export interface RunStatus {
  phase: TimedPhase;
  phaseSeconds: number;
  /** The average so far, in the unit of the live readings. */
  levels: BandLevels | null;
}

/** Runs a timed average into the job's selected slot. Leaves the microphone as it found it. */
export class MeasuringStore {
  /** Null unless a measurement runs. */
  status: RunStatus | null = null;
  failure: 'interrupted' | 'tooQuiet' | null = null;
  private run: Run | null = null;
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    const { analysis, microphone, generator } = dependencies;
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies' | 'run' | 'processBlock' | 'checkClipping'>(this, {
      dependencies: false,
      run: false,
      processBlock: false,
      checkClipping: false,
      status: observableRef,
    });
    analysis.events.on('block', (samples) => this.processBlock(samples.length));
    analysis.events.on('gap', () => this.run?.average?.addWarning('samplesLost'));
    microphone.events.on('closed', () => this.endRun('interrupted'));
    reaction(
      () => generator.isActive,
      (isActive) => {
        if (!isActive && this.run?.average) this.endRun('interrupted');
      },
    );
  }

  get isRunning(): boolean {
    return this.status !== null;
  }

  get canFinish(): boolean {
    return this.status?.phase === 'averaging' && this.status.phaseSeconds >= MIN_AVERAGING_SECONDS;
  }

  /** Resolves once the measurement has started, or the microphone has failed to. */
  async startRun(): Promise<void> {
    if (this.run) return;
    const { microphone, generator, analysis, settings, job } = this.dependencies;
    const run: Run = {
      slot: job.selectedSlot,
      wasMicrophoneActive: microphone.isActive,
      average: null,
    };
    this.run = run;
    this.failure = null;
    this.status = { phase: 'settling', phaseSeconds: 0, levels: null };
    await Promise.all([generator.stop(), microphone.start()]);
    if (this.run !== run) return;
    if (microphone.status !== 'running' || !analysis.stageBank) return this.endRun(null);
    run.average = new TimedAverage(analysis.stageBank, {
      ...job.values.setup,
      sixthGrid: settings.values.sixthGrid,
      microphoneResponse: analysis.calibration.points,
    });
    analysis.events.on('meterInterval', this.checkClipping, this);
  }

  /** Ends the averaging now and keeps its result. */
  finishRun(): void {
    if (this.canFinish && this.run?.average) this.saveResult(this.run.slot, this.run.average);
  }

  /** Discards a running measurement, and clears `failure`. */
  cancelRun(): void {
    this.endRun(null);
    this.failure = null;
  }

  private checkClipping({ isClipped }: MeterInterval): void {
    if (isClipped) this.run?.average?.addWarning('clipped');
  }

  private processBlock(sampleCount: number): void {
    if (!this.run?.average || !this.status) return;
    const { slot, average } = this.run;
    const { phase, phaseSeconds } = this.status;
    average.processBlock(sampleCount);
    if (average.phase === 'finished') return this.saveResult(slot, average);
    if (average.phase !== phase || average.phaseSeconds - phaseSeconds >= STATUS_INTERVAL_SECONDS) {
      this.publishStatus(average);
    }
    if (phase === 'quiet' && average.phase === 'waiting') void this.playNoise(average);
  }

  private publishStatus(average: TimedAverage): void {
    const { phase, phaseSeconds } = average;
    const hasLevels = phase === 'quiet' || phase === 'averaging';
    const levels = hasLevels && phaseSeconds > 0 ? this.readLevels(average) : this.status?.levels;
    this.status = { phase, phaseSeconds, levels: levels ?? null };
  }

  private readLevels(average: TimedAverage): BandLevels {
    const { analysis, settings, job } = this.dependencies;
    const offsetDb = analysis.calibration.sensitivityDb ?? 0;
    return {
      bands: createBands(job.values.setup.mode, settings.values.sixthGrid, analysis.sampleRateHz),
      levelsDb: average.getLevelsDb().map((levelDbfs) => levelDbfs + offsetDb),
      fadedBands: average.getFadedBands(),
    };
  }

  private async playNoise(average: TimedAverage): Promise<void> {
    const { noise, job } = this.dependencies;
    if (job.values.setup.noiseSource === 'phone' && (await noise.playNoise()))
      average.confirmNoise();
  }

  private saveResult(slot: Slot, average: TimedAverage): void {
    const { platform, calibrations, records, job } = this.dependencies;
    const levels = this.readLevels(average);
    const isAudible = levels.fadedBands.includes(false);
    const calibration = calibrations.isSuspended ? null : calibrations.activeItem;
    this.endRun(isAudible ? null : 'tooQuiet');
    platform.device.vibrate();
    if (!isAudible) return;
    void records.addRecord(slot, {
      name: records.suggestName(slot),
      calibration: calibration && {
        name: calibration.name,
        isMatched: calibration.sensitivitySource === 'matched',
      },
      warnings: [...average.warnings],
      measurement: {
        ...getLiveConditions(this.dependencies),
        ...createLevelFields(levels),
        mode: job.values.setup.mode,
      },
    });
  }

  private endRun(failure: MeasuringStore['failure']): void {
    const { run } = this;
    if (!run) return;
    const { analysis, generator, microphone } = this.dependencies;
    this.run = null;
    this.status = null;
    this.failure = failure;
    analysis.events.off('meterInterval', this.checkClipping, this);
    // Waiting for the fade also keeps the engine from being stopped inside one of its own events.
    void generator.stop().then(() => {
      if (run.wasMicrophoneActive || !microphone.isActive) return;
      if (this.run) this.run.wasMicrophoneActive = false;
      else void microphone.stop();
    });
  }
}
