import type { CaptureListener } from '../audio';

const HEADER_BYTES = Float64Array.BYTES_PER_ELEMENT;
const MIN_HOPS_PER_SECOND = 40;

/** Turns the packets of `readCapture`, of any length, into hops of one length and counted gaps. */
export class PacketReader {
  /** A power of two: 1,024 at 44.1 and 48 kHz. */
  readonly hopSize: number;
  private readonly listener: CaptureListener;
  private readonly hop: Float32Array;
  private filledCount = 0;
  private expectedIndex = 0;
  private isClosed = false;

  constructor(sampleRateHz: number, listener: CaptureListener) {
    this.hopSize = 2 ** Math.floor(Math.log2(sampleRateHz / MIN_HOPS_PER_SECOND));
    this.hop = new Float32Array(this.hopSize);
    this.listener = listener;
  }

  readPacket({ buffer, byteOffset, byteLength }: Uint8Array): void {
    const firstIndex = new DataView(buffer, byteOffset).getFloat64(0, true);
    const sampleCount = (byteLength - HEADER_BYTES) / Float32Array.BYTES_PER_ELEMENT;
    if (sampleCount === 0) return;
    if (firstIndex > this.expectedIndex) {
      // No hop spans a gap, so the incomplete one counts as lost too.
      this.listener.onSamplesLost(this.filledCount + firstIndex - this.expectedIndex);
      this.filledCount = 0;
    }
    this.expectedIndex = firstIndex + sampleCount;
    this.appendSamples(new Float32Array(buffer, byteOffset + HEADER_BYTES, sampleCount));
  }

  /** Discards the rest of the current packet when the listener stops the capture. */
  close(): void {
    this.isClosed = true;
  }

  private appendSamples(samples: Float32Array): void {
    let offset = 0;
    while (offset < samples.length && !this.isClosed) {
      const copyCount = Math.min(samples.length - offset, this.hopSize - this.filledCount);
      this.hop.set(samples.subarray(offset, offset + copyCount), this.filledCount);
      offset += copyCount;
      this.filledCount = (this.filledCount + copyCount) % this.hopSize;
      if (this.filledCount === 0) this.listener.onSamples(this.hop);
    }
  }
}
