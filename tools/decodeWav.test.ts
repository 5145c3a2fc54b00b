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
