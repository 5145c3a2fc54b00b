import type { StereoGains } from '../audio';

/** Longer than any output's buffers. Closing a context discards the samples that are still in them. */
const DRAIN_TIMEOUT_MS = 1000;

interface Graph {
  context: AudioContext;
  left: GainNode;
  right: GainNode;
  /** True when the latest ramp ends at zero on both channels. */
  isFadedOut: boolean;
}

function rampGain({ gain, context }: GainNode, target: number, rampSeconds: number): void {
  const { value } = gain;
  gain.cancelScheduledValues(0);
  gain.setValueAtTime(value, context.currentTime);
  gain.linearRampToValueAtTime(target, context.currentTime + rampSeconds);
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
    const left = new GainNode(context, { gain: 0 });
    const right = new GainNode(context, { gain: 0 });
    const merger = new ChannelMergerNode(context, { numberOfInputs: 2 });
    source.connect(left).connect(merger, 0, 0);
    source.connect(right).connect(merger, 0, 1);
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
    rampGain(this.graph.left, gains.left, rampSeconds);
    rampGain(this.graph.right, gains.right, rampSeconds);
    this.graph.isFadedOut = gains.left === 0 && gains.right === 0;
  }

  async stop(): Promise<void> {
    const { graph } = this;
    this.graph = null;
    if (graph?.isFadedOut) setTimeout(() => void graph.context.close(), DRAIN_TIMEOUT_MS);
    else await graph?.context.close();
  }
}
