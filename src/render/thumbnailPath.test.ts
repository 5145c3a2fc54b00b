import { expect, test } from 'vitest';

import { createBands } from '../measurement/bands/bandGrid';
import { createThumbnailPath } from './thumbnailPath';

const AREA = { x: 0, y: 0, width: 300, height: 100 };

function listPoints(grid, levelsDb) {
  const commands = createThumbnailPath(grid, levelsDb, AREA).slice(1).split('L');
  return commands.map((command) => command.split(',').map(Number));
}

test('a flat curve is a line through the middle', () => {
  const grid = { kind: 'bands', bands: createBands('oct3', 'centered', 48000) };
  expect(listPoints(grid, Array(31).fill(70)).map(([, y]) => y)).toEqual(Array(31).fill(50));
});

test('one high bin at 2 kHz reaches the top, two decades from the left', () => {
  const levelsDb = Array(16385).fill(-120);
  levelsDb[Math.round((2000 * 32768) / 48000)] = -20;
  const points = listPoints({ kind: 'fft', fftSize: 32768, sampleRateHz: 48000 }, levelsDb);
  const [peakX] = points.find(([, y]) => y === 0);
  expect(peakX).toBeWithin(200, AREA.width / 80);
});
