import { EventEmitter } from 'eventemitter3';

import type {
  AudioIoModule,
  NativeDevice,
  NativePermissionStatus,
  NativeStateChange,
} from '../../modules/audio-io/types';
import { BUILT_IN_INPUT } from './scriptedAudio';

const RING_BUFFER_SECONDS = 2;
const ENDS_BOTH_STREAMS = ['background', 'interrupted', 'systemReset'];
const ENDS_CAPTURE = [...ENDS_BOTH_STREAMS, 'inputSilenced', 'inputLost'];
const ENDS_PLAYBACK = [...ENDS_BOTH_STREAMS, 'outputChanged'];

/** The native audio module as types.ts describes it. A test supplies its samples and events. */
export class ScriptedAudioIo implements AudioIoModule {
  permission: NativePermissionStatus = 'granted';
  promptAnswer: NativePermissionStatus = 'granted';
  inputs: NativeDevice[] = [BUILT_IN_INPUT];
  /** While set, the system routes this input whatever is requested. */
  forcedInputId: string | null = null;
  sampleRateHz = 48000;
  /** While set, `startCapture` rejects with this code. */
  startErrorCode: string | null = null;
  /** Runs when capture has started, before `startCapture` resolves. */
  onCaptureStarted = () => {};
  isCapturing = false;
  playback: { samples: Float32Array; sampleRateHz: number; gains: number[] } | null = null;
  private readonly events = new EventEmitter();
  private unreadSamples: number[] = [];
  private readIndex = 0;
  private isReaderNotified = false;

  /** Captures `samples` while JavaScript is stalled, so that no event is delivered. */
  bufferSamples(samples: ArrayLike<number>): void {
    const allSamples = this.unreadSamples.concat(Array.from(samples));
    this.unreadSamples = allSamples.slice(-RING_BUFFER_SECONDS * this.sampleRateHz);
    this.readIndex += allSamples.length - this.unreadSamples.length;
  }

  pushSamples(samples: Float32Array, blockSize = 960): void {
    for (let offset = 0; offset < samples.length && this.isCapturing; offset += blockSize) {
      this.bufferSamples(samples.subarray(offset, offset + blockSize));
      if (this.isReaderNotified) continue;
      this.isReaderNotified = true;
      this.events.emit('onCaptureData');
    }
  }

  skipSamples(sampleCount: number): void {
    this.readIndex += this.unreadSamples.length + sampleCount;
    this.unreadSamples = [];
  }

  emitStateChange(change: NativeStateChange): void {
    if (ENDS_CAPTURE.includes(change)) this.isCapturing = false;
    if (ENDS_PLAYBACK.includes(change)) this.playback = null;
    this.events.emit('onAudioStateChange', { change });
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async listInputs() {
    return this.inputs;
  }

  async getOutput(): Promise<NativeDevice> {
    return { id: 'speaker', name: 'Speaker', kind: 'builtIn' };
  }

  async startCapture(inputId: string) {
    const input = this.inputs.find(({ id }) => id === (this.forcedInputId ?? inputId));
    if (this.startErrorCode || !input) {
      const code = this.startErrorCode ?? 'ERR_NO_INPUT';
      throw Object.assign(new Error(`startCapture failed with ${code}`), { code });
    }
    this.isCapturing = true;
    this.unreadSamples = [];
    this.readIndex = 0;
    this.isReaderNotified = false;
    this.onCaptureStarted();
    return { sampleRateHz: this.sampleRateHz, source: 'UNPROCESSED', input };
  }

  readCapture(maxSampleCount: number) {
    const samples = this.unreadSamples.splice(0, maxSampleCount);
    const packet = new ArrayBuffer(8 + 4 * samples.length);
    new DataView(packet).setFloat64(0, this.readIndex, true);
    new Float32Array(packet, 8).set(samples);
    this.readIndex += samples.length;
    this.isReaderNotified = false;
    return new Uint8Array(packet);
  }

  async stopCapture() {
    this.isCapturing = false;
  }

  async startPlayback(sampleBytes: Uint8Array, sampleRateHz: number) {
    const samples = new Float32Array(sampleBytes.slice().buffer);
    this.playback = { samples, sampleRateHz, gains: [0, 0] };
  }

  async setPlaybackGains(left: number, right: number) {
    if (this.playback) this.playback.gains = [left, right];
  }

  async stopPlayback() {
    this.playback = null;
  }

  addListener(eventName: string, listener) {
    this.events.on(eventName, listener);
    return { remove: () => void this.events.off(eventName, listener) };
  }
}
