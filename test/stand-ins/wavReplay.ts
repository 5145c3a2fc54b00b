import type { AudioDevice, CaptureListener, CaptureSession } from '../../src/platform/audio';
import { decodeWav } from '../../tools/decodeWav';

const BLOCK_SIZE = 512;
const TIMER_INTERVAL_MS = 10;

/** A capture session that loops a WAV file in real time. */
export function replayWav(
  wavBytes: Uint8Array,
  input: AudioDevice,
  listener: Pick<CaptureListener, 'onSamples'>,
): CaptureSession {
  const { samples, sampleRateHz } = decodeWav(wavBytes, 1);
  const block = new Float32Array(BLOCK_SIZE);
  const startMs = Date.now();
  let deliveredCount = 0;
  const timer = setInterval(() => {
    const dueCount = ((Date.now() - startMs) / 1000) * sampleRateHz;
    while (deliveredCount + BLOCK_SIZE <= dueCount) {
      for (let index = 0; index < BLOCK_SIZE; index++)
        block[index] = samples[deliveredCount++ % samples.length];
      listener.onSamples(block);
    }
  }, TIMER_INTERVAL_MS);
  return {
    info: { sampleRateHz, source: 'WAV replay', input },
    stop: async () => clearInterval(timer),
  };
}
