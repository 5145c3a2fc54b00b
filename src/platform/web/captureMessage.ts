export const CAPTURE_PROCESSOR_NAME = 'capture';
/** The bundle of captureWorklet.ts, relative to the app's origin. */
export const CAPTURE_WORKLET_FILE = 'capture-worklet.js';

export interface CaptureMessage {
  samples: Float32Array;
  /** Samples that were missing before or inside `samples`. */
  lostSampleCount: number;
}
