import { EventEmitter } from 'eventemitter3';
import { makeAutoObservable, observableRef } from 'mobx';

import {
  isSameDevice,
  type AudioDevice,
  type CaptureInfo,
  type CaptureSession,
} from '../platform/audio';
import type { Platform } from '../platform/platform';
import { getErrorCode, PlatformError } from '../platform/platformError';
import { TaskQueue } from '../platform/taskQueue';
import { isUsableInput, type InputStore } from './inputStore';
import type { SettingsStore } from './settingsStore';

export type PauseReason =
  'background' | 'interrupted' | 'inputSilenced' | 'inputLost' | 'systemReset';

interface Dependencies {
  platform: Platform;
  settings: SettingsStore;
  inputs: InputStore;
}

/** Start, Stop and Paused. It holds the only capture session, and only while analysis runs. */
export class MicrophoneStore {
  status: 'stopped' | 'starting' | 'running' | 'paused' = 'stopped';
  /** Set while `status` is `paused`. */
  pauseReason: PauseReason | null = null;
  /** Why the latest Start failed, apart from a denied permission, which InputStore holds. */
  startFailure: 'noInput' | 'inputBusy' | 'unknown' | null = null;
  /** The running or most recent capture, which the displayed readings come from. */
  captureInfo: CaptureInfo | null = null;
  readonly events = new EventEmitter<{
    /** The user pressed Start while paused for `reason`. */
    resumed: [reason: PauseReason];
    opened: [info: CaptureInfo];
    samples: [samples: Float32Array];
    gap: [sampleCount: number];
    closed: [];
  }>();
  private readonly dependencies: Dependencies;
  private readonly queue = new TaskQueue();
  private session: CaptureSession | null = null;

  constructor(dependencies: Dependencies) {
    const { audio, device } = dependencies.platform;
    this.dependencies = dependencies;
    makeAutoObservable<this, 'dependencies' | 'queue' | 'session'>(this, {
      dependencies: false,
      events: false,
      queue: false,
      session: false,
      captureInfo: observableRef,
    });
    audio.subscribeToEvents((event) => {
      if (event !== 'outputChanged' && event !== 'inputListChanged') this.pause(event);
    });
    device.subscribeToAppState((state) => {
      if (state === 'background') this.pause('background');
    });
  }

  /** True from the tap on Start until Stop, a pause or a failure. */
  get isActive(): boolean {
    return this.status === 'starting' || this.status === 'running';
  }

  /** The input of the displayed readings or, before there are any, the one that Start opens. */
  get input(): AudioDevice | null {
    return this.captureInfo?.input ?? this.dependencies.inputs.selectedDevice;
  }

  /** Never rejects. Afterwards, `status` tells whether the microphone runs. */
  start(): Promise<void> {
    if (!this.isActive) {
      if (this.pauseReason) this.events.emit('resumed', this.pauseReason);
      this.status = 'starting';
      this.pauseReason = null;
      this.startFailure = null;
    }
    return this.queue.enqueueTask(() => this.openSession());
  }

  stop(): Promise<void> {
    return this.deactivate(null);
  }

  async selectInput(input: AudioDevice): Promise<void> {
    this.dependencies.settings.update({ preferredInput: { name: input.name, kind: input.kind } });
    if (this.captureInfo && isSameDevice(this.captureInfo.input, input)) return;
    const wasActive = this.isActive;
    const stopped = this.stop();
    this.captureInfo = null;
    await stopped;
    if (wasActive) await this.start();
  }

  private pause(reason: PauseReason): void {
    if (this.isActive) void this.deactivate(reason);
  }

  private deactivate(pauseReason: PauseReason | null): Promise<void> {
    const wasRunning = this.status === 'running';
    const { session } = this;
    this.session = null;
    this.status = pauseReason ? 'paused' : 'stopped';
    this.pauseReason = pauseReason;
    if (wasRunning) this.events.emit('closed');
    return this.queue.enqueueTask(async () => session?.stop());
  }

  private async openSession(): Promise<void> {
    const { inputs } = this.dependencies;
    if (this.status === 'starting') await inputs.refresh();
    if (this.status !== 'starting') return;
    try {
      const session = await this.startCapture();
      // Stop may have been pressed, or the app hidden, while the session was opening.
      if (this.status === 'starting') this.adoptSession(session);
      else await session.stop();
    } catch (error) {
      this.reportStartFailure(error);
    }
    // A browser reveals the inputs' names only after the first capture.
    await inputs.refresh();
  }

  private async startCapture(): Promise<CaptureSession> {
    const { platform, inputs } = this.dependencies;
    const session: CaptureSession = await platform.audio.startCapture(
      inputs.selectedDevice?.id ?? null,
      {
        onSamples: (samples) => {
          if (this.session === session) this.events.emit('samples', samples);
        },
        onSamplesLost: (sampleCount) => {
          if (this.session === session) this.events.emit('gap', sampleCount);
        },
      },
    );
    if (isUsableInput(session.info.input)) return session;
    await session.stop();
    throw new PlatformError('noInput', `routed input "${session.info.input.name}" is Bluetooth`);
  }

  private adoptSession(session: CaptureSession): void {
    this.session = session;
    this.captureInfo = session.info;
    this.status = 'running';
    this.dependencies.inputs.setPermission('granted');
    this.events.emit('opened', session.info);
  }

  private reportStartFailure(error: unknown): void {
    const code = getErrorCode(error);
    if (this.status === 'starting') this.status = 'stopped';
    if (code === 'permissionDenied') {
      this.dependencies.inputs.setPermission('denied');
    } else if (code === 'noInput' || code === 'inputBusy') {
      this.startFailure = code;
    } else {
      this.startFailure = 'unknown';
      console.warn('startCapture failed', error);
      void this.stop();
    }
  }
}
