import { expect, test } from 'vitest';

import { splitIntoBlocks } from '../../../test/support/measure';
import { createPinkNoise } from '../../../test/support/signals';
import { createRunningStores } from '../../../test/support/stores';
import { TileBuffer } from './tileBuffer';

const TIME_RANGE = { min: 0, max: 480000 };
const noise = createPinkNoise();

/** A buffer whose tiles are complete for 3 s of noise. */
async function createFilledBuffer({ frameMs = 0 } = {}) {
  const { spectrogram, platform } = await createRunningStores(noise);
  const { recording, style } = spectrogram.getScene();
  const options = { history: recording.history, style, columnCount: 100, lineSamples: 16384 };
  const buffer = new TileBuffer(frameMs);
  while (!buffer.updateTiles(options, TIME_RANGE).isComplete);
  const { tileSet } = buffer.updateTiles(options, TIME_RANGE);
  return { buffer, options, tileSet, audio: platform.audio };
}

function changeStyle(options, changes) {
  return { ...options, style: { ...options.style, ...changes } };
}

test('rows that arrive frame by frame give the same pixels as one pass', async () => {
  const { buffer, options, tileSet, audio } = await createFilledBuffer({ frameMs: Infinity });
  for (const block of splitIntoBlocks(noise, 1600)) {
    audio.pushSamples(block);
    buffer.updateTiles(options, TIME_RANGE);
  }
  const expected = new TileBuffer(Infinity).updateTiles(options, TIME_RANGE).tileSet;
  expect(tileSet.tiles.get(0).pixels).toEqual(expected.tiles.get(0).pixels);
});

test('the previous tiles stay on display while the budget does not cover new ones', async () => {
  const { buffer, options, tileSet } = await createFilledBuffer();
  const update = buffer.updateTiles(changeStyle(options, { colorMap: 'grey' }), TIME_RANGE);
  expect(update.tileSet).toBe(tileSet);
  expect(update.isComplete).toBe(false);
});

test('a style that changes in every frame still replaces the tiles', async () => {
  const { buffer, options } = await createFilledBuffer();
  const updates = Array.from({ length: 20 }, () =>
    buffer.updateTiles(changeStyle(options, { colorMap: 'grey' }), TIME_RANGE),
  );
  expect(updates.at(-1).tileSet.style.colorMap).toBe('grey');
});

test('tiles of another weighting are dropped at once', async () => {
  const { buffer, options } = await createFilledBuffer();
  const levelScale = { ...options.style.levelScale, weighting: 'A' };
  const update = buffer.updateTiles(changeStyle(options, { levelScale }), TIME_RANGE);
  expect(update.tileSet.style.levelScale.weighting).toBe('A');
});

test('tiles that leave the view are released', async () => {
  const { buffer, options, tileSet } = await createFilledBuffer();
  buffer.updateTiles(options, { min: 600000, max: 1080000 });
  expect(tileSet.tiles.size).toBe(0);
});
