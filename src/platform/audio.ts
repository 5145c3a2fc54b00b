import type { Unsubscribe } from './subscription';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export const DEVICE_KINDS = ['builtIn', 'wired', 'usb', 'bluetooth', 'other'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

/** The persistent identity of a device. Its `id` may change when it is plugged in again. */
export interface DeviceIdentity {
  name: string;
  kind: DeviceKind;
}

export interface AudioDevice extends DeviceIdentity {
  id: string;
}

export function isSameDevice(first: DeviceIdentity, second: DeviceIdentity): boolean {
  return first.name === second.name && first.kind === second.kind;
}

export type AudioEvent =
  /** A call, an alarm or another app took the audio system. */
  | 'interrupted'
  /** The system delivers zeros instead of the input's signal. */
  | 'inputSilenced'
  /** The routed input was unplugged, replaced by another, or failed. */
  | 'inputLost'
  | 'systemReset'
  | 'outputChanged'
  /** The result of `listInputs` may have changed. Capture continues. */
  | 'inputListChanged';

export interface CaptureListener {
  /** Mono samples, full scale ±1. The adapter may reuse `samples` after the call returns. */
  onSamples(samples: Float32Array): void;
  /** `sampleCount` samples are missing before the next `onSamples` call. */
  onSamplesLost(sampleCount: number): void;
}

export interface CaptureInfo {
  sampleRateHz: number;
  /** The system's name for the source or mode, such as `UNPROCESSED` or `measurement`. */
  source: string;
  /** The input that is really routed, which may differ from the requested one. */
  input: AudioDevice;
}

export interface CaptureSession {
  info: CaptureInfo;
  /** Releases the microphone. No listener call follows. Safe after an `AudioEvent`. */
  stop(): Promise<void>;
}

export interface StereoGains {
  /** Linear gain. A negative value inverts the polarity. */
  left: number;
  right: number;
}

export interface AudioSystem {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is undetermined. Leaves the microphone closed. */
  requestPermission(): Promise<PermissionStatus>;
  /** All inputs, the system's default first. A browser reports empty names before permission. */
  listInputs(): Promise<AudioDevice[]>;
  getOutput(): Promise<AudioDevice | null>;
  /**
   * Opens the input `inputId`, or the default input for null, and prompts for permission if needed.
   * `listener` is first called after the promise resolves. The caller holds one session at most.
   * Rejects with the codes `permissionDenied`, `noInput` and `inputBusy`.
   */
  startCapture(inputId: string | null, listener: CaptureListener): Promise<CaptureSession>;
  /** Loops mono `samples` on both channels, starting at zero gain. Replaces any earlier loop. */
  startPlayback(samples: Float32Array, sampleRateHz: number): Promise<void>;
  /** Starts a linear ramp from the current gains. Resolves when the ramp has been scheduled. */
  setPlaybackGains(gains: StereoGains, rampSeconds: number): Promise<void>;
  /** Stops at once; the caller ramps to zero first. Safe when nothing plays. */
  stopPlayback(): Promise<void>;
  subscribeToEvents(listener: (event: AudioEvent) => void): Unsubscribe;
}
