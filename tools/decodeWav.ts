import { WaveFile } from 'wavefile';

const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const FORMAT_EXTENSIBLE = 0xfffe;

interface FormatChunk {
  audioFormat: number;
  subformat: number[];
  numChannels: number;
  sampleRate: number;
  blockAlign: number;
}

export interface Recording {
  /** One channel, full scale ±1. */
  samples: Float32Array;
  sampleRateHz: number;
  channelCount: number;
}

type SampleReader = (view: DataView, offset: number) => number;

/**
 * Readers by format code and bytes per sample. wavefile's own `getSamples` is not used, because it
 * reads extensible float files as integers.
 */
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

function parseContainer(bytes: Uint8Array): WaveFile {
  try {
    return new WaveFile(bytes);
  } catch (error) {
    throw new Error(`not a valid WAV file (${(error as Error).message})`);
  }
}

/** `channelNumber` counts from 1. */
export function decodeWav(bytes: Uint8Array, channelNumber: number): Recording {
  const wav = parseContainer(bytes);
  if (wav.container === 'RIFX') throw new Error('big-endian WAV (RIFX) is not supported');
  const { audioFormat, subformat, numChannels, sampleRate, blockAlign } = wav.fmt as FormatChunk;
  const formatCode = audioFormat === FORMAT_EXTENSIBLE ? subformat[0] : audioFormat;
  const bytesPerSample = blockAlign / numChannels;
  const readSample = SAMPLE_READERS[formatCode]?.[bytesPerSample];
  if (!readSample)
    throw new Error(
      `WAV format code ${formatCode} with ${bytesPerSample} bytes per sample is not PCM or float`,
    );
  if (channelNumber > numChannels)
    throw new Error(`channel ${channelNumber} does not exist: the file has ${numChannels}`);

  const data = (wav.data as { samples: Uint8Array }).samples;
  const view = new DataView(data.buffer, data.byteOffset, data.byteLength);
  const channelOffset = (channelNumber - 1) * bytesPerSample;
  const samples = new Float32Array(Math.floor(data.byteLength / blockAlign));
  for (let index = 0; index < samples.length; index++)
    samples[index] = readSample(view, index * blockAlign + channelOffset);
  return { samples, sampleRateHz: sampleRate, channelCount: numChannels };
}
