import { expect, test } from 'vitest';
import { WaveFile } from 'wavefile';

import { decodeWav } from './decodeWav';

test.each([
  ['8', [192, 0]],
  ['16', [2 ** 14, -(2 ** 15)]],
  ['24', [2 ** 22, -(2 ** 23)]],
  ['32', [2 ** 30, -(2 ** 31)]],
  ['32f', [0.5, -1]],
  ['64', [0.5, -1]],
])('decodes the second channel at the bit depth %s', (bitDepth, values) => {
  const wav = new WaveFile();
  wav.fromScratch(2, 44100, bitDepth, [[0, 0], values]);
  expect([...decodeWav(wav.toBuffer(), 2).samples]).toEqual([0.5, -1]);
});

const UNKNOWN_SIZE = 0xffffffff;
const PCM = Buffer.from(Int16Array.of(2 ** 14, -(2 ** 15)).buffer);
const PAD_BYTE = Buffer.of(0);

function createChunk(id, body, declaredSize = body.length) {
  const sizeBytes = Buffer.from(Uint32Array.of(declaredSize).buffer);
  return Buffer.concat([Buffer.from(id), sizeBytes, Buffer.from(body)]);
}

function createFile(containerId, chunks, declaredSize) {
  return createChunk(containerId, Buffer.concat([Buffer.from('WAVE'), ...chunks]), declaredSize);
}

function createDs64Chunk(dataSize, frameCount = 0) {
  return createChunk(
    'ds64',
    Buffer.from(Uint32Array.of(0, 0, dataSize, 0, frameCount, 0, 0).buffer),
  );
}

/** PCM, mono, 8 kHz, 16 bits. */
const FORMAT = createChunk(
  'fmt ',
  Buffer.from(Uint16Array.of(1, 1, 8000, 0, 16000, 0, 2, 16).buffer),
);
const DATA = createChunk('data', PCM);
const UNSIZED_DATA = createChunk('data', PCM, UNKNOWN_SIZE);
const INFO_LIST = createChunk('LIST', [...Buffer.from('INFO'), ...createChunk('INAM', 'A\0')]);
const ODD_METADATA = createChunk('iXML', '<a/>\n');

test.each([
  ['an odd chunk', createFile('RIFF', [ODD_METADATA, PAD_BYTE, FORMAT, DATA])],
  ['an odd chunk without its pad byte', createFile('RIFF', [FORMAT, ODD_METADATA, DATA])],
  [
    'an empty label list',
    createFile('RIFF', [FORMAT, INFO_LIST, DATA, createChunk('LIST', 'adtl')]),
  ],
  ['the unknown size of a pipe', createFile('RIFF', [FORMAT, UNSIZED_DATA], UNKNOWN_SIZE)],
  ['sizes that were never written', createFile('RIFF', [FORMAT, createChunk('data', PCM, 0)], 0)],
  ['a truncated sample', createFile('RIFF', [FORMAT, createChunk('data', [...PCM, 1], 100)])],
  [
    'metadata after RF64 samples',
    createFile('RF64', [createDs64Chunk(PCM.length), FORMAT, UNSIZED_DATA, ODD_METADATA]),
  ],
  [
    'an RF64 data size that includes metadata',
    createFile('RF64', [
      createDs64Chunk(PCM.length + ODD_METADATA.length, 2),
      FORMAT,
      UNSIZED_DATA,
      ODD_METADATA,
    ]),
  ],
  ['piped RF64 samples', createFile('RF64', [createDs64Chunk(0), FORMAT, UNSIZED_DATA])],
])('decodes exactly the samples of a file with %s', (_, bytes) => {
  expect([...decodeWav(bytes, 1).samples]).toEqual([0.5, -1]);
});

test.each([
  ['no bytes', Buffer.of(), 'no RIFF or RF64 header'],
  ['a truncated format', createFile('RIFF', [FORMAT]).subarray(0, 30), 'no complete "fmt " chunk'],
  ['no data chunk', createFile('RIFF', [FORMAT]), 'no complete "data" chunk'],
])('refuses a file with %s', (_, bytes, expectedMessage) => {
  expect(() => decodeWav(bytes, 1)).toThrow(expectedMessage);
});
