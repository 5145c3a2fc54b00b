import type { StereoGains } from '../audio';

/** Longer than any output's buffers. Closing a context discards the samples that are still in them. */
const DRAIN_TIMEOUT_MS = 1000;
/** The audio thread renders a whole buffer at a time, and would skip the start of an earlier ramp. */
const LOOKAHEAD_SECONDS = 0.1;

interface Graph {
  context: AudioContext;
  left: ChannelGain;
  right: ChannelGain;
  /** True when the latest ramp ends at zero on both channels. */
  isFadedOut: boolean;
}

/** A gain whose ramps join without a step, also when one replaces another that is in progress. */
class ChannelGain {
  readonly node: GainNode;
  private ramp = { startTime: 0, seconds: 1, from: 0, to: 0 };

  constructor(context: AudioContext) {
    this.node = new GainNode(context, { gain: 0 });
  }

  startRamp(target: number, seconds: number): void {
    const { gain, context } = this.node;
    const startTime = context.currentTime + LOOKAHEAD_SECONDS;
    const startValue = this.getValueAt(startTime);
    gain.cancelScheduledValues(startTime);
    gain.linearRampToValueAtTime(startValue, startTime);
    gain.linearRampToValueAtTime(target, startTime + seconds);
    this.ramp = { startTime, seconds, from: startValue, to: target };
  }

  private getValueAt(time: number): number {
    const { startTime, seconds, from, to } = this.ramp;
    return time >= startTime + seconds ? to : from + ((to - from) * (time - startTime)) / seconds;
  }
}

/** Loops a computed buffer. An OscillatorNode would be 2 dB low at 20 kHz. */
export class Playback {
  private graph: Graph | null = null;
  private readonly onInterrupted: () => void;

  constructor(onInterrupted: () => void) {
    this.onInterrupted = onInterrupted;
  }

  async start(samples: Float32Array, sampleRateHz: number): Promise<void> {
    await this.stop();
    const context = new AudioContext({ sampleRate: sampleRateHz, latencyHint: 'playback' });
    const buffer = context.createBuffer(1, samples.length, sampleRateHz);
    buffer.getChannelData(0).set(samples);
    const source = new AudioBufferSourceNode(context, { buffer, loop: true });
    const left = new ChannelGain(context);
    const right = new ChannelGain(context);
    const merger = new ChannelMergerNode(context, { numberOfInputs: 2 });
    source.connect(left.node).connect(merger, 0, 0);
    source.connect(right.node).connect(merger, 0, 1);
    merger.connect(context.destination);
    source.start();
    this.graph = { context, left, right, isFadedOut: true };
    await context.resume();
    // Safari suspends a context during a call, and would resume it afterwards by itself.
    context.addEventListener('statechange', () => {
      if (this.graph?.context === context && context.state !== 'running') this.onInterrupted();
    });
  }

  setGains(gains: StereoGains, rampSeconds: number): void {
    if (!this.graph) return;
    this.graph.left.startRamp(gains.left, rampSeconds);
    this.graph.right.startRamp(gains.right, rampSeconds);
    this.graph.isFadedOut = gains.left === 0 && gains.right === 0;
  }

  async stop(): Promise<void> {
    const { graph } = this;
    this.graph = null;
    if (graph?.isFadedOut) setTimeout(() => void graph.context.close(), DRAIN_TIMEOUT_MS);
    else await graph?.context.close();
  }
}
