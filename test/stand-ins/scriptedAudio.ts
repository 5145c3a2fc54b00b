import { EventEmitter } from 'eventemitter3';

import type {
  AudioDevice,
  AudioEvent,
  AudioSystem,
  CaptureListener,
  CaptureSession,
  PermissionStatus,
  StereoGains,
} from '../../src/platform/audio';
import { PlatformError } from '../../src/platform/platformError';

export const BUILT_IN_INPUT: AudioDevice = { id: '1', name: 'Phone microphone', kind: 'builtIn' };
export const USB_INPUT: AudioDevice = { id: '2', name: 'UMIK-1', kind: 'usb' };
const BLOCK_SIZE = 1024;

/** An AudioSystem that a test drives by hand. */
export class ScriptedAudio implements AudioSystem {
  permission: PermissionStatus = 'granted';
  inputs = [BUILT_IN_INPUT];
  output: AudioDevice | null = { id: '9', name: 'Speaker', kind: 'builtIn' };
  sampleRateHz = 48000;
  /** `startCapture` awaits this, as it awaits a permission prompt. A rejection fails the start. */
  beforeCapture: () => Promise<void> = async () => {};
  /** One listener per open capture session. */
  readonly listeners = new Set<CaptureListener>();
  maxOpenSessionCount = 0;
  playback: { samples: Float32Array; sampleRateHz: number; gains: StereoGains } | null = null;
  readonly ramps: { gains: StereoGains; rampSeconds: number }[] = [];
  private readonly events = new EventEmitter<{ event: [AudioEvent] }>();

  pushSamples(samples: Float32Array): void {
    for (let offset = 0; offset < samples.length; offset += BLOCK_SIZE) {
      for (const listener of this.listeners)
        listener.onSamples(samples.subarray(offset, offset + BLOCK_SIZE));
    }
  }

  pushGap(sampleCount: number): void {
    for (const listener of this.listeners) listener.onSamplesLost(sampleCount);
  }

  emitEvent(event: AudioEvent): void {
    this.events.emit('event', event);
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    return this.permission;
  }

  async listInputs() {
    return this.inputs;
  }

  async getOutput() {
    return this.output;
  }

  async startCapture(inputId: string | null, listener: CaptureListener): Promise<CaptureSession> {
    await this.beforeCapture();
    if (this.permission === 'denied') throw new PlatformError('permissionDenied', 'denied');
    const input = this.inputs.find(({ id }) => id === inputId) ?? this.inputs[0];
    if (!input) throw new PlatformError('noInput', 'no input');
    this.listeners.add(listener);
    this.maxOpenSessionCount = Math.max(this.maxOpenSessionCount, this.listeners.size);
    return {
      info: { sampleRateHz: this.sampleRateHz, source: 'scripted', input },
      stop: async () => void this.listeners.delete(listener),
    };
  }

  async startPlayback(samples: Float32Array, sampleRateHz: number) {
    this.playback = { samples, sampleRateHz, gains: { left: 0, right: 0 } };
  }

  async setPlaybackGains(gains: StereoGains, rampSeconds: number) {
    if (this.playback) this.playback.gains = gains;
    this.ramps.push({ gains, rampSeconds });
  }

  async stopPlayback() {
    this.playback = null;
  }

  subscribeToEvents(listener: (event: AudioEvent) => void) {
    this.events.on('event', listener);
    return () => void this.events.off('event', listener);
  }
}
