import type { SlicedTask } from '../dsp/slicedTask';
import type { StereoGains } from '../platform/audio';

const CHANNEL_COUNT = 2;
const BITS_PER_SAMPLE = 16;
const BYTES_PER_FRAME = (CHANNEL_COUNT * BITS_PER_SAMPLE) / 8;
const FULL_SCALE = 32767;
const HEADER_SIZE = 44;
const FORMAT_CHUNK_SIZE = 16;
const PCM_FORMAT_TAG = 1;
const FRAMES_PER_CHUNK = 65536;

interface LoopedWav {
  /** One period, from `encodeStereoPcm`. */
  periodPcm: Int16Array;
  periodCount: number;
  sampleRateHz: number;
  /** Length of the linear fade at either end of the file. */
  fadeSeconds: number;
}

interface WavChunk {
  bytes: Uint8Array;
  /** The share of the file that is complete with this chunk, 0 to 1. */
  progress: number;
}

function encodeSlice(samples: Float32Array, gains: StereoGains, pcm: Int16Array): void {
  const leftScale = gains.left * FULL_SCALE;
  const rightScale = gains.right * FULL_SCALE;
  const frameCount = samples.length;
  for (let index = 0; index < frameCount; index++) {
    pcm[2 * index] = Math.round(samples[index] * leftScale);
    pcm[2 * index + 1] = Math.round(samples[index] * rightScale);
  }
}

/** Interleaved 16-bit stereo from mono `samples`, which must stay within ±1 after the `gains`. */
export function* encodeStereoPcm(
  samples: Float32Array,
  gains: StereoGains,
): SlicedTask<Int16Array> {
  const pcm = new Int16Array(CHANNEL_COUNT * samples.length);
  for (let offset = 0; offset < samples.length; offset += FRAMES_PER_CHUNK) {
    yield offset / samples.length;
    const slice = samples.subarray(offset, offset + FRAMES_PER_CHUNK);
    encodeSlice(slice, gains, pcm.subarray(CHANNEL_COUNT * offset));
  }
  return pcm;
}

function createHeader(frameCount: number, sampleRateHz: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_SIZE);
  const view = new DataView(bytes.buffer);
  const dataSize = frameCount * BYTES_PER_FRAME;
  function writeTag(offset: number, tag: string): void {
    for (let index = 0; index < tag.length; index++) bytes[offset + index] = tag.charCodeAt(index);
  }
  writeTag(0, 'RIFF');
  view.setUint32(4, HEADER_SIZE - 8 + dataSize, true);
  writeTag(8, 'WAVE');
  writeTag(12, 'fmt ');
  view.setUint32(16, FORMAT_CHUNK_SIZE, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, BITS_PER_SAMPLE, true);
  writeTag(36, 'data');
  view.setUint32(40, dataSize, true);
  return bytes;
}

function copyLoopedFrames(
  periodPcm: Int16Array,
  startFrame: number,
  frameCount: number,
): Int16Array {
  const pcm = new Int16Array(CHANNEL_COUNT * frameCount);
  let offset = 0;
  while (offset < pcm.length) {
    const periodOffset = (CHANNEL_COUNT * startFrame + offset) % periodPcm.length;
    const part = periodPcm.subarray(periodOffset, periodOffset + pcm.length - offset);
    pcm.set(part, offset);
    offset += part.length;
  }
  return pcm;
}

/** `pcm` starts at `startFrame` of a file with `totalFrameCount` frames. */
function applyFades(
  pcm: Int16Array,
  startFrame: number,
  totalFrameCount: number,
  fadeFrameCount: number,
): void {
  const endFrame = startFrame + pcm.length / CHANNEL_COUNT;
  if (startFrame >= fadeFrameCount && endFrame <= totalFrameCount - fadeFrameCount) return;
  for (let frame = startFrame; frame < endFrame; frame++) {
    const gain = Math.min(frame, totalFrameCount - 1 - frame, fadeFrameCount) / fadeFrameCount;
    pcm[2 * (frame - startFrame)] *= gain;
    pcm[2 * (frame - startFrame) + 1] *= gain;
  }
}

/** The parts of a WAV file that repeats one period, so that the file is never in memory whole. */
export function* createWavChunks(wav: LoopedWav): Generator<WavChunk> {
  const { periodPcm, periodCount, sampleRateHz, fadeSeconds } = wav;
  const totalFrameCount = (periodCount * periodPcm.length) / CHANNEL_COUNT;
  yield { bytes: createHeader(totalFrameCount, sampleRateHz), progress: 0 };
  for (let startFrame = 0; startFrame < totalFrameCount; startFrame += FRAMES_PER_CHUNK) {
    const frameCount = Math.min(FRAMES_PER_CHUNK, totalFrameCount - startFrame);
    const pcm = copyLoopedFrames(periodPcm, startFrame, frameCount);
    applyFades(pcm, startFrame, totalFrameCount, Math.round(fadeSeconds * sampleRateHz));
    // Every supported processor is little-endian, as WAV is.
    const bytes = new Uint8Array(pcm.buffer);
    yield { bytes, progress: (startFrame + frameCount) / totalFrameCount };
  }
}
