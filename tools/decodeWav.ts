import { findWavChunks, readView, type ByteSource } from './wavChunks';

const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const FORMAT_EXTENSIBLE = 0xfffe;
const SUBFORMAT_OFFSET = 24;
const FRAMES_PER_READ = 65536;

export interface Recording {
  /** One channel, full scale ±1. */
  samples: Float32Array;
  sampleRateHz: number;
  channelCount: number;
}

type SampleReader = (view: DataView, offset: number) => number;

/** Readers by format code and bytes per sample. */
const SAMPLE_READERS: Record<number, Partial<Record<number, SampleReader>> | undefined> = {
  [FORMAT_PCM]: {
    1: (view, offset) => (view.getUint8(offset) - 128) / 2 ** 7,
    2: (view, offset) => view.getInt16(offset, true) / 2 ** 15,
    3: (view, offset) => (view.getInt16(offset + 1, true) * 256 + view.getUint8(offset)) / 2 ** 23,
    4: (view, offset) => view.getInt32(offset, true) / 2 ** 31,
  },
  [FORMAT_FLOAT]: {
    4: (view, offset) => view.getFloat32(offset, true),
    8: (view, offset) => view.getFloat64(offset, true),
  },
};

function readFormatCode(format: DataView): number {
  const code = format.getUint16(0, true);
  const hasSubformat = code === FORMAT_EXTENSIBLE && format.byteLength >= SUBFORMAT_OFFSET + 2;
  return hasSubformat ? format.getUint16(SUBFORMAT_OFFSET, true) : code;
}

/** `channelNumber` counts from 1. */
export function decodeWav(source: ByteSource, channelNumber: number): Recording {
  const { format, data, maxFrameCount } = findWavChunks(source);
  const formatCode = readFormatCode(format);
  const channelCount = format.getUint16(2, true);
  const sampleRateHz = format.getUint32(4, true);
  const bytesPerFrame = format.getUint16(12, true);
  const bytesPerSample = bytesPerFrame / channelCount;
  const readSample = SAMPLE_READERS[formatCode]?.[bytesPerSample];
  if (!readSample)
    throw new Error(
      `WAV format code ${formatCode} with ${bytesPerSample} bytes per sample is not PCM or float`,
    );
  if (channelNumber > channelCount)
    throw new Error(`channel ${channelNumber} does not exist: the file has ${channelCount}`);

  const channelOffset = (channelNumber - 1) * bytesPerSample;
  const samples = new Float32Array(Math.min(Math.floor(data.size / bytesPerFrame), maxFrameCount));
  for (let startIndex = 0; startIndex < samples.length; startIndex += FRAMES_PER_READ) {
    const block = samples.subarray(startIndex, startIndex + FRAMES_PER_READ);
    const offset = data.offset + startIndex * bytesPerFrame;
    const view = readView(source, { offset, size: block.length * bytesPerFrame });
    for (let index = 0; index < block.length; index++)
      block[index] = readSample(view, index * bytesPerFrame + channelOffset);
  }
  return { samples, sampleRateHz, channelCount };
}
