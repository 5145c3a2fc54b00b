import { CAPTURE_PROCESSOR_NAME, type CaptureMessage } from './captureMessage';

// Globals of the AudioWorkletGlobalScope, which TypeScript's DOM library does not declare.
declare const sampleRate: number;
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

const RENDER_QUANTUM = 128;
const BLOCK_SIZE = 4 * RENDER_QUANTUM;

/** Posts the first channel of its input to the main thread in blocks. */
class CaptureProcessor extends AudioWorkletProcessor {
  private readonly message: CaptureMessage = {
    samples: new Float32Array(BLOCK_SIZE),
    lostSampleCount: 0,
  };
  private filledCount = 0;
  /** The graph renders zeros until the device delivers. They are skipped for up to one second. */
  private remainingStartupCount = sampleRate;

  process([channels]: Float32Array[][]): boolean {
    const samples = channels.at(0);
    if (this.remainingStartupCount > 0 && !samples?.some((sample) => sample !== 0)) {
      this.remainingStartupCount -= RENDER_QUANTUM;
      return true;
    }
    this.remainingStartupCount = 0;
    if (samples) this.appendSamples(samples);
    else this.message.lostSampleCount += RENDER_QUANTUM;
    return true;
  }

  private appendSamples(samples: Float32Array): void {
    this.message.samples.set(samples, this.filledCount);
    this.filledCount += samples.length;
    if (this.filledCount < BLOCK_SIZE) return;
    this.port.postMessage(this.message);
    this.message.lostSampleCount = 0;
    this.filledCount = 0;
  }
}

registerProcessor(CAPTURE_PROCESSOR_NAME, CaptureProcessor);
