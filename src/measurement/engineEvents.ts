import { EventEmitter } from 'eventemitter3';

import type { SpectrumFrame } from './frameReader';
import type { MeterInterval } from './meter/intervalQueue';

/** The feed for further analyzers. Every argument is reused, so a listener copies what it keeps. */
export class EngineEvents extends EventEmitter<{
  /** The unfiltered input, after the engine has processed it. */
  block: [samples: Float32Array];
  /** The input skipped `sampleCount` samples before the next block. */
  gap: [sampleCount: number];
  /** The user's FFT at a hop of a quarter window. `gains` are its weighting and response per bin. */
  traceSpectrum: [frame: SpectrumFrame, gains: Float32Array];
  /** Hann, 16,384 points at 48 kHz, half a window per hop, whatever the settings. */
  fixedSpectrum: [frame: SpectrumFrame];
  /** Every counted millisecond, after the response correction and before the sensitivity. */
  meterInterval: [interval: MeterInterval];
}> {}
