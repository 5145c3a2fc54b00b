import type { StereoGains } from '../audio';

interface Graph {
  context: AudioContext;
  left: GainNode;
  right: GainNode;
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
    this.graph = { context, left, right };
    await context.resume();
  }

  setGains(gains: StereoGains, rampSeconds: number): void {
    if (!this.graph) return;
    rampGain(this.graph.left, gains.left, rampSeconds);
    rampGain(this.graph.right, gains.right, rampSeconds);
  }

  async stop(): Promise<void> {
    const { graph } = this;
    this.graph = null;
    await graph?.context.close();
  }
}
