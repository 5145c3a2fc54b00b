import { compareStructural } from 'mobx';

import type { SlicedTask } from '../../dsp/slicedTask';
import { buildSignal, type SignalSpec } from './signalSpec';

class CachedSignal {
  readonly spec: SignalSpec;
  /** Null until the build is complete. */
  samples: Float32Array | null = null;
  private buildTask: SlicedTask<Float32Array>;

  constructor(spec: SignalSpec) {
    this.spec = spec;
    this.buildTask = buildSignal(spec);
  }

  /** Continues the build where an earlier, cancelled call stopped. */
  *buildSamples(): SlicedTask<Float32Array> {
    try {
      while (this.samples === null) {
        const step = this.buildTask.next();
        if (step.done) this.samples = step.value;
        else yield step.value;
      }
      return this.samples;
    } catch (error) {
      // A generator that has thrown cannot continue, so a retry needs a new one.
      this.buildTask = buildSignal(this.spec);
      throw error;
    }
  }
}

/** Keeps the latest signal of each waveform: 12 MB for the longest sweep, 256 kB for noise. */
export class SignalCache {
  private readonly signalsByWaveform = new Map<string, CachedSignal>();

  getSignal(spec: SignalSpec): CachedSignal {
    const waveform = spec.kind === 'noise' ? spec.color : spec.kind;
    const cached = this.signalsByWaveform.get(waveform);
    if (cached && compareStructural(cached.spec, spec)) return cached;
    const signal = new CachedSignal(spec);
    this.signalsByWaveform.set(waveform, signal);
    return signal;
  }
}
